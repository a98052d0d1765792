import { Operation } from '@handball/store/types'
import { causeText } from '@handball/utils/text'
import { commitInBulk } from '@handball/store/commit'
import { mergedInto } from '@handball/rules/backup/merge'
import { pickTextFile } from '@handball/services/device/pick-text-file'
import { readBackup } from '@handball/services/backup/read-backup'
import { readMatches } from './read-matches'
import { BACKUP_LIMITS, CheckedBackup, Holdings } from '@handball/types/backup'
import { Change, ReportProgress } from '@handball/types/library'
import { errorShown, infoShown } from '@handball/store/notice-state'
import { holdingsText, mergeText } from '@handball/rules/backup/wording'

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

const changeFor = ({ squads, records }: Holdings): Change => ({
    squads: Object.fromEntries(squads.map(one => [one.team.id, one])),
    records: Object.fromEntries(records.map(one => [one.match.id, one])),
})

export const replaceWithBackup =
    (file: Holdings, onProgress?: ReportProgress): Operation<Promise<void>> =>
    async dispatch => {
        const change = { wipe: true, ...changeFor(file) }
        if (await dispatch(commitInBulk(change, SUBJECT, onProgress))) {
            dispatch(
                infoShown(`Replaced: this device holds ${holdingsText(file)}.`),
            )
        }
    }

export const mergeBackup =
    (file: Holdings, onProgress?: ReportProgress): Operation<Promise<void>> =>
    async (dispatch, getState, { repository, writes }) => {
        await writes.settled()
        const { squads, cards } = getState().data
        const inBoth = file.records
            .map(({ match }) => match.id)
            .filter(id => cards[id])
        // Reading fills the first half of the progress, and writing the second.
        const records = await dispatch(
            readMatches(inBoth, (done, total) => onProgress?.(done, 2 * total)),
        )
        const { teams, matches } = repository.unreadableIds()
        const { value: merge, problem } = mergedInto(
            {
                squads,
                records,
                matchCount: Object.values(cards).filter(card => !card.isSample)
                    .length,
                unreadableIds: new Set([
                    ...teams.filter(id => !squads[id]),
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
