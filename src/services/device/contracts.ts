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

/** Sharing resolves also when the user closes the share sheet. */
export type ShareTextFile = (file: TextFile) => Promise<void>
export type ShareText = (text: string) => Promise<void>

/** Resolves to undefined when the user closes the chooser. */
export type PickTextFile = (limit: {
    maxBytes: number
}) => Promise<string | undefined>

export type CopyText = (text: string) => void
