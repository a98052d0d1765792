import { lineUpPool } from '@handball/rules/match/line-ups'
import { playersMeant } from '@handball/rules/teams/player-entries'
import { addAction, idOf, stagedMatch } from '../../../fixtures/factories'

function meansSeven(stored: string, typed: string, hasScored = false) {
    const staged = stagedMatch()
    const id = idOf(staged, 'home', 7)
    staged.matchLog.match.lineUps.home.find(one => one.id === id)!.name = stored
    if (hasScored) {
        addAction(staged, 'home', 7, { type: 'goal' })
    }
    const pool = lineUpPool(staged.matchLog, 'home', staged.rosters.home)
    return (
        playersMeant([{ number: 55, name: typed }], pool, String)[0]!.id === id
    )
}

test.each([
    ['Ema Kovačič', 'Ema Kovacic'],
    ['Fia Müller', 'MUELLER Fia'],
    ['Anna', 'Anna'],
])('%s is meant by %s, with any number', (stored, typed) => {
    expect(meansSeven(stored, typed)).toBe(true)
})

test('a namesake takes over neither a scorer nor a match sheet’s N.N.', () => {
    expect(meansSeven('Anna', 'Anna', true)).toBe(false)
    expect(meansSeven('N.N.', 'N.N.')).toBe(false)
})
