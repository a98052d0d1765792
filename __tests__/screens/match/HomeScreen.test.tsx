import { bySide } from '@handball/rules/match/sides'
import { commitInBulk } from '@handball/store/commit'
import {
    FINISHED,
    addAction,
    rosterWith,
    stagedMatch,
    twoRosters,
} from '../../../fixtures/factories'
import { act, screen } from '@testing-library/react-native'
import { press, renderApp } from '../../../fixtures/render-app'

test('with no matches, Home says what to do next', async () => {
    await renderApp()
    expect(screen.getByText('No matches yet')).toBeOnTheScreen()
    expect(screen.getByTestId('home-create-team')).toBeOnTheScreen()
})

test('a row gives the teams, the score, the date and the status', async () => {
    const finished = stagedMatch({
        ...FINISHED,
        date: '2027-01-02',
        competition: 'Cup',
    })
    const inPlay = stagedMatch({ status: 'paused', clockSec: 600 })
    addAction(finished, 'away', 7, { type: 'sevenMeterGoal' })
    addAction(inPlay, 'home', 7, { type: 'goal' })
    addAction(inPlay, 'home', 7, { type: 'goal', deleted: true })
    await renderApp([finished, inPlay])
    const [first, second] = screen.getAllByTestId('match-row')
    expect(first).toHaveAccessibleName(
        'HC Nordstadt 1, TV Sudheim 0, 9 Jan 2027, Stopped',
    )
    expect(second).toHaveAccessibleName(
        'HC Nordstadt 0, TV Sudheim 1, 2 Jan 2027 · Cup, Finished',
    )
})

test('a shoot-out’s result follows the score', async () => {
    const staged = stagedMatch({ ...FINISHED, hasShootOut: true, period: 3 })
    addAction(staged, 'away', 7, {
        type: 'shootOutGoal',
        period: 3,
        clockSec: 3600,
    })
    await renderApp([staged])
    expect(screen.getByTestId('match-row')).toHaveAccessibleName(
        /Nordstadt 0, TV Sudheim 0, 0–1 on 7-metre throws/,
    )
})

test('an unfinished match keeps its score through a Merge', async () => {
    const inPlay = stagedMatch({ status: 'paused', clockSec: 600 })
    addAction(inPlay, 'home', 7, { type: 'goal' })
    const { store } = await renderApp([inPlay])
    const roster = rosterWith([])
    await act(() =>
        store.dispatch(
            commitInBulk(
                { rosters: { [roster.team.id]: roster } },
                'the import',
            ),
        ),
    )
    expect(
        await screen.findByLabelText(/Nordstadt 1, TV Sudheim 0/),
    ).toBeOnTheScreen()
})

test('"Live" ends with the half', async () => {
    const at = Date.now()
    await renderApp([
        stagedMatch({
            status: 'live',
            clockLog: [{ at, period: 1, clockMs: 0, running: true }],
        }),
    ])
    expect(screen.getByText('Live')).toBeOnTheScreen()
    const realNow = Date.now
    const later = jest
        .spyOn(Date, 'now')
        .mockImplementation(() => realNow() + 1_800_000)
    expect(await screen.findByText('Half-time')).toBeOnTheScreen()
    later.mockRestore()
})

test('the list can be narrowed to one team', async () => {
    const { home, away } = twoRosters()
    await renderApp([
        stagedMatch(FINISHED, { home, away }),
        stagedMatch(FINISHED, { home: rosterWith([]), away: home }),
        stagedMatch(
            FINISHED,
            bySide(() => rosterWith([])),
        ),
    ])
    await press('home-filter-team')
    expect(screen.getAllByTestId('match-row')).toHaveLength(2)
    await press('home-filter-all')
    expect(screen.getAllByTestId('match-row')).toHaveLength(3)
})
