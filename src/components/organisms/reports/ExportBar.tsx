import { MatchReport } from '@handball/rules/reports/report'
import { PillButton } from '@handball/components/atoms/PillButton'
import { StyleSheet } from 'react-native'
import { WrapRow } from '@handball/components/atoms/Stacks'
import { shareCsv } from '@handball/store/reports/share-csv'
import { useNavigator } from '@handball/hooks/use-navigator'
import { useStoreDispatch } from '@handball/hooks/use-store'
import { ReactElement, useState } from 'react'

const styles = StyleSheet.create({ button: { flexGrow: 1 } })

export function ExportBar({ report }: { report: MatchReport }): ReactElement {
    const dispatch = useStoreDispatch()
    const navigator = useNavigator()
    const [sharing, setSharing] = useState(false)
    async function exportCsv(): Promise<void> {
        setSharing(true)
        await dispatch(shareCsv(report))
        setSharing(false)
    }
    return (
        <WrapRow>
            <PillButton
                filled
                label="PDF"
                icon="export-variant"
                testID="export-pdf"
                style={styles.button}
                onPress={() =>
                    navigator.navigate('PdfOptions', {
                        matchId: report.match.id,
                    })
                }
            />
            <PillButton
                label="CSV"
                icon="export-variant"
                testID="export-csv"
                busy={sharing}
                style={styles.button}
                onPress={exportCsv}
            />
        </WrapRow>
    )
}
