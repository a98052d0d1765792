import { actionText } from '@handball/wording/match/match-wording'
import { listingOf } from '@handball/rules/match/match-list'
import { randomUUID } from 'node:crypto'
import {
    FINISHED,
    THROW_OFF,
    addAction,
    rosterWith,
    stagedMatch,
} from '../../../fixtures/factories'
import {
    activePlayers,
    editedPlayer,
    parseShirtNumbers,
    squadAsPlayed,
    withShirtNumbers,
} from '@handball/rules/teams/roster'

const day = (count: number) => THROW_OFF + count * 86_400_000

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

describe('after changes of name and number', () => {
    const roster = rosterWith([7])
    const changes = [
        [7, 'Ada Berg'],
        [9, 'Ada Berg'],
        [11, 'Ada Lind'],
    ] as const
    const player = changes.reduce(
        (one, [number, name], at) =>
            editedPlayer(
                one,
                { number, name, position: 'CB' },
                day(10 * (at + 1)),
            ),
        roster.players[0]!,
    )
    const shownIn = (match: Parameters<typeof stagedMatch>[0]) =>
        squadAsPlayed(
            { ...roster, players: [player] },
            listingOf(stagedMatch(match).matchLog),
        ).players[0]

    test.each([
        [5, 7, 'Ada Berg'],
        [15, 7, 'Ada Berg'],
        [25, 9, 'Ada Berg'],
        [35, 11, 'Ada Lind'],
    ])('a match finished on day %i shows %i, %s', (count, number, name) => {
        expect(
            shownIn({
                ...FINISHED,
                finishedAt: new Date(day(count)).toISOString(),
            }),
        ).toMatchObject({ number, name })
    })

    test('a match in play shows the latest', () => {
        expect(shownIn({ status: 'paused' })).toMatchObject({
            number: 11,
            name: 'Ada Lind',
        })
    })
})
