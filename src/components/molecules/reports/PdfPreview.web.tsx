import { PDF_PAGE } from '@handball/services/reports/pdf-style'
import type { PreviewProps } from '@handball/services/reports/contracts'
import { CSSProperties, ReactElement, useState } from 'react'
import { LayoutRectangle, StyleSheet, View } from 'react-native'

const PAGE_PX = (PDF_PAGE.width * 96) / 72

const styles = StyleSheet.create({ room: { flex: 1, overflow: 'hidden' } })

/** As wide as the paper, so that lines break as in print, and scaled to fit. */
const frameStyle = ({ width, height }: LayoutRectangle): CSSProperties => ({
    position: 'absolute',
    width: PAGE_PX,
    height: (height * PAGE_PX) / width,
    border: 0,
    transform: `scale(${width / PAGE_PX})`,
    transformOrigin: '0 0',
})

export function PdfPreview({ source }: PreviewProps): ReactElement {
    const [room, setRoom] = useState<LayoutRectangle>()
    return (
        <View
            style={styles.room}
            onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
            {room && room.width > 0 && (
                <iframe
                    title="Preview of the match sheet"
                    sandbox=""
                    srcDoc={source}
                    style={frameStyle(room)}
                />
            )}
        </View>
    )
}
