import { Side } from '@handball/types/match/match'
import { isoDateOf } from '@handball/utils/date-text'
import {
    FINISHED,
    rosterWith,
    stagedMatch,
    twoRosters,
} from '../../../fixtures/factories'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { press, renderApp, typeInto } from '../../../fixtures/render-app'
import { selectListings, selectOwnRosters } from '@handball/store/selectors'

const NAMES = { 'home-name': 'Team A', 'away-name': 'Team B' }

async function fill(fields: Record<string, string>) {
    for (const [field, text] of Object.entries(fields)) {
        await typeInto(`setup-${field}`, text)
    }
}

async function openSetup(fields: Record<string, string>, stagedMatches = []) {
    const app = await renderApp(stagedMatches)
    await press('home-new-match')
    await fill(fields)
    return {
        ...app,
        listings: () => selectListings(app.store.getState()),
        rosters: () => selectOwnRosters(app.store.getState()),
    }
}

const expectTyped = (fields: Record<string, string>) =>
    Object.entries(fields).forEach(([field, text]) =>
        expect(screen.getByTestId(`setup-${field}`)).toHaveDisplayValue(text),
    )

test('two names are enough to start tagging', async () => {
    const { store, listings, rosters } = await openSetup(NAMES)
    await press('setup-start')
    const { live, data } = store.getState()
    expect(listings()).toMatchObject([{ id: live.matchId }])
    expect(data.matchLogs[live.matchId!]?.match.halfLengthSec).toBe(1800)
    expect(rosters().map(({ team }) => team.shortName)).toEqual(['A', 'B'])
})

test('a known team, chosen or typed, is used again and gains the new numbers', async () => {
    const { listings, rosters } = await openSetup(
        {
            'away-name': ' tv sudheim',
            'away-numbers': '7 23',
        },
        [stagedMatch({ ...FINISHED, date: '2020-01-04' })],
    )
    await press('setup-home-team', 'setup-start')
    const [fresh, past] = listings()
    expect(fresh).toMatchObject({
        date: isoDateOf(Date.now()),
        homeTeamId: past!.homeTeamId,
        awayTeamId: past!.awayTeamId,
    })
    expect(rosters().map(roster => roster.players.length)).toEqual([7, 8])
})

test('each error stands at its field, and what was typed stays', async () => {
    const typed = {
        'home-name': '',
        'away-name': 'Sud',
        'away-numbers': '4 100',
        date: '3/4/2027',
        'half-length': '0',
        competition: 'Cup',
    }
    const { listings } = await openSetup(typed)
    await press('setup-start')
    expect(
        screen
            .getAllByTestId(/^setup-.*-error$/)
            .map(one => [one.props.testID, one.children.join('')]),
    ).toEqual([
        ['setup-home-name-error', expect.stringContaining('name')],
        ['setup-away-numbers-error', expect.stringContaining('“100”')],
        [
            'setup-date-error',
            expect.stringContaining('3 Apr 2027 or 4 Mar 2027'),
        ],
        ['setup-half-length-error', expect.stringContaining('1 to 60')],
    ])
    expectTyped(typed)
    expect(listings()).toEqual([])
})

test('a team cannot play itself, and the error goes when either name changes', async () => {
    await openSetup({ 'home-name': 'Nord', 'away-name': 'NORD' })
    await press('setup-start')
    expect(screen.getByTestId('setup-away-name-error')).toHaveTextContent(
        /two different teams/,
    )
    await fill({ 'home-name': 'Sud' })
    expect(screen.queryByTestId('setup-away-name-error')).toBeNull()
})

test('after a failed write nothing is half made, and starting again works', async () => {
    const { storage, listings, rosters } = await openSetup(NAMES)
    storage.faults.set(storage.writeCount, 'fail')
    await press('setup-start')
    expect(await screen.findByTestId('notice')).toHaveTextContent(
        /Not saved: the new match/,
    )
    expect([listings(), rosters()]).toEqual([[], []])
    await press('setup-start')
    expect([listings().length, rosters().length]).toEqual([1, 2])
})

test('going back asks before typed text is lost', async () => {
    await openSetup(NAMES)
    await press('nav-back', 'confirm-no')
    expectTyped(NAMES)
    await press('nav-back', 'confirm-yes')
    expect(screen.queryByTestId('setup-start')).toBeNull()
})

const tiles = (side: Side) =>
    screen
        .getAllByTestId(new RegExp(`^player-${side}-\\d+$`))
        .map(tile => Number(tile.props.testID.split('-')[2]))

