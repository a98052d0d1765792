import { VideoLink } from '@handball/types/video/video-link'
import { syncedActionsOf } from '@handball/rules/video/video-sync'
import { useAsk } from '@handball/hooks/use-ask'
import { useMatchLog } from '@handball/hooks/match/use-match'

/** Whether to store new marks. Asks if the first half's play overruns the second mark. */
export function useKickOffCheck(
    stored: VideoLink,
): (next: VideoLink) => Promise<boolean> {
    const ask = useAsk()
    const { match, actions } = useMatchLog()
    return async next => {
        const second = next.period2OffsetSec ?? Infinity
        const moved =
            next.offsetSec !== stored.offsetSec ||
            next.period2OffsetSec !== stored.period2OffsetSec
        const overruns = syncedActionsOf(match, actions, next).some(
            ({ action, videoSec = -Infinity }) =>
                action.period === 1 && videoSec > second,
        )
        return (
            !moved ||
            !overruns ||
            ask({
                title: 'Are these kick-offs right?',
                message:
                    'The first half, as logged, does not fit between them. Keep them only if the video is cut.',
                yes: 'Keep them',
                no: 'Go back',
            })
        )
    }
}
