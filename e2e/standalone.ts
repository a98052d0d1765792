import { chromium } from '@playwright/test'
import { serveFolder } from '../bin/static-server.mjs'
import { Driver, SIZES } from './driver'
import { OFFLINE_FLAGS, findChromium } from '../scripts/chromium.mjs'

/** Runs `work` on the browser build with empty storage, outside the test runner. */
export async function withApp<Result>(
    work: (app: Driver) => Promise<Result>,
    viewport = SIZES.phone,
    build = 'dist/web',
): Promise<Result> {
    const server = await serveFolder(build, 0)
    const browser = await chromium.launch({
        executablePath: findChromium(),
        args: OFFLINE_FLAGS,
    })
    try {
        const context = await browser.newContext({ viewport, hasTouch: true })
        return await work(new Driver(await context.newPage(), server.url))
    } finally {
        await browser.close()
        await server.close()
    }
}