test('it offers the last match’s own team, periods and competition', async () => {
    const rosters = twoRosters()
    const { store } = await openSetup({ 'home-name': 'SG Westtal' }, [
        stagedMatch(
            { ...FINISHED, date: '2026-12-01' },
            { home: rosters.away, away: rosterWith([]) },
        ),
        stagedMatch(
            {
                ...FINISHED,
                clockSec: 1500,
                halfLengthSec: 750,
                periodCount: 3,
                competition: 'Minis',
            },
            rosters,
        ),
    ])
    expectTyped({
        'away-name': 'TV Sudheim',
        'half-length': '12:30',
        competition: 'Minis',
    })
    expect(screen.getByTestId('setup-periods-3')).toBeChecked()
    await press('setup-swap', 'setup-periods-1', 'setup-start')
    const { live, data } = store.getState()
    expect(data.matchLogs[live.matchId!]?.match).toMatchObject({
        homeTeamId: rosters.away.team.id,
        periodCount: 1,
        halfLengthSec: 750,
    })
})

test('players are tapped out, made keeper and given another shirt', async () => {
    await openSetup({ 'away-name': 'Sud' }, [stagedMatch(FINISHED)])
    await press(
        'setup-home-player-1',
        'setup-home-mark-keeper',
        'setup-home-player-9',
    )
    await press('setup-home-mark-number', 'setup-home-player-7')
    await typeInto('shirt-form-number', '2')
    await press('shirt-form-save', 'setup-start')
    expect(screen.getByTestId('setup-home-numbers-error')).toHaveTextContent(
        /Number 2 is there twice/,
    )
    await press('setup-home-player-2')
    await typeInto('shirt-form-number', '21')
    await press('shirt-form-save')
    expect(screen.queryByTestId('setup-home-numbers-error')).toBeNull()
    expect(screen.getByTestId('setup-home-count')).toHaveTextContent(
        'Playing: 6 of 7, 1 keeper',
    )
    await press('setup-start')
    expect(tiles('home')).toEqual([2, 3, 4, 5, 9, 21])
    expect(screen.getByTestId('keeper-home')).toHaveAccessibleName(/#9/)
})

test('a pasted list shows what was understood, and what was not used', async () => {
    await openSetup({ 'home-numbers': 'Saturday\n7 Ada Berg LA\nBo Ek 16' }, [
        stagedMatch(FINISHED),
    ])
    expect(
        screen.getByText(
            'New: #16 Bo Ek (GK) Known: #7 Ada Berg (LW) Not used: “Saturday”',
        ),
    ).toBeOnTheScreen()
})

test('of two teams of one name, the one that is picked plays', async () => {
    const namesake = rosterWith([33, 44], { name: 'HC Nordstadt' })
    await openSetup({ 'away-name': 'Ost' }, [
        stagedMatch(FINISHED),
        stagedMatch(
            { ...FINISHED, date: '2026-12-01' },
            { home: namesake, away: rosterWith([]) },
        ),
    ])
    await act(async () =>
        fireEvent.press(screen.getByLabelText(/HC Nordstadt.*2 players/)),
    )
    expect(screen.getByTestId('setup-home-player-33')).toBeChecked()
    await press('setup-start')
    expect(tiles('home')).toEqual([33, 44])
})

test('an archived team is restored, and that is said first', async () => {
    const staged = stagedMatch(FINISHED)
    staged.rosters.away.team.isArchived = true
    const { rosters } = await openSetup({ 'away-name': 'TV Sudheim' }, [staged])
    expect(
        screen.getByText(/archived. Starting the match restores it/),
    ).toBeOnTheScreen()
    await press('setup-start')
    expect(rosters().map(({ team }) => team.isArchived)).toEqual([false, false])
})

test('a date far from today asks first', async () => {
    const { listings } = await openSetup({ ...NAMES, date: '6 Jan 2072' })
    await press('setup-start', 'confirm-no')
    expect(listings()).toEqual([])
    await press('setup-start', 'confirm-yes')
    expect(listings()).toMatchObject([{ date: '2072-01-06' }])
})

test('the calendar starts at the typed date, and types the day that is picked', async () => {
    await openSetup({ date: '9.1.2027' })
    await press('setup-date-pick')
    const calendar = screen.getByTestId('calendar')
    expect(calendar).toHaveProp('date', new Date(2027, 0, 9).getTime())
    await act(async () =>
        fireEvent(calendar, 'change', {
            nativeEvent: { timestamp: new Date(2027, 0, 16).getTime() },
        }),
    )
    await press('calendar-done')
    expectTyped({ date: '16 Jan 2027' })
})
