import { ClockPhase } from '@handball/rules/match/clock'
import { LineUps } from '@handball/types/match/match'
import { UndoEntry } from '@handball/types/match/match-log'
import { Actor, SanctionedPlayer } from '@handball/rules/match/drafts'
import { MatchAction, TappedType, Zone } from '@handball/types/match/action'
import { Pairing, otherSide, sideOf } from '@handball/rules/match/sides'
import { Player, Position } from '@handball/types/teams/team'
import { hasOwnName, playerOf } from '@handball/rules/teams/roster'
import { isShot, originOf, tappedTypeOf } from '@handball/rules/match/actions'

export const TYPE_NAMES: Record<TappedType, string> = {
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
    lineUps: LineUps,
    { side, playerId }: Actor,
    nameOf: (player?: Player) => string = playerText,
): string {
    const lineUp = lineUps[side]
    return `${lineUp.team.shortName} ${nameOf(playerOf(lineUp, playerId))}`
}

export const actorOf = (match: Pairing, action: MatchAction): Actor => ({
    side: sideOf(match, action.teamId),
    playerId: action.playerId,
})

/** `Goal NOR #7` */
export const briefActionText = (
    match: Pairing,
    lineUps: LineUps,
    action: MatchAction,
): string =>
    `${TYPE_NAMES[tappedTypeOf(action)]} ${actorText(lineUps, actorOf(match, action), numberText)}`

/** `Save · NOR #12 Eva Lind · shot by SUD #4 · L9` */
export function actionText(
    match: Pairing,
    lineUps: LineUps,
    action: MatchAction,
): string {
    const actor = actorOf(match, action)
    const origin = originOf(action)
    const shooter = { side: otherSide(actor.side), playerId: action.shooterId }
    return [
        TYPE_NAMES[tappedTypeOf(action)],
        actorText(lineUps, actor),
        shooter.playerId &&
            `shot by ${actorText(lineUps, shooter, numberText)}`,
        isShot(tappedTypeOf(action)) && origin && zoneText(origin),
    ]
        .filter(Boolean)
        .join(' · ')
}

const ENTRY_PREFIXES = { add: '', edit: 'Edit of ', delete: 'Deletion of ' }

/** What Undo or Redo will change. */
export const undoEntryText = (
    match: Pairing,
    lineUps: LineUps,
    entry: UndoEntry,
): string =>
    ENTRY_PREFIXES[entry.op] + briefActionText(match, lineUps, entry.after)

export const overrideQuestion = (
    lineUps: LineUps,
    type: TappedType,
    sanctioned: SanctionedPlayer,
): Record<'title' | 'message' | 'yes', string> => ({
    title: `${actorText(lineUps, sanctioned)} is ${sanctioned.sanction}`,
    message:
        type === 'suspension'
            ? 'Log another suspension? It follows the one that is running.'
            : `Log the ${TYPE_NAMES[type].toLowerCase()} anyway?`,
    yes: 'Log anyway',
})
