import { screen } from '@testing-library/react-native'
import { selectOwnRosters } from '@handball/store/selectors'
import { storeOn } from '../../../fixtures/test-store'
import {
    FINISHED,
    addAction,
    changePlayer,
    stagedMatch,
} from '../../../fixtures/factories'
import { press, renderApp, typeInto } from '../../../fixtures/render-app'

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
    await renderApp([staged])
    await press('home-teams', 'team-row')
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
    await press('player-form-save')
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
