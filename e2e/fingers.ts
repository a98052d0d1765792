import { CDPSession } from '@playwright/test'
import { Driver } from './driver'

type Point = { x: number; y: number }

const SLIDE_STEPS = 4

/** Raw touches, as fast as the browser takes them, with none of Playwright's waiting. */
export class Fingers {
    private constructor(
        private readonly app: Driver,
        private readonly session: CDPSession,
    ) {}

    static async on(app: Driver) {
        return new Fingers(
            app,
            await app.page.context().newCDPSession(app.page),
        )
    }

    /** The middle of a control that is on screen now. */
    async find(testId: string): Promise<Point> {
        const box = (await this.app.byId(testId).first().boundingBox())!
        return { x: box.x + box.width / 2, y: box.y + box.height / 2 }
    }

    /** Each point is a finger that is down after this event. */
    touch(
        type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
        ...points: Point[]
    ) {
        const touchPoints = points.map((point, id) => ({ ...point, id }))
        return this.session.send('Input.dispatchTouchEvent', {
            type,
            touchPoints,
        })
    }

    async tap(point: Point) {
        await Promise.all([
            this.touch('touchStart', point),
            this.touch('touchEnd'),
        ])
    }

    /** Presses and moves, and leaves the finger down. */
    async slide(from: Point, to: Point) {
        await this.touch('touchStart', from)
        for (let step = 1; step <= SLIDE_STEPS; step++) {
            const share = step / SLIDE_STEPS
            await this.touch('touchMove', {
                x: from.x + (to.x - from.x) * share,
                y: from.y + (to.y - from.y) * share,
            })
        }
    }

    /** Zones show only while an origin is asked, so this logs a shot and undoes it. */
    async findZone(zone: string): Promise<Point> {
        await this.app.tap('player-home-team', 'action-miss')
        const point = await this.find(`zone-${zone}`)
        await this.app.tap('undo')
        return point
    }
}
