import { KeeperChange } from '@handball/types/match/line-up'
import { LoggedAt } from '@handball/types/match/moment'
import { MatchAction } from '@handball/types/match/action'
import { MatchPlay } from '@handball/types/match/match-log'
import { Version1MatchLog } from '@handball/types/backup/version-1'
import { clockUsedAt } from './change-times'
import { compareText } from '@handball/utils/text'
import { playerOf } from '@handball/rules/teams/roster'
import { readClock } from '@handball/rules/match/clock'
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
import {
    isShotAt,
    keeperOf,
    shooterOf,
    traitsOf,
} from '@handball/rules/match/actions'
import { otherSide, teamIdOf } from '@handball/rules/match/sides'
import { sanctionOn, suspensionsOf } from '@handball/rules/match/suspensions'

const justBefore = (action: MatchAction): LoggedAt => ({
    ...momentOf(action),
    createdAt: new Date(Date.parse(action.createdAt) - 1).toISOString(),
})

/** The keeper that each shot names went in just before it; the first, at the throw-off. */
function changesShownByShots(
    { match, actions }: MatchPlay,
    side: Side,
): KeeperChange[] {
    const changes: KeeperChange[] = []
    let inGoal: string | undefined
    let isFirst = true
    for (const action of inMatchOrder(actions)) {
        const playerId = isShotAt(match, side, action)
            ? keeperOf(action)
            : undefined
        if (playerId) {
            if (playerId !== inGoal && !action.entersGoal) {
                const from = isFirst ? BEFORE_THROW_OFF : justBefore(action)
                changes.push({
                    ...from,
                    teamId: teamIdOf(match, side),
                    playerId,
                })
            }
            inGoal = playerId
            isFirst = false
        } else if (traitsOf(action).punishment && action.playerId === inGoal) {
            inGoal = undefined
        }
    }
    return changes
}

/** Version 1 stored no changes, but its shots and its undo entries show them. */
export const version1KeeperChanges = (
    play: MatchPlay,
    { undo }: Version1MatchLog,
): KeeperChange[] =>
    [
        ...SIDES.flatMap(side => changesShownByShots(play, side)),
        ...undo
            .filter(({ goal }) => goal?.before.empty)
            .map(({ after }) => ({
                ...justBefore(after),
                teamId: teamIdOf(
                    play.match,
                    otherSide(shooterOf(play.match, after).side),
                ),
                emptyGoal: true,
            })),
    ].sort((one, other) => compareText(one.createdAt, other.createdAt))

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
        if (
            playerId !== inGoalAt(play, side, moment).playerId &&
            !sanctionOn(suspensionsOf(play.actions), playerId, moment)
        ) {
            change(side, { playerId })
        }
        if (keepers?.[side]?.empty) {
            change(side, { emptyGoal: true })
        }
    }
    return match
}
