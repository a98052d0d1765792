import { pastMatches } from '../fixtures/played-match'
import { FINISHED, stagedMatch } from '../fixtures/factories'
import { expect, test } from './fixture'

test('acceptance 10: the eleventh finished match is locked and leads to the Paywall', async ({
    app,
}) => {
    await app.startWith(pastMatches(11, 5))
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
        stagedMatch({ ...FINISHED, isSample: true }),
        stagedMatch({ status: 'paused', clockSec: 60 }),
        ...pastMatches(10, 5),
        stagedMatch({ status: 'paused', clockSec: 60, date: '2020-01-01' }),
    ])
    await expect(app.byId('match-row')).toHaveCount(13)
    await expect(app.byId('match-lock')).toHaveCount(0)
})

test('Video leads a free user to the Paywall, and Pro leads on to Video', async ({
    app,
}) => {
    await app.startWith(pastMatches(1, 5))
    await app.tap('match-row', 'open-video', 'paywall-restore', 'paywall-done')
    await expect(app.byId('video-address')).toBeVisible()
})

test('a match that Finish locks says so, and stays open until it is left', async ({
    app,
    page,
}) => {
    const backDated = stagedMatch({
        status: 'paused',
        clockSec: 60,
        date: '2001-01-01',
    })
    await app.startWith([...pastMatches(10, 5), backDated])
    await app.byId('match-row').nth(10).tap()
    await app.tap('match-menu', 'match-finish')
    await expect(
        page.getByText(/once you leave it, it is locked/),
    ).toBeVisible()
    await app.tap('confirm-yes', 'open-editor')
    await expect(app.byId('undo')).toBeVisible()
    await app.tap('nav-back')
    await expect(app.byId('export-csv')).toBeVisible()
    await app.tap('nav-back', 'match-lock')
    await expect(app.byId('paywall')).toBeVisible()
})

test('reopening a match unlocks no other, and a locked one can be deleted', async ({
    app,
}) => {
    await app.startWith(pastMatches(11, 5))
    await app.tap('match-row', 'summary-reopen')
    await expect(app.byId('action-goal')).toBeVisible()
    await app.start()
    await app.tap('match-lock', 'match-delete', 'confirm-yes')
    await expect(app.byId('match-row')).toHaveCount(10)
    await expect(app.byId('match-lock')).toHaveCount(0)
})
