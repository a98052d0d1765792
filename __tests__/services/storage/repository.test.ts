import 'fake-indexeddb/auto'
import { DEFAULT_SETTINGS } from '@handball/types/settings/settings'
import { KeyValueStorage } from '@handball/services/storage/key-value-storage'
import { THROW_OFF } from '../../../fixtures/factories'
import { createBrowserStorage } from '@handball/services/storage/browser-storage.web'
import { createRepository } from '@handball/services/storage/create-repository'
import { memoryStorage } from '../../../fixtures/memory-storage'
import { pastMatches } from '../../../fixtures/played-match'
import { randomUUID } from 'node:crypto'
import { storedMatches } from '../../../fixtures/stored-matches'
import { undoneOrRedone } from '@handball/rules/match/undo'

const stagedMatches = pastMatches(2, 12)
const [first, second] = stagedMatches.map(staged => staged.matchLog)
const [firstId, secondId] = [first.match.id, second.match.id]
const roster = stagedMatches[0].rosters.home
const teamKey = `roster:${roster.team.id}`
const LIGHT = { ...DEFAULT_SETTINGS, theme: 'light' }
const PRO = {
    ...DEFAULT_SETTINGS,
    entitlement: {
        isPro: true,
        productId: 'pro',
        verifiedAt: new Date(THROW_OFF).toISOString(),
    },
}

const DAMAGE = [
    ['cut off', text => text.slice(0, -9), /damaged/],
    ['empty', () => '', /damaged/],
    ['of another shape', () => '{"formatVersion":1,"value":7}', /damaged/],
    [
        'of a newer format',
        text => text.replace('"formatVersion":2', '"formatVersion":3'),
        /newer version/,
    ],
]

