import { screen } from '@testing-library/react-native'
import { FINISHED, stagedMatch } from '../../../fixtures/factories'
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
            date: '16.1.2027',
        },
        [stagedMatch(FINISHED)],
    )
    await press('setup-home-team', 'setup-start')
    const [fresh, past] = listings()
    expect(fresh).toMatchObject({
        date: '2027-01-16',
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
