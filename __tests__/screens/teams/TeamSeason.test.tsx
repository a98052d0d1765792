import { MATCH_PREFIX } from '@handball/services/storage/stored-format'
import Papa from 'papaparse'
import { SIDES } from '@handball/types/match/match'
import { fakeShareSheet } from 'react-native-share'
import { seasonMatches } from '../../../fixtures/season'
import { addAction, changePlayer } from '../../../fixtures/factories'
import { press, renderApp, typeInto } from '../../../fixtures/render-app'
import { screen, waitFor } from '@testing-library/react-native'

/** #7 scores 1 goal in the newest match, 2 in the one before, and so on. Each time, #1 saves once. */
function scoredMatches(count) {
    const stagedMatches = seasonMatches(count, 0)
    for (const [at, staged] of stagedMatches.entries()) {
        const side = SIDES[at % 2]
        addAction(staged, side, 1, { type: 'save' })
        for (let goal = 0; goal <= at; goal++) {
            addAction(staged, side, 7, { type: 'goal', originZone: 'LW' })
        }
    }
    return stagedMatches
}

const openSeason = () => press('home-teams', 'team-row')

const expectShown = (testId, text) =>
    waitFor(() => expect(screen.getByTestId(testId)).toHaveTextContent(text))

it('sums the finished matches, and names those that it leaves out', async () => {
    const stagedMatches = scoredMatches(14)
    stagedMatches[0].matchLog.match.status = 'paused'
    const { storage, store } = await renderApp(stagedMatches)
    storage.values.set(MATCH_PREFIX + stagedMatches[1].matchLog.match.id, '{')
    await openSeason()
    await expectShown('season-7-goals', '63')
    await expectShown('season-1-saves', '9')
    await expectShown('season-won', '9')
    await expectShown('season-map-LW', '63/63')
    await expectShown('season-older', '3 older matches are left out.')
    await expectShown('season-unfinished', '1 unfinished match is left out.')
    await expectShown('season-unreadable', '1 unreadable match is left out.')
    expect(Object.keys(store.getState().data.matchLogs).length).toBeLessThan(2)

    await press('season-unlock', 'paywall-buy', 'paywall-done')
    await expectShown('season-won', '12')
    expect(screen.queryByTestId('season-older')).toBeNull()
})

it('narrows by competition, however it was spelt, by dates and by single matches', async () => {
    const stagedMatches = scoredMatches(6)
    stagedMatches[5].matchLog.match.competition = 'CUP'
    await renderApp(stagedMatches)
    await openSeason()
    await press('season-filter', 'filter-competition-Cup', 'filter-save')
    await expectShown('season-7-goals', '9')
    await expectShown('season-scope', '2 of 6 matches · Cup')

    await press('season-all', 'season-filter')
    await typeInto('filter-from', '12.12.2026')
    await typeInto('filter-to', '26 Nov 2026')
    await press('filter-save')
    await expectShown('filter-to-error', 'The last day is before the first.')
    await typeInto('filter-to', '26 dec 2026')
    await press('filter-save')
    await expectShown('season-7-goals', '9')
    await expectShown('season-won', '3')

    await press('season-filter', 'filter-match', 'filter-save')
    await expectShown('season-7-goals', '7')
    await press('season-all', 'season-filter', 'filter-all', 'filter-save')
    expect(await screen.findByTestId('season-empty')).toBeVisible()
    await press('season-filter', 'filter-match', 'filter-save')
    await expectShown('season-7-goals', '1')
})

it('shares the chosen totals as a CSV in which names stay text', async () => {
    const stagedMatches = scoredMatches(3)
    changePlayer(stagedMatches[0], 'home', 7, { name: '=Ada; Berg' })
    await renderApp(stagedMatches, { csvSeparator: ';' })
    await openSeason()
    await press('season-filter', 'filter-competition-League', 'filter-save')
    await expectShown('season-won', '2')
    await press('season-csv')
    const { name, text } = fakeShareSheet.shared.at(-1)
    expect(name).toBe('HC Nordstadt season.csv')
    expect(text).toMatch(/^\ufeffplayer number;player;matches;goals;shots;/)
    const { data, errors } = Papa.parse(text, { header: true })
    expect(errors).toEqual([])
    expect(data).toContainEqual(
        expect.objectContaining({
            'player number': '7',
            player: "'=Ada; Berg",
            goals: '3',
            'LW shots': '3',
        }),
    )
    expect(data.at(-1)).toMatchObject({
        player: 'Total',
        matches: '2',
        goals: '3',
        saves: '2',
        won: '2',
        'goals against': '0',
    })
})

it('keeps what was typed on the roster while the season shows', async () => {
    await renderApp(scoredMatches(1))
    await press('home-teams', 'team-row', 'tab-roster')
    await typeInto('roster-numbers', '21 22')
    await press('tab-season')
    await expectShown('season-won', '1')
    expect(screen.queryByTestId('roster-numbers')).toBeNull()
    await press('tab-roster')
    expect(screen.getByTestId('roster-numbers')).toHaveDisplayValue('21 22')
})
