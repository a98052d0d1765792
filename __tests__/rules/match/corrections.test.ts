import { TappedType } from '@handball/types/match/action'
import { inMatchOrder } from '@handball/rules/match/moments'
import { parseMoment } from '@handball/forms/match/parse-moment'
import { randomUUID } from 'node:crypto'
import { scoreOf } from '@handball/rules/match/actions'
import { undoneOrRedone } from '@handball/rules/match/undo'
import { Draft, draftOf } from '@handball/rules/match/drafts'
import {
    FINISHED,
    THROW_OFF,
    addAction,
    idOf,
    stagedMatch,
    twoRosters,
} from '../../../fixtures/factories'
import {
    sanctionedPlayerInCorrection,
    withDeleted,
    withEdited,
    withInserted,
    withKeeper,
    withType,
} from '@handball/rules/match/corrections'

const undone = matchLog => undoneOrRedone(matchLog, 'undo', THROW_OFF)
const redone = matchLog => undoneOrRedone(matchLog, 'redo', THROW_OFF)

function withGoal() {
    const staged = stagedMatch(FINISHED, twoRosters([1, 7, 9, 12]))
    const goal = addAction(staged, 'home', 7, {
        type: 'goal',
        clockSec: 300,
        originZone: 'L9',
        changedAt: new Date(THROW_OFF).toISOString(),
        goalkeeperId: idOf(staged, 'away', 12),
    })
    const draft = draftOf(staged.matchLog.match, goal)
    const edited = (change: Partial<Draft>) =>
        withEdited(staged.matchLog, goal, { ...draft, ...change }, THROW_OFF)
    return {
        staged,
        goal,
        draft,
        edited,
        correcting: { ...staged.matchLog, original: goal },
    }
}

describe('a typed time', () => {
    const live = stagedMatch({ status: 'paused', clockSec: 600 }).matchLog.match
    const finished = stagedMatch(FINISHED).matchLog.match
    const now = THROW_OFF

    test('may reach the clock of a live match and the end of a finished one, not pass them', () => {
        expect(parseMoment('10:00', live, { now }).value?.clockSec).toBe(600)
        expect(parseMoment('10:01', live, { now }).problem).toMatch('10:00')
        expect(parseMoment('60:00', finished, { now }).value?.clockSec).toBe(
            3600,
        )
        expect(parseMoment('60:01', finished, { now }).problem).toMatch('60:00')
    })

    test('gives the half', () => {
        const periodOf = (typed: string) =>
            parseMoment(typed, finished, { now }).value?.period
        expect(['29:59', '30:00', '30:01'].map(periodOf)).toEqual([1, 1, 2])
    })

    test('that is left alone holds, even after the clock was set back', () => {
        const original = {
            ...withGoal().goal,
            clockSec: 1800,
            period: 2 as const,
        }
        expect(parseMoment('30:00', live, { original, now }).value).toEqual({
            clockSec: 1800,
            period: 2,
        })
    })
})

test('7m makes a goal a 7-metre goal, and another origin turns it back', () => {
    const { staged, goal, draft, edited } = withGoal()
    const penalty = edited({ origin: '7m' })
    expect(penalty.actions).toEqual([
        { ...goal, type: 'sevenMeterGoal', originZone: '7m' },
    ])
    expect(scoreOf(staged.matchLog.match, penalty.actions).home).toBe(1)
    expect(
        withEdited(penalty, penalty.actions[0]!, draft, THROW_OFF).actions,
    ).toEqual([goal])
})

test('a shot that becomes a foul has no origin or keeper', () => {
    const { goal, edited } = withGoal()
    expect(edited({ type: 'foul' }).actions).toEqual([
        {
            ...goal,
            type: 'foul',
            originZone: undefined,
            goalkeeperId: undefined,
        },
    ])
})

test('a goal that was in fact saved goes to its keeper, and back to its shooter', () => {
    const { staged, goal, draft, edited, correcting } = withGoal()
    const as = (from: Draft, type: TappedType) =>
        withKeeper(withType(from, type, correcting), {}, correcting)
    const save = as(draft, 'save')
    expect(edited(save).actions).toEqual([
        {
            ...goal,
            type: 'save',
            teamId: staged.rosters.away.team.id,
            playerId: goal.goalkeeperId,
            shooterId: goal.playerId,
        },
    ])
    expect(as(save, 'goal')).toEqual(draft)
})

test('an edit and a deletion are one undo entry each; an unchanged action is none', () => {
    const { staged, goal, edited } = withGoal()
    const moved = edited({ clockSec: 50 })
    const deleted = withDeleted(moved, moved.actions[0]!, THROW_OFF)
    expect(inMatchOrder(deleted.actions)).toEqual([])
    expect(undone(deleted).actions).toEqual([{ ...goal, clockSec: 50 }])
    expect(undone(undone(deleted)).actions).toEqual([goal])
    expect(redone(undone(deleted))).toEqual(deleted)
    expect(edited({})).toEqual(staged.matchLog)
})

test('actions sort by half, clock, then the order of logging', () => {
    const { staged, draft } = withGoal()
    const moments = [
        [2, 1800],
        [1, 1800],
        [1, 300],
        [1, 10],
    ] as const
    const { actions } = moments.reduce(
        (matchLog, [period, clockSec]) =>
            withInserted(matchLog, {
                draft: { ...draft, period, clockSec },
                id: randomUUID(),
                now: THROW_OFF,
            }),
        staged.matchLog,
    )
    expect(inMatchOrder(actions).map(one => actions.indexOf(one))).toEqual([
        4, 0, 3, 2, 1,
    ])
})

describe('a correction is judged at its own time', () => {
    const { staged, goal, draft } = withGoal()
    const [first] = [300, 1000, 1500].map(clockSec =>
        addAction(staged, 'home', 7, { type: 'suspension', clockSec }),
    )
    const sanctionFor = (change: Partial<Draft>, original?: typeof goal) =>
        sanctionedPlayerInCorrection(
            { ...draft, ...change },
            { ...staged.matchLog, original },
        )?.sanction

    test.each([
        [299, undefined],
        [419, 'suspended'],
        [420, undefined],
        [1700, 'disqualified'],
    ])('a goal at second %i: %s', (clockSec, sanction) => {
        expect(sanctionFor({ clockSec })).toBe(sanction)
    })

    test('a foul passes; a saved shot does not', () => {
        expect(sanctionFor({ clockSec: 350, type: 'foul' })).toBeUndefined()
        expect(
            sanctionFor({
                ...withType(draft, 'save', staged.matchLog),
                clockSec: 350,
            }),
        ).toBe('suspended')
    })

    test('a suspension blocks neither itself nor what was logged before it in the same second', () => {
        expect(
            sanctionFor({ type: 'suspension', clockSec: 310 }, first),
        ).toBeUndefined()
        expect(sanctionFor({ origin: 'C9' }, goal)).toBeUndefined()
    })
})
