import { addAction, idOf, stagedMatch } from '../../../fixtures/factories'
import {
    runningSuspensions,
    sanctionOn,
    suspensionsOf,
} from '@handball/rules/match/suspensions'

function suspended(number: number | undefined, times: number[]) {
    const staged = stagedMatch()
    const actions = times.map(clockSec =>
        addAction(staged, 'home', number, { type: 'suspension', clockSec }),
    )
    return {
        actions,
        endsAt: (sec: number) =>
            runningSuspensions(suspensionsOf(actions), sec).map(
                one => one.endClockSec,
            ),
        banAt: (sec: number, of = number) =>
            sanctionOn(
                suspensionsOf(actions),
                of === undefined ? of : idOf(staged, 'home', of),
                sec,
            ),
    }
}

test('29:10 ends at 31:10, for that player alone', () => {
    const { endsAt, banAt } = suspended(7, [1750])
    expect([endsAt(1869), endsAt(1870)]).toEqual([[1870], []])
    expect([banAt(1869), banAt(1870), banAt(1800, 9)]).toEqual([
        'suspended',
        undefined,
        undefined,
    ])
})

test.each([[[600, 600]], [[600, 630]], [[630, 600]]])(
    'one given during another follows it: %j',
    times => {
        const { endsAt, banAt } = suspended(7, times)
        expect(endsAt(640)).toEqual([840])
        expect([banAt(839), banAt(840)]).toEqual(['suspended', undefined])
    },
)

test('the third shows its two minutes, and the player stays blocked', () => {
    const { endsAt, banAt } = suspended(7, [100, 500, 900])
    expect([endsAt(901), endsAt(1020)]).toEqual([[1020], []])
    expect(banAt(3500)).toBe('disqualified')
})

test('deleting one of three lifts the disqualification', () => {
    const { actions, banAt } = suspended(7, [100, 500, 900])
    actions[0]!.deleted = true
    expect([banAt(1019), banAt(1020)]).toEqual(['suspended', undefined])
})

test('those of the Team tile count down side by side and block nobody', () => {
    const { actions, endsAt, banAt } = suspended(undefined, [100, 110, 120])
    expect(endsAt(130)).toEqual([220, 230, 240])
    expect(banAt(130)).toBeUndefined()
    expect(suspensionsOf(actions).filter(one => one.disqualifies)).toEqual([])
})
