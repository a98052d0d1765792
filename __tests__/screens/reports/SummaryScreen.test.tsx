import { fakeShareSheet } from 'react-native-share'
import {
    FINISHED,
    addAction,
    stagedMatch,
    twoRosters,
} from '../../../fixtures/factories'
import { fireEvent, screen } from '@testing-library/react-native'
import { press, renderApp } from '../../../fixtures/render-app'

const texts = testId =>
    screen.getAllByTestId(testId).map(one => one.children.join(''))

async function openSummary(match = {}) {
    const staged = stagedMatch({ ...FINISHED, ...match }, twoRosters([1, 4, 7]))
    addAction(staged, 'home', 7, { type: 'goal' })
    addAction(staged, 'home', 7, { type: 'goal', clockSec: 2000 })
    addAction(staged, 'home', 4, { type: 'goal', clockSec: 2100 })
    addAction(staged, 'away', 1, { type: 'save', originZone: 'C9' })
    const app = await renderApp([staged])
    await press('match-row')
    await screen.findByTestId('summary')
    return { ...app, matchId: staged.matchLog.match.id }
}

beforeEach(() => fakeShareSheet.reset())

it('holds only the figure in each element', async () => {
    await openSummary()
    const expected = {
        'score-home': '3',
        'halftime-home': '1',
        'halftime-away': '0',
        'stat-home-7-goals': '2',
        'stat-away-4-shots': '0',
        'stat-home-total-shots': '4',
        'gk-away-1-saves': '1',
        'gk-away-1-C9': '100 %',
        'gk-home-1-C9': '–',
        'lead-home': '+3',
        'lead-away': '–',
        'run-home': '3',
    }
    expect(Object.keys(expected).flatMap(texts)).toEqual(
        Object.values(expected),
    )
})

it('sorts by a head, with the total last, and back', async () => {
    await openSummary()
    await press('sort-players-home-goals')
    expect(texts('name-players-home')).toEqual([
        '#7',
        '#4',
        '#1',
        'Team',
        'Total',
    ])
    await press('sort-players-home-goals')
    expect(texts('name-players-home')).toEqual([
        '#1',
        '#4',
        '#7',
        'Team',
        'Total',
    ])
})

it('shares the CSV with the chosen separator, and stores the choice', async () => {
    const { storage } = await openSummary()
    await press('csv-semicolon', 'export-csv')
    expect(fakeShareSheet.shared).toMatchObject([
        {
            name: '2027-01-09 HC Nordstadt - TV Sudheim.csv',
            text: expect.stringMatching(/^\ufeffmatch;period;/),
        },
    ])
    expect([...storage.values.values()].join()).toContain('"csvSeparator":";"')
})

it('says why a CSV was not shared', async () => {
    await openSummary()
    fakeShareSheet.willFail('no app takes it')
    await press('export-csv')
    expect(await screen.findByTestId('notice')).toHaveTextContent(
        'The CSV was not shared (no app takes it)',
    )
    expect(screen.getByTestId('export-csv')).toBeEnabled()
})

it('leads a free user from Video to the paywall', async () => {
    await openSummary()
    await press('open-video')
    expect(await screen.findByTestId('paywall')).toBeOnTheScreen()
})

it('reopens a match with its clock stopped', async () => {
    const { store, matchId } = await openSummary()
    await press('summary-reopen')
    expect(store.getState().data.matchLogs[matchId].match.status).toBe('paused')
    expect(
        screen.queryByTestId('summary', { includeHiddenElements: true }),
    ).toBeNull()
})

it('deletes a match after asking', async () => {
    const { store } = await openSummary()
    // Not `press`, which would wait for the answer.
    fireEvent.press(screen.getByTestId('summary-delete'))
    await press('confirm-yes')
    expect(store.getState().data.listings).toEqual({})
})

it('exports the sample match, but neither reopens nor deletes it', async () => {
    await openSummary({ isSample: true })
    expect(screen.queryByTestId(/summary-(reopen|delete)/)).toBeNull()
    await press('export-csv')
    expect(fakeShareSheet.shared).toHaveLength(1)
})
