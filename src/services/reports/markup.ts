import escapeHtml from 'escape-html'

/** HTML of our own. Anything else that enters a template is escaped. */
export interface Markup {
    source: string
}

type Part = Markup | Markup[] | string | number | undefined

function sourceOf(part: Part = ''): string {
    if (Array.isArray(part)) {
        return part.map(sourceOf).join('')
    }
    return typeof part === 'object' ? part.source : escapeHtml(String(part))
}

export const markup = (
    own: TemplateStringsArray,
    ...parts: Part[]
): Markup => ({
    source: own.map((piece, at) => piece + sourceOf(parts[at])).join(''),
})
