import { SyncedAction } from '@handball/rules/video/video-sync'
import { actionText } from '@handball/wording/match/match-wording'
import { clockText } from '@handball/utils/clock-text'
import { tidyText } from '@handball/utils/text'
import { youtubeLink } from '@handball/utils/video/video-address'
import { LineUps, Match } from '@handball/types/match/match'

export const linkAt = (youtubeId: string, videoSec: number): string =>
    `${youtubeLink(youtubeId)}?t=${Math.max(0, Math.floor(videoSec))}`

/** One line for each action whose time in the video is known. */
export const linkLines = (
    { match, lineUps }: { match: Match; lineUps: LineUps },
    youtubeId: string,
    syncedActions: SyncedAction[],
): string[] =>
    syncedActions.flatMap(({ action, videoSec }) =>
        videoSec === undefined
            ? []
            : // An imported name may hold a line break.
              tidyText(
                  `${clockText(action.clockSec)} ${actionText(match, lineUps, action)} ${linkAt(youtubeId, videoSec)}`,
              ),
    )
