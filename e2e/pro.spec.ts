import { pastGames } from '../fixtures/played-game'
import { FINISHED, gameOf } from '../fixtures/factories'
import { expect, test } from './fixture'

test('acceptance 10: the eleventh finished match is locked and leads to the Paywall', async ({
    app,
}) => {
    await app.startWith(pastGames(11, 5))
    const oldest = app.byId('match-row').nth(10)
    await expect(oldest.getByTestId('match-lock')).toBeVisible()
    await expect(app.byId('match-lock')).toHaveCount(1)
    await app.byId('match-row').nth(9).tap()
    await expect(app.byId('export-csv')).toBeVisible()
    await app.tap('nav-back')
    await oldest.tap()
    await expect(app.byId('paywall')).toBeVisible()

    await app.tap('paywall-outcome-unreachable', 'paywall-buy')
    await expect(app.byId('notice')).toContainText('cannot be reached')
    await app.tap('paywall-outcome-success', 'paywall-buy', 'paywall-done')
    await expect(app.byId('score-flow')).toBeVisible()
    await app.start()
    await oldest.tap()
    await expect(app.byId('score-flow')).toBeVisible()
})

test('the sample and unfinished matches are never locked and lock no other', async ({
    app,
}) => {
    await app.startWith([
        gameOf({ ...FINISHED, isSample: true }),
        gameOf({ status: 'paused', clockSec: 60 }),
        ...pastGames(10, 5),
        gameOf({ status: 'paused', clockSec: 60, date: '2020-01-01' }),
    ])
    await expect(app.byId('match-row')).toHaveCount(13)
    await expect(app.byId('match-lock')).toHaveCount(0)
})

test('Video leads a free user to the Paywall, where Restore unlocks it', async ({
    app,
}) => {
    await app.startWith(pastGames(1, 5))
    await app.tap('match-row', 'open-video', 'paywall-restore', 'paywall-done')
    await app.tap('open-video')
    await expect(app.byId('video-address')).toBeVisible()
})
