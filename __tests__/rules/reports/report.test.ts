import { ORIGINS } from '@handball/types/reports/origins'
import { SIDES } from '@handball/types/match/match'
import fc from 'fast-check'
import { otherSide } from '@handball/rules/match/sides'
import { periodsOf } from '@handball/rules/match/periods'
import { playedMatch } from '../../../fixtures/played-match'
import { scoreText } from '@handball/wording/match/match-wording'
import { sumCounts } from '@handball/rules/reports/sum-counts'
import { suspensionLists } from '@handball/wording/reports/leaders'
import { BADGE_SIZE, flowLayout } from '@handball/layout/reports/flow-layout'
import {
    FINISHED,
    addAction,
    idOf,
    stagedMatch,
    twoRosters,
} from '../../../fixtures/factories'
import {
    decisionText,
    resultLines,
} from '@handball/wording/reports/report-wording'
import {
    keepersGrid,
    originsGrid,
    peaksGrid,
    playersGrid,
    scorersGrid,
    teamsGrid,
} from '@handball/wording/reports/report-grids'
import { reportOf, withinPeriods } from '@handball/rules/reports/report'

const report = ({ matchLog, rosters }) =>
    reportOf(matchLog.match, rosters, matchLog.actions)
const lines = grid =>
    grid.rows.map(({ name, cells }) =>
        [name, ...cells.map(cell => cell.text)].join('|'),
    )
const goals = (staged, sides) =>
    [...sides].forEach(side =>
        addAction(staged, side === 'h' ? 'home' : 'away', 7, { type: 'goal' }),
    )
const breaks = staged =>
    resultLines(report(staged)).map(
        ({ name, score }) => `${name} ${scoreText(score)}`,
    )

let staged
beforeEach(() => {
    staged = stagedMatch(FINISHED, twoRosters([0, 1, 7]))
})

describe('players', () => {
    it('counts goals, misses and saved shots as shots, 7-metre throws included', () => {
        for (const type of [
            'goal',
            'sevenMeterGoal',
            'sevenMeterMiss',
            'miss',
            'turnover',
            'interception',
            'interception',
            'foul',
            'suspension',
        ]) {
            addAction(staged, 'home', 7, { type })
        }
        addAction(staged, 'home', 7, { type: 'goal', deleted: true })
        addAction(staged, 'away', 1, {
            type: 'save',
            originZone: '7m',
            shooterId: idOf(staged, 'home', 7),
        })
        expect(lines(playersGrid(report(staged), 'home'))).toEqual([
            '#0|0|0|–|0/0|0|0|0|0',
            '#1|0|0|–|0/0|0|0|0|0',
            '#7|2|5|40 %|1/3|1|2|1|1',
        ])
        expect(report(staged).box.away.total).toMatchObject({
            shots: 0,
            turnovers: 0,
        })
    })

    it('puts unknown players, and shooters of saves with none stored, on a Team row', () => {
        addAction(staged, 'home', undefined, { type: 'goal' })
        addAction(staged, 'home', undefined, { type: 'suspension' })
        addAction(staged, 'away', 1, { type: 'save' })
        expect(lines(playersGrid(report(staged), 'home')).at(-1)).toBe(
            'Team|1|2|50 %|0/0|0|0|0|1',
        )
    })

    it('lists an inactive player only if they took part, in place of the next wearer', () => {
        addAction(staged, 'home', 7, { type: 'goal' })
        const { players } = staged.rosters.home
        players.push({ ...players[2], id: 'later', name: 'Later' })
        players[0].active = players[2].active = false
        expect(
            playersGrid(report(staged), 'home').rows.map(row => row.name),
        ).toEqual(['#1', '#7'])
    })

    it('names who is disqualified', () => {
        for (const number of [7, 7, 7, 0, 0, undefined, undefined, undefined]) {
            addAction(staged, 'home', number, { type: 'suspension' })
        }
        expect(playersGrid(report(staged), 'home').legend).toMatch(
            /^Disqualified: #7\n/,
        )
    })

    it('ranks top scorers by goals, then by fewer shots', () => {
        for (const number of [0, 1, 7, 7, undefined]) {
            addAction(staged, 'home', number, { type: 'goal' })
        }
        addAction(staged, 'home', 0, { type: 'miss' })
        expect(
            scorersGrid(report(staged), 'home').rows.map(row => row.name),
        ).toEqual(['#7', '#1', '#0'])
        expect(scorersGrid(report(staged), 'away').rows).toEqual([])
    })
})

