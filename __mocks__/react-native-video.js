// Plays a fake video on a timer, with the library's props and commands.
import { openFakeVideo } from '../fixtures/fake-media'
import { Dimensions, Platform, StyleSheet } from 'react-native'
import { useEffect, useImperativeHandle, useRef } from 'react'

/** By a word in the address of a broken video. */
const ERRORS = {
    http404: {
        android: { errorCode: '22004' },
        ios: { code: -12938, domain: 'CoreMediaErrorDomain' },
    },
    format: {
        android: { errorCode: '23003' },
        ios: { code: -11828, domain: 'AVFoundationErrorDomain' },
    },
    broken: {
        android: { errorCode: '22005' },
        ios: { code: -1009, domain: 'NSURLErrorDomain' },
    },
}

/** What the device does to the player that is on screen. */
export const fakePlayer = {}

function openPlayer(props) {
    const { uri } = props.current.source
    const tell = (name, value) => props.current[name]?.(value)
    const onIos = Platform.OS === 'ios'
    const withIosControls = () => onIos && props.current.controls
    let paused = true
    const setPaused = wanted => {
        paused = wanted
        return wanted ? video.pause() : video.play()
    }
    const cause = Object.keys(ERRORS).find(word => uri.includes(word))
    const video = openFakeVideo(uri, {
        loaded: ({ duration }) => tell('onLoad', { currentTime: 0, duration }),
        failed: () => tell('onError', { error: ERRORS[cause][Platform.OS] }),
        moved: ({ currentTime, duration }) =>
            tell('onProgress', { currentTime, seekableDuration: duration }),
        landed: () => onIos && setPaused(paused),
        playing(isPlaying) {
            // RCTVideo.swift takes every pause for the user's, a seek's too.
            paused = withIosControls() ? !isPlaying : paused
            tell('onPlaybackStateChanged', { isPlaying, isSeeking: false })
        },
        ended: () => tell('onEnd'),
    })
    Object.assign(fakePlayer, {
        isFullScreen: false,
        widthAfterTurning: () =>
            withIosControls()
                ? Dimensions.get('screen').height
                : StyleSheet.flatten(props.current.style).width,
        // ReactExoplayerView.java reports it, then goes on at the live edge.
        fallBehindLiveWindow(liveSec) {
            tell('onError', { error: { errorCode: '21002' } })
            video.currentTime = liveSec
        },
    })
    return {
        video,
        setPaused,
        seek(sec) {
            if (onIos) {
                video.pause()
            }
            video.currentTime = sec
        },
    }
}

export default function Video({ ref, ...props }) {
    const latest = useRef(props)
    latest.current = props
    const player = useRef()
    useEffect(() => {
        player.current = openPlayer(latest)
        return player.current.video.close
    }, [props.source])
    useEffect(() => {
        player.current.video.playbackRate = props.rate
    }, [props.rate])
    useImperativeHandle(ref, () => ({
        seek: sec => player.current.seek(sec),
        resume: () => player.current.setPaused(false),
        pause: () => player.current.setPaused(true),
        setFullScreen: wanted => (fakePlayer.isFullScreen = wanted),
    }))
    return null
}
