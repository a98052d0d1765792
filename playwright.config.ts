import { defineConfig } from '@playwright/test'
import { OFFLINE_FLAGS, findChromium } from './scripts/chromium.mjs'

export default defineConfig({
    testDir: 'e2e',
    testMatch: '*.spec.ts',
    workers: 2,
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    timeout: 60_000,
    reporter: 'list',
    use: {
        launchOptions: { executablePath: findChromium(), args: OFFLINE_FLAGS },
        screenshot: 'only-on-failure',
    },
})
