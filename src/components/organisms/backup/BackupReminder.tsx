import { ListRow } from '@handball/components/molecules/ListRow'
import { mayEvictData } from '@handball/services/backup/may-evict-data'
import { selectFinishedSinceBackup } from '@handball/store/backup/last-backup'
import { useNavigator } from '@handball/hooks/use-navigator'
import { useStoreValue } from '@handball/hooks/use-store'
import { ReactElement, useEffect, useState } from 'react'
import { countText, sentences } from '@handball/utils/text'

const SEVERAL_MATCHES = 3

/** Draws nothing until a backup is due. */
export function BackupReminder(): ReactElement | null {
    const navigator = useNavigator()
    const count = useStoreValue(selectFinishedSinceBackup)
    const [atRisk, setAtRisk] = useState(false)
    useEffect(() => {
        void mayEvictData().then(setAtRisk)
    }, [count])

    if (count < (atRisk ? 1 : SEVERAL_MATCHES)) {
        return null
    }
    return (
        <ListRow
            title="Make a backup"
            detail={sentences(
                `None is recorded for ${countText(count, 'finished match', 'finished matches')}.`,
                atRisk && 'This browser may delete its data to make room.',
            )}
            testID="home-backup"
            onPress={() => navigator.navigate('Settings')}
        />
    )
}
