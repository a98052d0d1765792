// A layer may import from those before it, never from those after it.
const LAYERS = [
    'utils',
    'types',
    'rules',
    'wording',
    'forms',
    'theme',
    'layout',
    'services',
    'store',
    'hooks',
    'components/atoms',
    'components/molecules',
    'components/organisms',
    'screens',
    'navigation',
]
const PURE_LAYERS = ['utils', 'rules', 'wording', 'forms', 'layout']
const ABOVE_THE_STORE = LAYERS.slice(LAYERS.indexOf('store') + 1)

const importRules = (layer, position) => ({
    files: [`src/${layer}/**`],
    rules: {
        'no-restricted-imports': 'off',
        '@typescript-eslint/no-restricted-imports': [
            'error',
            {
                paths: [
                    layer !== 'hooks' && {
                        name: 'react-hook-form',
                        importNames: ['useForm'],
                        message:
                            'useAppForm keeps a form from being saved twice.',
                    },
                ].filter(Boolean),
                patterns: [
                    { group: ['../*'], message: 'Use the @handball alias.' },
                    ...LAYERS.slice(position + 1).map(later => ({
                        group: [`@handball/${later}`],
                        message: `Imports flow one way: ${layer} comes before ${later}.`,
                    })),
                    PURE_LAYERS.includes(layer) && {
                        group: ['react', 'react-*', '@react*', '@reduxjs/*'],
                        message: 'This layer is pure: no React, no storage.',
                    },
                    ABOVE_THE_STORE.includes(layer) && {
                        group: ['@handball/services/storage'],
                        allowTypeImports: true,
                        message: 'Stored data is reached through the store.',
                    },
                ].filter(Boolean),
            },
        ],
    },
})

module.exports = {
    root: true,
    extends: [
        '@react-native',
        './.eslintrc.hermes.js',
        'plugin:prettier/recommended',
    ],
    ignorePatterns: ['dist/', 'coverage/', 'test-results/', 'android/', 'ios/'],
    rules: {
        'sort-imports': [
            'error',
            {
                allowSeparatedGroups: true,
                memberSyntaxSortOrder: ['none', 'all', 'single', 'multiple'],
            },
        ],
        'no-void': ['error', { allowAsStatement: true }],
    },
    overrides: [
        {
            files: ['*.ts', '*.tsx', '*.mts'],
            parser: '@typescript-eslint/parser',
            rules: { '@typescript-eslint/no-explicit-any': 'error' },
        },
        {
            files: ['src/**', 'App.tsx'],
            rules: {
                '@typescript-eslint/explicit-module-boundary-types': 'error',
            },
        },
        {
            files: ['*.mjs'],
            env: { node: true, es2022: true },
            parserOptions: { ecmaVersion: 2022, sourceType: 'module' },
        },
        ...LAYERS.map(importRules),
    ],
}
