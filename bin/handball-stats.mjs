#!/usr/bin/env node
import { existsSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { parseArgs } from 'node:util'
import { serveFolder } from './static-server.mjs'

// Fixed, because the browser keeps its data per address.
const DEFAULT_PORT = '7460'
const BUILD = fileURLToPath(new URL('../dist/web', import.meta.url))
const USAGE = `Usage: handball-stats [--port NUMBER]

Serves Handball Stats to this computer's browser, on port ${DEFAULT_PORT} by default.
The browser keeps matches per address: another port starts with no data.`

const portTaken = port =>
    `Port ${port} is taken. If Handball Stats is already running, open http://127.0.0.1:${port}.
Otherwise stop the program that uses the port, or choose another with --port.
The browser keeps matches per address: another port starts with no data.`

async function serve(port) {
    if (!/^\d+$/.test(port) || Number(port) > 65535) {
        throw new Error(`--port takes a number up to 65535, not "${port}".`)
    }
    if (!existsSync(`${BUILD}/index.html`)) {
        throw new Error('The browser build is missing. Run: npm run web:build')
    }
    const { url } = await serveFolder(BUILD, Number(port)).catch(error => {
        throw error.code === 'EADDRINUSE' ? new Error(portTaken(port)) : error
    })
    console.log(`Handball Stats is running at ${url}\nPress Ctrl+C to stop.`)
}

try {
    const { values } = parseArgs({
        options: {
            port: { type: 'string', short: 'p', default: DEFAULT_PORT },
            help: { type: 'boolean', short: 'h' },
        },
    })
    if (values.help) {
        console.log(USAGE)
    } else {
        await serve(values.port)
    }
} catch (error) {
    console.error(error.message)
    process.exitCode = 1
}
