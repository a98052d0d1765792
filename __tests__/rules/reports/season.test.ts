import fc from 'fast-check'
import { reportOf } from '@handball/rules/reports/report'
import { seasonMatches } from '../../../fixtures/season'
import { seasonPlayersGrid } from '@handball/wording/reports/season-grids'
import {
    FINISHED,
    addAction,
    lineUpsOf,
    stagedMatch,
    twoRosters,
} from '../../../fixtures/factories'
import {
    emptySeason,
    underRoster,
    withSeasonMatch,
} from '@handball/rules/reports/season'
import { saveMapOf, shotMapOf } from '@handball/wording/reports/shot-maps'

const reportFor = staged =>
    reportOf(staged.matchLog.match, lineUpsOf(staged), staged.matchLog.actions)

const seasonOf = (stagedMatches, roster) =>
    underRoster(
        stagedMatches.reduce(
            (season, staged) =>
                withSeasonMatch(season, reportFor(staged), roster.team.id),
            emptySeason(),
        ),
        roster,
    )

const shown = (grid, ...keys) =>
    grid.rows.map(row => [
        row.name,
        ...keys.map(
            key =>
                row.cells[grid.columns.findIndex(column => column.key === key)]
                    .text,
        ),
    ])

it('counts results at home and away; a shoot-out decides but adds no goals', () => {
    const { home, away } = twoRosters()
    const won = stagedMatch(FINISHED, { home: away, away: home })
    addAction(won, 'away', 7, { type: 'goal' })
    const drawn = stagedMatch(FINISHED, { home, away })
    const lost = stagedMatch(
        { ...FINISHED, hasShootOut: true, period: 3 },
        { home, away },
    )
    addAction(lost, 'away', 7, {
        type: 'shootOutGoal',
        period: 3,
        clockSec: 3600,
    })
    expect(seasonOf([won, drawn, lost], home).results).toEqual({
        played: 3,
        won: 1,
        drawn: 1,
        lost: 1,
        goalsFor: 1,
        goalsAgainst: 0,
    })
    expect(seasonOf([lost], away).results).toMatchObject({
        won: 1,
        goalsFor: 0,
    })
})

it('follows a player to a new number, apart from whoever wore it before, and sums counts', () => {
    const rosters = twoRosters([7, 9])
    const [ada, eva] = rosters.home.players
    Object.assign(ada, { name: 'Ada' })
    Object.assign(eva, { name: 'Eva' })
    const autumn = stagedMatch(FINISHED, rosters)
    addAction(autumn, 'home', 7, { type: 'goal' })
    addAction(autumn, 'home', 9, { type: 'miss' })
    eva.active = false
    ada.number = 9
    const spring = stagedMatch(FINISHED, rosters)
    for (let shot = 0; shot < 3; shot++) {
        addAction(spring, 'home', 9, { type: 'miss' })
    }
    const grid = seasonPlayersGrid(seasonOf([spring, autumn], rosters.home))
    expect(shown(grid, 'matches', 'goals', 'shots', 'efficiency')).toEqual([
        ['#9 Ada', '2', '1', '4', '25 %'],
        ['Former #9 Eva', '1', '0', '1', '0 %'],
    ])
    expect(
        grid.rows
            .flatMap(row => row.cells)
            .filter(cell => cell.testID === 'season-9-shots'),
    ).toMatchObject([{ text: '4' }])
})

it('has rows and maps that add up to its totals, in whatever order the matches come', () => {
    const all = seasonMatches(8, 60)
    const roster = all[0].rosters.home
    const sum = counts => counts.reduce((one, other) => one + other, 0)
    const addsUp = fc.property(fc.shuffledSubarray(all), chosen => {
        const season = seasonOf(chosen, roster)
        const { results, box, goalkeeping } = season
        const goals = chosen
            .flatMap(staged => staged.matchLog.actions)
            .filter(action => /goal/i.test(action.type))
        const own = goals.filter(goal => goal.teamId === roster.team.id).length
        expect([
            results.goalsFor,
            sum(box.lines.map(line => line.tally.goals)),
            shotMapOf(box.total).total.made,
        ]).toEqual([own, own, own])
        expect(shotMapOf(box.total).total.shots).toBe(
            sum(box.lines.map(line => line.tally.shots)),
        )
        const { made, shots } = saveMapOf(goalkeeping.total).total
        expect(made).toBe(
            sum(goalkeeping.lines.map(line => line.from.all.saves)),
        )
        expect([shots - made, results.goalsAgainst]).toEqual([
            goals.length - own,
            goals.length - own,
        ])
        expect(seasonOf([...chosen].reverse(), roster)).toEqual(season)
    })
    fc.assert(addsUp, { seed: 13, numRuns: 25 })
})
