import { VideoLink } from '@handball/types/video/video-link'
import { countText } from '@handball/utils/text'
import { infoShown } from '@handball/store/notice-state'
import { kickOffsOf } from '@handball/rules/video/kick-offs'
import { overrunningPeriod } from '@handball/rules/video/video-sync'
import { periodsOf } from '@handball/rules/match/periods'
import { saveSync } from '@handball/store/video/link-video'
import { useAsk } from '@handball/hooks/use-ask'
import { useMatchLog } from '@handball/hooks/match/use-match'
import { useStoreDispatch } from '@handball/hooks/use-store'
import {
    straySyncPoints,
    withoutSyncPoints,
} from '@handball/rules/video/sync-points'

/**
 * Stores a changed sync, and resolves to whether it did. If a kick-off has
 * moved, it asks about whatever no longer fits.
 */
export function useSaveSync(
    stored: VideoLink,
): (next: VideoLink) => Promise<boolean> {
    const ask = useAsk()
    const dispatch = useStoreDispatch()
    const matchLog = useMatchLog()
    return async next => {
        const [before, after] = [kickOffsOf(stored), kickOffsOf(next)]
        const hasMoved = (period: number): boolean =>
            before[period] !== after[period]
        if (!periodsOf(matchLog.match).some(({ number }) => hasMoved(number))) {
            return dispatch(saveSync({ value: next }))
        }
        const strays = straySyncPoints(matchLog.match, next)
        const value = withoutSyncPoints(next, strays)
        const overrunning = overrunningPeriod(matchLog, value)
        const message = [
            overrunning &&
                `The ${overrunning.name.toLowerCase()}, as logged, does not fit between them. Keep them only if the video is cut.`,
            strays.length > 0 &&
                `They remove ${countText(strays.length, 'correction')} made in the wrong part of the video.`,
        ]
            .filter(Boolean)
            .join(' ')
        const isWanted =
            message === '' ||
            (await ask({
                title: 'Are these kick-offs right?',
                message,
                yes: 'Keep them',
                no: 'Go back',
            }))
        const isSaved = isWanted && (await dispatch(saveSync({ value })))
        if (
            isSaved &&
            value.syncPoints?.some(({ period }) => hasMoved(period))
        ) {
            dispatch(
                infoShown(
                    'Saved. From a correction on, actions keep their times until you remove it.',
                ),
            )
        }
        return isSaved
    }
}
