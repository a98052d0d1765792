import { Page } from '@playwright/test'
import { readFileSync } from 'node:fs'

// The app takes the device's font. These two lie either side of any phone's.
const FONTS = { wide: 'dejavu-sans', narrow: 'roboto-condensed' }

export type FontWidth = keyof typeof FONTS
export const FONT_WIDTHS = Object.keys(FONTS) as FontWidth[]

function addFace(font: string, weight: number): string {
    const file = require.resolve(
        `@fontsource/${font}/files/${font}-latin-${weight}-normal.woff2`,
    )
    // From bytes, a font is ready at once, and the PDF's ban on loading holds.
    return `document.fonts.add(new FontFace(
        'Forced',
        Uint8Array.from(atob('${readFileSync(file, 'base64')}'), one => one.charCodeAt(0)),
        { weight: '${weight}' },
    ))`
}

/** Sets all text of the page in that font, now and after each later `goto`. */
export async function forceFont(page: Page, width: FontWidth) {
    // Icons are not in the forced font, so they fall through to their own.
    const script = `{
        ${addFace(FONTS[width], 400)}
        ${addFace(FONTS[width], 700)}
        const style = new CSSStyleSheet()
        style.replaceSync('* { font-family: Forced, MaterialDesignIcons !important }')
        document.adoptedStyleSheets.push(style)
    }`
    await page.addInitScript(script)
    await page.evaluate(script)
}
