// Brings format version 1, and a backup that holds only the required fields, to today's shape.
import { Direction } from '@handball/rules/match/undo'
import { LoggedAt } from '@handball/types/match/moment'
import { MatchAction } from '@handball/types/match/action'
import { compareText } from '@handball/utils/text'
import { playerReferences } from './checks'
import { readClock } from '@handball/rules/match/clock'
import { shortNameFor } from '@handball/rules/teams/short-names'
import {
    BEFORE_THROW_OFF,
    InGoal,
    goalkeepersOf,
    inGoalAt,
    withKeeperChange,
} from '@handball/rules/match/keepers'
import {
    BySide,
    Match,
    SIDES,
    Side,
    matchSchema,
} from '@handball/types/match/match'
import { KeeperChange, LineUpPlayer } from '@handball/types/match/line-up'
import { MatchLog, MatchPlay, UndoEntry } from '@handball/types/match/match-log'
import { Player, Roster, playerSchema } from '@handball/types/teams/team'
import {
    Version1MatchLog,
    Version1Player,
    Version1Roster,
} from '@handball/types/backup/version-1'
import {
    activePlayers,
    byNumber,
    hasOwnName,
    playerOf,
} from '@handball/rules/teams/roster'
import { bySide, otherSide, teamIdOf } from '@handball/rules/match/sides'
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
import { lineUpPlayerOf, listedPlayers } from '@handball/rules/match/line-ups'
import { sanctionOn, suspensionsOf } from '@handball/rules/match/suspensions'

export const upgradedRoster = ({ team, players }: Version1Roster): Roster => ({
    team: { ...team, shortName: team.shortName || shortNameFor(team.name) },
    players: players.map(player => playerSchema.parse(player)),
})

/** A finished match showed the name and number that a player had when it was finished. */
function asPlayed(
    player: Version1Player,
    { status, finishedAt }: Match,
): LineUpPlayer {
    const finishedMs = finishedAt ? Date.parse(finishedAt) : 0
    const since = (player.formerly ?? []).filter(
        ({ until }) => Date.parse(until) > finishedMs,
    )
    const [then] = since
    if (!then || status !== 'finished') {
        return lineUpPlayerOf(player)
    }
    // A player known only by number got the first name given afterwards.
    const { name } = [...since, player].find(hasOwnName) ?? then
    return lineUpPlayerOf({ ...player, number: then.number, name })
}

const UNREADABLE_NAME = 'Unreadable player'

export const isUnreadablePlayer = ({ name }: LineUpPlayer): boolean =>
    name === UNREADABLE_NAME

const unreadablePlayer = (id: string): LineUpPlayer => ({
    id,
    number: 0,
    name: UNREADABLE_NAME,
    position: 'CB',
    active: false,
})

/** Those whom the match's tables listed, and anybody else whom undo or redo can bring back. */
function lineUpOf(
    { match, actions, undo, redo }: MatchLog,
    side: Side,
    roster: Version1Player[],
): LineUpPlayer[] {
    const players = roster.map(player => asPlayed(player, match))
    const playing =
        match.status === 'finished'
            ? listedPlayers(
                  { players },
                  actions.filter(action => !action.deleted),
              )
            : activePlayers({ players })
    const worn = new Set<number>()
    const lineUp = new Map(
        playing.map(player => [
            player.id,
            { ...player, active: worn.size < worn.add(player.number).size },
        ]),
    )
    const versions = [...undo, ...redo].flatMap(entry => entry.versions ?? [])
    for (const action of [...actions, ...versions]) {
        for (const { playerId, side: own } of playerReferences(match, action)) {
            if (playerId && own === side && !lineUp.has(playerId)) {
                const player =
                    playerOf({ players }, playerId) ??
                    unreadablePlayer(playerId)
                lineUp.set(playerId, { ...player, active: false })
            }
        }
    }
    return [...lineUp.values()]
}

/** Completes a line-up that was made while its team could not be read. */
export function withPlayersFound(
    matchLog: MatchLog,
    side: Side,
    roster: Player[],
): MatchLog {
    const { match } = matchLog
    const found = roster.filter(player => !isUnreadablePlayer(player))
    const own = match.lineUps[side]
    if (
        !own.some(
            one =>
                isUnreadablePlayer(one) && playerOf({ players: found }, one.id),
        )
    ) {
        return matchLog
    }
    const players = new Map(
        [
            ...own,
            ...lineUpOf(matchLog, side, found),
            ...own.filter(player => !isUnreadablePlayer(player)),
        ].map(player => [player.id, player]),
    )
    const lineUp = [...players.values()].sort(byNumber)
    return {
        ...matchLog,
        match: { ...match, lineUps: { ...match.lineUps, [side]: lineUp } },
    }
}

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

/** Whoever was chosen after the last shot goes in at the clock's last time. */
function withLastKeepers(
    play: MatchPlay,
    { match: { keepers }, seenAt = 0 }: Version1MatchLog,
): Match {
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
        lineUps ?? bySide(side => lineUpOf(play, side, rosters[side]))
    match.keeperChanges =
        keeperChanges ??
        [
            ...SIDES.flatMap(side => changesShownByShots(play, side)),
            ...old.undo
                .filter(({ goal }) => goal?.before.empty)
                .map(({ after }) => ({
                    ...justBefore(after),
                    teamId: teamIdOf(
                        match,
                        otherSide(shooterOf(match, after).side),
                    ),
                    emptyGoal: true,
                })),
        ].sort((one, other) => compareText(one.createdAt, other.createdAt))
    return { ...old, ...history, match: withLastKeepers(play, old) }
}
