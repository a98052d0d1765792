module.exports = {
    arrowParens: 'avoid',
    bracketSameLine: true,
    semi: false,
    singleQuote: true,
    tabWidth: 4,
    trailingComma: 'all',
}
