import { TEAM_COLORS } from '@handball/rules/teams/teams'
import { THEMES } from '@handball/theme/themes'
import { colord } from 'colord'
import fc from 'fast-check'
import { MIN_TILE_DIFFERENCE, teamPaints } from '@handball/theme/team-paint'

const FILLS = ['accent', 'secondAccent', 'success', 'error'] as const
const contrast = (one: string, other: string) => colord(one).contrast(other)
const anyColor = fc
    .noBias(fc.nat(0xffffff))
    .map(rgb => `#${rgb.toString(16).padStart(6, '0')}`)
const offered: string[] = Object.values(TEAM_COLORS)
const offeredPairs = offered.flatMap(home =>
    offered.map((away): [string, string] => [home, away]),
)

describe.each(Object.values(THEMES))('the $name theme', theme => {
    const { colors } = theme

    test.each(['text', 'mutedText', 'faintText', ...FILLS] as const)(
        '%s is readable on both grounds',
        ink => {
            expect(
                contrast(colors[ink], colors.background),
            ).toBeGreaterThanOrEqual(4.5)
            expect(
                contrast(colors[ink], colors.surface),
            ).toBeGreaterThanOrEqual(4.5)
        },
    )

    test.each(FILLS)('text is readable on a fill of %s', fill => {
        expect(contrast(colors.onFill, colors[fill])).toBeGreaterThanOrEqual(
            4.5,
        )
    })

    test('any two teams are readable and told apart, in the same colour too', () => {
        fc.assert(
            fc.property(anyColor, anyColor, (home, other) => {
                for (const away of [other, home]) {
                    const paints = teamPaints({ home, away }, theme)
                    for (const { tile, onTile, mark } of Object.values(
                        paints,
                    )) {
                        expect(contrast(onTile, tile)).toBeGreaterThanOrEqual(
                            4.5,
                        )
                        expect(
                            contrast(mark, colors.background),
                        ).toBeGreaterThanOrEqual(3)
                    }
                    for (const part of ['tile', 'mark'] as const) {
                        expect(
                            colord(paints.home[part]).delta(paints.away[part]),
                        ).toBeGreaterThanOrEqual(MIN_TILE_DIFFERENCE)
                    }
                }
            }),
            { seed: 3, numRuns: 600, examples: offeredPairs },
        )
    })

    test('an away team that is unlike the home team keeps its colour', () => {
        const { Red, Green, Blue } = TEAM_COLORS
        expect(teamPaints({ home: Red, away: Green }, theme).away).toEqual(
            teamPaints({ home: Green, away: Blue }, theme).home,
        )
    })
})
