// Builds the phones' release bundles and compiles them as a phone build does.
import { join } from 'node:path'
import { statSync } from 'node:fs'
import {
    inProject,
    readJson,
    run,
    runTool,
    temporaryFolder,
} from './project.mjs'

const HERMESC = {
    darwin: 'osx-bin/hermesc',
    linux: process.arch === 'x64' && 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
}[process.platform]

const MAX_BYTECODE = 3.8e6
const UNWANTED = {
    'all of Paper': /react-native-paper.(src|lib.\w+).index\./,
    "zod's translations": /zod.v4.locales.(?!en\.)/,
    'a second react-hook-form': /react-hook-form.dist.index\.cjs/,
}

function fail(message) {
    console.error(message)
    process.exitCode = 1
}

const sizeOf = path => `${(statSync(path).size / 1e6).toFixed(2)} MB`
const folder = temporaryFolder()

for (const platform of ['android', 'ios']) {
    const bundle = join(folder, `${platform}.js`)
    const bytecode = join(folder, `${platform}.hbc`)
    const args = [
        'bundle',
        `--platform=${platform}`,
        '--dev=false',
        '--minify=false',
        '--entry-file=index.js',
        `--bundle-output=${bundle}`,
        `--sourcemap-output=${bundle}.map`,
        `--assets-dest=${join(folder, platform)}`,
    ]
    runTool('react-native', args, { quiet: true })
    console.log(`${platform}: ${sizeOf(bundle)} of JavaScript`)
    const { sources } = readJson(`${bundle}.map`)
    for (const [what, path] of Object.entries(UNWANTED)) {
        if (sources.some(source => path.test(source))) {
            fail(`${platform}: the bundle holds ${what}`)
        }
    }
    if (HERMESC) {
        const compiler = inProject(
            'node_modules/hermes-compiler/hermesc',
            HERMESC,
        )
        // With a source map, the debug tables stay out of the app: that is
        // Gradle's default, and ios/.xcode.env asks for it.
        const flags = ['-emit-binary', '-O', '-output-source-map', '-w']
        run(compiler, [...flags, '-out', bytecode, bundle])
        console.log(`${platform}: ${sizeOf(bytecode)} of Hermes bytecode`)
        if (statSync(bytecode).size > MAX_BYTECODE) {
            fail(`${platform}: over the limit of ${MAX_BYTECODE / 1e6} MB`)
        }
    } else {
        console.warn(
            `${platform}: NOT compiled, hermesc has no build for this machine`,
        )
    }
}
