// Shows the file's text. Like the library, it decodes the URL to find the file.
import { fakeDisk } from '@dr.pogodin/react-native-fs'
import { Platform, Text } from 'react-native'
import { useEffect, useState } from 'react'

// On Android it frees the document under its drawing thread. No event says that
// the thread is idle, so any removal may be the one that crashes.
function closeDocument() {
    if (Platform.OS === 'android') {
        throw new Error('SIGSEGV in libpdfium')
    }
}

export default function Pdf({ source, onError }) {
    const [text] = useState(() =>
        fakeDisk
            .bytes(decodeURIComponent(source.uri.replace(/file:\/\//i, '')))
            .toString(),
    )
    useEffect(() => closeDocument, [source.uri])
    return (
        <Text testID="fake-pdf" onError={onError}>
            {text}
        </Text>
    )
}
