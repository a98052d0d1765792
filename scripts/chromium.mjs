import { chromium } from '@playwright/test'
import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

const PROGRAM_NAMES =
    process.platform === 'win32'
        ? ['chromium.exe', 'chrome.exe']
        : ['chromium', 'chromium-browser', 'google-chrome']

/** Without these, Chromium calls its maker's servers at every start. */
export const OFFLINE_FLAGS = [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-quic',
    '--disable-sync',
    '--no-first-run',
]

/** The path of CHROMIUM_PATH, one on PATH or Playwright's own, if any. */
export function findChromium() {
    const { CHROMIUM_PATH, PATH = '' } = process.env
    if (CHROMIUM_PATH && !existsSync(CHROMIUM_PATH)) {
        throw new Error(`CHROMIUM_PATH names a missing file: ${CHROMIUM_PATH}`)
    }
    const onPath = PROGRAM_NAMES.flatMap(name =>
        PATH.split(delimiter).map(folder => join(folder, name)),
    )
    return (
        CHROMIUM_PATH || [...onPath, chromium.executablePath()].find(existsSync)
    )
}
