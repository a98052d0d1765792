import { defineConfig } from 'vite'
import { fileURLToPath } from 'node:url'
import react from '@vitejs/plugin-react'

const inProject = (path: string): string =>
    fileURLToPath(new URL(path, import.meta.url))

// The browser's twin of a file wins over the phone's.
const extensions = ['.tsx', '.ts', '.mjs', '.js'].map(end => `.web${end}`)
extensions.push('.tsx', '.ts', '.mjs', '.js', '.json')

export default defineConfig(({ mode }) => ({
    root: 'web',
    base: './',
    plugins: [react()],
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
