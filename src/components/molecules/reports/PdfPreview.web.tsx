import { PDF_WIDTH_PX } from '@handball/services/reports/pdf-style'
import type { PreviewProps } from '@handball/services/reports/contracts'
import { CSSProperties, ReactElement, useState } from 'react'
import { LayoutRectangle, StyleSheet, View } from 'react-native'

const styles = StyleSheet.create({ room: { flex: 1, overflow: 'hidden' } })

/** As wide as the paper, so that lines break as in print, and scaled to fit. */
const frameStyle = ({ width, height }: LayoutRectangle): CSSProperties => ({
    position: 'absolute',
    width: PDF_WIDTH_PX,
    height: (height * PDF_WIDTH_PX) / width,
    border: 0,
    transform: `scale(${width / PDF_WIDTH_PX})`,
    transformOrigin: '0 0',
})

export function PdfPreview({ pdf }: PreviewProps): ReactElement {
    const [room, setRoom] = useState<LayoutRectangle>()
    return (
        <View
            style={styles.room}
            onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
            {room && room.width > 0 && (
                <iframe
                    title="Preview of the PDF"
                    sandbox=""
                    srcDoc={pdf.html}
                    style={frameStyle(room)}
                />
            )}
        </View>
    )
}
