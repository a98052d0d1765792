import Pdf from 'react-native-pdf'
import type { PreviewProps } from '@handball/services/reports/contracts'
import { ReactElement } from 'react'
import { WebView } from 'react-native-webview'
import { Platform, StyleSheet } from 'react-native'

const FIT_WIDTH = 0

const styles = StyleSheet.create({ pages: { flex: 1 } })

// On Android react-native-pdf closes the app if it is removed while it draws,
// and it never says when it has drawn. The engine that prints shows the pages.
export const PdfPreview = ({ pdf, onError }: PreviewProps): ReactElement =>
    Platform.OS === 'android' ? (
        <WebView
            source={{ html: pdf.html }}
            originWhitelist={['*']}
            javaScriptEnabled={false}
            nestedScrollEnabled
            textZoom={100}
            onError={({ nativeEvent }) => onError(nativeEvent.description)}
        />
    ) : (
        <Pdf
            source={{ uri: pdf.fileUri }}
            fitPolicy={FIT_WIDTH}
            onError={onError}
            style={styles.pages}
        />
    )
