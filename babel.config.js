module.exports = {
    presets: [
        [
            'module:@react-native/babel-preset',
            // With its version known, helpers are shared and not copied into each file.
            {
                enableBabelRuntime: require('@babel/runtime/package.json')
                    .version,
            },
        ],
    ],
    plugins: [
        // zod uses `export * as`, which the preset leaves alone.
        '@babel/plugin-transform-export-namespace-from',
        ['module-resolver', { alias: { '@handball': './src' } }],
    ],
    // Imports only the parts of Paper that are used.
    env: { production: { plugins: ['react-native-paper/babel'] } },
}