describe('cards and time-outs', () => {
    const keys = () =>
        playersGrid(report(staged), 'home').columns.map(one => one.key)

    it('have no column or row in a match without them', () => {
        addAction(staged, 'home', 7, { type: 'suspension' })
        expect(keys().at(-1)).toBe('suspensions')
        expect(lines(teamsGrid(report(staged))).join()).not.toMatch(
            /card|Disq|Time-out/,
        )
    })

    it.each(['timeout', 'yellowCard', 'redCard', 'blueCard'])(
        'are all shown for both teams after one %s',
        type => {
            addAction(staged, 'away', undefined, { type })
            expect(keys().slice(-2)).toEqual(['yellow', 'red'])
            expect(lines(teamsGrid(report(staged)))).toContain(
                `Time-outs|0|${Number(type === 'timeout')}`,
            )
        },
    )

    it.each([
        ['yellowCard yellowCard', '0|2|0'],
        ['redCard', '0|0|1'],
        ['suspension redCard blueCard', '1|0|1'],
        ['suspension suspension suspension redCard', '3|0|1'],
        ['yellowCard suspension suspension suspension suspension', '4|1|1'],
    ])('count %s as %s', (types, figures) => {
        types.split(' ').forEach(type => addAction(staged, 'home', 7, { type }))
        expect(lines(playersGrid(report(staged), 'home')).at(-1)).toBe(
            `#7|0|0|–|0/0|0|0|0|${figures}`,
        )
    })

    it('leave only those on two suspensions who may still play', () => {
        for (const number of [0, 0, 1, 1, 7, 7, 7, undefined, undefined]) {
            addAction(staged, 'home', number, { type: 'suspension' })
        }
        addAction(staged, 'home', 1, { type: 'redCard' })
        expect(suspensionLists(report(staged)).rows).toMatchObject({
            home: [{ name: '#0' }],
            away: [],
        })
    })
})

it('estimates attack efficiency from shots and turnovers', () => {
    for (const type of ['goal', 'miss', 'turnover', 'turnover', 'foul']) {
        addAction(staged, 'home', 7, { type })
    }
    expect(lines(teamsGrid(report(staged)))).toContain(
        'Attack efficiency (estimate)|25 %|–',
    )
})

