import { Operation } from '@handball/store/types'
import { causeText } from '@handball/utils/text'
import { commitInBulk } from '@handball/store/commit'
import { mergedInto } from '@handball/rules/backup/merge'
import { pickTextFile } from '@handball/services/device/pick-text-file'
import { readBackup } from '@handball/services/backup/read-backup'
import { readMatches } from '@handball/store/match/read-matches'
import {
    BACKUP_LIMITS,
    CheckedBackup,
    TeamsAndMatches,
} from '@handball/types/backup/backup'
import { Change, ReportProgress } from '@handball/types/stored-data'
import {
    contentsText,
    mergeText,
} from '@handball/wording/backup/backup-wording'
import { errorShown, infoShown } from '@handball/store/notice-state'

const SUBJECT = 'the import'

const refuse =
    (problem: string): Operation<undefined> =>
    dispatch => {
        dispatch(errorShown(`Nothing was imported. ${problem}`))
    }

/** Resolves to the chosen file's text, if there is one. */
export const chooseBackupFile =
    (): Operation<Promise<string | undefined>> => dispatch =>
        pickTextFile({ maxBytes: BACKUP_LIMITS.fileBytes }).catch(error =>
            dispatch(refuse(causeText(error))),
        )

/** Changes no data. Resolves to nothing, with a notice, if the file has a fault. */
export const checkBackup =
    (
        text: string,
        onProgress?: ReportProgress,
    ): Operation<Promise<CheckedBackup | undefined>> =>
    async dispatch => {
        const { value, problem } = await readBackup(text, onProgress)
        return problem === undefined ? value : dispatch(refuse(problem))
    }

const changeFor = ({ rosters, matchLogs }: TeamsAndMatches): Change => ({
    rosters: Object.fromEntries(rosters.map(one => [one.team.id, one])),
    matchLogs: Object.fromEntries(matchLogs.map(one => [one.match.id, one])),
})

export const replaceWithBackup =
    (
        file: TeamsAndMatches,
        onProgress?: ReportProgress,
    ): Operation<Promise<void>> =>
    async dispatch => {
        const change = { wipe: true, ...changeFor(file) }
        if (await dispatch(commitInBulk(change, SUBJECT, onProgress))) {
            dispatch(
                infoShown(`Replaced: this device holds ${contentsText(file)}.`),
            )
        }
    }

export const mergeBackup =
    (
        file: TeamsAndMatches,
        onProgress?: ReportProgress,
    ): Operation<Promise<void>> =>
    async (dispatch, getState, { repository, writes }) => {
        await writes.settled()
        const { rosters, listings } = getState().data
        const inBoth = file.matchLogs
            .map(({ match }) => match.id)
            .filter(id => listings[id])
        // Reading fills the first half of the progress, and writing the second.
        const matchLogs = await dispatch(
            readMatches(inBoth, (done, total) => onProgress?.(done, 2 * total)),
        )
        const { teams, matches } = repository.unreadableIds()
        const { value: merge, problem } = mergedInto(
            {
                rosters,
                matchLogs,
                matchCount: Object.values(listings).filter(
                    listing => !listing.isSample,
                ).length,
                unreadableIds: new Set([
                    ...teams.filter(id => !rosters[id]),
                    ...matches,
                ]),
            },
            file,
        )
        if (problem !== undefined) {
            return dispatch(refuse(problem))
        }
        const stored = await dispatch(
            commitInBulk(changeFor(merge), SUBJECT, (done, total) =>
                onProgress?.(total + done, 2 * total),
            ),
        )
        if (stored) {
            const shown = merge.tally.unreadable > 0 ? errorShown : infoShown
            dispatch(shown(mergeText(merge.tally)))
        }
    }
