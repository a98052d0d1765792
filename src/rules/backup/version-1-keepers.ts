// Version 1 stored only who was in goal last. Its shots and undo entries show the changes before that.
import { KeeperChange } from '@handball/types/match/line-up'
import { LoggedAt } from '@handball/types/match/moment'
import { MatchAction } from '@handball/types/match/action'
import { MatchPlay } from '@handball/types/match/match-log'
import { Version1MatchLog } from '@handball/types/backup/version-1'
import { clockUsedAt } from './change-times'
import { compareText } from '@handball/utils/text'
import { playerOf } from '@handball/rules/teams/roster'
import { readClock } from '@handball/rules/match/clock'
import { teamIdOf } from '@handball/rules/match/sides'
import {
    BEFORE_THROW_OFF,
    InGoal,
    goalkeepersOf,
    inGoalAt,
    withKeeperChange,
} from '@handball/rules/match/keepers'
import { Match, SIDES, Side } from '@handball/types/match/match'
import {
    inMatchOrder,
    momentOf,
    nextCreatedAt,
} from '@handball/rules/match/moments'
import { isShotAt, keeperOf, traitsOf } from '@handball/rules/match/actions'
import { sanctionOn, suspensionsOf } from '@handball/rules/match/suspensions'

const justBefore = (action: MatchAction, ms: number): LoggedAt => ({
    ...momentOf(action),
    createdAt: new Date(Date.parse(action.createdAt) - ms).toISOString(),
})

/** The keeper that each shot names went in just before it; the first, at the throw-off. */
function changesShownByShots(
    { match, actions }: MatchPlay,
    side: Side,
    { undo, redo }: Version1MatchLog,
): KeeperChange[] {
    const teamId = teamIdOf(match, side)
    const inGoalBefore = new Map(
        [...undo, ...redo].flatMap(({ after, goal }) =>
            goal ? [[after.id, goal.before]] : [],
        ),
    )
    const undone = new Set(
        redo.filter(({ goal }) => goal).map(({ after }) => after.id),
    )
    const changes: KeeperChange[] = []
    let inGoal: string | undefined
    let isFirst = true
    for (const action of inMatchOrder(
        actions.map(one =>
            undone.has(one.id) ? { ...one, deleted: false } : one,
        ),
    )) {
        if (isShotAt(match, side, action)) {
            const named = keeperOf(action)
            const before =
                action.entersGoal || !named
                    ? inGoalBefore.get(action.id)
                    : undefined
            const playerId = before
                ? playerOf({ players: match.lineUps[side] }, before.playerId)
                      ?.id
                : named
            if (playerId && playerId !== inGoal) {
                const from = isFirst ? BEFORE_THROW_OFF : justBefore(action, 2)
                changes.push({ ...from, teamId, playerId })
            }
            if (before?.empty) {
                changes.push({
                    ...justBefore(action, 1),
                    teamId,
                    emptyGoal: true,
                })
            }
            inGoal =
                (undone.has(action.id) ? undefined : named) ??
                playerId ??
                inGoal
            isFirst &&= !inGoal
        } else if (traitsOf(action).punishment && action.playerId === inGoal) {
            inGoal = undefined
        }
    }
    return changes
}

export const version1KeeperChanges = (
    play: MatchPlay,
    old: Version1MatchLog,
): KeeperChange[] =>
    SIDES.flatMap(side => changesShownByShots(play, side, old)).sort(
        (one, other) => compareText(one.createdAt, other.createdAt),
    )

/** Whoever was chosen after the last shot goes in at the clock's last time. */
export function withLastKeepers(play: MatchPlay, old: Version1MatchLog): Match {
    const { keepers } = old.match
    // A backup does not say when its match was last changed.
    const seenAt =
        old.seenAt ?? Date.parse(nextCreatedAt(play, clockUsedAt(play.match)))
    const moment = momentOf(readClock(play.match, seenAt))
    let { match } = play
    const change = (side: Side, to: Partial<InGoal>): void => {
        const createdAt = nextCreatedAt({ ...play, match }, seenAt)
        match = withKeeperChange(match, side, { ...moment, ...to, createdAt })
    }
    for (const side of SIDES.filter(one => keepers?.[one])) {
        const players = match.lineUps[side]
        const chosen = playerOf({ players }, keepers?.[side]?.playerId)
        const playerId = (chosen?.active ? chosen : goalkeepersOf(players)[0])
            ?.id
        const isEmpty = keepers?.[side]?.empty
        const shown = inGoalAt(play, side, moment)
        const isReplaced =
            playerId !== shown.playerId &&
            !sanctionOn(suspensionsOf(play.actions), playerId, moment)
        if (isReplaced || (shown.emptyGoal && !isEmpty)) {
            change(side, { playerId: isReplaced ? playerId : shown.playerId })
        }
        if (isEmpty && (isReplaced || !shown.emptyGoal)) {
            change(side, { emptyGoal: true })
        }
    }
    return match
}
