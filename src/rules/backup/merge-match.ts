// Joins two copies of one match. The leader is the copy whose clock and status
// the match takes; it also decides whatever neither copy has a time for.
import { KeeperChange } from '@handball/types/match/line-up'
import { Match } from '@handball/types/match/match'
import { VideoLink } from '@handball/types/video/video-link'
import { compareMoments } from '@handball/rules/match/moments'
import { compareText } from '@handball/utils/text'
import { inLoggingOrder } from './logging-order'
import { mergedPlayers } from './merge-roster'
import { playerOf } from '@handball/rules/teams/roster'
import { playersNamedIn } from '@handball/rules/match/actions'
import {
    MATCH_PARTS,
    clockUsedAt,
    lastMarkAt,
    lineUpOfTeam,
} from './change-times'
import { MatchLog, MatchPlay } from '@handball/types/match/match-log'
import { bySide, teamIdOf } from '@handball/rules/match/sides'
import { commonPlan, inPlan } from './merge-periods'
import { historyAfterMerge, mergedActions } from './merge-actions'
import { joinedLists, laterFields } from './later-fields'
import { laterVideoLink, onRecording } from './merge-video'

type Copies = [leader: MatchLog, follower: MatchLog]

const wasFinished = ({ status, finishedAt }: Match): boolean =>
    status === 'finished' || finishedAt !== undefined

const clockChangedAt = (match: Match): number =>
    Date.parse(match.changeTimes?.clock ?? '') || clockUsedAt(match)

const compareProgress = (one: Match, other: Match): number =>
    Number(one.status === 'finished') - Number(other.status === 'finished') ||
    compareMoments(one, other) ||
    Number(other.status === 'setup') - Number(one.status === 'setup')

/** Only a device that saw the match finished can have reopened it. */
const leads = (one: Match, other: Match): boolean =>
    (Number(wasFinished(one)) - Number(wasFinished(other)) ||
        clockChangedAt(one) - clockChangedAt(other) ||
        lastMarkAt(one) - lastMarkAt(other) ||
        (one.changeTimes?.clock ? 0 : compareProgress(one, other))) > 0

const idsOf = ({ actions }: MatchPlay): Set<string> =>
    new Set(actions.map(({ id }) => id))

/**
 * Version 1 kept no trace of an undone action. If the leader went on from the
 * follower's very clock, what it lacks from before then was undone.
 */
function withUndoneDeleted(
    [leader, follower]: Copies,
    followerIsVersion1: boolean,
): Copies {
    const { match } = leader
    const { clockLog = [] } = follower.match
    const [known, shared] = [idsOf(leader), idsOf(follower)]
    const ownLast = leader.actions.findLast(({ id }) => !shared.has(id))
    const wentOnAt = Math.max(
        !match.changeTimes?.clock && compareProgress(match, follower.match) > 0
            ? clockUsedAt(match)
            : 0,
        followerIsVersion1 && clockLog.length > 0 && ownLast
            ? Date.parse(ownLast.createdAt)
            : 0,
    )
    if (
        wentOnAt === 0 ||
        clockLog.some((mark, at) => mark.at !== match.clockLog?.[at]?.at)
    ) {
        return [leader, follower]
    }
    const actions = follower.actions.map(action =>
        known.has(action.id) || Date.parse(action.createdAt) >= wentOnAt
            ? action
            : { ...action, deleted: true },
    )
    return [leader, { ...follower, actions, undo: [], redo: [] }]
}

/** Of line-ups and keeper changes that were only worked out, keeps what the file's new play needs. */
function withoutNeedlessGuesses(offered: MatchLog, own: MatchLog): MatchLog {
    const { match, actions } = offered
    const known = idsOf(own)
    const isAhead = leads(match, own.match)
    const lastKnown = actions.findLast(({ id }) => known.has(id))
    const keeperChanges =
        isAhead || lastKnown !== actions.at(-1)
            ? match.keeperChanges.filter(
                  ({ createdAt }) =>
                      compareText(createdAt, lastKnown?.createdAt) >= 0,
              )
            : []
    const named = playersNamedIn(actions)
    keeperChanges.forEach(({ playerId }) => named.add(playerId))
    const lineUps = bySide(side => {
        const players = lineUpOfTeam(own.match, teamIdOf(match, side))
        return match.lineUps[side].filter(
            ({ id }) => isAhead || named.has(id) || playerOf({ players }, id),
        )
    })
    return { ...offered, match: { ...match, lineUps, keeperChanges } }
}

/** A change moves only when the clock is set back, so its earlier time is the newer one. */
const mergedKeeperChanges = (leader: Match, follower: Match): KeeperChange[] =>
    inLoggingOrder(
        joinedLists(
            leader.keeperChanges,
            follower.keeperChanges,
            ({ teamId, createdAt, emptyGoal }) =>
                [teamId, createdAt, Boolean(emptyGoal)].join(),
            (change, twin) =>
                compareMoments(twin, change) < 0 ? twin : change,
        ),
    )

function mergedMatch(leader: Match, follower: Match): Match {
    const changeTimes = { ...follower.changeTimes }
    delete changeTimes.clock
    const match = laterFields(leader, { ...follower, changeTimes }, MATCH_PARTS)
    return {
        ...match,
        lineUps: bySide(side => {
            const teamId = teamIdOf(match, side)
            return mergedPlayers(
                lineUpOfTeam(leader, teamId),
                lineUpOfTeam(follower, teamId),
            ).players
        }),
        keeperChanges: mergedKeeperChanges(leader, follower),
    }
}

function inCommonPlan([leader, follower]: Copies): Copies {
    const plan = commonPlan(leader, follower)
    return [inPlan(leader, plan), inPlan(follower, plan)]
}

function onCommonVideo(
    [leader, follower]: Copies,
    ownLink?: VideoLink,
): Copies {
    const videoLink = laterVideoLink(leader, follower, ownLink)
    return [
        { ...onRecording(leader, videoLink, follower), videoLink },
        { ...onRecording(follower, videoLink, leader), videoLink },
    ]
}

/** For copies with the same two teams. With `isInferred`, the file held no line-ups and keeper changes. */
export function mergedMatchLog(
    onDevice: MatchLog,
    inFile: MatchLog,
    isInferred: boolean,
): MatchLog {
    const offered = isInferred
        ? withoutNeedlessGuesses(inFile, onDevice)
        : inFile
    const ownPlace = leads(offered.match, onDevice.match) ? 1 : 0
    const planned = inCommonPlan(
        ownPlace === 0
            ? withUndoneDeleted([onDevice, offered], isInferred)
            : withUndoneDeleted([offered, onDevice], false),
    )
    const copies = onCommonVideo(planned, planned[ownPlace].videoLink)
    const [leader, follower] = copies
    const actions = mergedActions(leader, follower)
    return {
        ...copies[ownPlace],
        ...historyAfterMerge(copies[ownPlace], actions),
        match: mergedMatch(leader.match, follower.match),
        actions,
    }
}
