// Installs the app outside the checkout, from its tarball and from git (the
// last commit), and logs a goal with each.
import { createInterface } from 'node:readline'
import { installMissingChromium } from './install-chromium.mjs'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'
import { readdirSync } from 'node:fs'
import { spawn } from 'node:child_process'
import { OFFLINE_FLAGS, findChromium } from './chromium.mjs'
import { ROOT, runNpm, temporaryFolder } from './project.mjs'
import { chromium, expect } from '@playwright/test'

function packTarball() {
    const folder = temporaryFolder()
    runNpm(['pack', '--loglevel=error', `--pack-destination=${folder}`], {
        quiet: true,
    })
    return join(folder, readdirSync(folder)[0])
}

/** Installs into a folder of its own, and returns the command's path. */
function install(source) {
    const folder = temporaryFolder()
    const flags = [
        '--global',
        '--prefer-offline',
        '--no-audit',
        '--no-fund',
        '--loglevel=error',
    ]
    runNpm(['install', `--prefix=${folder}`, ...flags, source], { cwd: folder })
    return join(folder, 'bin/handball-stats')
}

async function printedAddress(server) {
    for await (const line of createInterface(server.stdout)) {
        const address = line.match(/http:\/\/127\.0\.0\.1:\d+/)
        if (address) {
            return address[0]
        }
    }
    throw new Error('handball-stats ended without printing its address.')
}

async function logGoal(page) {
    await page.getByTestId('home-new-match').click()
    for (const side of ['home', 'away']) {
        await page.getByTestId(`setup-${side}-name`).fill(`Team ${side}`)
        await page.getByTestId(`setup-${side}-numbers`).fill('1 7')
    }
    for (const id of ['setup-start', 'player-home-7', 'action-goal']) {
        await page.getByTestId(id).click()
    }
    await expect(page.getByTestId('score-home')).toHaveText('1')
    await expect(page.getByTestId('score-away')).toHaveText('0')
}

async function check(source) {
    const command = install(source)
    const browser = await chromium.launch({
        executablePath: findChromium(),
        args: OFFLINE_FLAGS,
    })
    const server = spawn(command, ['--port', '0'], {
        cwd: temporaryFolder(),
        stdio: ['ignore', 'pipe', 'inherit'],
    })
    try {
        const page = await browser.newPage()
        await page.goto(await printedAddress(server))
        await logGoal(page)
    } finally {
        server.kill()
        await browser.close()
    }
}

installMissingChromium()
await check(packTarball())
console.log('Installed from the tarball, and logged a goal.')
await check(`git+${pathToFileURL(ROOT)}`)
console.log('Installed from git, and logged a goal.')
