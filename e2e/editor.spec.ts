import { playedMatch } from '../fixtures/played-match'
import { expect, test } from './fixture'

test('the list follows an action that is moved far down it, and goals show the score', async ({
    app,
}) => {
    await app.startWith([playedMatch(150)])
    await app.tap(
        'match-row',
        'open-editor',
        'editor-row',
        'correction-kind-goal',
        'correction-team-away',
        'correction-player-2',
    )
    await app.byId('correction-time').fill('60:00')
    await app.tap('correction-save')
    const moved = app.byId('editor-row').filter({ hasText: '60:00' })
    await expect(moved).toBeInViewport()
    const [, home, away] = /(\d+)–(\d+)/.exec(await moved.innerText())!
    await app.tap('nav-back')
    await expect(app.byId(/^score-(home|away)$/)).toHaveText([home, away])
})
