// The files are what users of the first release hold. Never edit or remake them.
import backup from '../../../fixtures/version-1/backup.json'
import { editTeam } from '@handball/store/teams/edit-team'
import { playerText } from '@handball/wording/match/match-wording'
import { storeOn } from '../../../fixtures/test-store'
import stored from '../../../fixtures/version-1/store.json'
import { exportedText, foundIn, importInto } from '../../../fixtures/backups'

const valuesUnder = prefix =>
    Object.entries(stored)
        .filter(([key]) => key.startsWith(prefix))
        .map(([, text]) => JSON.parse(text).value)

const without = (fields, value) =>
    JSON.parse(
        JSON.stringify(value, (field, inner) =>
            fields.includes(field) ? undefined : inner,
        ),
    )

it('opens a version 1 store whole', async () => {
    const found = await foundIn(new Map(Object.entries(stored)))
    expect(found.damage).toEqual([])
    expect(found.matchLogs).toMatchObject(
        without(['keepers', 'matchId', 'undo', 'redo'], valuesUnder('match:')),
    )
    expect(Object.values(found.rosters)).toEqual(
        without(['formerly'], valuesUnder('team:')),
    )
    expect([found.settings]).toMatchObject(valuesUnder('settings'))
    expect([Object.values(found.listings)]).toMatchObject(valuesUnder('index'))
    expect(Object.values(found.listings).map(one => one.isFinished)).toEqual([
        true,
        false,
    ])
})

it('gives a match the numbers of its day, also when it is first opened after its team has changed', async () => {
    const { store, storage } = await storeOn(new Map(Object.entries(stored)))
    await store.dispatch(editTeam(backup.teams[0].id, { name: 'Renamed' }))
    const { matchLogs } = await foundIn(storage.values)
    expect(
        matchLogs.map(({ match }) => match.lineUps.home.map(playerText)),
    ).toEqual([
        ['#1', '#7 Łucja 김', '#12'],
        ['#1', '#8 Łucja 김', '#12'],
    ])
})

it.each(['merge', 'replace'])(
    'imports a version 1 backup whole, by %s',
    async way => {
        const { store } = await storeOn(new Map())
        expect(await importInto(store, way, backup)).toContain(
            '2 teams, 6 players, 2 matches, 11 actions and 2 video links',
        )
        expect(JSON.parse(await exportedText(store))).toMatchObject(
            without(
                ['schemaVersion', 'exportedAt', 'keepers', 'formerly'],
                backup,
            ),
        )
    },
)
