import { AppText } from '@handball/components/atoms/AppText'
import { CheckedBackup } from '@handball/types/backup/backup'
import { ImportDialog } from './ImportDialog'
import { PillButton } from '@handball/components/atoms/PillButton'
import { RunLongWork } from '@handball/hooks/use-long-work'
import { exportBackup } from '@handball/store/backup/export-backup'
import { infoShown } from '@handball/store/notice-state'
import { useStoreDispatch } from '@handball/hooks/use-store'
import { Column, WrapRow } from '@handball/components/atoms/Stacks'
import { ReactElement, useState } from 'react'
import {
    checkBackup,
    chooseBackupFile,
    mergeBackup,
    replaceWithBackup,
} from '@handball/store/backup/import-backup'

export function BackupSection({ run }: { run: RunLongWork }): ReactElement {
    const dispatch = useStoreDispatch()
    const [offered, setOffered] = useState<CheckedBackup>()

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
    const apply = (backup: CheckedBackup, way: typeof mergeBackup): void => {
        setOffered(undefined)
        void run('Importing the backup', onProgress => way(backup, onProgress))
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
            <WrapRow>
                <PillButton
                    filled
                    icon="export-variant"
                    label="Export"
                    testID="backup-export"
                    onPress={() => run('Making the backup', exportBackup)}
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
                    onMerge={() => apply(offered, mergeBackup)}
                    onReplace={() => apply(offered, replaceWithBackup)}
                    onCancel={cancel}
                />
            )}
        </Column>
    )
}
