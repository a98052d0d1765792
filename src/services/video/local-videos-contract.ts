/** A video that the app holds on to for a match. */
export interface KeptVideo {
    matchId: string
    uri: string
}

export type VideoChooser = 'files' | 'photos'

export interface LocalVideos {
    choosers(): VideoChooser[]
    /** Resolves to undefined when the user closes the chooser. */
    pick(
        matchId: string,
        chooser?: VideoChooser,
    ): Promise<{ uri: string; name: string } | undefined>
    /** What a player can open, or undefined if the file is gone. */
    addressOf(uri: string): Promise<string | undefined>
    kept(): Promise<KeptVideo[]>
    /** For a `uri` from `kept`. The user's original is never touched. */
    discard(uri: string): Promise<void>
}
