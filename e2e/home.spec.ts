import { pastMatches } from '../fixtures/played-match'
import { expect, test } from './fixture'

test('Home lists stored matches, the newest first', async ({ app }) => {
    await app.startWith(pastMatches(3, 20).reverse())
    await expect(app.byId('match-row')).toContainText([
        '2 Jan 2027',
        '1 Jan 2027',
        '31 Dec 2026',
    ])
})
