import { Driver } from './driver'
import { PDF_PAGE } from '@handball/services/reports/pdf-style'
import { PDF_SECTIONS } from '@handball/types/match/match-log'
import { Page } from '@playwright/test'
import { SIDES } from '@handball/types/match/match'
import { playedMatch } from '../fixtures/played-match'
import {
    FINISHED,
    addAction,
    changePlayer,
    lineUpsOf,
    stagedMatch,
} from '../fixtures/factories'
import { FONT_WIDTHS, FontWidth, forceFont } from './fonts'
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
    await app.tap('nav-back', 'tab-players')
    await expect(app.byId(/^stat-home-[79]-goals$/)).toHaveText(['0', '1'])
    await app.tap('export-pdf')
    await expect(previewOf(app).locator('body')).toContainText('Shirt 9')
    await expect(previewOf(app).locator('body')).not.toContainText('Shirt 7')
})

test('the complete PDF keeps names as text, shows the chart and prints, offline', async ({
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
    const preview = previewOf(app)
    await expect(preview.locator('.log')).toHaveCount(60)
    for (const name of [...names, '</title><u>Győr', '<u>Cup']) {
        await expect(preview.locator('body')).toContainText(name)
    }
    await expect(preview.locator('u, th b, .log b')).toHaveCount(0)
    await expect(preview.locator('img')).toHaveJSProperty('naturalWidth', 680)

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

/** The PDF's HTML on a page as wide as the paper within its margins. */
async function printed(app: Driver, font: FontWidth) {
    const html = await app
        .byId('pdf-preview')
        .locator('iframe')
        .getAttribute('srcdoc')
    const paper = await app.page.context().newPage()
    const width = Math.floor(((PDF_PAGE.width - 2 * PDF_PAGE.margin) * 96) / 72)
    await paper.setViewportSize({ width, height: 1000 })
    await paper.emulateMedia({ media: 'print' })
    await paper.setContent(html!)
    await forceFont(paper, font)
    return paper
}

const pageCount = async (paper: Page) =>
    (await paper.pdf({ preferCSSPageSize: true }))
        .toString('latin1')
        .match(/\/Type \/Page\b/g)?.length

/** Words and percentages that lie on two lines, or reach out of their cell or the page. */
const brokenWords = (paper: Page) =>
    paper.evaluate(() => {
        const broken: string[] = []
        const texts = document.createTreeWalker(
            document.body,
            NodeFilter.SHOW_TEXT,
        )
        for (let text = texts.nextNode(); text; text = texts.nextNode()) {
            const room = text
                .parentElement!.closest('td, th, h3, p, body')!
                .getBoundingClientRect()
            for (const word of text.textContent!.matchAll(
                /\d+ %|[^\s-]{2,}/g,
            )) {
                const range = document.createRange()
                range.setStart(text, word.index)
                range.setEnd(text, word.index + word[0].length)
                const lines = new Set(
                    [...range.getClientRects()].map(one => one.top),
                )
                if (
                    lines.size > 1 ||
                    range.getBoundingClientRect().right >
                        Math.min(room.right, innerWidth) + 1
                ) {
                    broken.push(word[0])
                }
            }
        }
        return broken
    })

/** All that page one can hold: every break, cards, time-outs and more keepers than it names. */
function longestMatch(competition: string) {
    const plan = {
        periodCount: 3 as const,
        halfLengthSec: 1200,
        extraHalfLengthsSec: [300, 300],
        hasShootOut: true,
    }
    const end = { period: 8, clockSec: 4800 }
    const staged = playedMatch(150, {
        match: { ...FINISHED, ...plan, ...end, competition },
    })
    for (const side of SIDES) {
        addAction(staged, side, undefined, { type: 'timeout' })
        addAction(staged, side, 4, { type: 'yellowCard' })
        addAction(staged, side, 5, { type: 'redCard', clockSec: 4700 })
        for (const number of [12, 2, 3, 8, 9, 10]) {
            addAction(staged, side, number, { type: 'save' })
        }
        addAction(staged, side, 7, {
            type: side === 'home' ? 'shootOutGoal' : 'shootOutMiss',
            ...end,
        })
    }
    return staged
}

test('extra time, a shoot-out, cards, time-outs and the shot map are printed', async ({
    app,
}) => {
    await app.startWith([longestMatch('Cup')])
    await app.tap(
        'match-row',
        'export-pdf',
        'pdf-section-map',
        'pdf-section-log',
    )
    const preview = previewOf(app)
    await expect(preview.locator('.log')).toHaveCount(170)
    await expect(preview.locator('.log').nth(168)).toHaveText(
        '1–0Shoot-out goal · NOR #7',
    )
    await expect(preview.locator('.rest h3')).toContainText([
        'Third period',
        'First half of extra time',
        'Second half of second extra time',
        'Shoot-out',
    ])
    await expect(preview.locator('.score')).toContainText(
        /1–0 on 7-metre throws.*After 2nd period.*Full time/,
    )
    const totals = (name: string) =>
        preview.locator(`.front > table tr:has(th:text-is("${name}")) td`)
    await expect(totals('Yellow cards')).toHaveText(['1', '1'])
    await expect(totals('Time-outs')).toHaveText(['1', '1'])
    const [goals, shots] = [
        await totals('Goals').first().textContent(),
        await totals('Shots').first().textContent(),
    ]
    await expect(preview.locator('.rest .half').first()).toContainText(
        `Goals/shots ${goals}/${shots} `,
    )
    await expect(preview.locator('svg').first()).toContainText(
        /\d\s*Breakthrough/,
    )
})

test('a right-to-left name leaves the figures around it in their order', async ({
    app,
}) => {
    const staged = stagedMatch(FINISHED)
    staged.rosters.home.team.shortName = 'مصر'
    changePlayer(staged, 'home', 7, { name: 'محمد سند' })
    addAction(staged, 'home', 7, { type: 'sevenMeterGoal' })
    await app.startWith([staged], { pdfSections: ['log'] })
    await app.tap('match-row', 'export-pdf')
    const paper = await printed(app, 'wide')
    const lefts = await paper.locator('.log').evaluate(({ lastChild: text }) =>
        Array.from(text!.textContent!.matchAll(/[!-~]/g), ({ index }) => {
            const range = document.createRange()
            range.setStart(text!, index)
            range.setEnd(text!, index + 1)
            return range.getBoundingClientRect().left
        }),
    )
    expect(lefts).toHaveLength('Goal#77m'.length)
    expect(lefts).toEqual([...lefts].sort((one, other) => one - other))
})

const NAMES = {
    ordinary: 'Anna Berg',
    long: 'Handballspielgemeinschaft Großwallstadt',
    capital: 'HANDBALLSPIELGEMEINSCHAFT GROSSWALLSTADT',
    'one-word': 'W'.repeat(40),
    'many-line': 'WWWWWWW WWWWWWW WWWWWWW WWWWWWW WWWWWWWW',
    'two-line': 'Alexandra Maria Hohenberger',
}

for (const [sort, name] of Object.entries(NAMES)) {
    test(`with ${sort} names, page one is one page and no word is split, in any font`, async ({
        app,
    }) => {
        const staged = longestMatch(name)
        for (const { team, players } of Object.values(lineUpsOf(staged))) {
            for (const named of [team, ...players]) {
                named.name = name
            }
        }
        await app.startWith([staged], { pdfSections: [...PDF_SECTIONS] })
        await app.tap('match-row', 'export-pdf')
        for (const font of FONT_WIDTHS) {
            const paper = await printed(app, font)
            expect(await brokenWords(paper)).toEqual([])
            await paper.locator('.rest').evaluate(rest => rest.remove())
            expect(await pageCount(paper)).toBe(1)
            await paper.close()
        }
    })
}
