// Uses Node alone, because it runs before anything is installed.
import { fileURLToPath } from 'node:url'
import { join } from 'node:path'
import { spawnSync } from 'node:child_process'
import { tmpdir } from 'node:os'
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs'

export const ROOT = fileURLToPath(new URL('..', import.meta.url))

export const inProject = (...parts) => join(ROOT, ...parts)
export const readJson = path => JSON.parse(readFileSync(path, 'utf8'))

/** A folder that goes when the script ends. */
export function temporaryFolder() {
    const folder = mkdtempSync(join(tmpdir(), 'handball-'))
    process.on('exit', () => rmSync(folder, { recursive: true, force: true }))
    return folder
}

/** Ends the script if the command fails. With `quiet`, returns its output. */
export function run(command, args, { quiet = false, ...options } = {}) {
    const { status, stdout, error } = spawnSync(command, args, {
        cwd: ROOT,
        encoding: 'utf8',
        maxBuffer: Infinity,
        stdio: ['inherit', quiet ? 'pipe' : 'inherit', 'inherit'],
        ...options,
    })
    if (status !== 0) {
        console.error(error?.message ?? stdout ?? '')
        console.error(`Failed: ${[command, ...args].join(' ')}`)
        process.exit(status ?? 1)
    }
    return stdout
}

export const runNode = (args, options) => run(process.execPath, args, options)

// On Windows, npm is a batch file.
export const runNpm = (args, options) =>
    run('npm', args, { shell: process.platform === 'win32', ...options })

/** Runs a command that an installed package provides. */
export function runTool(packageName, args, options) {
    const folder = inProject('node_modules', packageName)
    const { bin } = readJson(join(folder, 'package.json'))
    const script = typeof bin === 'string' ? bin : Object.values(bin)[0]
    return runNode([join(folder, script), ...args], options)
}

export const lockedPackages = () =>
    Object.entries(readJson(inProject('package-lock.json')).packages).filter(
        ([path, { optional }]) => path && !optional,
    )

export function installMissingPackages() {
    const isComplete = lockedPackages().every(([path, { version }]) => {
        const manifest = inProject(path, 'package.json')
        return existsSync(manifest) && readJson(manifest).version === version
    })
    if (!isComplete) {
        console.log('Installing packages...')
        // The flags overrule what a surrounding `npm install --global` passes
        // down, and keep the project's own `prepare` from running again.
        runNpm([
            'ci',
            '--prefix=.',
            '--global=false',
            '--include=dev',
            '--ignore-scripts',
            '--no-audit',
            '--no-fund',
        ])
    }
}
