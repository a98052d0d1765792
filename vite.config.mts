import { fileURLToPath } from 'node:url'
import react from '@vitejs/plugin-react'
import { readFileSync } from 'node:fs'
import subsetFont from 'subset-font'
import { GLYPH_MAP, ICON_FONT, usedIcons } from './scripts/used-icons.mjs'
import { Plugin, defineConfig } from 'vite'

const inProject = (path: string): string =>
    fileURLToPath(new URL(path, import.meta.url))

// The browser's twin of a file wins over the phone's.
const extensions = ['.tsx', '.ts', '.mjs', '.js'].map(end => `.web${end}`)
extensions.push('.tsx', '.ts', '.mjs', '.js', '.json')

// Paper and the notifier ask for a native animation driver, which a browser
// lacks. react-native-web animates without it anyway, but warns.
const withoutNativeDriver: Plugin = {
    name: 'without-native-driver',
    transform: {
        filter: { id: /node_modules\/react-native-(paper|notifier)\// },
        handler: code =>
            code.replaceAll('useNativeDriver: true', 'useNativeDriver: false'),
    },
}

const onlyUsedIcons: Plugin = {
    name: 'only-used-icons',
    apply: 'build',
    enforce: 'pre',
    load: {
        filter: { id: new RegExp(GLYPH_MAP) },
        handler: () => JSON.stringify(usedIcons()),
    },
    transform: {
        filter: { id: /page\.css$/ },
        async handler(css) {
            const glyphs = String.fromCodePoint(
                ...Object.values<number>(usedIcons()),
            )
            const font = await subsetFont(
                readFileSync(inProject(`node_modules/${ICON_FONT}`)),
                glyphs,
            )
            return css.replace(
                ICON_FONT,
                `data:font/ttf;base64,${font.toString('base64')}`,
            )
        },
    },
}

// Every file is fetched with the page, so that the app works on once the
// network is gone. A screen's code runs only when the screen is first opened.
const fetchAllAtOnce: Plugin = {
    name: 'fetch-all-at-once',
    transformIndexHtml: (html, { bundle = {} }) =>
        Object.values(bundle)
            .filter(
                file => file.type === 'chunk' && !html.includes(file.fileName),
            )
            .map(({ fileName }) => ({
                tag: 'link',
                attrs: { rel: 'modulepreload', href: `./${fileName}` },
                injectTo: 'body',
            })),
}

// Chromium takes a stack trace as the styles load and as the app mounts, and for
// that parses the whole file again: both stay out of the large one.
const FILE_GROUPS = [
    { name: 'styles', test: /react-native-web.+StyleSheet/ },
    {
        name: 'start',
        tags: ['$initial' as const],
        test: (id: string) => !/web\/(main\.ts|index\.html)$/.test(id),
    },
    { name: 'shared', minShareCount: 2 },
]

export default defineConfig(({ mode }) => ({
    root: 'web',
    base: './',
    plugins: [react(), withoutNativeDriver, onlyUsedIcons, fetchAllAtOnce],
    define: {
        global: 'globalThis',
        __DEV__: JSON.stringify(mode === 'development'),
    },
    resolve: {
        extensions,
        alias: [
            { find: 'react-native', replacement: 'react-native-web' },
            { find: '@handball', replacement: inProject('src') },
            {
                find: /^@react-native-vector-icons\/material-design-icons$/,
                replacement: inProject('web/icon-set.tsx'),
            },
        ],
    },
    optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
    build: {
        outDir: inProject('dist/web'),
        emptyOutDir: true,
        chunkSizeWarningLimit: 1000,
        rolldownOptions: {
            // The notifier tries it for iOS, which would keep all of react-native-web.
            external: ['react-native-screens'],
            output: { codeSplitting: { groups: FILE_GROUPS } },
        },
    },
}))