describe('periods', () => {
    /** The home team scores once in each period that was begun. */
    function playedAs(plan) {
        const played = stagedMatch({ status: 'finished', ...plan })
        const { match } = played.matchLog
        for (const { number, stage, startSec } of periodsOf(match).slice(
            0,
            match.period,
        )) {
            addAction(played, 'home', 7, {
                type: stage === 'shootOut' ? 'shootOutGoal' : 'goal',
                period: number,
                clockSec: startSec,
            })
        }
        return played
    }
    const THIRDS = { periodCount: 3, halfLengthSec: 1200 }

    it.each([
        [
            { period: 1, status: 'paused' },
            'First half 1–0',
            '0 10 20 30 40 50 60',
            1,
        ],
        [
            { period: 1, status: 'halftime' },
            'Half-time 1–0',
            '0 10 20 30 40 50 60',
            1,
        ],
        [{ period: 1, periodCount: 1 }, '', '0 10 20 30', 0],
        [
            { period: 2, status: 'paused', ...THIRDS },
            'After 1st period 1–0',
            '0 20 40 60',
            2,
        ],
        [
            { period: 3, ...THIRDS },
            'After 1st period 1–0, After 2nd period 2–0',
            '0 20 40 60',
            2,
        ],
        [
            { period: 4, extraHalfLengthsSec: [300] },
            '4–0 after extra time, Half-time 1–0, Full time 2–0',
            '0 10 20 30 40 50 60 70',
            3,
        ],
        [
            { period: 3, hasShootOut: true },
            '2–0, 1–0 on 7-metre throws, Half-time 1–0',
            '0 10 20 30 40 50 60',
            1,
        ],
        [
            { period: 7, extraHalfLengthsSec: [300, 300], hasShootOut: true },
            '6–0, 1–0 on 7-metre throws, Half-time 1–0, Full time 2–0, After first extra time 4–0',
            '0 10 20 30 40 50 60 70 80',
            5,
        ],
    ])(
        'gives %j its result and its chart',
        (plan, result, minutes, breakCount) => {
            const played = playedAs(plan)
            const chart = flowLayout(report(played), 288, 280)
            expect(
                [decisionText(report(played)) ?? [], breaks(played)]
                    .flat()
                    .join(', '),
            ).toBe(result)
            expect(
                chart.minutes.map(({ text }) => parseInt(text, 10)).join(' '),
            ).toBe(minutes)
            expect(chart.breakXs).toHaveLength(breakCount)
        },
    )

    it('keeps shoot-out throws out of every figure', () => {
        const played = playedAs({ period: 2, hasShootOut: true })
        const { box, goalkeeping, flow, score } = report(played)
        for (const type of ['shootOutGoal', 'shootOutMiss', 'shootOutSave']) {
            addAction(played, 'away', 1, { type, period: 3, clockSec: 3600 })
        }
        expect(report(played)).toMatchObject({
            box,
            goalkeeping,
            flow,
            score,
            shootOutScore: { home: 0, away: 1 },
        })
    })

    it('counts a third suspension’s disqualification in its own period', () => {
        for (const clockSec of [100, 900, 2000]) {
            addAction(staged, 'home', 7, { type: 'suspension', clockSec })
        }
        expect(
            [1, 2].map(
                period =>
                    withinPeriods(report(staged), [period]).box.home.total,
            ),
        ).toMatchObject([
            { suspensions: 2, disqualifications: 0 },
            { suspensions: 1, disqualifications: 1 },
        ])
    })
})

describe('keepers', () => {
    it('counts saves and goals by origin, but no miss, and an empty goal against nobody', () => {
        const goalkeeperId = idOf(staged, 'away', 1)
        for (const originZone of ['L9', 'L9', 'L9', undefined]) {
            addAction(staged, 'away', 1, { type: 'save', originZone })
        }
        addAction(staged, 'home', 7, {
            type: 'goal',
            originZone: 'L9',
            goalkeeperId,
        })
        addAction(staged, 'home', 7, {
            type: 'miss',
            originZone: 'L9',
            goalkeeperId,
        })
        addAction(staged, 'home', 7, {
            type: 'sevenMeterGoal',
            goalkeeperId: idOf(staged, 'away', 7),
        })
        addAction(staged, 'home', 7, { type: 'goal', originZone: 'L9' })
        expect(lines(keepersGrid(report(staged), 'away'))).toEqual([
            '#1|4|5|80 %',
            '#7|0|1|0 %',
            'Nobody in goal, or not recorded|0|1|0 %',
        ])
        expect(lines(originsGrid(report(staged), 'away'))).toEqual(
            expect.arrayContaining([
                'Left 9 metres|75 %|–|0 %|60 %',
                '7-metre throw|–|0 %|–|0 %',
                'Left wing|–|–|–|–',
                'Unknown origin|100 %|–|–|100 %',
            ]),
        )
        expect(lines(keepersGrid(report(staged), 'home'))).toEqual(['#1|0|0|–'])
        expect(lines(teamsGrid(report(staged)))).toContain('Save rate|–|57 %')
    })
})

