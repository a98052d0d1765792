import { serveFolder } from '../bin/static-server.mjs'
import { Driver, SIZES } from './driver'
import { FontWidth, forceFont } from './fonts'
import { test as base, expect } from '@playwright/test'

export { expect }

interface Fixtures {
    app: Driver
    /** Console errors and warnings that a test expects. Any other fails it. */
    expectedLogs: RegExp | undefined
    /** No test runs in the machine's own font. */
    font: FontWidth
}

export const test = base.extend<Fixtures, { appUrl: string }>({
    viewport: SIZES.phone,
    hasTouch: true,
    expectedLogs: [undefined, { option: true }],
    font: ['wide', { option: true }],
    appUrl: [
        async ({}, provide) => {
            const server = await serveFolder('dist/web', 0)
            await provide(server.url)
            await server.close()
        },
        { scope: 'worker' },
    ],
    app: async ({ page, context, appUrl, expectedLogs, font }, provide) => {
        const logs: string[] = []
        page.on('pageerror', error => logs.push(error.message))
        page.on('console', message => {
            if (['error', 'warning'].includes(message.type())) {
                logs.push(message.text())
            }
        })
        // Nothing leaves this machine unless a test answers it with a route of its own.
        const strays: string[] = []
        await context.route(
            url =>
                url.protocol.startsWith('http') && url.hostname !== '127.0.0.1',
            route => {
                strays.push(route.request().url())
                return route.abort()
            },
        )
        await forceFont(page, font)
        await provide(new Driver(page, appUrl))
        expect(strays).toEqual([])
        expect(logs.filter(text => !expectedLogs?.test(text))).toEqual([])
    },
})
