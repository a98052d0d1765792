import { AppText } from '@handball/components/atoms/AppText'
import { CheckedBackup } from '@handball/types/backup/backup'
import { ImportDialog } from './ImportDialog'
import { PillButton } from '@handball/components/atoms/PillButton'
import { RunLongWork } from '@handball/hooks/use-long-work'
import { infoShown } from '@handball/store/notice-state'
import { instantText } from '@handball/wording/backup/backup-wording'
import { selectSettings } from '@handball/store/selectors'
import { Column, WrapRow } from '@handball/components/atoms/Stacks'
import { Question, useAsk } from '@handball/hooks/use-ask'
import { ReactElement, useState } from 'react'
import {
    checkBackup,
    chooseBackupFile,
    mergeBackup,
    replaceWithBackup,
} from '@handball/store/backup/import-backup'
import {
    concludeBackup,
    exportBackup,
} from '@handball/store/backup/export-backup'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

// Android does not tell a closed share sheet from a file that was saved.
const SAVED_QUESTION: Question = {
    title: 'Did you save the backup?',
    message: 'The phone does not say whether the file was saved or sent.',
    yes: 'Yes',
    no: 'No',
}

export function BackupSection({ run }: { run: RunLongWork }): ReactElement {
    const ask = useAsk()
    const dispatch = useStoreDispatch()
    const lastBackupAt = useStoreValue(
        state => selectSettings(state).lastBackupAt,
    )
    const [offered, setOffered] = useState<CheckedBackup>()

    const share = async (): Promise<void> => {
        const shared = await run('Making the backup', exportBackup)
        if (shared) {
            const isDenied =
                shared.outcome === 'unconfirmed' && !(await ask(SAVED_QUESTION))
            dispatch(
                concludeBackup(
                    isDenied ? { ...shared, outcome: 'cancelled' } : shared,
                ),
            )
        }
    }
    const choose = async (): Promise<void> => {
        const text = await dispatch(chooseBackupFile())
        if (text !== undefined) {
            setOffered(
                await run('Checking the backup', onProgress =>
                    checkBackup(text, onProgress),
                ),
            )
        }
    }
    const apply = (work: Parameters<RunLongWork>[1]): void => {
        setOffered(undefined)
        void run('Importing the backup', work)
    }
    const cancel = (): void => {
        setOffered(undefined)
        dispatch(infoShown('Nothing was imported.'))
    }

    return (
        <Column>
            <AppText variant="heading">Backup</AppText>
            <AppText>
                Your data is on this device only. A backup is one file with all
                your teams and matches; keep it somewhere else.
            </AppText>
            <AppText variant="strong" testID="backup-last">
                {lastBackupAt
                    ? `Last backup: ${instantText(lastBackupAt)}`
                    : 'No backup is recorded.'}
            </AppText>
            <WrapRow>
                <PillButton
                    filled
                    icon="export-variant"
                    label="Export"
                    testID="backup-export"
                    onPress={share}
                />
                <PillButton
                    icon="import"
                    label="Import"
                    testID="backup-import"
                    onPress={choose}
                />
            </WrapRow>
            {offered && (
                <ImportDialog
                    backup={offered}
                    onMerge={plan =>
                        apply(onProgress =>
                            mergeBackup(offered, plan, onProgress),
                        )
                    }
                    onReplace={() =>
                        apply(onProgress =>
                            replaceWithBackup(offered, onProgress),
                        )
                    }
                    onCancel={cancel}
                />
            )}
        </Column>
    )
}
