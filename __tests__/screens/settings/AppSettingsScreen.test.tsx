import { Platform } from 'react-native'
import { fakePicker } from '@react-native-documents/picker'
import { fakeShareSheet } from 'react-native-share'
import { pastMatches } from '../../../fixtures/played-match'
import { FINISHED, stagedMatch } from '../../../fixtures/factories'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { backupOf, foundIn } from '../../../fixtures/backups'
import { press, renderApp } from '../../../fixtures/render-app'

const file = {
    name: 'backup.json',
    type: 'application/json',
    content: JSON.stringify(backupOf(pastMatches(2, 3))),
}
const noticeShows = text =>
    waitFor(() => expect(screen.getByTestId('notice')).toHaveTextContent(text))

it('says what the file holds and what Replace deletes; Cancel changes nothing', async () => {
    const { storage } = await renderApp(pastMatches(1, 1))
    fakePicker.willPick(file)
    await press('home-settings', 'backup-import')
    expect(await screen.findByTestId('import-dialog')).toHaveTextContent(
        /9 Jan 2027 and holds 4 teams, 64 players, 2 matches and 6 actions.*now holds 2 teams and 1 match/,
    )
    await press('import-cancel')
    await noticeShows('Nothing was imported.')
    expect(storage.writeCount).toBe(0)
})

describe('the last backup', () => {
    const NONE = 'No backup is recorded.'
    const MADE = 'Last backup: 9 Jan 2027, 18:00'

    it.each([
        ['ios', 'reset', [], /^The other app has taken/, MADE],
        ['ios', 'willCancel', [], 'No backup was made.', NONE],
        ['android', 'reset', [], /^The other app has taken/, MADE],
        ['android', 'willCancel', ['confirm-no'], 'No backup was made.', NONE],
        [
            'android',
            'willGoToSilentApp',
            ['confirm-yes'],
            /^The backup holds/,
            MADE,
        ],
    ])('on %s, after %s %j', async (os, sharing, answer, notice, last) => {
        jest.replaceProperty(Platform, 'OS', os)
        const { storage } = await renderApp(pastMatches(1, 1))
        fakeShareSheet[sharing]()
        await press('home-settings', 'backup-export', ...answer)
        await noticeShows(notice)
        expect(screen.getByTestId('backup-last')).toHaveTextContent(last)
        const { settings } = await foundIn(storage.values)
        expect('lastBackupAt' in settings).toBe(last === MADE)
    })
})

describe('Home’s request for a backup', () => {
    const finishedAt = minute => `2027-01-09T17:0${minute}:00.000Z`
    const finished = [1, 3, 5].map(minute =>
        stagedMatch({ ...FINISHED, finishedAt: finishedAt(minute) }),
    )

    it('shows for three finished matches, and leads to the export that ends it', async () => {
        await renderApp(finished)
        expect(screen.getByTestId('home-backup')).toHaveTextContent(
            /3 finished matches/,
        )
        await press('home-backup', 'backup-export')
        await noticeShows(/The backup holds/)
        await press('nav-back')
        await screen.findByTestId('home-new-match')
        expect(screen.queryByTestId('home-backup')).toBeNull()
    })

    it('counts neither a match that is in a backup nor one in play', async () => {
        await renderApp([...finished, stagedMatch()], {
            lastBackupAt: finishedAt(2),
        })
        expect(screen.queryByTestId('home-backup')).toBeNull()
    })
})

it('refuses a file over the size limit', async () => {
    await renderApp()
    fakePicker.willPick({ ...file, size: 151_000_000 })
    await press('home-settings', 'backup-import')
    await noticeShows(/151 MB, and the limit is 150 MB/)
})

it('shows progress and cannot be left until the import is stored', async () => {
    const { storage } = await renderApp()
    const { setMany } = storage
    let release
    storage.setMany = entries =>
        new Promise(resolve => (release = () => resolve(setMany(entries))))
    fakePicker.willPick(file)
    await press('home-settings', 'backup-import', 'import-merge')
    await waitFor(() => expect(release).toBeDefined())
    expect(screen.getByRole('progressbar')).toBeOnTheScreen()

    await act(async () =>
        fireEvent.press(
            screen.getByTestId('nav-back', { includeHiddenElements: true }),
        ),
    )
    await act(async () => release())
    await noticeShows(/Merged: added 4 teams/)
    expect(screen.getByTestId('settings')).toBeOnTheScreen()
    await press('nav-back')
    expect(await screen.findAllByTestId('match-row')).toHaveLength(2)
})

it('deletes all data only after a yes', async () => {
    const { store } = await renderApp(pastMatches(1, 1))
    await press('home-settings', 'delete-all', 'confirm-no')
    expect(Object.keys(store.getState().data.listings)).toHaveLength(1)
    await press('delete-all', 'confirm-yes')
    await noticeShows(/deleted/)
    expect([
        store.getState().data.listings,
        store.getState().data.rosters,
    ]).toEqual([{}, {}])
})

it('makes one sample however often it is opened, and removes it with its teams', async () => {
    const { store } = await renderApp()
    await press(
        'home-open-sample',
        'nav-back',
        'home-settings',
        'sample-open',
        'nav-back',
    )
    expect(Object.keys(store.getState().data.listings)).toHaveLength(1)
    await press('sample-remove')
    expect([
        store.getState().data.listings,
        store.getState().data.rosters,
    ]).toEqual([{}, {}])
})
