import { CheckedBackup } from '@handball/types/backup/backup'
import { Settings } from '@handball/types/settings/settings'
import { compareText } from '@handball/utils/text'
import { createSelector } from '@reduxjs/toolkit'
import { Operation, StoreState } from '@handball/store/types'
import { selectListings, selectSettings } from '@handball/store/selectors'

/** The finished matches that the last backup is too old to hold. One that names no time of its finish came from a file. */
export const selectFinishedSinceBackup: (state: StoreState) => number =
    createSelector(
        selectListings,
        (state: StoreState) => selectSettings(state).lastBackupAt,
        (listings, lastBackupAt) =>
            listings.filter(
                ({ isFinished, isSample, finishedAt }) =>
                    isFinished &&
                    !isSample &&
                    compareText(finishedAt, lastBackupAt) > 0,
            ).length,
    )

/** The settings of a device whose matches all come from this file. */
export const settingsBackedBy =
    ({ exportedAt }: CheckedBackup): Operation<Settings> =>
    (_, getState, { now }) => ({
        ...selectSettings(getState()),
        newNames: undefined,
        // The other device's time may be ahead, which would silence the reminder.
        lastBackupAt: new Date(
            Math.min(Date.parse(exportedAt), now()),
        ).toISOString(),
    })
