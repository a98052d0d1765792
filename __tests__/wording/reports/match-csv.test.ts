import Papa from 'papaparse'
import fc from 'fast-check'
import { matchCsv } from '@handball/wording/reports/match-csv'
import { reportOf } from '@handball/rules/reports/report'
import {
    FINISHED,
    addAction,
    stagedMatch,
    twoRosters,
} from '../../../fixtures/factories'

const csvOf = ({ matchLog, rosters }, separator = ',') =>
    matchCsv(reportOf(matchLog.match, rosters, matchLog.actions), separator)

function teamCell(name, separator) {
    const staged = stagedMatch(FINISHED)
    staged.rosters.home.team.name = name
    addAction(staged, 'home', 7, { type: 'goal' })
    const { data } = Papa.parse(csvOf(staged, separator), {
        delimiter: separator,
        newline: '\r\n',
    })
    expect(data.map(row => row.length)).toEqual([7, 7])
    return data[1][3]
}

it.each([',', ';'])(
    'writes the actions that count, in match order, with "%s"',
    separator => {
        const staged = stagedMatch(FINISHED, twoRosters([0, 1]))
        addAction(staged, 'away', undefined, { type: 'foul', clockSec: 3600 })
        addAction(staged, 'home', 0, { type: 'sevenMeterGoal', clockSec: 1530 })
        addAction(staged, 'home', 0, { type: 'goal', deleted: true })
        addAction(staged, 'away', 1, {
            type: 'save',
            originZone: 'L9',
            clockSec: 5,
        })
        const match = '2027-01-09 HC Nordstadt - TV Sudheim'
        expect(csvOf(staged, separator)).toBe(
            [
                '\ufeffmatch,period,clock,team,player number,type,origin',
                `${match},1,00:00:05,TV Sudheim,1,save,L9`,
                `${match},1,00:25:30,HC Nordstadt,0,sevenMeterGoal,7m`,
                `${match},2,01:00:00,TV Sudheim,,foul,`,
            ]
                .join('\r\n')
                .replaceAll(',', separator),
        )
    },
)

it('writes only the heads for a match with no actions', () => {
    expect(csvOf(stagedMatch())).toBe(
        '\ufeffmatch,period,clock,team,player number,type,origin',
    )
})

it.each(['=1+1', '+A1', '-A1', '@SUM(A1)', ' =1', '\t1', '=1\n+1'])(
    'keeps the name %j from running as a formula',
    name => {
        expect(teamCell(name, ',')).toBe(`'${name}`)
    },
)

it('gives any other name back unchanged', () => {
    const names = fc
        .string({ unit: fc.constantFrom(...',;"\n\r =Łð김И<') })
        .map(rest => `A${rest}`)
    fc.assert(
        fc.property(names, fc.constantFrom(',', ';'), (name, separator) => {
            expect(teamCell(name, separator)).toBe(name)
        }),
        { seed: 4 },
    )
})

it('keeps its seven columns for cards, time-outs, extra time and a shoot-out', () => {
    const staged = stagedMatch({
        ...FINISHED,
        extraHalfLengthsSec: [300],
        hasShootOut: true,
        period: 5,
    })
    addAction(staged, 'home', 1, {
        type: 'shootOutSave',
        period: 5,
        clockSec: 4200,
    })
    addAction(staged, 'home', 7, {
        type: 'goal',
        originZone: 'breakthrough',
        clockSec: 4200,
    })
    addAction(staged, 'away', undefined, { type: 'timeout', clockSec: 3597 })
    addAction(staged, 'away', 4, { type: 'redCard', clockSec: 3610 })
    expect(
        csvOf(staged)
            .split('\r\n')
            .slice(1)
            .map(row => row.replace(/^.*?,/, '')),
    ).toEqual([
        '2,00:59:57,TV Sudheim,,timeout,',
        '3,01:00:10,TV Sudheim,4,redCard,',
        '4,01:10:00,HC Nordstadt,7,goal,breakthrough',
        '5,01:10:00,HC Nordstadt,1,shootOutSave,7m',
    ])
})
