import { ChoiceChip } from '@handball/components/atoms/ChoiceChip'
import { MatchReport } from '@handball/rules/report'
import { PillButton } from '@handball/components/atoms/PillButton'
import { StyleSheet } from 'react-native'
import { WrapRow } from '@handball/components/atoms/Stacks'
import { changeSettings } from '@handball/store/operations/change-settings'
import { selectSettings } from '@handball/store/selectors'
import { shareCsv } from '@handball/store/operations/export-match'
import { useNavigator } from '@handball/hooks/use-navigator'
import { ReactElement, useState } from 'react'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

const SEPARATORS = [
    [',', 'comma'],
    [';', 'semicolon'],
] as const

const styles = StyleSheet.create({ button: { flexGrow: 1 } })

export function ExportBar({ report }: { report: MatchReport }): ReactElement {
    const dispatch = useStoreDispatch()
    const navigator = useNavigator()
    const chosen = useStoreValue(selectSettings).csvSeparator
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
            <WrapRow role="radiogroup" aria-label="CSV separator">
                {SEPARATORS.map(([csvSeparator, name]) => (
                    <ChoiceChip
                        key={name}
                        text={`a${csvSeparator}b`}
                        label={`Separate CSV columns with a ${name}`}
                        testID={`csv-${name}`}
                        chosen={csvSeparator === chosen}
                        onPress={() =>
                            dispatch(
                                changeSettings(
                                    { csvSeparator },
                                    'the CSV separator',
                                ),
                            )
                        }
                    />
                ))}
            </WrapRow>
        </WrapRow>
    )
}
