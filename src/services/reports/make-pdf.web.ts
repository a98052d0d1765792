import type { MakePdf } from './contracts'
import { safeFileName } from '@handball/services/device/file-name'

export const SHARE_PDF_LABEL = 'Print or save as PDF'

/** Prints from a frame of its own, since the preview's sandbox forbids it. */
export const makePdf: MakePdf = async ({ title, html }) => {
    const frame = document.createElement('iframe')
    frame.setAttribute('sandbox', 'allow-same-origin allow-modals')
    frame.setAttribute('aria-hidden', 'true')
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0'
    frame.tabIndex = -1
    frame.name = 'printout'
    frame.srcdoc = html
    let loaded: Promise<unknown> | undefined
    return {
        html,
        async share() {
            await (loaded ??= new Promise(resolve => {
                frame.onload = resolve
                document.body.append(frame)
            }))
            // Browsers name the file after the outer page.
            const appTitle = document.title
            document.title = safeFileName(title)
            try {
                frame.contentWindow?.print()
            } finally {
                document.title = appTitle
            }
        },
        discard: () => frame.remove(),
    }
}
