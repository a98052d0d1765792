import { BACKUP_LIMITS } from '@handball/types/backup/backup'
import { MatchListing } from '@handball/types/match/match'
import { ReportProgress } from '@handball/types/stored-data'
import { causeText } from '@handball/utils/text'
import { readMatches } from '@handball/store/match/read-matches'
import { shareTextFile } from '@handball/services/device/share'
import { Operation, StoreState } from '@handball/store/types'
import { backupText, packable } from '@handball/rules/backup/pack'
import {
    contentsText,
    countsText,
    sentences,
} from '@handball/wording/backup/backup-wording'
import { dateText, isoDateOf } from '@handball/utils/date-text'
import { errorShown, infoShown } from '@handball/store/notice-state'
import { selectOwnRosters, selectRoster } from '@handball/store/selectors'

const MATCHES_NAMED = 3

function namesText(state: StoreState, listings: MatchListing[]): string {
    const nameOf = (teamId: string): string =>
        selectRoster(state, teamId).team.name
    const names = listings
        .slice(0, MATCHES_NAMED)
        .map(
            listing =>
                `${nameOf(listing.homeTeamId)} – ${nameOf(listing.awayTeamId)}, ${dateText(listing.date)}`,
        )
    return names.length === 0
        ? ''
        : ` (${names.join('; ')}${listings.length > names.length ? '; …' : ''})`
}

/** Shares every team and match but the sample, locked matches included. */
export const exportBackup =
    (onProgress?: ReportProgress): Operation<Promise<void>> =>
    async (dispatch, getState, { repository, writes, now }) => {
        await writes.settled()
        const state = getState()
        const listings = Object.values(state.data.listings).filter(
            listing => !listing.isSample,
        )
        const matchLogs = await dispatch(
            readMatches(
                listings.map(listing => listing.id),
                onProgress,
            ),
        )
        const packed = packable({
            rosters: selectOwnRosters(state),
            matchLogs: Object.values(matchLogs),
        })
        const text = backupText(packed, now())
        try {
            await shareTextFile({
                name: `Handball backup ${isoDateOf(now())}.json`,
                mimeType: 'application/json',
                text,
            })
        } catch (error) {
            dispatch(errorShown(`No backup was made: ${causeText(error)}`))
            return
        }

        const inFile = new Set(packed.matchLogs.map(({ match }) => match.id))
        const leftOut = listings.filter(listing => !inFile.has(listing.id))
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
        const warnings = sentences(
            lost.teams + lost.matches > 0 &&
                `Left out, as it cannot be read: ${countsText(lost)}${namesText(state, leftOut)}.`,
            lost.teams > 0 &&
                'Matches of such a team are in the file, without its names.',
            text.length > BACKUP_LIMITS.fileBytes &&
                'The file is too large to import again: delete some matches and make another.',
        )
        const held = `The backup holds ${contentsText(packed)}.`
        dispatch(warnings ? errorShown(`${held} ${warnings}`) : infoShown(held))
    }
