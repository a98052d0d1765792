// Brings format version 1, and a backup that holds only the required fields, to today's shape.
import { Direction } from '@handball/rules/match/undo'
import { MatchAction } from '@handball/types/match/action'
import { bySide } from '@handball/rules/match/sides'
import { shortNameFor } from '@handball/rules/teams/short-names'
import { version1LineUp } from './version-1-line-ups'
import { BySide, matchSchema } from '@handball/types/match/match'
import { MatchLog, UndoEntry } from '@handball/types/match/match-log'
import { Roster, playerSchema } from '@handball/types/teams/team'
import {
    Version1MatchLog,
    Version1Player,
    Version1Roster,
} from '@handball/types/backup/version-1'
import { version1KeeperChanges, withLastKeepers } from './version-1-keepers'

export const upgradedRoster = ({ team, players }: Version1Roster): Roster => ({
    team: { ...team, shortName: team.shortName || shortNameFor(team.name) },
    players: players.map(player => playerSchema.parse(player)),
})

/** An entry held its action before and after, and an undone action was only there. */
function upgradedHistory(
    old: Version1MatchLog,
): Pick<MatchLog, 'actions' | 'undo' | 'redo'> {
    const undone = old.redo
        .filter(({ op }) => op === 'add')
        .map(({ after }) => ({ ...after, deleted: true }))
        .reverse()
    const wentInGoal = new Map(
        [...old.undo, ...old.redo]
            .filter(({ goal }) => goal)
            .map(({ after }) => [after.id, after.playerId]),
    )
    const upgraded = (action: MatchAction): MatchAction =>
        action.type === 'save' &&
        action.playerId &&
        wentInGoal.get(action.id) === action.playerId
            ? { ...action, entersGoal: true }
            : action
    const actions = [...old.actions, ...undone].map(upgraded)
    const entries = (direction: Direction): UndoEntry[] =>
        old[direction]
            .map(({ op, after, before = after }) => ({
                op,
                index: actions.findIndex(action => action.id === after.id),
                versions:
                    op === 'edit'
                        ? [upgraded(direction === 'undo' ? before : after)]
                        : undefined,
            }))
            .filter(({ index }) => index >= 0)
    return { actions, undo: entries('undo'), redo: entries('redo') }
}

/** `rosters` are the two teams' players as version 1 held them. */
export function upgradedMatchLog(
    old: Version1MatchLog,
    rosters: BySide<Version1Player[]>,
): MatchLog {
    const { lineUps, keeperChanges } = old.match
    const history = upgradedHistory(old)
    const match = matchSchema.parse({
        ...old.match,
        lineUps: bySide(() => []),
        keeperChanges: [],
    })
    const play = { match, ...history }
    match.lineUps =
        lineUps ?? bySide(side => version1LineUp(play, side, rosters[side]))
    match.keeperChanges = keeperChanges ?? version1KeeperChanges(play, old)
    return { ...old, ...history, match: withLastKeepers(play, old) }
}
