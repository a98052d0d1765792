// A phone file and its browser twin both take their types from here.

export type Vibration = 'tick' | 'success' | 'warning'
export type Vibrate = (type: Vibration) => void

/** Returns the function that lets the screen sleep again. */
export type KeepScreenAwake = () => () => void

export interface TextFile {
    /** With its extension. Any text will do: it is made safe on the way. */
    name: string
    mimeType: string
    text: string
}

/**
 * All that is known of a shared file afterwards.
 * - `handedOn`: another app says that it took the file.
 * - `cancelled`: the user closed the share sheet on iOS.
 * - `unconfirmed`: Android's answer for a closed share sheet, and also for the
 *   many apps that take a file without a word.
 * - `downloadStarted`: a browser, which never says how a download ended.
 */
export type ShareOutcome =
    'handedOn' | 'cancelled' | 'unconfirmed' | 'downloadStarted'

export type ShareTextFile = (file: TextFile) => Promise<ShareOutcome>
/** Resolves also when the user closes the share sheet. */
export type ShareText = (text: string) => Promise<void>

/**
 * Resolves to undefined when the user closes the chooser. The text of a file
 * that is not UTF-8 holds U+FFFD, and may be cut short.
 */
export type PickTextFile = (limit: {
    maxBytes: number
}) => Promise<string | undefined>

export type CopyText = (text: string) => void
