import { fileURLToPath } from 'node:url'
import react from '@vitejs/plugin-react'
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

export default defineConfig(({ mode }) => ({
    root: 'web',
    base: './',
    plugins: [react(), withoutNativeDriver],
    define: {
        global: 'globalThis',
        __DEV__: JSON.stringify(mode === 'development'),
    },
    resolve: {
        extensions,
        alias: {
            'react-native': 'react-native-web',
            '@handball': inProject('src'),
        },
    },
    optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
    build: {
        outDir: inProject('dist/web'),
        emptyOutDir: true,
        // One file, so that the app works on once the network is gone.
        chunkSizeWarningLimit: 2500,
    },
}))
