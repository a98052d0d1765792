import { SIZES } from './driver'
import { stagedMatch } from '../fixtures/factories'
import { expect, test } from './fixture'

test.use({ viewport: SIZES.phoneOnItsSide })

test('a dialog shows that it goes on, until its end is in view', async ({
    app,
    page,
}) => {
    await app.startWith([stagedMatch()])
    await app.tap(
        'match-row',
        'player-home-7',
        'action-goal',
        'zone-C9',
        'last-action',
    )
    await expect(app.byId('more-below')).toBeInViewport()
    await page.getByRole('dialog').hover()
    await page.mouse.wheel(0, 5000)
    await expect(app.byId('more-below')).toBeHidden()
    await page.mouse.wheel(0, -5000)
    await expect(app.byId('more-below')).toBeInViewport()
    await page.setViewportSize({ width: 1024, height: 1366 })
    await expect(app.byId('more-below')).toBeHidden()
})

test('chips, rows and icon buttons have a role, a label and room for a thumb', async ({
    app,
    page,
}) => {
    async function measureAndTap(
        role: 'button' | 'radio',
        name: string | RegExp,
    ) {
        const control = page.getByRole(role, { name, exact: true }).first()
        const { width, height } = (await control.boundingBox())!
        expect(Math.min(width, height)).toBeGreaterThanOrEqual(44)
        await control.tap()
        return control
    }
    await app.startWith([stagedMatch()])
    await measureAndTap('button', 'Settings')
    await expect(await measureAndTap('radio', 'Light')).toBeChecked()
    await measureAndTap('button', 'Back')
    await measureAndTap('button', 'Teams')
    await measureAndTap('button', /players/)
    await expect(app.byId('team-edit')).toBeVisible()
})
