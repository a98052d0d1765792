// Shows the file's text. Like the library, it decodes the URL to find the file.
import { Text } from 'react-native'
import { fakeDisk } from '@dr.pogodin/react-native-fs'
import { useState } from 'react'

export default function Pdf({ source, onError }) {
    const [text] = useState(() =>
        fakeDisk
            .bytes(decodeURIComponent(source.uri.replace(/file:\/\//i, '')))
            .toString(),
    )
    return (
        <Text testID="fake-pdf" onError={onError}>
            {text}
        </Text>
    )
}
