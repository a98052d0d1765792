import { bySide } from '@handball/rules/match/sides'
import { createRepository } from '@handball/services/storage/create-repository'
import { storeOn } from '../../../fixtures/test-store'
import {
    FINISHED,
    addAction,
    changePlayer,
    rosterWith,
    stagedMatch,
} from '../../../fixtures/factories'
import { press, renderApp, typeInto } from '../../../fixtures/render-app'
import { screen, waitFor } from '@testing-library/react-native'
import { selectOwnRosters, selectSettings } from '@handball/store/selectors'

const storedRosters = async app =>
    selectOwnRosters((await storeOn(app.storage.values)).store.getState())

async function addTeam(name = 'SG Westtal') {
    await press('teams-add')
    await typeInto('team-name', name)
    await press('team-form-save')
}

async function openNewTeam() {
    const app = await renderApp()
    await press('home-teams')
    await addTeam()
    await typeInto('roster-numbers', '12, 7')
    await press('roster-add-numbers')
    return app
}

async function openTeamWithMatch() {
    const staged = stagedMatch(FINISHED)
    changePlayer(staged, 'home', 7, { name: 'Ada Berg' })
    addAction(staged, 'home', 7, { type: 'goal' })
    const app = await renderApp([staged])
    await press('home-teams', 'team-row', 'tab-roster')
    return { ...app, matchId: staged.matchLog.match.id }
}

test('a team is added, edited and listed', async () => {
    const app = await openNewTeam()
    expect(screen.getByTestId('roster-player-12')).toHaveAccessibleName(
        'Edit #12, Goalkeeper',
    )
    expect(screen.getByTestId('roster-numbers')).toHaveDisplayValue('')
    await press('team-edit')
    await typeInto('team-name', 'SG Osttal')
    await typeInto('team-short-name', '')
    await press('team-color-black', 'team-form-save', 'nav-back')
    expect(screen.getByTestId('team-row')).toHaveAccessibleName(
        'SG Osttal, OST · 2 players',
    )
    expect(await storedRosters(app)).toMatchObject([
        { team: { name: 'SG Osttal', color: '#111111' } },
    ])
})

test('a second team of one name is refused at its field', async () => {
    const app = await openNewTeam()
    await press('nav-back')
    await addTeam('sg westtal')
    expect(screen.getByTestId('team-name-error')).toHaveTextContent(/already/)
    expect(await storedRosters(app)).toHaveLength(1)
})

test('a team that was not stored stays typed, and can be saved again', async () => {
    const app = await renderApp()
    app.storage.faults.set(app.storage.writeCount, 'fail')
    await press('home-teams')
    await addTeam()
    expect(await screen.findByTestId('notice')).toHaveTextContent(
        /Not saved: team SG Westtal/,
    )
    expect(screen.getByTestId('team-name')).toHaveDisplayValue('SG Westtal')
    await press('team-form-save')
    expect(await storedRosters(app)).toHaveLength(1)
})

test('a number that is worn is refused, and the typed name stays', async () => {
    await openNewTeam()
    await press('roster-add-player')
    await typeInto('player-form-number', '7')
    await typeInto('player-form-name', 'Eva Lind')
    await press('player-form-position-PV', 'player-form-save')
    expect(screen.getByTestId('player-form-number-error')).toHaveTextContent(
        /already wears 7/,
    )
    await typeInto('player-form-number', '8')
    await press('player-form-save', 'player-form-cancel')
    expect(screen.getByTestId('roster-player-8')).toHaveAccessibleName(
        'Edit #8 Eva Lind, Pivot',
    )
})

test('a team with no matches is deleted only after a yes', async () => {
    const app = await openNewTeam()
    await press('team-delete', 'confirm-no')
    expect(await storedRosters(app)).toHaveLength(1)
    await press('team-delete', 'confirm-yes')
    expect(screen.getByText('No teams yet')).toBeOnTheScreen()
    expect(await storedRosters(app)).toEqual([])
})

