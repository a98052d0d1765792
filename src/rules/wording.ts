import { ClockPhase } from './clock'
import { MatchSquads } from '@handball/types/match'
import { UndoEntry } from '@handball/types/record'
import { ActionKind, MatchAction, Zone } from '@handball/types/action'
import { Actor, Objection } from './drafts'
import { Pairing, otherSide, sideOf } from './sides'
import { Player, Position } from '@handball/types/team'
import { hasOwnName, playerOf } from './roster'
import { isShot, kindOf, originOf } from './actions'

export const KIND_NAMES: Record<ActionKind, string> = {
    goal: 'Goal',
    miss: 'Miss',
    save: 'Save',
    turnover: 'Turnover',
    interception: 'Interception',
    foul: 'Foul',
    suspension: 'Suspension',
}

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
    halftime: 'Half-time',
    fulltime: 'Full time',
    finished: 'Finished',
}

export const zoneText = (zone: Zone): string =>
    zone === 'fastbreak' ? ZONE_NAMES.fastbreak : zone

export const numberText = (player?: Player): string =>
    player ? `#${player.number}` : 'Team'

/** `#7 Ada Berg`, or `#7` for a player with no name, or `Team` for nobody. */
export const playerText = (player?: Player): string =>
    player && hasOwnName(player)
        ? `${numberText(player)} ${player.name}`
        : numberText(player)

/** `NOR #7 Ada Berg`; with `numberText`, `NOR #7`. */
export function actorText(
    squads: MatchSquads,
    { side, playerId }: Actor,
    nameOf: (player?: Player) => string = playerText,
): string {
    const squad = squads[side]
    return `${squad.team.shortName} ${nameOf(playerOf(squad, playerId))}`
}

export const actorOf = (match: Pairing, action: MatchAction): Actor => ({
    side: sideOf(match, action.teamId),
    playerId: action.playerId,
})

/** `Goal NOR #7` */
export const briefActionText = (
    match: Pairing,
    squads: MatchSquads,
    action: MatchAction,
): string =>
    `${KIND_NAMES[kindOf(action)]} ${actorText(squads, actorOf(match, action), numberText)}`

/** `Save · NOR #12 Eva Lind · shot by SUD #4 · L9` */
export function actionText(
    match: Pairing,
    squads: MatchSquads,
    action: MatchAction,
): string {
    const actor = actorOf(match, action)
    const origin = originOf(action)
    const shooter = { side: otherSide(actor.side), playerId: action.shooterId }
    return [
        KIND_NAMES[kindOf(action)],
        actorText(squads, actor),
        shooter.playerId && `shot by ${actorText(squads, shooter, numberText)}`,
        isShot(kindOf(action)) && origin && zoneText(origin),
    ]
        .filter(Boolean)
        .join(' · ')
}

const STEP_PREFIXES = { add: '', edit: 'Edit of ', delete: 'Deletion of ' }

/** What Undo or Redo will change. */
export const stepText = (
    match: Pairing,
    squads: MatchSquads,
    entry: UndoEntry,
): string =>
    STEP_PREFIXES[entry.op] + briefActionText(match, squads, entry.after)

export const overrideQuestion = (
    squads: MatchSquads,
    kind: ActionKind,
    objection: Objection,
): Record<'title' | 'message' | 'yes', string> => ({
    title: `${actorText(squads, objection)} is ${objection.ban}`,
    message:
        kind === 'suspension'
            ? 'Log another suspension? It follows the one that is running.'
            : `Log the ${KIND_NAMES[kind].toLowerCase()} anyway?`,
    yes: 'Log anyway',
})
