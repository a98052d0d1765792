import { MatchAction } from '@handball/types/match/action'
import { PlacedAction } from '@handball/rules/video/highlights'
import { actionText } from '@handball/wording/match/match-wording'
import { clockText } from '@handball/utils/clock-text'
import { tidyText } from '@handball/utils/text'
import { youtubeLink } from '@handball/utils/video/video-address'
import { LineUps, Match } from '@handball/types/match/match'

export const linkAt = (youtubeId: string, videoSec: number): string =>
    `${youtubeLink(youtubeId)}?t=${Math.max(0, Math.floor(videoSec))}`

/** `05:00 Goal · NOR #7 Ada Berg · C9` */
export const timedActionText = (
    match: Match,
    lineUps: LineUps,
    action: MatchAction,
): string =>
    // An imported name may hold a line break.
    tidyText(
        `${clockText(action.clockSec)} ${actionText(match, lineUps, action)}`,
    )

export const linkLines = (
    { match, lineUps }: { match: Match; lineUps: LineUps },
    youtubeId: string,
    placedActions: PlacedAction[],
): string[] =>
    placedActions.map(
        ({ action, videoSec }) =>
            `${timedActionText(match, lineUps, action)} ${linkAt(youtubeId, videoSec)}`,
    )
