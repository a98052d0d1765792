// A phone file and its browser twin both take their types from here.
import type { View } from 'react-native'

/** Resolves to a data URI. */
export type CaptureChart = (holder: View) => Promise<string>

export interface PdfFile {
    html: string
    /** A browser has no file until it prints. */
    fileUri?: string
    /** Opens the share sheet, or the browser's print dialog. */
    share: () => Promise<void>
    discard: () => void
}

export type MakePdf = (content: {
    title: string
    html: string
}) => Promise<PdfFile>

export interface PreviewProps {
    pdf: PdfFile
    onError: (error: unknown) => void
}
