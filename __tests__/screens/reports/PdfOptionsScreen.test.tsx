import { FINISHED } from '../../../fixtures/factories'
import { Platform } from 'react-native'
import { fakeConverter } from 'react-native-html-to-pdf'
import { fakeDisk } from '@dr.pogodin/react-native-fs'
import { fakeShareSheet } from 'react-native-share'
import { openedPages } from 'react-native-webview'
import { playedMatch } from '../../../fixtures/played-match'
import { FAKE_PNG, fakeViewShot } from 'react-native-view-shot'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { press, renderApp } from '../../../fixtures/render-app'

const FRONT = ['Top scorers', 'In goal', 'Team totals']

const headings = html =>
    [...html.matchAll(/<h2>(.*?)<\/h2>/g)].map(found => found[1])
const previewed = async () =>
    (await screen.findByTestId('fake-pdf')).children.join('')
const layOutChart = () =>
    act(async () =>
        fireEvent(
            screen.getByTestId('paper-chart', { includeHiddenElements: true }),
            'layout',
        ),
    )

async function openOptions(match = {}) {
    const app = await renderApp([
        playedMatch(20, { match: { ...FINISHED, ...match } }),
    ])
    await press('match-row', 'export-pdf')
    return app
}

beforeEach(() =>
    [fakeDisk, fakeShareSheet, fakeConverter].forEach(fake => fake.reset()),
)
afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'))

it('starts with page one alone, and shares what it previews', async () => {
    await openOptions()
    expect(headings(await previewed())).toEqual(FRONT)
    await press(
        'pdf-section-log',
        'pdf-section-keepers',
        'pdf-section-players',
        'pdf-section-keepers',
    )
    expect(headings(await previewed())).toEqual([
        ...FRONT,
        'Players',
        'Action log',
    ])
    await press('pdf-share')
    expect(fakeShareSheet.shared).toMatchObject([{ text: await previewed() }])
})

it('on Android, outlives a change of sections and Back', async () => {
    jest.replaceProperty(Platform, 'OS', 'android')
    await openOptions()
    await press('pdf-section-log', 'pdf-share', 'nav-back')
    const { html } = openedPages.at(-1)
    expect(headings(html)).toEqual([...FRONT, 'Action log'])
    expect(fakeShareSheet.shared).toMatchObject([{ text: html }])
    expect(screen.getByTestId('export-pdf')).toBeVisible()
})

it('waits for the chart before it offers a PDF with it', async () => {
    await openOptions()
    await press('pdf-section-chart')
    expect(screen.getByTestId('pdf-share')).toBeDisabled()
    await layOutChart()
    expect(await previewed()).toContain(
        `src="data:image/png;base64,${FAKE_PNG}"`,
    )
})

it('stores the sections, of the sample match too, and leaves no file behind', async () => {
    const { storage } = await openOptions({ isSample: true })
    await press('pdf-section-keepers', 'nav-back')
    expect([...storage.values.values()].join()).toContain(
        '"pdfSections":["keepers"]',
    )
    expect(fakeDisk.files()).toEqual([])
    await press('export-pdf')
    expect(screen.getByTestId('pdf-section-keepers')).toBeChecked()
})

it('starts a match from the last choice, unless it has its own', async () => {
    await renderApp([playedMatch(5), playedMatch(5)])
    const open = async position => {
        const rows = await screen.findAllByTestId('match-row')
        await act(async () => fireEvent.press(rows[position]))
        await press('export-pdf')
    }
    await open(0)
    await press('pdf-section-log', 'nav-back', 'nav-back')
    await open(1)
    expect(headings(await previewed())).toEqual([...FRONT, 'Action log'])
    await press('pdf-section-log', 'nav-back', 'nav-back')
    await open(0)
    expect(headings(await previewed())).toEqual([...FRONT, 'Action log'])
})

it.each([
    ['converter', fakeConverter],
    ['capture', fakeViewShot],
])('says why the %s failed, and tries again', async (_, fake) => {
    await openOptions()
    await layOutChart()
    fake.willFail('out of memory')
    await press('pdf-section-chart')
    expect(await screen.findByTestId('notice')).toHaveTextContent(
        'The PDF was not made (out of memory)',
    )
    expect(screen.getByTestId('pdf-share')).toBeDisabled()
    await press('pdf-retry')
    expect(headings(await previewed())).toContain('Score flow')
})

it('says why the preview or the sharing failed', async () => {
    await openOptions()
    fireEvent(
        await screen.findByTestId('fake-pdf'),
        'error',
        new Error('no renderer'),
    )
    expect(await screen.findByTestId('notice')).toHaveTextContent(
        'The preview cannot be shown (no renderer)',
    )
    fakeShareSheet.willFail('no app takes it')
    await press('pdf-share')
    expect(screen.getByTestId('notice')).toHaveTextContent(
        'The PDF was not shared (no app takes it)',
    )
})
