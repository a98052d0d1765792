import { MatchLog } from '@handball/types/match/match-log'
import { NewName } from '@handball/types/teams/new-name'
import { changeSettings } from '@handball/store/settings/change-settings'
import { commit } from '@handball/store/commit'
import { dataChanged } from '@handball/store/data-state'
import { dateText } from '@handball/utils/date-text'
import { letScreenDraw } from '@handball/utils/let-screen-draw'
import { openMatch } from '@handball/store/match/open-match'
import { playsIn } from '@handball/rules/teams/teams'
import { selectHasMatches } from './team-selectors'
import { withNewNames } from '@handball/rules/match/line-ups'
import { Operation, StoreState } from '@handball/store/types'
import { Player, Roster } from '@handball/types/teams/team'
import { firstNamed, withChangedPlayers } from '@handball/rules/teams/roster'
import { selectListings, selectSettings } from '@handball/store/selectors'

const selectNewNames = (state: StoreState): NewName[] =>
    selectSettings(state).newNames ?? []

const noteNewNames = (names: NewName[]): Operation<Promise<boolean>> =>
    changeSettings(
        { newNames: names.length > 0 ? names : undefined },
        'the new name in past matches',
    )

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
    (matchId: string): Operation<Promise<boolean>> =>
    async (dispatch, getState) => {
        const openLog = (): MatchLog | undefined =>
            getState().data.matchLogs[matchId]
        const wasOpen = openLog() !== undefined
        await dispatch(openBetweenWrites(matchId))
        const matchLog = openLog()
        const match =
            matchLog && withNewNames(matchLog.match, selectNewNames(getState()))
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
 * Takes the noted names to their matches, also after a restart. It goes one
 * match at a time, so that a tap never waits behind more, and memory holds no more.
 */
export const spreadNewNames =
    (): Operation<Promise<void>> => async (dispatch, getState) => {
        const names = selectNewNames(getState())
        if (names.length === 0) {
            return
        }
        for (const listing of selectListings(getState())) {
            if (
                names.some(({ teamId }) => playsIn(teamId, listing)) &&
                !(await dispatch(nameInMatch(listing.id)))
            ) {
                return
            }
        }
        await dispatch(
            noteNewNames(
                selectNewNames(getState()).filter(
                    name => !names.includes(name),
                ),
            ),
        )
    }

/** Gives these players their names in all their team's matches. */
export const nameInMatches =
    (players: Player[], isFirst = false): Operation<Promise<void>> =>
    async (dispatch, getState) => {
        const state = getState()
        const names = withChangedPlayers(
            selectNewNames(state),
            players.map(player => ({ ...player, isFirst })),
        )
        if (
            players.some(({ teamId }) => selectHasMatches(state, teamId)) &&
            (await dispatch(noteNewNames(names)))
        ) {
            await dispatch(spreadNewNames())
        }
    }

/** A "#7" takes its first name unasked. */
export const spreadFirstNames = (
    before: Roster,
    after: Roster,
): Operation<Promise<void>> => nameInMatches(firstNamed(before, after), true)