describe('score flow', () => {
    it.each([
        ['', '–|–', '–|–'],
        ['hhha', '+3|–', '3|1'],
        ['hhaaaah', '+2|+2', '2|4'],
        ['ah', '–|+1', '1|1'],
    ])(
        'gives the goals %j the leads %s and the runs %s',
        (sides, leads, runs) => {
            goals(staged, sides)
            expect(lines(peaksGrid(report(staged)))).toEqual([
                `Biggest lead|${leads}`,
                `Best run|${runs}`,
            ])
        },
    )

    it('marks time-outs and red cards inside the chart, clear of each other', () => {
        for (const clockSec of [0, 0, 0, 3590, 3600]) {
            addAction(staged, 'away', undefined, {
                type: clockSec === 3600 ? 'redCard' : 'timeout',
                clockSec,
            })
        }
        const { sides, legend } = flowLayout(report(staged), 288, 280)
        const xs = [
            -BADGE_SIZE / 2,
            ...sides[1].badges.map(({ x }) => x),
            288 + BADGE_SIZE / 2,
        ]
        expect(
            sides.map(({ badges }) => badges.map(one => one.text).join('')),
        ).toEqual(['', 'TTTTR'])
        expect(
            Math.min(...xs.slice(1).map((x, at) => x - xs[at])),
        ).toBeGreaterThanOrEqual(BADGE_SIZE)
        expect(legend.text).toBe('T: time-out · R: red card')
    })

    it('lets the earliest win a tie', () => {
        goals(staged, 'hhaahh')
        const { lead, run } = report(staged).flow
        expect(lead.home).toEqual({ goals: 2, fromSec: 1, toSec: 1 })
        expect(run.home).toEqual({ goals: 2, fromSec: 0, toSec: 1 })
    })

    it('follows the clock and the half, not the order of logging', () => {
        addAction(staged, 'away', 7, {
            type: 'goal',
            clockSec: 1800,
            period: 2,
        })
        addAction(staged, 'home', 7, {
            type: 'goal',
            clockSec: 1800,
            period: 1,
        })
        expect(breaks(staged)).toEqual(['Half-time 1–0'])
        expect(lines(peaksGrid(report(staged)))[0]).toBe('Biggest lead|+1|–')
    })
})

describe('any match', () => {
    const holds = check =>
        fc.assert(
            fc.property(fc.nat(), fc.nat(200), (seed, count) =>
                check(report(playedMatch(count, { seed }))),
            ),
            { seed: 4, numRuns: 25 },
        )
    const sum = numbers => numbers.reduce((all, one) => all + one, 0)

    it('has tables that agree with each other and with the score', () =>
        holds(({ actions, box, goalkeeping, score, lineUps }) => {
            for (const side of SIDES) {
                const { lines: players, total } = box[side]
                const keepers = goalkeeping[otherSide(side)]
                const misses = actions.filter(
                    one =>
                        /miss/i.test(one.type) &&
                        one.teamId === lineUps[side].team.id,
                )
                expect(
                    players.map(line => line.tally).reduce(sumCounts),
                ).toEqual({ ...total, timeouts: 0 })
                const { saves, faced } = keepers.total.from.all
                expect([total.goals, faced - saves]).toEqual([
                    score[side],
                    score[side],
                ])
                expect(total.shots).toBe(faced + misses.length)
                expect(
                    sum(
                        keepers.lines.flatMap(line =>
                            ORIGINS.map(origin => line.from[origin].faced),
                        ),
                    ),
                ).toBe(faced)
            }
        }))

    it('has the lead and run that a plain count of its goals gives', () =>
        holds(({ flow }) => {
            for (const side of SIDES) {
                const marks = flow.changes.map(step =>
                    step.side === side ? 1 : -1,
                )
                const runs = marks
                    .map(mark => (mark > 0 ? 'x' : ' '))
                    .join('')
                    .split(' ')
                expect(flow.run[side]?.goals ?? 0).toBe(
                    Math.max(...runs.map(run => run.length)),
                )
                expect(flow.lead[side]?.goals ?? 0).toBe(
                    Math.max(
                        0,
                        ...marks.map((_, at) => sum(marks.slice(0, at + 1))),
                    ),
                )
            }
        }))

    it('has its chart labels inside the chart, clear of each other', () =>
        holds(figures => {
            const labels = flowLayout(figures, 288, 250)
                .sides.flatMap(({ lead, run }) => [lead?.label, run?.label])
                .filter(Boolean)
            for (const label of labels) {
                expect(
                    Math.min(
                        label.x - 30,
                        258 - label.x,
                        label.y - 6,
                        224 - label.y,
                    ),
                ).toBeGreaterThanOrEqual(0)
                expect(
                    labels.filter(other => Math.abs(other.y - label.y) < 14),
                ).toEqual([label])
            }
        }))
})
