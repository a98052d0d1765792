import { SIDES } from '@handball/types/match/match'
import { addAction } from '../fixtures/factories'
import { readFileSync } from 'node:fs'
import { seasonMatches } from '../fixtures/season'
import { expect, test } from './fixture'

test.use({ viewport: { width: 320, height: 568 } })

test('a filtered season fits a small phone, opens a player and downloads its totals', async ({
    app,
    page,
}) => {
    await app.startWith(seasonMatches(12, 40))
    await app.tap(
        'home-teams',
        'team-row',
        'season-filter',
        'filter-competition-Cup',
        'filter-save',
    )
    await expect(app.byId('season-scope')).toHaveText('3 of 10 matches · Cup')
    await expect(app.byId('season-older')).toHaveText(
        '1 older match is left out.',
    )
    for (const id of ['all', 'filter', 'csv', 'unlock', 'goalsAgainst']) {
        await expect(app.byId(`season-${id}`)).toBeInViewport({ ratio: 1 })
    }

    const downloading = page.waitForEvent('download')
    await app.tap('season-csv')
    const text = readFileSync(await (await downloading).path(), 'utf8')
    const [goals, shots] = await app
        .byId(/^season-7-(goals|shots)$/)
        .allTextContents()
    expect(text).toContain(`\r\n7,#7,3,${goals},${shots},`)

    await app
        .byId('table-season-players')
        .getByText('#7', { exact: true })
        .tap()
    await expect(app.byId('map-player-total')).toHaveText(`${goals}/${shots}`)
})

test("a season's long figures are shown whole", async ({ app }) => {
    const stagedMatches = seasonMatches(2, 0)
    for (let goal = 0; goal < 110; goal++) {
        addAction(stagedMatches[goal % 2], SIDES[goal % 2], 7, {
            type: 'sevenMeterGoal',
        })
    }
    await app.startWith(stagedMatches)
    await app.tap('home-teams', 'team-row')
    const figure = app.byId('season-7-seven')
    await expect(figure).toHaveText('110/110')
    expect(
        await figure.evaluate(cell => cell.scrollWidth - cell.clientWidth),
    ).toBe(0)
})
