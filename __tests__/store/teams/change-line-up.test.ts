import { deleteFromLineUp } from '@handball/store/teams/delete-from-line-up'
import { editLineUpPlayer } from '@handball/store/teams/edit-line-up-player'
import { inPlay } from '../../../fixtures/sideline'
import { playerText } from '@handball/wording/match/match-wording'
import { retirePlayer } from '@handball/store/teams/retire-player'
import { saveRosterPlayers } from '@handball/store/teams/save-roster-players'
import { selectRoster } from '@handball/store/selectors'
import { setPlaying } from '@handball/store/teams/set-playing'
import { endMatch, resumeMatch } from '@handball/store/tagging/run-clock'
import { onlyActive, withNumber } from '@handball/rules/teams/roster'
import { typeIntoLineUp, typeIntoRoster } from '../../../fixtures/typed-setup'

async function sideline(home?: number[]) {
    const app = await inPlay(home)
    const place = { matchId: app.matchId, side: 'home' } as const
    const teamId = app.staged.rosters.home.team.id
    const lineUp = () => app.matchLog().match.lineUps.home
    const roster = () => selectRoster(app.getState(), teamId)
    return {
        ...app,
        place,
        teamId,
        roster,
        player: (number: number) =>
            lineUp().find(one => one.number === number)!,
        tiles: () =>
            lineUp()
                .filter(one => one.active)
                .map(playerText),
        onRoster: () => onlyActive(roster()).map(playerText),
        add: (text: string) => app.dispatch(typeIntoLineUp(place, text)),
    }
}

describe('the keeper', () => {
    test('12 stays in goal when 1 is added before the first shot, and no tile moves', async () => {
        const app = await sideline([12, 4, 7])
        await app.add('1')
        expect(app.inGoal('home')).toBe(12)
        expect(app.tiles()).toEqual(['#4', '#7', '#12', '#1'])
        expect(app.numberOf(app.log('away', 5, 'goal').goalkeeperId)).toBe(12)
    })

    test('a chosen court player stays in goal when a GK is added', async () => {
        const app = await sideline([22, 4])
        app.putInGoal('home', 22)
        await app.add('1')
        expect(app.inGoal('home')).toBe(22)
    })

    test('one who is taken out hands over, and keeps their time in goal', async () => {
        const app = await sideline()
        app.log('away', 5, 'goal')
        app.wait(60_000)
        await app.dispatch(setPlaying(app.place, app.player(1), false))
        expect(app.inGoal('home')).toBe(12)
        const missed = app.correct(undefined, {
            side: 'away',
            type: 'goal',
            clockSec: 30,
        })
        expect(app.numberOf(missed.goalkeeperId)).toBe(1)
    })

    test.each([0, 1])(
        'one who is put back in after %i shots does not take the goal',
        async shots => {
            const app = await sideline()
            await app.dispatch(setPlaying(app.place, app.player(1), false))
            if (shots) {
                app.log('away', 5, 'goal')
            }
            await app.add('1')
            expect(app.inGoal('home')).toBe(12)
        },
    )

    test('before any shot, a 1 who turns out to be a wing leaves the goal', async () => {
        const app = await sideline()
        await app.dispatch(
            editLineUpPlayer(app.place, app.player(1), {
                ...app.player(1),
                position: 'LW',
            }),
        )
        expect(app.inGoal('home')).toBe(12)
    })
})

test('a disqualified number that is deleted and added again is still disqualified', async () => {
    const app = await sideline()
    await app.add('7 Ada Berg')
    app.log('home', 7, 'redCard')
    await app.dispatch(deleteFromLineUp(app.place, app.player(7)))
    expect(app.tiles()).toEqual(['#1', '#4', '#12'])
    expect(await app.add('7 Bo Ek')).toBe('Ada Berg has worn 7 in this match.')
    await app.add('7')
    expect(app.tiles()).toEqual(['#1', '#4', '#7 Ada Berg', '#12'])
    expect(app.onRoster()).toEqual(app.tiles())
    app.wait(300_000)
    app.log('home', 7, 'goal')
    expect(app.getState().live.tag).toMatchObject({
        sanctioned: { sanction: 'disqualified' },
    })
})

test('a player who is chosen and then deleted gets no action', async () => {
    const app = await sideline()
    app.touchTile('home', 7)
    await app.dispatch(deleteFromLineUp(app.place, app.player(7)))
    app.touchAction('goal')
    expect(app.counting()).toEqual([])
})

test.each([
    [true, '#7'],
    [false, '#8'],
])(
    'a new number with matchOnly %s leaves %s on the roster',
    async (matchOnly, onRoster) => {
        const app = await sideline([7])
        await app.dispatch(
            editLineUpPlayer(
                app.place,
                app.player(7),
                withNumber(app.player(7), 8),
                matchOnly,
            ),
        )
        expect([app.tiles(), app.onRoster()]).toEqual([['#8'], [onRoster]])
    },
)

test('a guest can wear the number of a player who is out, who then cannot come in', async () => {
    const app = await sideline([7])
    await app.add('7 Ada Berg')
    const ada = app.player(7)
    await app.dispatch(setPlaying(app.place, ada, false))
    await app.add('7 Bo Ek')
    expect(await app.dispatch(setPlaying(app.place, ada, true))).toBe(false)
    expect(app.getState().notice?.text).toBe('Bo Ek already wears 7.')
    expect([app.tiles(), app.onRoster()]).toEqual([
        ['#7 Bo Ek'],
        ['#7 Ada Berg'],
    ])
})

test('a finished match keeps its line-up through roster changes, reopening and finishing', async () => {
    const app = await sideline()
    const { dispatch, matchId, teamId } = app
    await dispatch(endMatch(matchId))
    await dispatch(typeIntoRoster(teamId, '44'))
    await dispatch(retirePlayer(teamId, app.player(4).id))
    await dispatch(saveRosterPlayers(teamId, [withNumber(app.player(7), 21)]))
    await dispatch(resumeMatch(matchId))
    await dispatch(endMatch(matchId))
    expect(app.onRoster()).toEqual(['#1', '#12', '#21', '#44'])
    expect(app.tiles()).toEqual(['#1', '#4', '#7', '#12'])
    app.correct(undefined, {
        side: 'home',
        playerId: app.player(4).id,
        type: 'goal',
        clockSec: 30,
    })
    expect(app.counting()).toMatchObject([{ playerId: app.player(4).id }])
})

test('a failed write leaves line-up and roster as they were', async () => {
    const app = await sideline([7])
    await app.settled()
    app.storage.faults.set(app.storage.writeCount, 'fail')
    await app.add('9')
    expect([app.tiles(), app.onRoster()]).toEqual([['#7'], ['#7']])
})
