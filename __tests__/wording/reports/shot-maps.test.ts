import { ACTION_TYPES } from '@handball/types/match/action-types'
import { SIDES } from '@handball/types/match/match'
import { ZONES } from '@handball/types/match/action'
import { byOrigin } from '@handball/types/reports/origins'
import { emptyTally } from '@handball/rules/reports/box-score'
import fc from 'fast-check'
import { matchParts } from '@handball/wording/reports/report-wording'
import { otherSide } from '@handball/rules/match/sides'
import { shotMapLayout } from '@handball/layout/reports/shot-map-layout'
import { sumCounts } from '@handball/rules/reports/sum-counts'
import {
    FINISHED,
    addAction,
    idOf,
    lineUpsOf,
    stagedMatch,
    twoRosters,
} from '../../../fixtures/factories'
import {
    keepersGrid,
    playersGrid,
} from '@handball/wording/reports/report-grids'
import { reportOf, withinPeriods } from '@handball/rules/reports/report'
import { saveMapOf, shotMapOf } from '@handball/wording/reports/shot-maps'

const NUMBERS = [1, 4, 7, 12]
const PLAN = { extraHalfLengthsSec: [300], hasShootOut: true, period: 5 }

const anyNumber = fc.constantFrom(undefined, ...NUMBERS)
const anyAction = fc.record({
    side: fc.constantFrom(...SIDES),
    number: anyNumber,
    opponent: anyNumber,
    type: fc.constantFrom(...ACTION_TYPES, 'goal', 'goal', 'save', 'save'),
    originZone: fc.constantFrom(undefined, ...ZONES),
    clockSec: fc.noBias(fc.nat(4200)),
    deleted: fc.constantFrom(false, false, false, true),
})

const anyReport = fc
    .array(anyAction, { maxLength: 120, size: 'max' })
    .map(all => {
        const staged = stagedMatch(
            { ...FINISHED, ...PLAN },
            twoRosters(NUMBERS),
        )
        for (const { side, number, opponent, ...fields } of all) {
            addAction(staged, side, number, {
                ...fields,
                [fields.type === 'save' ? 'shooterId' : 'goalkeeperId']:
                    opponent && idOf(staged, otherSide(side), opponent),
            })
        }
        return reportOf(
            staged.matchLog.match,
            lineUpsOf(staged),
            staged.matchLog.actions,
        )
    })

const holds = check =>
    fc.assert(fc.property(anyReport, check), { seed: 13, numRuns: 25 })

/** The figures as they are drawn: those on the court and the one beside it. */
const drawn = figures =>
    [...shotMapLayout(figures, 358).plates, figures.from.unknown].map(
        ({ text }) => text,
    )

const added = texts =>
    [0, 1].map(part =>
        texts.reduce(
            (sum, text) => sum + (Number(text.split('/')[part]) || 0),
            0,
        ),
    )

const firstTwoColumns = grid =>
    [...grid.rows, grid.total].map(({ cells }) =>
        cells.slice(0, 2).map(cell => Number(cell.text)),
    )

it('adds up to its row of the table, for every team, player and keeper in every period', () =>
    holds(whole => {
        const parts = matchParts(whole).map(({ periods }) =>
            withinPeriods(whole, periods),
        )
        for (const report of [whole, ...parts]) {
            for (const side of SIDES) {
                const [box, keepers] = [
                    report.box[side],
                    report.goalkeeping[side],
                ]
                const maps = [
                    ...[...box.lines.map(line => line.tally), box.total].map(
                        shotMapOf,
                    ),
                    ...[...keepers.lines, keepers.total].map(saveMapOf),
                ]
                const rows = [
                    playersGrid(report, side),
                    keepersGrid(report, side),
                ].flatMap(firstTwoColumns)
                expect(maps.map(map => added(drawn(map)))).toEqual(rows)
                expect(maps.map(map => added([map.total.text]))).toEqual(rows)
            }
        }
    }))

it('has periods that add up to the match, and goals that the other team conceded', () =>
    holds(whole => {
        for (const side of SIDES) {
            const { total } = whole.box[side]
            const { from } = whole.goalkeeping[otherSide(side)].total
            expect(
                matchParts(whole)
                    .map(
                        ({ periods }) =>
                            withinPeriods(whole, periods).box[side].total,
                    )
                    .reduce(sumCounts),
            ).toEqual(total)
            expect(byOrigin(origin => total.from[origin].goals)).toEqual(
                byOrigin(origin => from[origin].faced - from[origin].saves),
            )
        }
    }))

it.each([260, 288, 358, 480])(
    'keeps its figures inside a map %i wide, clear of each other',
    width => {
        const { plates, height } = shotMapLayout(shotMapOf(emptyTally()), width)
        const shared = (one, other, start, size) =>
            Math.max(
                0,
                Math.min(one[start] + one[size], other[start] + other[size]) -
                    Math.max(one[start], other[start]),
            )
        const overlap = (one, other) =>
            shared(one, other, 'left', 'width') *
            shared(one, other, 'top', 'height')
        for (const { rect, zone } of plates) {
            expect(
                overlap(rect, { left: 0, top: 0, width, height }),
            ).toBeCloseTo(rect.width * rect.height)
            expect(
                plates
                    .filter(one => overlap(one.rect, rect) > 0)
                    .map(one => one.zone),
            ).toEqual([zone])
        }
    },
)
