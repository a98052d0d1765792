// Plays a `fakeMedia` video on a timer, with the library's props and commands.
import { Platform } from 'react-native'
import { openFakeVideo } from '../fixtures/fake-media'
import { useEffect, useImperativeHandle, useRef } from 'react'

const UNREACHABLE = {
    android: { errorCode: '22005' },
    ios: { code: -1009, domain: 'NSURLErrorDomain' },
}

export default function Video({ ref, ...props }) {
    const latest = useRef(props)
    latest.current = props
    const video = useRef()
    useEffect(() => {
        const tell = (name, value) => latest.current[name](value)
        video.current = openFakeVideo(props.source.uri, {
            loaded: ({ duration }) =>
                tell('onLoad', { currentTime: 0, duration }),
            failed: () => tell('onError', { error: UNREACHABLE[Platform.OS] }),
            moved: ({ currentTime, duration }) =>
                tell('onProgress', { currentTime, seekableDuration: duration }),
            playing: isPlaying => tell('onPlaybackStateChanged', { isPlaying }),
            ended: () => tell('onEnd'),
        })
        return video.current.close
    }, [props.source])
    useEffect(() => {
        video.current.playbackRate = props.rate
    }, [props.rate])
    useImperativeHandle(ref, () => ({
        seek: sec => (video.current.currentTime = sec),
        resume: () => video.current.play(),
        pause: () => video.current.pause(),
    }))
    return null
}
