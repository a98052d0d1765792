// The icon set has over 7,000 icons. Release builds keep those that the source names.
import { inProject } from './project.mjs'
import { readFileSync, readdirSync } from 'node:fs'

const ICON_SET = '@react-native-vector-icons/material-design-icons'
const SOURCES = ['src', 'node_modules/react-native-paper/src']
const QUOTED_WORD = /(?<=['"`])[a-z0-9-]+(?=['"`])/g

export const GLYPH_MAP = `${ICON_SET}/glyphmaps/MaterialDesignIcons.json`
export const ICON_FONT = `${ICON_SET}/fonts/MaterialDesignIcons.ttf`

const textOf = (...path) => readFileSync(inProject(...path), 'utf8')

const wordsIn = folder =>
    readdirSync(inProject(folder), { recursive: true })
        .filter(file => /\.tsx?$/.test(file))
        .flatMap(file => textOf(folder, file).match(QUOTED_WORD) ?? [])

/** Code points by name, in the shape of the set's own glyph map. */
export function usedIcons() {
    const words = new Set(SOURCES.flatMap(wordsIn))
    const icons = Object.entries(JSON.parse(textOf('node_modules', GLYPH_MAP)))
    return Object.fromEntries(icons.filter(([name]) => words.has(name)))
}
