import { Match } from '@handball/types/match/match'
import { videoTimeText } from '@handball/utils/video/video-time-text'
import { Period, periodsOf } from '@handball/rules/match/periods'
import { VideoLink, VideoSync } from '@handball/types/video/video-link'

/** The video's time at each period's kick-off, by the period's number. */
export type KickOffs = Partial<Record<number, number>>

export const kickOffsOf = (sync: VideoSync): KickOffs => ({
    ...sync.laterOffsetsSec,
    1: sync.awaitsKickOff ? undefined : sync.offsetSec,
    2: sync.period2OffsetSec,
})

/** `the kick-off of the second half` */
export const kickOffName = ({ stage, name }: Period): string =>
    `the ${stage === 'shootOut' ? 'first throw' : 'kick-off'} of the ${name.toLowerCase()}`

/** The first period whose mark is not after the one before it. */
export function misplacedKickOff(
    match: Match,
    kickOffs: KickOffs,
): { period: number; problem: string } | undefined {
    const marked = periodsOf(match).flatMap(({ number, name }) => {
        const sec = kickOffs[number]
        return sec === undefined
            ? []
            : { number, name: name.toLowerCase(), sec }
    })
    for (const [at, { number, name, sec }] of marked.entries()) {
        const before = marked[at - 1]
        if (before && sec <= before.sec) {
            return {
                period: number,
                problem: `The ${name} must start after the ${before.name}, which starts at ${videoTimeText(before.sec)}.`,
            }
        }
    }
    return undefined
}

export function withKickOffs(
    link: VideoLink,
    { 1: first, 2: second, ...later }: KickOffs,
): VideoLink {
    const marked = Object.entries(later).flatMap(([period, sec]) =>
        sec === undefined ? [] : [[period, sec] as const],
    )
    return {
        ...link,
        offsetSec: first ?? 0,
        awaitsKickOff: first === undefined || undefined,
        period2OffsetSec: second,
        laterOffsetsSec:
            marked.length > 0 ? Object.fromEntries(marked) : undefined,
    }
}
