import { clockText } from '@handball/utils/clock-text'
import { editMatchDetails } from '@handball/store/match/edit-match-details'
import { kickOffsOf } from '@handball/rules/video/kick-offs'
import { scoreOf } from '@handball/rules/match/actions'
import { withRegularPeriods } from '@handball/rules/match/period-change'
import { HomeTeam, MatchDetails } from '@handball/rules/match/match-details'
import {
    beginExtraTime,
    beginNextPeriod,
} from '@handball/store/tagging/run-clock'
import { inPlay, sidelineOn } from '../../../fixtures/sideline'

/** A goal at 10:00, a keeper change at 32:00, and a goal at 35:00 with the clock running. */
async function inSecondHalf() {
    const app = await inPlay()
    app.log('home', 7, 'goal')
    await app.dispatch(beginNextPeriod(app.matchId))
    app.wait(120_000)
    app.putInGoal('home', 12)
    app.wait(180_000)
    app.log('away', 5, 'goal')
    return {
        ...app,
        times: () =>
            app
                .counting()
                .map(
                    ({ period, clockSec }) =>
                        `${period} ${clockText(clockSec)}`,
                ),
        clock: () => app.getState().live.clock,
        edit: (details: Partial<MatchDetails & HomeTeam>) =>
            app.dispatch(
                editMatchDetails(app.matchId, {
                    periodCount: 2,
                    ...app.matchLog().match,
                    competition: '',
                    ...details,
                }),
            ),
    }
}

test('a new length keeps actions, keepers and the running clock in their places', async () => {
    const app = await inSecondHalf()
    expect(await app.edit({ halfLengthSec: 750 })).toBe(true)
    expect(app.times()).toEqual(['1 10:00', '2 17:30'])
    expect(app.matchLog().match.keeperChanges).toMatchObject([
        { clockSec: 870 },
    ])
    app.wait(1000)
    expect(app.clock()).toEqual({ period: 2, clockSec: 1051, phase: 'running' })
    await app.settled()
    const restarted = await sidelineOn(app.storage.values, app.staged, app.time)
    expect(restarted.matchLog()).toEqual(app.matchLog())
})

test('undo brings a correction back to its place in the changed period', async () => {
    const app = await inSecondHalf()
    app.correct(app.counting()[1], { clockSec: 2040 })
    await app.edit({ halfLengthSec: 1500 })
    app.undo()
    expect(app.times()).toEqual(['1 10:00', '2 30:00'])
})

test.each([
    [{ halfLengthSec: 599 }, 'The goal at 10:00 is 10:00 into the first half'],
    [{ periodCount: 1 }, 'The goal at 35:00 is in the second half'],
] as const)('%j is refused with the reason', async (details, reason) => {
    const app = await inSecondHalf()
    expect(await app.edit(details)).toBe(false)
    expect(app.getState().notice?.text).toMatch(reason)
    expect(app.times()).toEqual(['1 10:00', '2 35:00'])
})

test('a period with only an undone action can be dropped', async () => {
    const app = await inSecondHalf()
    app.undo()
    expect(await app.edit({ periodCount: 1 })).toBe(true)
    expect(app.clock()).toEqual({ period: 1, clockSec: 600, phase: 'paused' })
})

test('a clock past the new end stops there, and a longer period can go on', async () => {
    const app = await inSecondHalf()
    app.wait(1_200_000)
    await app.edit({ halfLengthSec: 1200 })
    expect(app.clock()).toMatchObject({ clockSec: 2400, phase: 'fulltime' })
    await app.edit({ halfLengthSec: 1500 })
    expect(app.clock()).toMatchObject({ clockSec: 2700, phase: 'paused' })
})

test('extra time and its video mark move behind a third period', async () => {
    const app = await inSecondHalf()
    await app.dispatch(beginExtraTime(app.matchId, 300))
    app.log('home', 4, 'goal')
    const videoLink = {
        matchId: app.matchId,
        kind: 'local',
        uri: 'a.mp4',
        offsetSec: 5,
        period2OffsetSec: 900,
        laterOffsetsSec: { 3: 2000 },
    } as const
    const changed = withRegularPeriods(
        { ...app.matchLog(), videoLink },
        { halfLengthSec: 900, periodCount: 3 },
    )
    expect(changed.actions.at(-1)).toMatchObject({ period: 4, clockSec: 2700 })
    expect(kickOffsOf(changed.videoLink!)).toEqual({ 1: 5, 2: 900, 4: 2000 })
})

test('home and away swap with their goals and keepers, once, and a chosen player is let go', async () => {
    const app = await inSecondHalf()
    app.log('away', 9, 'goal')
    app.touchTile('home', 7)
    const homeTeamId = app.staged.rosters.away.team.id
    await Promise.all([app.edit({ homeTeamId }), app.edit({ homeTeamId })])
    app.touchAction('miss')
    const { match, actions } = app.matchLog()
    expect(actions).toHaveLength(3)
    expect(scoreOf(match, actions)).toEqual({ home: 2, away: 1 })
    expect([app.inGoal('home'), app.inGoal('away')]).toEqual([1, 12])
})
