import { fakeShareSheet } from 'react-native-share'
import {
    FINISHED,
    addAction,
    stagedMatch,
    twoRosters,
} from '../../../fixtures/factories'
import { fireEvent, screen, within } from '@testing-library/react-native'
import { press, renderApp } from '../../../fixtures/render-app'

const texts = testId =>
    screen.getAllByTestId(testId).map(one => one.children.join(''))

async function openSummary(match = {}, addMore = _ => {}) {
    const staged = stagedMatch({ ...FINISHED, ...match }, twoRosters([1, 4, 7]))
    addAction(staged, 'home', 7, { type: 'goal' })
    addAction(staged, 'home', 7, { type: 'goal', clockSec: 2000 })
    addAction(staged, 'home', 4, { type: 'goal', clockSec: 2100 })
    addAction(staged, 'away', 1, { type: 'save', originZone: 'C9' })
    addMore(staged)
    const app = await renderApp([staged])
    await press('match-row')
    await screen.findByTestId('summary')
    return { ...app, matchId: staged.matchLog.match.id }
}

/** Taps each tab in turn, and fails if an id is on one of them twice. */
async function figuresOnTabs() {
    const figures = {}
    for (const tab of screen.getAllByTestId(/^tab-/)) {
        await press(tab.props.testID)
        const cells = within(screen.getByTestId('summary')).getAllByTestId(
            /-(home|away)/,
        )
        expect(new Set(cells.map(cell => cell.props.testID)).size).toBe(
            cells.length,
        )
        cells.forEach(
            cell => (figures[cell.props.testID] = cell.children.join('')),
        )
    }
    return figures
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
    expect(await figuresOnTabs()).toMatchObject(expected)
})

it('shows extra time, a shoot-out, cards and time-outs', async () => {
    await openSummary(
        {
            extraHalfLengthsSec: [300],
            hasShootOut: true,
            period: 5,
            clockSec: 4200,
        },
        staged => {
            addAction(staged, 'away', undefined, { type: 'timeout' })
            addAction(staged, 'away', 4, { type: 'blueCard' })
            addAction(staged, 'away', 7, { type: 'goal', clockSec: 3700 })
            addAction(staged, 'away', 7, {
                type: 'shootOutGoal',
                period: 5,
                clockSec: 4200,
            })
        },
    )
    expect(texts('result')).toEqual(['3–1, 0–1 on 7-metre throws'])
    expect(await figuresOnTabs()).toMatchObject({
        'score-away': '1',
        'fulltime-away': '0',
        'timeouts-home': '0',
        'timeouts-away': '1',
        'stat-home-1-yellow': '0',
        'stat-away-4-red': '1',
        'stat-away-4-suspensions': '0',
        'stat-away-7-goals': '1',
        'gk-home-1-breakthrough': '–',
    })
})

it('keeps the chosen period from tab to tab, and in a player’s figures', async () => {
    await openSummary()
    await press('tab-teams', 'period-2')
    expect(['goals-home', 'map-home-total'].flatMap(texts)).toEqual([
        '2',
        '2/2',
    ])
    await press('tab-players')
    expect(texts('stat-home-7-goals')).toEqual(['1'])
    fireEvent.press(screen.getAllByRole('button', { name: '#7' })[0])
    expect(['detail-goals', 'map-player-unknown'].flatMap(texts)).toEqual([
        '1',
        '1/1',
    ])
    await press('detail-close', 'period-all')
    expect(texts('stat-home-7-goals')).toEqual(['2'])
})

it('says a keeper’s map in words', async () => {
    await openSummary()
    await press('tab-keepers')
    fireEvent.press(screen.getAllByTestId(/^open-figures-gk-away/)[0])
    expect(screen.getByTestId('map-keeper')).toHaveAccessibleName(
        'Shot map. Total: 1 save from 1 shot. Centre 9 metres: 1 save from 1 shot',
    )
})

it('sorts by a head, with the total last, and back', async () => {
    await openSummary()
    await press('tab-players', 'sort-players-home-goals')
    expect(texts(/^name-players-home/)).toEqual([
        '#7',
        '#4',
        '#1',
        'Team',
        'Total',
    ])
    await press('sort-players-home-goals')
    expect(texts(/^name-players-home/)).toEqual([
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
