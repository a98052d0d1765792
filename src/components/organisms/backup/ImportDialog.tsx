import { AppText } from '@handball/components/atoms/AppText'
import { CheckedBackup } from '@handball/types/backup/backup'
import { Merge } from '@handball/rules/backup/merge'
import { MergePreview } from './MergePreview'
import { Parsed } from '@handball/utils/parsed'
import { PillButton } from '@handball/components/atoms/PillButton'
import { ReactElement } from 'react'
import { dateText } from '@handball/utils/date-text'
import { useMergePlan } from '@handball/hooks/backup/use-merge-plan'
import { useStoreValue } from '@handball/hooks/use-store'
import { DialogPanel, Overlay } from '@handball/components/atoms/DialogPanel'
import {
    contentsText,
    countsText,
} from '@handball/wording/backup/backup-wording'
import { selectListings, selectOwnRosters } from '@handball/store/selectors'

interface Props {
    backup: CheckedBackup
    onMerge: (plan: Parsed<Merge>) => void
    onReplace: () => void
    onCancel: () => void
}

/** The only question before a backup is applied. It sits low, so that no button moves when the preview arrives. */
export function ImportDialog({
    backup,
    onMerge,
    onReplace,
    onCancel,
}: Props): ReactElement {
    const onDevice = useStoreValue(state =>
        countsText({
            teams: selectOwnRosters(state).length,
            matches: selectListings(state).filter(listing => !listing.isSample)
                .length,
        }),
    )
    const plan = useMergePlan(backup)
    const made = dateText(backup.exportedAt)
    return (
        <Overlay>
            <DialogPanel
                low
                title="Import this backup?"
                testID="import-dialog"
                onDismiss={onCancel}
                buttons={
                    <>
                        <PillButton
                            label="Cancel"
                            testID="import-cancel"
                            onPress={onCancel}
                        />
                        <PillButton
                            danger
                            label="Replace"
                            testID="import-replace"
                            onPress={onReplace}
                        />
                        <PillButton
                            filled
                            label="Merge"
                            disabled={!plan}
                            testID={plan ? 'import-merge' : 'import-comparing'}
                            onPress={() => plan && onMerge(plan)}
                        />
                    </>
                }>
                <AppText testID="import-holdings">
                    It was made on {made} and holds {contentsText(backup)}.
                </AppText>
                <AppText>
                    <AppText variant="strong">Replace</AppText> first deletes
                    every team and match on this device, which now holds{' '}
                    {onDevice}. That cannot be undone.
                </AppText>
                <AppText>
                    <AppText variant="strong">Merge</AppText> adds what is new,
                    and keeps the later change of anything that is in both.
                </AppText>
                <MergePreview plan={plan} />
            </DialogPanel>
        </Overlay>
    )
}
