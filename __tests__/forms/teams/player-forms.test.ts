import { problemsOf } from '../../../fixtures/form-problems'
import { rosterPool } from '@handball/rules/teams/player-entries'
import { rosterWith } from '../../../fixtures/factories'
import {
    addedPlayersForm,
    playerForm,
} from '@handball/forms/teams/player-forms'

const roster = rosterWith([4, 7, 9])
const [unnamed, ada, gone] = roster.players
ada!.name = 'Ada Berg'
Object.assign(gone!, { name: 'Eva Lind', active: false })
const pool = rosterPool(roster)

describe('one player', () => {
    const typed = (number: string, name = '') => ({
        number,
        name,
        position: null,
    })

    test.each([
        [' #0', { number: 0, name: '#0', position: 'CB' }],
        ['1', { number: 1, name: '#1', position: 'GK' }],
    ])('is named and placed by the number %j', (number, player) => {
        expect(playerForm(pool).parse(typed(number))).toMatchObject(player)
    })

    test('may keep their number, or take a deleted player’s', () => {
        expect(playerForm(pool, ada).parse(typed('7')).id).toBe(ada!.id)
        expect(playerForm(pool).parse(typed('9')).id).not.toBe(gone!.id)
    })

    test('may be a namesake', () => {
        expect(playerForm(pool).parse(typed('8', 'Ada Berg')).id).not.toBe(
            ada!.id,
        )
    })

    test.each([
        ['07', 'Ada Berg'],
        ['', 'one number'],
        ['3 4', 'one number'],
        ['100', '0 to 99'],
    ])('cannot have the number %j', (number, cause) => {
        expect(problemsOf(playerForm(pool), typed(number))).toEqual({
            number: expect.stringContaining(cause),
        })
    })
})

describe('a list', () => {
    const form = addedPlayersForm(pool)

    test('names a "#4", knows a name in any order, brings back who left, and adds the rest', () => {
        expect(
            form.parse({
                numbers: '4 Jo Frey\n8 BERG, Ada\n9 Eva Lind\n7 Bo Ek\n12',
            }),
        ).toMatchObject([
            { id: unnamed!.id, name: 'Jo Frey' },
            { id: ada!.id, number: 8 },
            { id: gone!.id, active: true },
            { id: expect.not.stringContaining(ada!.id), number: 7 },
            { name: '#12', position: 'GK' },
        ])
    })

    test.each([
        [' ', 'one or more'],
        ['23 4', 'Another player already wears 4.'],
        ['7 Bo Ek\n8 Jo', 'Ada Berg already wears 7.'],
    ])('%j adds nobody', (numbers, cause) => {
        expect(problemsOf(form, { numbers })).toEqual({
            numbers: expect.stringContaining(cause),
        })
    })
})
