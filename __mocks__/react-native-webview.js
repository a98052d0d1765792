// Runs the page's script, with YouTube's API answered by a local fake.
import { Platform } from 'react-native'
import { fakeYoutubeApi } from '../fixtures/fake-youtube'
import { openFakeVideo } from '../fixtures/fake-media'
import vm from 'node:vm'
import { useEffect, useImperativeHandle, useRef } from 'react'

/** The `source` of every page that was opened. */
export const openedPages = []

function eventTarget() {
    const listeners = []
    return {
        addEventListener: (type, call) => listeners.push({ type, call }),
        dispatchEvent: event =>
            listeners
                .filter(({ type }) => type === event.type)
                .forEach(({ call }) => call(event)),
    }
}

function MessageEvent(type, { data }) {
    Object.assign(this, { type, data })
}

function openPage(props) {
    const { source, injectedJavaScript } = props.current
    openedPages.push(source)
    const scripts = []
    const parentNode = { insertBefore: tag => scripts.push(tag.src) }
    const postMessage = data =>
        Promise.resolve().then(() =>
            props.current.onMessage({ nativeEvent: { data } }),
        )
    const page = vm.createContext({
        ...eventTarget(),
        MessageEvent,
        ReactNativeWebView: { postMessage },
        document: {
            ...eventTarget(),
            createElement: () => ({}),
            getElementsByTagName: () => [{ parentNode }],
        },
    })
    page.window = page
    const run = script => vm.runInContext(script ?? '', page)
    run(props.current.injectedJavaScriptBeforeContentLoaded)
    run(/<script>(.*)<\/script>/s.exec(source.html)?.[1])
    run(injectedJavaScript)
    if (scripts.includes('https://www.youtube.com/iframe_api')) {
        fakeYoutubeApi(page, openFakeVideo)
    }
    return {
        injectJavaScript: run,
        postMessage: data =>
            (Platform.OS === 'android' ? page.document : page).dispatchEvent(
                new MessageEvent('message', { data }),
            ),
        close: () => page.player?.destroy(),
    }
}

export function WebView({ ref, ...props }) {
    const latest = useRef(props)
    latest.current = props
    const page = useRef()
    useEffect(() => {
        page.current = openPage(latest)
        return page.current.close
    }, [])
    useImperativeHandle(ref, () => ({
        injectJavaScript: script => page.current.injectJavaScript(script),
        postMessage: data => page.current.postMessage(data),
    }))
    return null
}
