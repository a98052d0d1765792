import { Driver, SIZES } from './driver'
import { SEVEN, SIXTEEN, stagedMatch, twoRosters } from '../fixtures/factories'
import { expect, test } from './fixture'

const LEAST_TARGET = {
    smallPhone: 44,
    phoneOnItsSide: 44,
    phone: 48,
    tablet: 64,
}
const ALWAYS =
    'player-.*|keeper-.*|action-(goal|miss|save)|undo|redo|clock-toggle'

/** Where each control is, and whether a touch near each of its edges reaches it. */
const controls = (app: Driver, ids: string) =>
    app.byId(new RegExp(`^(${ids})$`)).evaluateAll(elements =>
        elements.map(element => {
            const { x, y, width, height } = element.getBoundingClientRect()
            const reached = [
                [0.5, 0.1],
                [0.5, 0.9],
                [0.1, 0.5],
                [0.9, 0.5],
            ].every(([across, down]) =>
                element.contains(
                    document.elementFromPoint(
                        x + width * across,
                        y + height * down,
                    ),
                ),
            )
            return { id: element.dataset.testid, x, y, width, height, reached }
        }),
    )

async function openWith(app: Driver, numbers: number[]) {
    await app.startWith([stagedMatch({}, twoRosters(numbers))])
    await app.tap(
        'match-row',
        'player-home-7',
        'action-foul',
        'player-home-7',
        'action-foul',
        'undo',
    )
}

for (const [name, viewport] of Object.entries(SIZES)) {
    test.describe(`at ${viewport.width}×${viewport.height}`, () => {
        test.use({ viewport })
        const highest =
            viewport.height > viewport.width ? viewport.height / 3 : 0
        const misplaced = control =>
            !control.reached ||
            Math.min(control.width, control.height) < LEAST_TARGET[name] ||
            control.y < highest

        test('16 + 16 players and every key are in reach, also while an origin is asked', async ({
            app,
        }) => {
            await openWith(app, SIXTEEN)
            const resting = await controls(app, `${ALWAYS}|action-.*`)
            expect(resting).toHaveLength(34 + 2 + 7 + 3)
            expect(resting.filter(misplaced)).toEqual([])
            await app.tap('player-home-7', 'action-goal')
            const asking = await controls(app, `${ALWAYS}|zone-.*`)
            expect(asking).toHaveLength(34 + 2 + 3 + 3 + 10)
            expect(
                asking.filter(one => one.id !== 'redo').filter(misplaced),
            ).toEqual([])
        })

        test('suspensions, a notice and new rows move and cover nothing', async ({
            app,
        }) => {
            await openWith(app, SIXTEEN)
            const all =
                'player-.*|keeper-.*|action-.*|undo|clock-toggle|clock-face|nav-back|match-menu|layout-toggle'
            const before = await controls(app, all)
            for (const number of [2, 3, 4, 1]) {
                await app.tap(`player-away-${number}`, 'action-suspension')
            }
            await expect(app.byId('notice')).toBeVisible()
            expect(await controls(app, all)).toEqual(before)
            const clipped = await app
                .byId(/^(clock|clock-phase|score-.*|notice)$/)
                .evaluateAll(
                    texts =>
                        texts.filter(
                            text => text.scrollWidth > text.clientWidth,
                        ).length,
                )
            expect(clipped).toBe(0)
        })

        test('tiles grow for a small roster, and a very large one still works', async ({
            app,
        }) => {
            const areas: number[] = []
            for (const numbers of [
                SEVEN,
                SIXTEEN,
                Array.from({ length: 60 }, (_, at) => at),
            ]) {
                await app.startWith([
                    stagedMatch(
                        { date: `2027-02-0${areas.length + 1}` },
                        twoRosters(numbers),
                    ),
                ])
                await app.tap(
                    'match-row',
                    `player-away-${numbers.at(-1)}`,
                    'action-goal',
                )
                await expect(app.byId('score-away')).toHaveText('1')
                const [tile] = await controls(app, 'player-home-7')
                expect(
                    Math.min(tile.width, tile.height),
                ).toBeGreaterThanOrEqual(44)
                areas.push(tile.width * tile.height)
            }
            expect(areas[0]).toBeGreaterThan(areas[1])
        })
    })
}
