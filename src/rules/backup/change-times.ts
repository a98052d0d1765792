// Merge keeps the later change, so the write path notes when each thing changes.
import { ChangeTimes } from '@handball/types/fields'
import { LineUpPlayer } from '@handball/types/match/line-up'
import { Match } from '@handball/types/match/match'
import { MatchAction } from '@handball/types/match/action'
import { MatchLog } from '@handball/types/match/match-log'
import { Roster } from '@handball/types/teams/team'
import { isSame } from '@handball/utils/is-same'
import { ById, Change } from '@handball/types/stored-data'
import { bySide, sideOf, teamIdOf } from '@handball/rules/match/sides'
import { hasOwnName, playerOf } from '@handball/rules/teams/roster'

export interface Stamped {
    changeTimes?: ChangeTimes
}

/** Fields that share one time, under a name of their own. `null` is for those that have none. */
export type Parts<Value> = { [Field in keyof Value]?: string | null }

export const MATCH_PARTS: Parts<Match> = {
    homeTeamId: 'sides',
    awayTeamId: 'sides',
    halfLengthSec: 'periods',
    periodCount: 'periods',
    extraHalfLengthsSec: 'clock',
    hasShootOut: 'clock',
    status: 'clock',
    clockSec: 'clock',
    period: 'clock',
    finishedAt: 'clock',
    clockLog: 'clock',
    lineUps: null,
    keeperChanges: null,
}

/** The fields in which two versions differ, each with the name of its time. */
export function differences<Value extends Stamped>(
    one: Value,
    other: Value,
    parts: Parts<Value> = {},
): { field: keyof Value; part: string }[] {
    const fields = Object.keys({ ...one, ...other }) as (keyof Value & string)[]
    return fields
        .filter(
            field =>
                field !== 'changeTimes' &&
                parts[field] !== null &&
                !isSame(one[field], other[field]),
        )
        .map(field => ({ field, part: parts[field] ?? field }))
}

/** A change is later than the one before it, even if this device's time is behind. */
const timeAfter = (last: string | undefined, now: number): string =>
    new Date(Math.max(now, last ? Date.parse(last) + 1 : now)).toISOString()

export const lastMarkAt = ({ clockLog }: Match): number =>
    clockLog?.at(-1)?.at ?? 0

/**
 * The time of the last start, stop or finish. A clock that ran out unseen is
 * stopped by the next write, which must not count as a new change.
 */
export const clockUsedAt = (match: Match): number =>
    Math.max(lastMarkAt(match), Date.parse(match.finishedAt ?? '') || 0)

/** `#7` is no name: it follows the number. */
export const withOwnNameOnly = <Member extends LineUpPlayer>(
    player: Member,
): Omit<Member, 'name'> & Partial<LineUpPlayer> =>
    hasOwnName(player) ? player : { ...player, name: undefined }

function withTimes<Value extends Stamped>(
    stored: Stamped,
    value: Value,
    changed: { part: string }[],
    timeOf: (part: string) => number,
): Value {
    if (changed.length === 0 && value.changeTimes === stored.changeTimes) {
        return value
    }
    const changeTimes = { ...stored.changeTimes }
    for (const { part } of changed) {
        changeTimes[part] = timeAfter(stored.changeTimes?.[part], timeOf(part))
    }
    return { ...value, changeTimes }
}

function stampedPlayers<Member extends LineUpPlayer>(
    stored: Member[],
    players: Member[],
    now: number,
): Member[] {
    return players === stored
        ? players
        : players.map(player => {
              const old = playerOf({ players: stored }, player.id) ?? player
              const changed = differences<Stamped>(
                  withOwnNameOnly(old),
                  withOwnNameOnly(player),
              )
              return withTimes(old, player, changed, () => now)
          })
}

const stampedRoster = (
    stored: Roster,
    roster: Roster,
    now: number,
): Roster => ({
    ...roster,
    team: withTimes(
        stored.team,
        roster.team,
        differences(stored.team, roster.team),
        () => now,
    ),
    players: stampedPlayers(stored.players, roster.players, now),
})

/** The rules say which changes are corrections: a shot's origin, given a second later, is none. */
function stampedAction(
    stored: MatchAction | undefined,
    action: MatchAction,
    now: number,
): MatchAction {
    if (
        stored?.id !== action.id ||
        (action.changedAt === stored.changedAt &&
            action.deleted === stored.deleted)
    ) {
        return action
    }
    const changedAt = timeAfter(stored.changedAt, now)
    const restoredAt =
        stored.deleted && !action.deleted ? changedAt : stored.restoredAt
    return { ...action, changedAt, restoredAt }
}

export const lineUpOfTeam = (match: Match, teamId: string): LineUpPlayer[] =>
    match.lineUps[sideOf(match, teamId)]

function stampedMatch(stored: Match, match: Match, now: number): Match {
    if (match === stored) {
        return match
    }
    const lineUps =
        match.lineUps === stored.lineUps
            ? match.lineUps
            : bySide(side =>
                  stampedPlayers(
                      lineUpOfTeam(stored, teamIdOf(match, side)),
                      match.lineUps[side],
                      now,
                  ),
              )
    return withTimes(
        stored,
        { ...match, lineUps },
        differences(stored, match, MATCH_PARTS),
        part => (part === 'clock' ? clockUsedAt(match) : now),
    )
}

/** A link that was removed leaves its time with the match. */
export const videoChangedAt = ({
    match,
    videoLink,
}: MatchLog): string | undefined =>
    videoLink ? videoLink.changedAt : match.changeTimes?.videoLink

function withVideoTime(matchLog: MatchLog, changedAt: string): MatchLog {
    const { match, videoLink } = matchLog
    const changeTimes = { ...match.changeTimes, videoLink: changedAt }
    return videoLink
        ? { ...matchLog, videoLink: { ...videoLink, changedAt } }
        : { ...matchLog, match: { ...match, changeTimes } }
}

function stampedMatchLog(
    stored: MatchLog,
    matchLog: MatchLog,
    now: number,
): MatchLog {
    const { match, actions, videoLink } = matchLog
    const next = {
        ...matchLog,
        match: stampedMatch(stored.match, match, now),
        actions:
            actions === stored.actions
                ? actions
                : actions.map((action, at) =>
                      stampedAction(stored.actions[at], action, now),
                  ),
    }
    return videoLink === stored.videoLink
        ? next
        : withVideoTime(next, timeAfter(videoChangedAt(stored), now))
}

const stampedValues = <Value>(
    stored: ById<Value>,
    edited: ById<Value | null> | undefined,
    stamp: (old: Value, value: Value) => Value,
): ById<Value | null> | undefined =>
    edited &&
    Object.fromEntries(
        Object.entries(edited).map(([id, value]) => [
            id,
            value && stored[id] ? stamp(stored[id], value) : value,
        ]),
    )

/** Gives whatever differs from the stored teams and matches the time of its change. */
export const stamped = <Edit extends Pick<Change, 'rosters' | 'matchLogs'>>(
    edit: Edit,
    stored: { rosters: ById<Roster>; matchLogs: ById<MatchLog> },
    now: number,
): Edit => ({
    ...edit,
    rosters: stampedValues(stored.rosters, edit.rosters, (old, roster) =>
        stampedRoster(old, roster, now),
    ),
    matchLogs: stampedValues(
        stored.matchLogs,
        edit.matchLogs,
        (old, matchLog) => stampedMatchLog(old, matchLog, now),
    ),
})
