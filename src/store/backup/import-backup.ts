import { Merge } from '@handball/rules/backup/merge'
import { Operation } from '@handball/store/types'
import { Parsed } from '@handball/utils/parsed'
import { causeText } from '@handball/utils/text'
import { commitInBulk } from '@handball/store/commit'
import { pickTextFile } from '@handball/services/device/pick-text-file'
import { readBackup } from '@handball/services/backup/read-backup'
import { selectListings } from '@handball/store/selectors'
import { settingsBackedBy } from './last-backup'
import { spreadFirstNames } from '@handball/store/teams/name-in-matches'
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
        file: CheckedBackup,
        onProgress?: ReportProgress,
    ): Operation<Promise<void>> =>
    async dispatch => {
        const settings = dispatch(settingsBackedBy(file))
        const change = { wipe: true, ...changeFor(file), settings }
        if (await dispatch(commitInBulk(change, SUBJECT, onProgress))) {
            dispatch(
                infoShown(`Replaced: this device holds ${contentsText(file)}.`),
            )
        }
    }

/** Applies what `planMerge` made of this file. */
export const mergeBackup =
    (
        file: CheckedBackup,
        { value: merge, problem }: Parsed<Merge>,
        onProgress?: ReportProgress,
    ): Operation<Promise<void>> =>
    async (dispatch, getState) => {
        if (problem !== undefined) {
            return dispatch(refuse(problem))
        }
        const { rosters } = getState().data
        const isRestore = selectListings(getState()).every(one => one.isSample)
        const settings = isRestore
            ? dispatch(settingsBackedBy(file))
            : undefined
        const change = { ...changeFor(merge), settings }
        if (await dispatch(commitInBulk(change, SUBJECT, onProgress))) {
            for (const roster of merge.rosters) {
                await dispatch(
                    spreadFirstNames(rosters[roster.team.id] ?? roster, roster),
                )
            }
            const shown = merge.skipped > 0 ? errorShown : infoShown
            dispatch(shown(mergeText(merge)))
        }
    }
