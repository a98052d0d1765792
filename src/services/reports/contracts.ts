// A phone file and its browser twin both take their types from here.
import type { View } from 'react-native'

/** Resolves to a data URI. */
export type CaptureChart = (holder: View) => Promise<string>

export interface PdfFile {
    /** What `PdfPreview` shows: a file's URL on a phone, HTML in a browser. */
    source: string
    /** Opens the share sheet, or the browser's print dialog. */
    share: () => Promise<void>
    discard: () => void
}

export type MakePdf = (sheet: {
    title: string
    html: string
}) => Promise<PdfFile>

export interface PreviewProps {
    source: string
    onError: (error: unknown) => void
}
