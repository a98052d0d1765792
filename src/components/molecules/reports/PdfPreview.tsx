import Pdf from 'react-native-pdf'
import type { PreviewProps } from '@handball/services/reports/contracts'
import { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

const FIT_WIDTH = 0

const styles = StyleSheet.create({ pages: { flex: 1 } })

export const PdfPreview = ({ source, onError }: PreviewProps): ReactElement => (
    <Pdf
        source={{ uri: source }}
        fitPolicy={FIT_WIDTH}
        onError={onError}
        style={styles.pages}
    />
)
