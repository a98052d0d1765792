import { actionText } from '@handball/wording/match/match-wording'
import { randomUUID } from 'node:crypto'
import {
    FINISHED,
    addAction,
    rosterWith,
    stagedMatch,
} from '../../../fixtures/factories'
import {
    activePlayers,
    parseShirtNumbers,
    withShirtNumbers,
} from '@handball/rules/teams/roster'

test.each([
    ['1 4 7 12, 23', [1, 4, 7, 12, 23]],
    [' #7;#9.\t07\n0 99, ', [7, 9, 0, 99]],
    ['１２，３', [12, 3]],
    ['', []],
])('reads the shirt numbers %j', (typed, value) => {
    expect(parseShirtNumbers(typed)).toEqual({ value })
})

test.each(['100', '-1', '4-7', 'x', '1e1'])(
    'names %s as no shirt number',
    word => {
        expect(parseShirtNumbers(`3 ${word} 5`).problem).toMatch(`“${word}”`)
    },
)

test('numbers become players once, and 1, 12 and 16 are keepers', () => {
    const roster = withShirtNumbers(
        rosterWith([16, 7]),
        [12, 7, 1, 2],
        randomUUID,
    )
    expect(
        activePlayers(roster).map(one => `${one.name} ${one.position}`),
    ).toEqual(['#1 GK', '#2 CB', '#7 CB', '#12 GK', '#16 GK'])
})

test('a deleted player frees the number and keeps their actions', () => {
    const staged = stagedMatch(FINISHED)
    const goal = addAction(staged, 'home', 7, { type: 'goal' })
    Object.assign(
        staged.rosters.home.players.find(one => one.number === 7)!,
        { name: 'Ada Berg', active: false },
    )
    const home = withShirtNumbers(staged.rosters.home, [7], randomUUID)
    expect(activePlayers(home).filter(one => one.number === 7)).toMatchObject([
        { name: '#7' },
    ])
    expect(
        actionText(staged.matchLog.match, { ...staged.rosters, home }, goal),
    ).toBe('Goal · NOR #7 Ada Berg')
})
