import { Buffer } from 'node:buffer'
import { FINISHED } from '../../../fixtures/factories'
import { Platform } from 'react-native'
import { fakeDisk } from '@dr.pogodin/react-native-fs'
import { fakePicker } from '@react-native-documents/picker'
import { fakeShareSheet } from 'react-native-share'
import { playedMatch } from '../../../fixtures/played-match'
import { screen } from '@testing-library/react-native'
import { press, renderApp } from '../../../fixtures/render-app'

const PICTURE = Buffer.from('ffd8ffe000104a464946', 'hex')

async function noticeFor(content) {
    fakePicker.willPick({ name: 'backup.json', content })
    await press('backup-import')
    return screen.findByTestId('notice')
}

describe.each(['ios', 'android'])('on %s', os => {
    beforeEach(async () => {
        jest.replaceProperty(Platform, 'OS', os)
        fakeDisk.reset()
        fakeShareSheet.reset()
        const match = { ...FINISHED, competition: 'Kölner Cup' }
        await renderApp([playedMatch(150, { match })])
    })

    it('shares a CSV with the byte-order mark that spreadsheets need', async () => {
        await press('match-row', 'export-csv')
        const [{ text }] = fakeShareSheet.shared
        expect(text).toMatch(/^\ufeffmatch,/)
        expect(text.split('\r\n')).toHaveLength(151)
    })

    describe('a shared backup', () => {
        beforeEach(async () => {
            await press('home-settings', 'backup-export')
            await screen.findByTestId(/^(notice|confirm-yes)$/)
        })

        it('comes back through the chooser', async () => {
            const [{ name, bytes }] = fakeShareSheet.shared
            fakePicker.willPick({ name, content: bytes })
            await press('backup-import', 'import-replace')
            expect(await screen.findByText(/^Replaced/)).toHaveTextContent(
                /1 match/,
            )
        })

        it('is refused in another encoding, which the notice names', async () => {
            const [{ text }] = fakeShareSheet.shared
            expect(
                await noticeFor(Buffer.from(text, 'latin1')),
            ).toHaveTextContent(/^Nothing was imported.*UTF-8/)
        })
    })

    it('refuses a picture in plain words', async () => {
        await press('home-settings')
        expect(await noticeFor(PICTURE)).toHaveTextContent(
            /^Nothing was imported.* is not .*backup/,
        )
    })
})
