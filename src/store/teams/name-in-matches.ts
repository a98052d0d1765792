import { LineUpPlayer } from '@handball/types/match/line-up'
import { Match } from '@handball/types/match/match'
import { MatchLog } from '@handball/types/match/match-log'
import { Operation } from '@handball/store/types'
import { Roster } from '@handball/types/teams/team'
import { commit } from '@handball/store/commit'
import { dataChanged } from '@handball/store/data-state'
import { dateText } from '@handball/utils/date-text'
import { letScreenDraw } from '@handball/utils/let-screen-draw'
import { openMatch } from '@handball/store/match/open-match'
import { playsIn } from '@handball/rules/teams/teams'
import { selectListings } from '@handball/store/selectors'
import { withPlayerNames } from '@handball/rules/match/line-ups'
import { firstNamed, hasOwnName } from '@handball/rules/teams/roster'

/** An import or a deletion of all data closes every match: no older copy may be written behind it. */
const openBetweenWrites =
    (matchId: string): Operation<Promise<void>> =>
    async (dispatch, getState, { writes }) => {
        await dispatch(openMatch(matchId))
        await letScreenDraw()
        await writes.settled()
        const { listings, matchLogs, unreadable } = getState().data
        if (
            listings[matchId] &&
            !matchLogs[matchId] &&
            !(matchId in unreadable)
        ) {
            await dispatch(openBetweenWrites(matchId))
        }
    }

const nameInMatch =
    (
        matchId: string,
        rename: (match: Match) => Match | undefined,
    ): Operation<Promise<boolean>> =>
    async (dispatch, getState) => {
        const openLog = (): MatchLog | undefined =>
            getState().data.matchLogs[matchId]
        const wasOpen = openLog() !== undefined
        await dispatch(openBetweenWrites(matchId))
        const matchLog = openLog()
        const match = matchLog && rename(matchLog.match)
        const storing =
            !match ||
            dispatch(
                commit(
                    { matchLogs: { [matchId]: { ...matchLog, match } } },
                    `the new name in the matches up to ${dateText(match.date)}`,
                ),
            )
        const written = openLog()
        const stored = await storing
        if (
            !wasOpen &&
            openLog() === written &&
            getState().live.matchId !== matchId
        ) {
            dispatch(dataChanged({ matchLogs: { [matchId]: null } }))
        }
        return stored
    }

/**
 * Gives these players their names in all of a team's matches. It takes one
 * match at a time, so that a tap never waits behind more, and memory holds no more.
 */
export const nameInMatches =
    (
        teamId: string,
        players: LineUpPlayer[],
        takesName: (player: LineUpPlayer) => boolean = () => true,
    ): Operation<Promise<void>> =>
    async (dispatch, getState) => {
        const rename = (match: Match): Match | undefined =>
            withPlayerNames(match, teamId, players, takesName)
        const listings = players.length > 0 ? selectListings(getState()) : []
        for (const { id } of listings.filter(listing =>
            playsIn(teamId, listing),
        )) {
            if (!(await dispatch(nameInMatch(id, rename)))) {
                return
            }
        }
    }

/** A "#7" takes its first name unasked, wherever it has none. */
export const spreadFirstNames = (
    before: Roster,
    after: Roster,
): Operation<Promise<void>> =>
    nameInMatches(
        after.team.id,
        firstNamed(before, after),
        player => !hasOwnName(player),
    )
