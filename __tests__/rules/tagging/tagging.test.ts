import { Side } from '@handball/types/match/match'
import { TappedType } from '@handball/types/match/action'
import { randomUUID } from 'node:crypto'
import {
    THROW_OFF,
    idOf,
    rosterWith,
    stagedMatch,
} from '../../../fixtures/factories'
import {
    inGoalOf,
    keeperInGoal,
    withInGoal,
} from '@handball/rules/match/keepers'
import { redone, undone } from '@handball/rules/match/undo'
import {
    tappedDraft,
    withOriginOfLastTag,
    withTag,
} from '@handball/rules/tagging/tagging'

function inPlay(home = [1, 7, 12], away = [1, 9, 12]) {
    const staged = stagedMatch(
        { status: 'paused', clockSec: 600 },
        { home: rosterWith(home), away: rosterWith(away) },
    )
    const { rosters } = staged
    const cover = (side: Side) =>
        inGoalOf(staged.matchLog.match, side, rosters[side])
    const id = (side: Side, number: number) => idOf(staged, side, number)
    return {
        staged,
        id,
        inGoal: (side: Side) => keeperInGoal(cover(side)),
        putInGoal(side: Side, number?: number) {
            const chosen = number
                ? { playerId: id(side, number), empty: false }
                : { ...cover(side), empty: true }
            staged.matchLog.match = withInGoal(
                staged.matchLog.match,
                side,
                chosen,
            )
        },
        tap(side: Side, number: number | undefined, type: TappedType) {
            const actor = {
                side,
                playerId: number ? id(side, number) : undefined,
            }
            const draft = tappedDraft(staged.matchLog.match, rosters, {
                actor,
                type,
                now: THROW_OFF,
            })
            staged.matchLog = withTag(staged.matchLog, rosters, {
                draft,
                id: randomUUID(),
                now: THROW_OFF,
            })
            return staged.matchLog.actions.at(-1)!
        },
    }
}

describe('keepers', () => {
    test('a shot stores the defending keeper, at first the first GK', () => {
        const { tap, id, putInGoal } = inPlay()
        expect(tap('home', 7, 'goal').goalkeeperId).toBe(id('away', 1))
        putInGoal('away', 9)
        expect(tap('home', 7, 'miss').goalkeeperId).toBe(id('away', 9))
        expect(tap('home', 7, 'turnover').goalkeeperId).toBeUndefined()
    })

    test('an empty goal holds for the next shot against it, and undo empties it again', () => {
        const { staged, tap, id, inGoal, putInGoal } = inPlay()
        putInGoal('away', 12)
        putInGoal('away')
        tap('home', 7, 'turnover')
        tap('away', 9, 'goal')
        expect(tap('home', 7, 'goal').goalkeeperId).toBeUndefined()
        expect(inGoal('away')).toBe(id('away', 12))
        staged.matchLog = undone(staged.matchLog)
        expect(inGoal('away')).toBeUndefined()
    })
})

describe('saves', () => {
    test('the second keeper’s save puts them in goal, until it is undone', () => {
        const { staged, tap, id, inGoal } = inPlay()
        expect(tap('home', 12, 'save')).toMatchObject({
            teamId: staged.rosters.home.team.id,
            playerId: id('home', 12),
            shooterId: undefined,
        })
        expect(inGoal('home')).toBe(id('home', 12))
        staged.matchLog = undone(staged.matchLog)
        expect(inGoal('home')).toBe(id('home', 1))
        staged.matchLog = redone(staged.matchLog)
        expect(inGoal('home')).toBe(id('home', 12))
    })

    test('the Team tile’s save is the keeper’s in goal', () => {
        const { tap, id, putInGoal } = inPlay()
        putInGoal('home', 12)
        expect(tap('home', undefined, 'save').playerId).toBe(id('home', 12))
    })

    test('a court player’s save is their shot, saved by the other keeper', () => {
        const { staged, tap, id } = inPlay()
        expect(tap('home', 7, 'save')).toMatchObject({
            teamId: staged.rosters.away.team.id,
            playerId: id('away', 1),
            shooterId: id('home', 7),
        })
        expect(staged.matchLog.actions).toHaveLength(1)
    })

    test('a court player in goal makes their own save', () => {
        const { tap, id, putInGoal } = inPlay()
        putInGoal('home', 7)
        expect(tap('home', 7, 'save').playerId).toBe(id('home', 7))
    })

    test('only when neither team has a keeper is it the tapped player’s own', () => {
        const [none, one] = [inPlay([7], [9]), inPlay([1, 7], [9])]
        expect(none.tap('home', 7, 'save').playerId).toBe(none.id('home', 7))
        expect(one.tap('home', 7, 'save')).toMatchObject({
            teamId: one.staged.rosters.away.team.id,
            playerId: undefined,
            shooterId: one.id('home', 7),
        })
    })
})

describe('undo', () => {
    test.each([
        ['goal', 'sevenMeterGoal'],
        ['miss', 'sevenMeterMiss'],
        ['save', 'save'],
    ] as const)(
        'a %s from 7m is a %s, in one step that redo restores whole',
        (tapped, type) => {
            const { staged, tap } = inPlay()
            const logged = tap('home', 7, tapped)
            const back = undone(withOriginOfLastTag(staged.matchLog, '7m'))
            expect(back).toMatchObject({ actions: [], undo: [] })
            expect(redone(back).actions).toEqual([
                { ...logged, type, originZone: '7m' },
            ])
        },
    )

    test('a new action clears redo', () => {
        const { staged, tap } = inPlay()
        tap('home', 7, 'goal')
        staged.matchLog = undone(staged.matchLog)
        const foul = tap('away', 9, 'foul')
        expect(redone(staged.matchLog).actions).toEqual([foul])
    })

    test('entry 201 drops the oldest, and the other 200 return with their ids and times', () => {
        const { staged, tap } = inPlay()
        const logged = Array.from({ length: 201 }, () => tap('home', 7, 'foul'))
        const back = logged.reduce(undone, staged.matchLog)
        expect(back.actions).toEqual([logged[0]])
        expect(logged.reduce(redone, back).actions).toEqual(logged)
    })
})
