// The part of YouTube's IFrame Player API that is used.

export interface ApiPlayer {
    seekTo(sec: number, allowSeekAhead: boolean): void
    setPlaybackRate(rate: number): void
    playVideo(): void
    pauseVideo(): void
    getCurrentTime(): number
    getDuration(): number
    destroy(): void
}

interface PlayerOptions {
    videoId: string
    width: string
    height: string
    playerVars: Record<string, number | string>
    events: {
        onReady(): void
        onStateChange(event: { data: number }): void
        onError(event: { data: number }): void
    }
}

interface Api {
    Player: new (place: HTMLElement, options: PlayerOptions) => ApiPlayer
}

declare global {
    interface Window {
        YT: Api
        onYouTubeIframeAPIReady?: () => void
    }
}

let loading: Promise<Api> | undefined

/** Fetches YouTube's script at the first call, and again after a failure. */
export const loadYoutubeApi = (): Promise<Api> =>
    (loading ??= new Promise((resolve, reject) => {
        const script = document.createElement('script')
        window.onYouTubeIframeAPIReady = () => resolve(window.YT)
        script.onerror = () => {
            loading = undefined
            script.remove()
            reject(new Error("YouTube's script did not load."))
        }
        script.src = 'https://www.youtube.com/iframe_api'
        document.head.append(script)
    }))
