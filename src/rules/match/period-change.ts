// A change to the length or count of a match's periods. Everything keeps its place in its period.
import { Match } from '@handball/types/match/match'
import { Moment } from '@handball/types/match/moment'
import { VideoLink } from '@handball/types/video/video-link'
import { inMatchOrder } from './moments'
import { isSame } from '@handball/utils/is-same'
import { traitsOf } from './actions'
import { withEveryVersion } from './undo'
import { MatchLog, MatchPlay } from '@handball/types/match/match-log'
import {
    Period,
    PeriodPlan,
    USUAL_PERIOD_COUNT,
    periodAfter,
    periodOf,
    periodsOf,
} from './periods'
import { clockText, countdownText } from '@handball/utils/clock-text'
import { kickOffsOf, withKickOffs } from '@handball/rules/video/kick-offs'

export type RegularPeriods = Required<
    Pick<Match, 'halfLengthSec' | 'periodCount'>
>

/** What a period becomes, unless it is dropped. */
function successorOf(
    from: PeriodPlan,
    to: PeriodPlan,
    number: number,
): Period | undefined {
    const { stage } = periodOf(from, number)
    const ofStage = (plan: PeriodPlan): Period[] =>
        periodsOf(plan).filter(period => period.stage === stage)
    return ofStage(to)[
        ofStage(from).findIndex(period => period.number === number)
    ]
}

/** What no longer fits goes to the end of its period, or of regular time. */
function movedMoment(
    from: PeriodPlan,
    to: PeriodPlan,
    { period, clockSec }: Moment,
): Moment {
    const successor = successorOf(from, to, period)
    const { number, startSec, endSec } =
        successor ?? periodOf(to, to.periodCount ?? USUAL_PERIOD_COUNT)
    const intoSec = successor
        ? clockSec - periodOf(from, period).startSec
        : Infinity
    return { period: number, clockSec: Math.min(startSec + intoSec, endSec) }
}

/** Why the periods cannot be so, if an action would fall outside them. */
export function strandedAction(
    { match, actions }: MatchPlay,
    { halfLengthSec, periodCount }: RegularPeriods,
): { field: keyof RegularPeriods; problem: string } | undefined {
    const periods = periodsOf(match).filter(({ stage }) => stage === 'regular')
    for (const action of inMatchOrder(actions).reverse()) {
        const period = periods[action.period - 1]
        if (!period) {
            continue
        }
        const subject = `The ${traitsOf(action).name.toLowerCase()} at ${clockText(action.clockSec)}`
        const [name, intoSec] = [
            period.name.toLowerCase(),
            action.clockSec - period.startSec,
        ]
        if (period.number > periodCount) {
            return {
                field: 'periodCount',
                problem: `${subject} is in the ${name}, which would be gone. Move or delete it first.`,
            }
        }
        if (intoSec > halfLengthSec) {
            return {
                field: 'halfLengthSec',
                problem: `${subject} is ${countdownText(intoSec)} into the ${name}, and would fall outside it. Move or delete it first.`,
            }
        }
    }
    return undefined
}

function movedClock(from: Match, to: Match): Match {
    const clockLog = from.clockLog
        ?.filter(mark => successorOf(from, to, mark.period))
        .map(mark => {
            const { period, clockSec } = movedMoment(from, to, {
                period: mark.period,
                clockSec: mark.clockMs / 1000,
            })
            const running =
                mark.running && clockSec < periodOf(to, period).endSec
            return {
                ...mark,
                period,
                clockMs: Math.round(clockSec * 1000),
                running,
            }
        })
    const last = clockLog?.at(-1)
    const { period, clockSec } = last
        ? { period: last.period, clockSec: Math.floor(last.clockMs / 1000) }
        : movedMoment(from, to, from)
    const match = { ...to, period, clockSec, clockLog: last && clockLog }
    if (from.status === 'setup' || from.status === 'finished') {
        return match
    }
    const isBreak =
        clockSec === periodOf(to, period).endSec && periodAfter(to, period)
    const stopped = isBreak ? 'halftime' : 'paused'
    return { ...match, status: last?.running ? 'live' : stopped }
}

/** For periods that strand no action. Undo, the clock, the keepers and the video follow. */
export function withPeriodPlan(matchLog: MatchLog, plan: PeriodPlan): MatchLog {
    const { match: from, videoLink } = matchLog
    const to = { ...from, ...plan }
    if (isSame(periodsOf(from), periodsOf(to))) {
        return matchLog
    }
    const moved = <Timed extends Moment>(timed: Timed): Timed => ({
        ...timed,
        ...movedMoment(from, to, timed),
    })
    const movedLink = (link: VideoLink): VideoLink =>
        withKickOffs(
            { ...link, syncPoints: link.syncPoints?.map(moved) },
            Object.fromEntries(
                periodsOf(from).flatMap(({ number }) => {
                    const successor = successorOf(from, to, number)
                    return successor
                        ? [[successor.number, kickOffsOf(link)[number]]]
                        : []
                }),
            ),
        )
    return {
        ...withEveryVersion(matchLog, moved, moved),
        match: {
            ...movedClock(from, to),
            keeperChanges: from.keeperChanges.map(moved),
        },
        videoLink: videoLink && movedLink(videoLink),
    }
}

export const withRegularPeriods = (
    matchLog: MatchLog,
    { halfLengthSec, periodCount }: RegularPeriods,
): MatchLog => withPeriodPlan(matchLog, { halfLengthSec, periodCount })
