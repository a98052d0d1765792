import { Cue } from './video-sync'
import { actionText } from './wording'
import { clockText } from '@handball/utils/clock-text'
import { tidyText } from '@handball/utils/text'
import { youtubeLink } from '@handball/types/video-address'
import { Match, MatchSquads } from '@handball/types/match'

export const linkAt = (youtubeId: string, videoSec: number): string =>
    `${youtubeLink(youtubeId)}?t=${Math.max(0, Math.floor(videoSec))}`

/** One line for each action whose time in the video is known. */
export const linkLines = (
    { match, squads }: { match: Match; squads: MatchSquads },
    youtubeId: string,
    cues: Cue[],
): string[] =>
    cues.flatMap(({ action, videoSec }) =>
        videoSec === undefined
            ? []
            : // An imported name may hold a line break.
              tidyText(
                  `${clockText(action.clockSec)} ${actionText(match, squads, action)} ${linkAt(youtubeId, videoSec)}`,
              ),
    )
