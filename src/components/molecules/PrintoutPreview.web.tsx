import { PAPER } from '@handball/services/pdf/paper'
import type { PreviewProps } from '@handball/services/pdf/contracts'
import { CSSProperties, ReactElement, useState } from 'react'
import { LayoutRectangle, StyleSheet, View } from 'react-native'

const PAPER_PX = (PAPER.width * 96) / 72

const styles = StyleSheet.create({ room: { flex: 1, overflow: 'hidden' } })

/** As wide as the paper, so that lines break as in print, and scaled to fit. */
const frameStyle = ({ width, height }: LayoutRectangle): CSSProperties => ({
    position: 'absolute',
    width: PAPER_PX,
    height: (height * PAPER_PX) / width,
    border: 0,
    transform: `scale(${width / PAPER_PX})`,
    transformOrigin: '0 0',
})

export function PrintoutPreview({ source }: PreviewProps): ReactElement {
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
