// The two files are what users of the first release hold. Never edit or remake them.
import backup from '../../../fixtures/version-1/backup.json'
import { storeOn } from '../../../fixtures/test-store'
import stored from '../../../fixtures/version-1/store.json'
import { exportedText, foundIn, importInto } from '../../../fixtures/backups'

const valuesUnder = prefix =>
    Object.entries(stored)
        .filter(([key]) => key.startsWith(prefix))
        .map(([, text]) => JSON.parse(text).value)

it('opens a version 1 store whole', async () => {
    const found = await foundIn(new Map(Object.entries(stored)))
    expect(found.damage).toEqual([])
    expect(found.matchLogs).toMatchObject(valuesUnder('match:'))
    expect(Object.values(found.rosters)).toMatchObject(valuesUnder('team:'))
    expect([found.settings]).toMatchObject(valuesUnder('settings'))
    expect([Object.values(found.listings)]).toMatchObject(valuesUnder('index'))
    expect(Object.values(found.listings)[0].finalScore).toEqual({
        home: 2,
        away: 1,
    })
})

it.each(['merge', 'replace'])(
    'imports a version 1 backup whole, by %s',
    async way => {
        const { store } = await storeOn(new Map())
        expect(await importInto(store, way, backup)).toContain(
            '2 teams, 6 players, 2 matches, 11 actions and 2 video links',
        )
        const { teams, players, matches, actions, videoLinks } = backup
        expect(JSON.parse(await exportedText(store))).toMatchObject({
            teams,
            players,
            matches,
            actions,
            videoLinks,
        })
    },
)