describe.each([
    ['the in-memory twin', () => memoryStorage()],
    ['IndexedDB', () => createBrowserStorage(randomUUID())],
])('Repository on %s', (_, newStorage) => {
    let storage: KeyValueStorage
    const textAt = async key => (await storage.getMany([key]))[key]
    async function restart() {
        const repository = createRepository(storage)
        return { repository, startupData: await repository.loadStartupData() }
    }
    beforeEach(async () => {
        storage = newStorage()
        await storage.setMany(
            Object.fromEntries(await storedMatches(stagedMatches, LIGHT)),
        )
    })

    it('starts empty on a new device', async () => {
        storage = newStorage()
        expect((await restart()).startupData).toEqual({
            rosters: {},
            listings: {},
            settings: DEFAULT_SETTINGS,
            damage: [],
        })
    })

    it('gives back what was saved, with the undo and redo stacks', async () => {
        const changed = undoneOrRedone(first, 'undo', THROW_OFF)
        await (
            await restart()
        ).repository.save({ matchLogs: { [firstId]: changed } })
        const { repository, startupData } = await restart()
        expect(await repository.loadMatch(firstId)).toEqual(changed)
        expect(startupData.rosters[roster.team.id]).toEqual(roster)
        expect(startupData.settings).toEqual(LIGHT)
        expect(Object.keys(startupData.listings)).toEqual([firstId, secondId])
    })

    it('reads no match to start', async () => {
        const getMany = jest.spyOn(storage, 'getMany')
        await restart()
        expect(getMany.mock.calls.flat(2)).toContain('index')
        expect(getMany.mock.calls.join()).not.toContain('match:')
    })

    it('removes a match and a team without a trace', async () => {
        const { repository, startupData } = await restart()
        await repository.save({
            matchLogs: { [firstId]: null },
            rosters: { [roster.team.id]: null },
            listings: { [secondId]: startupData.listings[secondId] },
        })
        const keys = (await storage.getAllKeys()).join()
        expect(keys).not.toContain(firstId)
        expect(keys).not.toContain(roster.team.id)
        await expect(repository.loadMatch(firstId)).rejects.toThrow('missing')
    })

    it('wipes all but the settings, damaged values too', async () => {
        await storage.setMany({ [`match:${firstId}`]: '{', [teamKey]: '{' })
        await (await restart()).repository.save({ wipe: true, listings: {} })
        expect((await storage.getAllKeys()).sort()).toEqual([
            'index',
            'settings',
            'spare:settings',
        ])
        expect((await restart()).startupData.settings).toEqual(LIGHT)
    })

    it('lists no match that was removed while the index could not be written', async () => {
        await storage.removeMany([`match:${firstId}`])
        const { listings, damage } = (await restart()).startupData
        expect([Object.keys(listings), damage]).toEqual([[secondId], []])
    })

    describe.each(DAMAGE)('with a value that is %s', (__, spoil, cause) => {
        async function spoilt(key) {
            const text = spoil(await textAt(key))
            await storage.setMany({ [key]: text })
            return text
        }

        it('loses only that match, and never overwrites it', async () => {
            const text = await spoilt(`match:${firstId}`)
            const { repository, startupData } = await restart()
            expect(Object.keys(startupData.listings)).toHaveLength(2)
            await expect(repository.loadMatch(firstId)).rejects.toThrow(cause)
            await expect(
                repository.save({ matchLogs: { [firstId]: first } }),
            ).rejects.toThrow('cannot be read')
            expect(await textAt(`match:${firstId}`)).toBe(text)
            expect(await repository.loadMatch(secondId)).toEqual(second)
            expect(repository.unreadableIds().matches).toEqual([firstId])
        })

        it.each(['', 'spare:'])(
            'uses the other copy of "%steam" and of the settings',
            async copy => {
                const texts = [
                    await spoilt(copy + teamKey),
                    await spoilt(`${copy}settings`),
                ]
                const { repository, startupData } = await restart()
                expect(startupData.rosters[roster.team.id]).toEqual(roster)
                expect(startupData.settings).toEqual(LIGHT)
                expect(startupData.damage).toHaveLength(2)

                const changed = { ...roster, players: [] }
                await repository.save({
                    rosters: { [roster.team.id]: changed },
                    settings: DEFAULT_SETTINGS,
                })
                const later = (await restart()).startupData
                expect(later.rosters[roster.team.id]).toEqual(changed)
                expect(later.settings).toEqual(DEFAULT_SETTINGS)
                expect([
                    await textAt(copy + teamKey),
                    await textAt(`${copy}settings`),
                ]).toEqual(texts)
            },
        )

        it('saves settings again when neither copy can be read, and keeps those', async () => {
            const texts = [
                await spoilt('settings'),
                await spoilt('spare:settings'),
            ]
            const { repository, startupData } = await restart()
            expect(startupData.damage).toEqual([expect.stringMatching(cause)])
            await repository.save({ settings: PRO })
            expect((await restart()).startupData).toMatchObject({
                settings: PRO,
                damage: [],
            })
            expect([
                await textAt('set-aside:settings'),
                await textAt('set-aside:spare:settings'),
            ]).toEqual(texts)
        })

        it('reports a team with no good copy, and leaves it alone', async () => {
            await spoilt(`spare:${teamKey}`)
            const text = await spoilt(teamKey)
            const { repository, startupData } = await restart()
            expect(startupData.damage).toEqual([expect.stringMatching(cause)])
            expect(Object.keys(startupData.rosters)).toHaveLength(3)
            await expect(
                repository.save({ rosters: { [roster.team.id]: roster } }),
            ).rejects.toThrow('cannot be read')
            expect(await textAt(teamKey)).toBe(text)
            expect(await repository.loadMatch(firstId)).toEqual(first)
        })

        it('rebuilds the index once', async () => {
            const { listings } = (await restart()).startupData
            await spoilt('index')
            expect((await restart()).startupData).toMatchObject({
                listings,
                damage: [expect.stringContaining('rebuilt')],
            })
            expect((await restart()).startupData).toMatchObject({
                listings,
                damage: [],
            })
        })

        it('rebuilds the index around a match that cannot be read', async () => {
            await spoilt('index')
            const text = await spoilt(`match:${firstId}`)
            const { startupData } = await restart()
            expect(Object.keys(startupData.listings)).toEqual([secondId])
            expect(startupData.damage[0]).toMatch(cause)
            expect(await textAt(`match:${firstId}`)).toBe(text)
        })
    })

    it('writes a match while it is being read', async () => {
        const { repository } = await restart()
        const reading = repository.loadMatch(firstId)
        await repository.save({
            matchLogs: { [firstId]: undoneOrRedone(first, 'undo', THROW_OFF) },
        })
        await reading
        expect((await repository.loadMatch(firstId)).redo).toHaveLength(1)
    })

    it('guards a match whose read failed, until a read succeeds', async () => {
        const { repository } = await restart()
        const change = { matchLogs: { [firstId]: first } }
        jest.spyOn(storage, 'getMany').mockRejectedValueOnce(new Error('busy'))
        await expect(repository.loadMatch(firstId)).rejects.toThrow('busy')
        await expect(repository.save(change)).rejects.toThrow('cannot be read')
        await repository.loadMatch(firstId)
        await expect(repository.save(change)).resolves.toBeUndefined()
    })
})
