import { VideoSync } from '@handball/types/video/video-link'
import { useMatchLog } from '@handball/hooks/match/use-match'
import { useMemo } from 'react'
import { SyncedAction, syncedActionsOf } from '@handball/rules/video/video-sync'

/** The open match's actions with their times. Ticking one does not work them out again. */
export function useSyncedActions({
    offsetSec,
    period2OffsetSec,
    laterOffsetsSec,
    awaitsKickOff,
    runsThroughStoppages,
    syncPoints,
}: VideoSync): SyncedAction[] {
    const { match, actions } = useMatchLog()
    return useMemo(
        () =>
            syncedActionsOf(match, actions, {
                offsetSec,
                period2OffsetSec,
                laterOffsetsSec,
                awaitsKickOff,
                runsThroughStoppages,
                syncPoints,
            }),
        [
            match,
            actions,
            offsetSec,
            period2OffsetSec,
            laterOffsetsSec,
            awaitsKickOff,
            runsThroughStoppages,
            syncPoints,
        ],
    )
}
