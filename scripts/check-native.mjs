// The steps of a phone build that need no SDK: autolinking and codegen, and
// what the libraries ask for in permissions and iOS versions.
import { join } from 'node:path'
import { existsSync, readFileSync, readdirSync } from 'node:fs'
import {
    inProject,
    lockedPackages,
    readJson,
    runNode,
    runTool,
    temporaryFolder,
} from './project.mjs'

const PLATFORMS = ['android', 'ios']
const MANIFEST = 'src/main/AndroidManifest.xml'
const OLDEST_IOS = 15

const config = JSON.parse(runTool('react-native', ['config'], { quiet: true }))
const libraries = Object.values(config.dependencies)

const hasNativeCode = folder =>
    existsSync(join(folder, 'android/build.gradle')) ||
    readdirSync(folder).some(file => file.endsWith('.podspec'))

// Autolinking passes over a native package that only another one depends on.
function unlinkedPackages() {
    return lockedPackages()
        .filter(([path, { dev }]) => !dev && hasNativeCode(inProject(path)))
        .map(([path]) => path.replace('node_modules/', ''))
        .filter(name => name !== 'react-native')
        .flatMap(name =>
            PLATFORMS.filter(
                platform => !config.dependencies[name]?.platforms[platform],
            ).map(platform => `${name} is not autolinked on ${platform}.`),
        )
}

function missingGeneratedCode(platform) {
    const output = temporaryFolder()
    const script =
        'node_modules/react-native/scripts/generate-codegen-artifacts.js'
    runNode([script, '-p', inProject(), '-t', platform, '-o', output], {
        quiet: true,
    })
    const generated = readdirSync(output, { recursive: true }).join('\n')
    return libraries
        .map(({ root }) => readJson(join(root, 'package.json')))
        .filter(
            ({ codegenConfig }) =>
                codegenConfig && !generated.includes(codegenConfig.name),
        )
        .map(({ name }) => `Codegen wrote nothing for ${name} on ${platform}.`)
}

function permissionsIn(manifest) {
    const text = existsSync(manifest) ? readFileSync(manifest, 'utf8') : ''
    return text.match(/(?<=<uses-permission\s[^>]*android:name=")[^"]+/g) ?? []
}

function undecidedPermissions() {
    const decided = permissionsIn(inProject('android/app', MANIFEST))
    return libraries.flatMap(({ name, root }) =>
        permissionsIn(join(root, 'android', MANIFEST))
            .filter(permission => !decided.includes(permission))
            .map(
                permission =>
                    `${name} adds ${permission}: declare or remove it in the app's manifest.`,
            ),
    )
}

// Xcode 27 refuses an older target, and React Native leaves bundles as they are.
function outdatedResourceBundles() {
    const podfile = readFileSync(inProject('ios/Podfile'), 'utf8')
    if (/resource_bundle_targets.*DEPLOYMENT_TARGET'\] =/s.test(podfile)) {
        return []
    }
    return libraries.flatMap(({ name, platforms }) => {
        const podspec = readFileSync(platforms.ios.podspecPath, 'utf8')
        const target = /:ios\W+(\d+)/.exec(podspec)?.[1]
        return podspec.includes('resource_bundle') && target < OLDEST_IOS
            ? `${name} has a resource bundle for iOS ${target}: raise it in the Podfile.`
            : []
    })
}

const faults = [
    ...unlinkedPackages(),
    ...PLATFORMS.flatMap(missingGeneratedCode),
    ...undecidedPermissions(),
    ...outdatedResourceBundles(),
]
if (faults.length > 0) {
    console.error(faults.join('\n'))
    process.exit(1)
}
console.log(
    `${libraries.length} native libraries link, generate their code and add no unlisted permission.`,
)
