// Usage: node scripts/test.mjs [unit | browser] [arguments for that runner]
import { installMissingPackages, runTool } from './project.mjs'

const SUITES = {
    unit(args) {
        runTool('jest', args, { env: { ...process.env, TZ: 'UTC' } })
    },
    async browser(args) {
        // Imported late: it needs the packages.
        const { installMissingChromium } =
            await import('./install-chromium.mjs')
        installMissingChromium()
        await import('./build-web.mjs')
        runTool('@playwright/test', ['test', ...args])
    },
}

const [chosen, ...runnerArgs] = process.argv.slice(2)
if (chosen && !Object.hasOwn(SUITES, chosen)) {
    console.error('To pass arguments, use test:unit or test:browser.')
    process.exit(1)
}
installMissingPackages()
for (const suite of chosen ? [chosen] : Object.keys(SUITES)) {
    await SUITES[suite](runnerArgs)
}
