import { MatchPlay } from '@handball/types/match/match-log'
import { Moment } from '@handball/types/match/moment'
import { StoreState } from '@handball/store/types'
import { VideoLink } from '@handball/types/video/video-link'
import { VideoTagging } from '@handball/types/video/video-tagging'
import { lruMemoize } from '@reduxjs/toolkit'
import { numberText } from '@handball/wording/match/match-wording'
import { playerOf } from '@handball/rules/teams/roster'
import { BaseType, CountedFigure } from '@handball/types/match/action-types'
import { BySide, Side } from '@handball/types/match/match'
import {
    KeeperSpell,
    keeperSpellsOf,
    spellAt,
} from '@handball/rules/match/keepers'
import { MatchAction, Zone } from '@handball/types/match/action'
import {
    Sanction,
    Suspension,
    sanctionOn,
    suspensionsOf,
} from '@handball/rules/match/suspensions'
import { ShootOut, shootOutOf } from '@handball/rules/match/shoot-out'
import { bySide, teamIdOf } from '@handball/rules/match/sides'
import { figureCountsOf, isShot, scoreOf } from '@handball/rules/match/actions'
import { isBlocked, saveCredit } from '@handball/rules/tagging/tagging'
import { lastTimeoutOf, timeoutMsLeft } from '@handball/rules/match/timeouts'
import {
    selectIsPro,
    selectLineUps,
    selectMatchLog,
} from '@handball/store/selectors'

// Every tile asks on every tap and tick, so each is worked out once.
const latestSuspensions = lruMemoize(suspensionsOf)
const latestScore = lruMemoize(scoreOf)
const latestTimeout = lruMemoize(lastTimeoutOf)
const latestCounts = lruMemoize(figureCountsOf)
const latestShootOut = lruMemoize(shootOutOf)
const latestSpells = lruMemoize((play: MatchPlay) =>
    bySide(side => keeperSpellsOf(play, side)),
)

export const selectSuspensions = (
    state: StoreState,
    matchId: string,
): Suspension[] => latestSuspensions(selectMatchLog(state, matchId).actions)

export function selectScore(
    state: StoreState,
    matchId: string,
): BySide<number> {
    const { match, actions } = selectMatchLog(state, matchId)
    return latestScore(match, actions)
}

export const selectSanction = (
    state: StoreState,
    matchId: string,
    playerId?: string,
): Sanction | undefined =>
    sanctionOn(selectSuspensions(state, matchId), playerId, state.live.clock)

export const selectCounts = (
    state: StoreState,
    matchId: string,
): ReturnType<typeof figureCountsOf> =>
    latestCounts(selectMatchLog(state, matchId).actions)

/** A player's or a team's count so far, by the id of either. */
export const selectCount = (
    state: StoreState,
    matchId: string,
    id: string,
    figure: CountedFigure,
): number => selectCounts(state, matchId).get(id)?.[figure] ?? 0

export const selectInGoal = (
    state: StoreState,
    matchId: string,
    side: Side,
    at: Moment = state.live.clock,
): KeeperSpell =>
    spellAt(latestSpells(selectMatchLog(state, matchId))[side], at)

/** Set during the shoot-out. */
export const selectShootOut = (
    state: StoreState,
    matchId: string,
): ShootOut | undefined =>
    state.live.clock.phase === 'shootOut'
        ? latestShootOut(selectMatchLog(state, matchId))
        : undefined

export const selectLastTimeout = (
    state: StoreState,
    matchId: string,
): MatchAction | undefined =>
    latestTimeout(selectMatchLog(state, matchId).actions)

/** Set while the tagging screen follows the match's video. It has the player's position. */
export function selectVideoTagging(
    state: StoreState,
    matchId: string,
): VideoTagging | undefined {
    const tagging = selectTaggedVideo(state, matchId)?.tagging
    const { live } = state
    return tagging && live.matchId === matchId
        ? { ...tagging, positionSec: live.videoSec ?? tagging.positionSec }
        : undefined
}

/** The video that an unfinished match is tagged from. */
export function selectTaggedVideo(
    state: StoreState,
    matchId: string,
): VideoLink | undefined {
    const { match, videoLink } = selectMatchLog(state, matchId)
    return videoLink?.tagging &&
        match.status !== 'finished' &&
        selectIsPro(state)
        ? videoLink
        : undefined
}

export const selectFollowsVideo = (
    state: StoreState,
    matchId: string,
): boolean => selectTaggedVideo(state, matchId) !== undefined

/** The video is in an earlier period than the match has reached. */
export const selectIsWoundBack = (
    state: StoreState,
    matchId: string,
): boolean =>
    selectVideoTagging(state, matchId) !== undefined &&
    state.live.clock.period < selectMatchLog(state, matchId).match.period

/** The seconds left of the team's time-out; 0 if none is running. */
export function selectTimeoutSec(
    state: StoreState,
    matchId: string,
    side: Side,
): number {
    const { match } = selectMatchLog(state, matchId)
    const timeout = selectLastTimeout(state, matchId)
    return timeout?.teamId === teamIdOf(match, side)
        ? Math.ceil(timeoutMsLeft(match, timeout, state.live.seenAt) / 1000)
        : 0
}

/** The action that was tapped first, and waits for its player. */
export const selectWaitingType = ({
    live: { tag },
}: StoreState): BaseType | undefined =>
    tag.awaits === 'player' ? tag.tapped.type : undefined

export const selectAsksOrigin = ({
    live: { tag, clock },
}: StoreState): boolean =>
    tag.awaits === 'origin' ||
    (tag.awaits === 'player' &&
        isShot(tag.tapped.type) &&
        clock.phase !== 'shootOut')

/** The zone under a sliding finger, or the one that a waiting shot has. */
export function selectLitZone({ live: { tag } }: StoreState): Zone | undefined {
    if (tag.awaits === 'player') {
        return tag.litZone ?? tag.tapped.origin
    }
    return tag.awaits === 'origin' ? tag.litZone : undefined
}

/** Set while Save would not be a save of the chosen player's team. */
export function selectSaveCaption(
    state: StoreState,
    matchId: string,
): string | undefined {
    const { tag } = state.live
    if (tag.awaits !== 'action') {
        return undefined
    }
    const inGoal = bySide(side => selectInGoal(state, matchId, side))
    const { match } = selectMatchLog(state, matchId)
    const credit = saveCredit(match, inGoal, tag.actor)
    if (isBlocked(credit, inGoal[credit.side])) {
        return 'Blocked'
    }
    const lineUp = selectLineUps(state, matchId)[credit.side]
    const keeper = playerOf(lineUp, credit.playerId)
    return (
        credit.shooterId &&
        `Saved by ${keeper ? numberText(keeper) : lineUp.team.shortName}`
    )
}