test('a team with matches can only be archived, and is then not offered', async () => {
    await openTeamWithMatch()
    expect(screen.queryByTestId('team-delete')).toBeNull()
    await press('team-archive', 'nav-back')
    expect(screen.getAllByTestId('team-row')[1]).toHaveAccessibleName(
        /Nordstadt.*archived/,
    )
    await press('nav-back', 'home-new-match')
    expect(screen.getByTestId('setup-home-team')).toHaveAccessibleName(
        'TV Sudheim',
    )
})

test.each([
    ['deleted', () => press('player-form-delete', 'confirm-yes')],
    [
        'renumbered',
        () =>
            typeInto('player-form-number', '21').then(() =>
                press('player-form-save'),
            ),
    ],
])(
    'a %s player frees the number, and a past match still shows it',
    async (_, change) => {
        await openTeamWithMatch()
        await press('roster-player-7')
        await change()
        await typeInto('roster-numbers', '7')
        await press('roster-add-numbers')
        expect(screen.getByTestId('roster-player-7')).toHaveAccessibleName(
            'Edit #7, Centre back',
        )
        await press('nav-back', 'nav-back', 'match-row', 'open-editor')
        expect(screen.getByTestId('editor-row')).toHaveAccessibleName(
            /NOR #7 Ada Berg/,
        )
    },
)

test('the form stays open for the next player, and number 1 is a keeper', async () => {
    await openNewTeam()
    await press('roster-add-player')
    for (const [number, name] of [
        ['1', 'Tove'],
        ['4', 'Jo'],
    ] as const) {
        await typeInto('player-form-number', number)
        await typeInto('player-form-name', name)
        await press('player-form-save')
        expect(screen.getByTestId('player-form-name')).toHaveDisplayValue('')
    }
    await press('player-form-cancel')
    expect(screen.getByLabelText('Edit #1 Tove, Goalkeeper')).toBeOnTheScreen()
    expect(screen.getByLabelText('Edit #4 Jo, Centre back')).toBeOnTheScreen()
})

test('a list with a clash adds nobody, stays typed, and is not lost by going back', async () => {
    await openNewTeam()
    await typeInto('roster-numbers', '5 7')
    await press('roster-add-numbers', 'nav-back', 'confirm-no')
    expect(screen.getByTestId('roster-numbers-error')).toHaveTextContent(
        /already wears 7/,
    )
    expect(screen.getByTestId('roster-numbers')).toHaveDisplayValue('5 7')
    expect(screen.queryByTestId('roster-player-5')).toBeNull()
})

test('a player who has left is brought back, with a free number', async () => {
    await openTeamWithMatch()
    await press('roster-player-7', 'player-form-delete', 'confirm-yes')
    await typeInto('roster-numbers', '7')
    await press('roster-add-numbers', 'roster-former-7', 'player-form-save')
    expect(screen.getByTestId('player-form-number-error')).toBeOnTheScreen()
    await typeInto('player-form-number', '21')
    await press('player-form-save')
    expect(screen.getByTestId('roster-player-21')).toHaveAccessibleName(
        /Ada Berg/,
    )
    expect(screen.queryByText('Former players')).toBeNull()
})

test.each([
    [7, ['confirm-yes'], 'Ada Borg'],
    [7, ['confirm-no'], 'Ada Berg'],
    [9, [], 'Ada Borg'],
])(
    'renaming %i with the answers %j leaves %s in a past match',
    async (number, answers, name) => {
        const { store, storage, matchId } = await openTeamWithMatch()
        await press(`roster-player-${number}`)
        await typeInto('player-form-name', 'Ada Borg')
        await typeInto('player-form-number', '21')
        await press('player-form-save', ...answers)
        expect(screen.getByTestId('roster-player-21')).toHaveAccessibleName(
            /Ada Borg/,
        )
        await waitFor(() =>
            expect(selectSettings(store.getState()).newNames).toBeUndefined(),
        )
        const { match } = await createRepository(storage).loadMatch(matchId)
        expect(match.lineUps.home).toContainEqual(
            expect.objectContaining({ number, name }),
        )
    },
)

test('of 500 teams, only those in view are drawn', async () => {
    await renderApp(
        Array.from({ length: 250 }, () =>
            stagedMatch(
                FINISHED,
                bySide(() => rosterWith([])),
            ),
        ),
    )
    await press('home-teams')
    expect(screen.getAllByTestId('team-row').length).toBeLessThan(30)
})
