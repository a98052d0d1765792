import { deleteAllData } from '@handball/store/backup/delete-all-data'
import { removeMatch } from '@handball/store/match/remove-match'
import { sidelineOn } from '../../fixtures/sideline'
import { stagedMatch } from '../../fixtures/factories'
import { storedMatches } from '../../fixtures/stored-matches'
import {
    backupOf,
    exportedText,
    foundIn,
    importInto,
    noticeOf,
} from '../../fixtures/backups'

async function onFullStorage() {
    const [staged, other] = [stagedMatch(), stagedMatch()]
    const app = await sidelineOn(
        await storedMatches([staged, other], { theme: 'light' }),
        staged,
    )
    app.storage.full = true
    return { ...app, otherId: other.matchLog.match.id }
}

it('says that storage is full and what to do', async () => {
    const app = await onFullStorage()
    app.tap('home', undefined, 'goal')
    await app.settled()
    expect(noticeOf(app.store)).toMatch(
        /^Not saved: Goal NOR Team \(storage is full\).*delete old matches/,
    )
    expect(app.matchLog().actions).toEqual([])
})

it('makes a backup, and says so', async () => {
    const app = await onFullStorage()
    await exportedText(app.store)
    expect(noticeOf(app.store)).toMatch(
        /The backup holds .*2 matches.*Its date could not be stored/,
    )
})

it('deletes a match', async () => {
    const app = await onFullStorage()
    expect(await app.dispatch(removeMatch(app.otherId))).toBe(true)
    const { listings, damage } = await foundIn(app.storage.values)
    expect([Object.keys(listings), damage]).toEqual([[app.matchId], []])
})

it('deletes all data', async () => {
    const app = await onFullStorage()
    await app.dispatch(deleteAllData())
    expect(app.getState().notice?.tone).toBe('info')
    const { rosters, matchLogs, damage, settings } = await foundIn(
        app.storage.values,
    )
    expect([rosters, matchLogs, damage, settings.theme]).toEqual([
        {},
        [],
        [],
        'light',
    ])
})

it('deletes nothing for a Replace that does not fit', async () => {
    const app = await onFullStorage()
    const before = new Map(app.storage.values)
    expect(
        await importInto(app.store, 'replace', backupOf([stagedMatch()])),
    ).toMatch('storage is full')
    expect(app.storage.values).toEqual(before)
})
