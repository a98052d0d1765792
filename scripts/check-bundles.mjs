// Builds the phones' release bundles and compiles them as a phone build does.
import { join } from 'node:path'
import { statSync } from 'node:fs'
import { inProject, run, runTool, temporaryFolder } from './project.mjs'

const HERMESC = {
    darwin: 'osx-bin/hermesc',
    linux: process.arch === 'x64' && 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
}[process.platform]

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
        `--assets-dest=${join(folder, platform)}`,
    ]
    runTool('react-native', args, { quiet: true })
    console.log(`${platform}: ${sizeOf(bundle)} of JavaScript`)
    if (HERMESC) {
        const compiler = inProject(
            'node_modules/hermes-compiler/hermesc',
            HERMESC,
        )
        run(compiler, ['-emit-binary', '-O', '-w', '-out', bytecode, bundle])
        console.log(`${platform}: ${sizeOf(bytecode)} of Hermes bytecode`)
    } else {
        console.warn(
            `${platform}: NOT compiled, hermesc has no build for this machine`,
        )
    }
}
