// Node and Chromium have these, so tests pass; on a phone, Hermes would throw.
const message = "The phones' JavaScript engine, Hermes, lacks this."

const GLOBALS = [
    'Atomics',
    'Buffer',
    'FinalizationRegistry',
    'Iterator',
    'SharedArrayBuffer',
    'Temporal',
    'TextDecoder',
    'WebAssembly',
    'document',
    'indexedDB',
    'localStorage',
    'structuredClone',
]
const STATIC_MEMBERS = {
    Array: ['fromAsync'],
    Intl: [
        'DisplayNames',
        'DurationFormat',
        'ListFormat',
        'Locale',
        'PluralRules',
        'RelativeTimeFormat',
        'Segmenter',
    ],
    Map: ['groupBy'],
    Object: ['groupBy'],
    Promise: ['try', 'withResolvers'],
    RegExp: ['escape'],
    crypto: ['randomUUID', 'subtle'],
}
const METHODS = ['toSorted', 'isWellFormed', 'toWellFormed']
const SET_METHODS =
    '/^(union|intersection|difference|symmetricDifference|is(Subset|Superset)Of|isDisjointFrom)$/'
const ITERATOR_HELPERS =
    '/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/'
const SYNTAX = [
    // zod has a union and an intersection of its own.
    `CallExpression > MemberExpression[property.name=${SET_METHODS}][object.name!='z']`,
    // map.values().filter(), but not Object.values(map).filter().
    `MemberExpression[property.name=${ITERATOR_HELPERS}] > CallExpression.object[callee.property.name=/^(keys|values|entries)$/][arguments.length=0]`,
    `MemberExpression[property.name=${ITERATOR_HELPERS}] > CallExpression.object[callee.property.name='matchAll']`,
    'Literal[regex.flags=/v/]',
]

const UNBUNDLED_ZOD = ['deserialize', 'fromJSONSchema', 'locales', 'serialize']

module.exports = {
    overrides: [
        {
            files: ['src/**', 'App.tsx'],
            excludedFiles: ['*.web.ts', '*.web.tsx'],
            rules: {
                'no-restricted-globals': [
                    'error',
                    ...GLOBALS.map(name => ({ name, message })),
                ],
                'no-restricted-properties': [
                    'error',
                    ...UNBUNDLED_ZOD.map(property => ({
                        object: 'z',
                        property,
                        message:
                            'metro.config.js leaves this out of the phone bundles.',
                    })),
                    ...METHODS.map(property => ({ property, message })),
                    ...Object.entries(STATIC_MEMBERS).flatMap(
                        ([object, members]) =>
                            members.map(property => ({
                                object,
                                property,
                                message,
                            })),
                    ),
                ],
                'no-restricted-syntax': [
                    'error',
                    ...SYNTAX.map(selector => ({ selector, message })),
                ],
            },
        },
    ],
}
