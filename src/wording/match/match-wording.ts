import { LineUpPlayer } from '@handball/types/match/line-up'
import { Pairing } from '@handball/rules/match/sides'
import { Position } from '@handball/types/teams/team'
import { SanctionedPlayer } from '@handball/rules/match/drafts'
import { countText } from '@handball/utils/text'
import {
    ACTION_TRAITS,
    BaseType,
    MatchActionType,
} from '@handball/types/match/action-types'
import {
    Actor,
    actorOf,
    isShootOutThrow,
    isShot,
    originOf,
    shooterOf,
    traitsOf,
} from '@handball/rules/match/actions'
import { BySide, LineUps } from '@handball/types/match/match'
import { ClockPhase, ClockReading } from '@handball/rules/match/clock'
import { MatchAction, Zone } from '@handball/types/match/action'
import { MatchPlay, UndoEntry } from '@handball/types/match/match-log'
import {
    PeriodPlan,
    periodAfter,
    periodOf,
} from '@handball/rules/match/periods'
import { hasOwnName, playerOf } from '@handball/rules/teams/roster'

export const ZONE_NAMES: Record<Zone, string> = {
    LW: 'Left wing',
    L6: 'Left 6 metres',
    C6: 'Centre 6 metres',
    R6: 'Right 6 metres',
    RW: 'Right wing',
    L9: 'Left 9 metres',
    C9: 'Centre 9 metres',
    R9: 'Right 9 metres',
    '7m': '7-metre throw',
    fastbreak: 'Fast break',
    breakthrough: 'Breakthrough',
}

export const POSITION_NAMES: Record<Position, string> = {
    GK: 'Goalkeeper',
    LW: 'Left wing',
    LB: 'Left back',
    CB: 'Centre back',
    RB: 'Right back',
    RW: 'Right wing',
    PV: 'Pivot',
}

export const PHASE_NAMES: Record<ClockPhase, string> = {
    ready: 'Not started',
    running: 'Live',
    paused: 'Stopped',
    break: 'Half-time',
    fulltime: 'Full time',
    shootOut: 'Shoot-out',
    finished: 'Finished',
}

export function phaseText(
    match: PeriodPlan,
    { phase, period }: ClockReading,
): string {
    if (phase !== 'break') {
        return PHASE_NAMES[phase]
    }
    const { stage } = periodOf(match, period)
    if (periodAfter(match, period)?.stage !== stage) {
        return PHASE_NAMES.fulltime
    }
    return stage === 'regular' && match.periodCount === 3
        ? 'Break'
        : PHASE_NAMES.break
}

export const scoreText = ({ home, away }: BySide<number>): string =>
    `${home}–${away}`

/** `4–3 on 7-metre throws` */
export const shootOutText = (goals: BySide<number>): string =>
    `${scoreText(goals)} on 7-metre throws`

export const zoneText = (zone: Zone): string =>
    zone === 'fastbreak' || zone === 'breakthrough' ? ZONE_NAMES[zone] : zone

export const numberText = (player?: LineUpPlayer): string =>
    player ? `#${player.number}` : 'Team'

/** `#7 Ada Berg`, or `#7` for a player with no name, or `Team` for nobody. */
export const playerText = (player?: LineUpPlayer): string =>
    player && hasOwnName(player)
        ? `${numberText(player)} ${player.name}`
        : numberText(player)

/** `NOR #7 Ada Berg`; with `numberText`, `NOR #7`. */
export function actorText(
    lineUps: LineUps,
    { side, playerId }: Actor,
    nameOf: (player?: LineUpPlayer) => string = playerText,
): string {
    const lineUp = lineUps[side]
    return `${lineUp.team.shortName} ${nameOf(playerOf(lineUp, playerId))}`
}

const doerText = (
    lineUps: LineUps,
    type: MatchActionType,
    actor: Actor,
    nameOf: typeof playerText,
): string =>
    ACTION_TRAITS[type].ofTeam
        ? lineUps[actor.side].team.shortName
        : actorText(lineUps, actor, nameOf)

/** `Goal NOR #7` */
export const briefText = (
    lineUps: LineUps,
    type: MatchActionType,
    actor: Actor,
): string =>
    `${ACTION_TRAITS[type].name} ${doerText(lineUps, type, actor, numberText)}`

export const briefActionText = (
    match: Pairing,
    lineUps: LineUps,
    action: MatchAction,
): string => briefText(lineUps, action.type, actorOf(match, action))

/** `shot by SUD #4` and `L9`, as far as the action has them. */
export function shotDetails(
    match: Pairing,
    lineUps: LineUps,
    action: MatchAction,
): string[] {
    const origin = originOf(action)
    return [
        action.shooterId &&
            `shot by ${actorText(lineUps, shooterOf(match, action), numberText)}`,
        isShot(action.type) &&
            !isShootOutThrow(action) &&
            origin &&
            zoneText(origin),
    ].filter(part => typeof part === 'string')
}

/** `Save · NOR #12 Eva Lind` */
export const actionTitle = (
    match: Pairing,
    lineUps: LineUps,
    action: MatchAction,
): string =>
    `${traitsOf(action).name} · ${doerText(lineUps, action.type, actorOf(match, action), playerText)}`

/** `Save · NOR #12 Eva Lind · shot by SUD #4 · L9` */
export const actionText = (
    match: Pairing,
    lineUps: LineUps,
    action: MatchAction,
): string =>
    [
        actionTitle(match, lineUps, action),
        ...shotDetails(match, lineUps, action),
    ].join(' · ')

const ENTRY_PREFIXES = { add: '', edit: 'Edit of ', delete: 'Deletion of ' }

/** What Undo or Redo will change. */
export function undoEntryText(
    { match, actions }: MatchPlay,
    lineUps: LineUps,
    { op, index, versions = [] }: UndoEntry,
): string {
    const action = actions[index]
    return op === 'move' || !action
        ? `Move of ${countText(versions.length, 'action')}`
        : ENTRY_PREFIXES[op] + briefActionText(match, lineUps, action)
}

export const sanctionText = (
    lineUps: LineUps,
    sanctioned: SanctionedPlayer,
): string => `${actorText(lineUps, sanctioned)} is ${sanctioned.sanction}`

export const overrideQuestion = (
    lineUps: LineUps,
    type: BaseType,
    sanctioned: SanctionedPlayer,
): Record<'title' | 'message' | 'yes', string> => ({
    title: sanctionText(lineUps, sanctioned),
    message:
        type === 'suspension' && sanctioned.sanction === 'suspended'
            ? 'Log another suspension? It follows the one that is running.'
            : `Log the ${ACTION_TRAITS[type].name.toLowerCase()} anyway?`,
    yes: 'Log anyway',
})
