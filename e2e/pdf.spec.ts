import { Driver } from './driver'
import { PDF_SECTIONS } from '@handball/types/match/match-log'
import { forceFont } from './fonts'
import { playedMatch } from '../fixtures/played-match'
import {
    FINISHED,
    addAction,
    lineUpsOf,
    stagedMatch,
} from '../fixtures/factories'
import { expect, test } from './fixture'

const previewOf = (app: Driver) =>
    app.byId('pdf-preview').frameLocator('iframe')

test('acceptance 6: a goal given to another player shows in the table and the PDF', async ({
    app,
}) => {
    const staged = stagedMatch(FINISHED)
    staged.matchLog.match.lineUps.home.forEach(
        player => (player.name = `Shirt ${player.number}`),
    )
    addAction(staged, 'home', 7, { type: 'goal', clockSec: 300 })
    await app.startWith([staged])
    await app.tap(
        'match-row',
        'open-editor',
        'editor-row',
        'correction-player-9',
        'correction-save',
    )
    await expect(app.byId('editor-row')).toContainText('#9 Shirt 9')
    await app.tap('nav-back')
    await expect(app.byId(/^stat-home-[79]-goals$/)).toHaveText(['0', '1'])
    await app.tap('export-pdf')
    await expect(previewOf(app).locator('body')).toContainText('Shirt 9')
    await expect(previewOf(app).locator('body')).not.toContainText('Shirt 7')
})

test('the complete sheet keeps names as text, shows the chart and prints, offline', async ({
    app,
    page,
    context,
}) => {
    const names = ['Łukasz', 'Guðmundsson', 'Иванов', '김민지', '<b>&"']
    const staged = playedMatch(60, {
        match: { ...FINISHED, competition: '<u>Cup' },
    })
    names.forEach(
        (name, at) => (staged.matchLog.match.lineUps.home[at]!.name = name),
    )
    Object.assign(staged.rosters.home.team, {
        name: '</title><u>Győr',
        shortName: '<u>',
    })
    await app.startWith([staged])
    await context.setOffline(true)
    await app.tap(
        'match-row',
        'export-pdf',
        ...PDF_SECTIONS.map(one => `pdf-section-${one}`),
    )
    const sheet = previewOf(app)
    await expect(sheet.locator('.log')).toHaveCount(60)
    for (const name of [...names, '</title><u>Győr', '<u>Cup']) {
        await expect(sheet.locator('body')).toContainText(name)
    }
    await expect(sheet.locator('u, th b, .log b')).toHaveCount(0)
    await expect(sheet.locator('img')).toHaveJSProperty('naturalWidth', 680)

    // A headless browser has no print dialog, so the call itself is noted.
    await page.evaluate(`document.addEventListener('load', ({ target }) => {
        const frame = target.contentWindow
        frame.print = () => (window.printed = [document.title, frame.document.querySelectorAll('.log').length])
    }, true)`)
    await app.tap('pdf-share')
    await expect
        .poll(() => page.evaluate('window.printed'))
        .toEqual(['2027-01-09 title u Győr - TV Sudheim', 60])
    await expect(page).toHaveTitle('Handball Stats')
})

test('the essentials fit on one page with the longest names', async ({
    app,
    context,
}) => {
    const staged = playedMatch(150, {
        match: { ...FINISHED, competition: 'W'.repeat(60) },
    })
    for (const { team, players } of Object.values(lineUpsOf(staged))) {
        for (const named of [team, ...players]) {
            named.name = 'W'.repeat(40)
        }
    }
    await app.startWith([staged])
    await app.tap('match-row', 'export-pdf')
    const paper = await context.newPage()
    await paper.setContent(
        (await app
            .byId('pdf-preview')
            .locator('iframe')
            .getAttribute('srcdoc'))!,
    )
    await forceFont(paper, 'narrow')
    const pdf = await paper.pdf({ preferCSSPageSize: true })
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1)
})
