import { MatchListing } from '@handball/types/match/match'
import { MatchLog } from '@handball/types/match/match-log'
import { ReportProgress } from '@handball/types/stored-data'
import { ShareOutcome } from '@handball/services/device/contracts'
import { changeSettings } from '@handball/store/settings/change-settings'
import { isoDateOf } from '@handball/utils/date-text'
import { matchLogProblem } from '@handball/rules/backup/checks'
import { readMatches } from '@handball/store/match/read-matches'
import { shareTextFile } from '@handball/services/device/share'
import { spreadNewNames } from '@handball/store/teams/name-in-matches'
import { Operation, StoreState } from '@handball/store/types'
import {
    Packed,
    PackedMatch,
    backupText,
    isBeyondImport,
    packedMatch,
    withStandIns,
} from '@handball/rules/backup/pack'
import { causeText, sentences } from '@handball/utils/text'
import {
    countsText,
    matchNameText,
    packedText,
} from '@handball/wording/backup/backup-wording'
import { errorShown, infoShown } from '@handball/store/notice-state'
import {
    selectListings,
    selectOwnRosters,
    selectRoster,
} from '@handball/store/selectors'

const MATCHES_NAMED = 3

/** A file that was offered to the user, who may not have saved it. */
export interface SharedBackup {
    exportedAt: string
    outcome: ShareOutcome
    contents: string
    /** Empty if the file holds everything. */
    losses: string
    isTooLarge: boolean
}

function namesText(state: StoreState, listings: MatchListing[]): string {
    const names = listings
        .slice(0, MATCHES_NAMED)
        .map(listing =>
            matchNameText(listing, teamId => selectRoster(state, teamId)),
        )
    return names.length === 0
        ? ''
        : ` (${names.join('; ')}${listings.length > names.length ? '; …' : ''})`
}

const lossesText =
    (packed: Packed): Operation<string> =>
    (_, getState, { repository }) => {
        const state = getState()
        const inFile = new Set(packed.matches.map(({ match }) => match.id))
        const leftOut = selectListings(state).filter(
            listing => !listing.isSample && !inFile.has(listing.id),
        )
        const unreadable = repository.unreadableIds()
        const unlisted = unreadable.matches.filter(
            id => !state.data.listings[id],
        )
        const lostTeams = new Set(
            [
                ...unreadable.teams,
                ...packed.rosters.map(one => one.team.id),
            ].filter(id => !state.data.rosters[id]),
        )
        const lost = {
            teams: lostTeams.size,
            matches: leftOut.length + unlisted.length,
        }
        return sentences(
            lost.teams + lost.matches > 0 &&
                `Left out, as it cannot be read: ${countsText(lost)}${namesText(state, leftOut)}.`,
            lost.teams > 0 &&
                'Matches of such a team are in the file, without its name.',
        )
    }

/** Leaves out a match that damage has made contradict itself: an import would refuse the whole file. */
const packMatches =
    (onProgress?: ReportProgress): Operation<Promise<PackedMatch[]>> =>
    async (dispatch, getState) => {
        const matchIds = Object.values(getState().data.listings)
            .filter(listing => !listing.isSample)
            .map(listing => listing.id)
        const matches: PackedMatch[] = []
        const pack = (matchLog: MatchLog): void => {
            if (!matchLogProblem(matchLog)) {
                matches.push(packedMatch(matchLog))
            }
        }
        await dispatch(readMatches(matchIds, pack, { onProgress }))
        return matches
    }

/** Shares every team and match but the sample, locked matches included. `concludeBackup` follows. */
export const exportBackup =
    (
        onProgress?: ReportProgress,
    ): Operation<Promise<SharedBackup | undefined>> =>
    async (dispatch, getState, { writes, now }) => {
        await dispatch(spreadNewNames())
        await writes.settled()
        const packed = withStandIns({
            rosters: selectOwnRosters(getState()),
            matches: await dispatch(packMatches(onProgress)),
        })
        const at = now()
        const text = backupText(packed, at)
        try {
            const outcome = await shareTextFile({
                name: `Handball backup ${isoDateOf(at)}.json`,
                mimeType: 'application/json',
                text,
            })
            return {
                exportedAt: new Date(at).toISOString(),
                outcome,
                contents: packedText(packed),
                losses: dispatch(lossesText(packed)),
                isTooLarge: isBeyondImport(packed, text),
            }
        } catch (error) {
            dispatch(errorShown(`No backup was made: ${causeText(error)}`))
            return undefined
        }
    }

const OUTCOME_TEXTS: Record<Exclude<ShareOutcome, 'cancelled'>, string> = {
    handedOn: 'The other app has taken the file.',
    downloadStarted: 'The download has started.',
    unconfirmed: '',
}

/** Says what is known of the file, and keeps its time. */
export const concludeBackup =
    (shared: SharedBackup): Operation<Promise<void>> =>
    async dispatch => {
        const { exportedAt, outcome, contents, losses, isTooLarge } = shared
        if (outcome === 'cancelled') {
            dispatch(infoShown('No backup was made.'))
            return
        }
        const text = sentences(
            OUTCOME_TEXTS[outcome],
            `The backup holds ${contents}.`,
            losses,
            isTooLarge &&
                'The file is too large to import again: delete some teams or matches and make another.',
        )
        dispatch(losses || isTooLarge ? errorShown(text) : infoShown(text))
        const keepDate = changeSettings(
            { lastBackupAt: exportedAt },
            'the date of the last backup',
        )
        // With storage full, the notice of that write must not hide that the file was made.
        if (!isTooLarge && !(await dispatch(keepDate))) {
            dispatch(errorShown(`${text} Its date could not be stored.`))
        }
    }
