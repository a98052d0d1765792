import { MatchActionType } from '@handball/types/match/action-types'
import { addAction, idOf, stagedMatch } from '../../../fixtures/factories'
import {
    runningSuspensions,
    sanctionOn,
    suspensionsOf,
} from '@handball/rules/match/suspensions'

const at = (clockSec: number) => ({ period: clockSec > 1800 ? 2 : 1, clockSec })

/** A bare time is a suspension. */
function punished(
    number: number | undefined,
    given: (number | [number, MatchActionType])[],
) {
    const staged = stagedMatch()
    const actions = given.map(one => {
        const [clockSec, type] = Array.isArray(one)
            ? one
            : ([one, 'suspension'] as const)
        return addAction(staged, 'home', number, { type, clockSec })
    })
    return {
        actions,
        endsAt: (sec: number) =>
            runningSuspensions(suspensionsOf(actions), at(sec)).map(
                one => one.endClockSec,
            ),
        sanctionAt: (sec: number, of = number) =>
            sanctionOn(
                suspensionsOf(actions),
                of === undefined ? of : idOf(staged, 'home', of),
                at(sec),
            ),
    }
}

test('29:10 ends at 31:10, for that player alone', () => {
    const { endsAt, sanctionAt } = punished(7, [1750])
    expect([endsAt(1869), endsAt(1870)]).toEqual([[1870], []])
    expect([sanctionAt(1869), sanctionAt(1870), sanctionAt(1800, 9)]).toEqual([
        'suspended',
        undefined,
        undefined,
    ])
})

test.each([[[600, 600]], [[600, 630]], [[630, 600]]])(
    'one given during another follows it: %j',
    times => {
        const { endsAt, sanctionAt } = punished(7, times)
        expect(endsAt(640)).toEqual([840])
        expect([sanctionAt(839), sanctionAt(840)]).toEqual([
            'suspended',
            undefined,
        ])
    },
)

test('the third shows its two minutes, and the player stays blocked', () => {
    const { endsAt, sanctionAt } = punished(7, [100, 500, 900])
    expect([endsAt(901), endsAt(1020)]).toEqual([[1020], []])
    expect(sanctionAt(3500)).toBe('disqualified')
})

test('deleting one of three lifts the disqualification', () => {
    const { actions, sanctionAt } = punished(7, [100, 500, 900])
    actions[0]!.deleted = true
    expect([sanctionAt(1019), sanctionAt(1020)]).toEqual([
        'suspended',
        undefined,
    ])
})

test('those of the Team tile count down side by side and block nobody', () => {
    const { actions, endsAt, sanctionAt } = punished(undefined, [100, 110, 120])
    expect(endsAt(130)).toEqual([220, 230, 240])
    expect(sanctionAt(130)).toBeUndefined()
    expect(suspensionsOf(actions).filter(one => one.disqualifies)).toEqual([])
})

test('an official’s red card and the blue one after it are one punishment', () => {
    const { endsAt } = punished(undefined, [
        [100, 'redCard'],
        [105, 'blueCard'],
        [400, 'blueCard'],
    ])
    expect([endsAt(110), endsAt(410)]).toEqual([[220], [520]])
})

test('one of the second half does not run in the first', () => {
    const { endsAt, sanctionAt } = punished(7, [1900])
    expect([endsAt(1700), sanctionAt(1700)]).toEqual([[], undefined])
})

test('a yellow card blocks nobody', () => {
    const { endsAt, sanctionAt } = punished(7, [[100, 'yellowCard']])
    expect([endsAt(101), sanctionAt(101)]).toEqual([[], undefined])
})

test.each(['redCard', 'blueCard'] as const)(
    'a %s disqualifies, and costs the team two minutes',
    type => {
        const { endsAt, sanctionAt } = punished(7, [[100, type]])
        expect([endsAt(101), endsAt(220)]).toEqual([[220], []])
        expect([sanctionAt(99), sanctionAt(3000)]).toEqual([
            undefined,
            'disqualified',
        ])
    },
)

test.each<[(number | [number, MatchActionType])[]]>([
    [[100, 500, 900, [902, 'redCard']]],
    [[100, 500, [900, 'redCard'], 902]],
    [
        [
            [900, 'redCard'],
            [905, 'blueCard'],
        ],
    ],
])(
    'one disqualification costs two minutes, however it is tapped: %j',
    given => {
        expect(punished(7, given).endsAt(910)).toEqual([1020])
    },
)
