import { Platform } from 'react-native'
import { fakeDisk } from '@dr.pogodin/react-native-fs'
import { fakeShareSheet } from 'react-native-share'
import fc from 'fast-check'
import { shareStoredFile } from '@handball/services/device/share-stored-file'
import { shareText, shareTextFile } from '@handball/services/device/share'

const csv = { name: 'match.csv', mimeType: 'text/csv', text: '\ufeffÍR,é\r\n' }

beforeEach(() => {
    fakeDisk.reset()
    fakeShareSheet.reset()
})
afterEach(() => jest.useRealTimers())

it.each(['ios', 'android'])(
    'shares a text file as UTF-8, with its byte-order mark, on %s',
    async os => {
        jest.replaceProperty(Platform, 'OS', os)
        await shareTextFile(csv)
        const [file] = fakeShareSheet.shared
        expect(file).toMatchObject({ name: 'match.csv', type: 'text/csv' })
        expect(file.bytes.toString('hex')).toBe('efbbbfc38d522cc3a90d0a')
    },
)

it.each([
    ['Вардар – 大崎 🤾.csv', 'Вардар – 大崎 🤾.csv'],
    ['U17/U19: 100% #1?.csv', 'U17 U19 100 1.csv'],
    ['../../files/match.json', 'files match.json'],
    ['a\u202eb\n.csv', 'a b.csv'],
    ['???.csv', 'handball.csv'],
    [`${'界'.repeat(300)}.csv`, `${'界'.repeat(66)}.csv`],
])('shares %j as %j', async (name, expected) => {
    await shareTextFile({ ...csv, name })
    expect(fakeShareSheet.shared[0].name).toBe(expected)
})

it('shares a file whatever its name', async () => {
    const names = fc.oneof(
        fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
        fc.string({ unit: fc.constantFrom(...'./\\%# a', '\ud83e') }),
    )
    const arrives = fc.asyncProperty(names, async name => {
        await shareTextFile({ ...csv, name: `${name}.csv` })
        const file = fakeShareSheet.shared.pop()
        expect(file.name).toMatch(/^[^.].*\.csv$/s)
        expect(file.text).toBe(csv.text)
    })
    await fc.assert(arrives, { seed: 7, numRuns: 100 })
})

it('shares plain text', async () => {
    await shareText('Goal, 12:30')
    expect(fakeShareSheet.shared).toEqual([{ message: 'Goal, 12:30' }])
})

it('shares a stored file from outside the cache, twice', async () => {
    const path = '/app/files/Kiel v Győr.pdf'
    fakeDisk.put(path, '%PDF')
    await shareStoredFile(path, 'application/pdf')
    await shareStoredFile(path, 'application/pdf')
    const pdf = { name: 'Kiel v Győr.pdf', text: '%PDF' }
    expect(fakeShareSheet.shared).toMatchObject([pdf, pdf])
    expect(fakeDisk.files()).toContain(path)
})

it('writes a large file without encoding it in JavaScript', async () => {
    const text = csv.text + 'Győr 🤾\r\n'.repeat(10_000)
    await shareTextFile({ ...csv, text })
    expect(fakeShareSheet.shared[0].text).toBe(text)
})

it.each([
    ['ios', 'reset', 'handedOn'],
    ['ios', 'willCancel', 'cancelled'],
    ['android', 'reset', 'handedOn'],
    ['android', 'willCancel', 'unconfirmed'],
    ['android', 'willGoToSilentApp', 'unconfirmed'],
])('claims only what is known: on %s, %s is %s', async (os, prepare, known) => {
    jest.replaceProperty(Platform, 'OS', os)
    fakeShareSheet[prepare]()
    expect(await shareTextFile(csv)).toBe(known)
})

it('is quiet when the user shares no text after all', async () => {
    fakeShareSheet.willCancel()
    await shareText('Goal')
    expect(fakeShareSheet.shared).toEqual([])
})

it('reports a share sheet that fails and a full disk', async () => {
    fakeShareSheet.willFail('not_available')
    await expect(shareText('Goal')).rejects.toThrow('not_available')
    fakeDisk.fillUp()
    await expect(shareTextFile(csv)).rejects.toThrow('ENOSPC')
})

it('keeps a shared file for its receiver, and removes it later', async () => {
    jest.useFakeTimers()
    await shareTextFile(csv)
    await shareTextFile(csv)
    expect(fakeDisk.files()).toHaveLength(2)
    jest.advanceTimersByTime(11 * 60 * 1000)
    await shareTextFile(csv)
    expect(fakeDisk.files()).toHaveLength(1)
})
