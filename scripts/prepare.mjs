// npm runs this before it packs the app, also when it installs it from git.
import { join } from 'node:path'
import { ROOT, inProject, readJson } from './project.mjs'
import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs'

const { _PACOTE_NO_PREPARE_, npm_config_global, npm_config_global_prefix } =
    process.env

// Installing from git, npm first runs `npm install` in a temporary clone. With
// --global that links the clone into place, and the link outlives the clone.
// `bundleDependencies` makes npm finish this before it unpacks other packages.
function replaceLinkToClone() {
    const installed = join(
        npm_config_global_prefix,
        process.platform === 'win32' ? 'node_modules' : 'lib/node_modules',
        readJson(inProject('package.json')).name,
    )
    if (
        existsSync(installed) &&
        realpathSync(installed) === realpathSync(ROOT)
    ) {
        unlinkSync(installed)
        mkdirSync(installed)
    }
}

// That first `npm install` needs no build: npm runs this again to pack.
if (!_PACOTE_NO_PREPARE_) {
    if (npm_config_global && ROOT.includes('git-clone')) {
        replaceLinkToClone()
    }
    await import('./build-web.mjs')
}
