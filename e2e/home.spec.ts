import { pastMatches } from '../fixtures/played-match'
import { FINISHED, rosterWith, stagedMatch } from '../fixtures/factories'
import { expect, test } from './fixture'

test('Home lists stored matches, the newest first', async ({ app }) => {
    await app.startWith(pastMatches(3, 20).reverse())
    await expect(app.byId('match-row')).toContainText([
        '2 Jan 2027',
        '1 Jan 2027',
        '31 Dec 2026',
    ])
})

test('Home cuts no team’s name on a small phone', async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 })
    const club = 'Spielgemeinschaft Handball Nordstadt'
    await app.startWith([
        stagedMatch(FINISHED, {
            home: rosterWith([], { name: `${club} I` }),
            away: rosterWith([], { name: `${club} II` }),
        }),
    ])
    const hidden = await app
        .byId('match-row')
        .getByText(club)
        .evaluateAll(names =>
            names.map(
                name =>
                    name.scrollWidth -
                    name.clientWidth +
                    name.scrollHeight -
                    name.clientHeight,
            ),
        )
    expect(hidden).toEqual([0, 0])
})
