import { Moment } from '@handball/types/match/moment'
import { Match, PERIOD_COUNTS } from '@handball/types/match/match'

export const USUAL_PERIOD_COUNT = 2
export const USUAL_EXTRA_HALF_SEC = 300

export type Stage = 'regular' | 'extraTime' | 'secondExtraTime' | 'shootOut'

export interface Period {
    /** What a match and its actions store as `period`. */
    number: number
    stage: Stage
    /** `Second half` */
    name: string
    /** `2nd half` */
    shortName: string
    /** The clock is cumulative: each period starts where the last one ends. */
    startSec: number
    endSec: number
}

export type PeriodPlan = Pick<
    Match,
    'halfLengthSec' | 'periodCount' | 'extraHalfLengthsSec' | 'hasShootOut'
>

type Names = [name: string, shortName: string][]

const REGULAR_NAMES: Record<(typeof PERIOD_COUNTS)[number], Names> = {
    1: [['Regular time', 'Match']],
    2: [
        ['First half', '1st half'],
        ['Second half', '2nd half'],
    ],
    3: [
        ['First period', '1st period'],
        ['Second period', '2nd period'],
        ['Third period', '3rd period'],
    ],
}

const LATER_NAMES: Record<Exclude<Stage, 'regular'>, Names> = {
    extraTime: [
        ['First half of extra time', 'Extra 1'],
        ['Second half of extra time', 'Extra 2'],
    ],
    secondExtraTime: [
        ['First half of second extra time', 'Extra 3'],
        ['Second half of second extra time', 'Extra 4'],
    ],
    shootOut: [['Shoot-out', 'Shoot-out']],
}

/** The regular periods, then any extra time and shoot-out that were begun. */
export function periodsOf(plan: PeriodPlan): Period[] {
    const periods: Period[] = []
    const add = (stage: Stage, lengthSec: number): void => {
        const names =
            stage === 'regular'
                ? REGULAR_NAMES[plan.periodCount ?? USUAL_PERIOD_COUNT]
                : LATER_NAMES[stage]
        for (const [name, shortName] of names) {
            const startSec = periods.at(-1)?.endSec ?? 0
            const endSec = startSec + lengthSec
            const number = periods.length + 1
            periods.push({ number, stage, name, shortName, startSec, endSec })
        }
    }
    add('regular', plan.halfLengthSec)
    plan.extraHalfLengthsSec?.forEach((lengthSec, at) =>
        add(at === 0 ? 'extraTime' : 'secondExtraTime', lengthSec),
    )
    if (plan.hasShootOut) {
        add('shootOut', 0)
    }
    return periods
}

export function periodOf(plan: PeriodPlan, number: number): Period {
    const period = periodsOf(plan)[number - 1]
    if (!period) {
        throw new Error(`The match has no period ${number}.`)
    }
    return period
}

export const periodAfter = (
    plan: PeriodPlan,
    number: number,
): Period | undefined => periodsOf(plan)[number]

/** More than one where the time ends one period and starts the next. */
export const periodsAt = (plan: PeriodPlan, clockSec: number): Period[] =>
    periodsOf(plan).filter(
        ({ startSec, endSec }) => startSec <= clockSec && clockSec <= endSec,
    )

/** Where the time lies in two periods, `preferred` decides, or else the earlier. */
export function momentAtSec(
    plan: PeriodPlan,
    clockSec: number,
    preferred?: number,
): Moment | undefined {
    const possible = periodsAt(plan, clockSec)
    const period =
        possible.find(({ number }) => number === preferred) ?? possible[0]
    return period && { period: period.number, clockSec }
}
