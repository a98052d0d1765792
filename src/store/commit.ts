import { MatchListing } from '@handball/types/match/match'
import { Operation } from './types'
import { Write } from './write-queue'
import { causeText } from '@handball/utils/text'
import { changeProblem } from '@handball/services/storage/readable-text'
import { errorShown } from './notice-state'
import { isStorageFull } from '@handball/services/storage/key-value-storage'
import { listingOf } from '@handball/rules/match/match-list'
import { stamped } from '@handball/rules/backup/change-times'
import { vibrate } from '@handball/services/device/haptics'
import { ById, Change, ReportProgress } from '@handball/types/stored-data'
import { IDLE, tagProgressed } from '@handball/store/tagging/live-state'
import { dataChanged, startupDataLoaded } from './data-state'

const SUBJECTS_NAMED = 3

const sameListing = (one?: MatchListing, other?: MatchListing): boolean =>
    JSON.stringify(one) === JSON.stringify(other)

/** The index after a change, or nothing if the change leaves it as it is. */
function changedListings(
    listings: ById<MatchListing>,
    matchLogs: Change['matchLogs'] = {},
): ById<MatchListing> | undefined {
    let result: ById<MatchListing> | undefined
    for (const [id, matchLog] of Object.entries(matchLogs)) {
        const listing = matchLog ? listingOf(matchLog) : undefined
        if (!sameListing(listing, listings[id])) {
            result ??= { ...listings }
            if (listing) {
                result[id] = listing
            } else {
                delete result[id]
            }
        }
    }
    return result
}

const presentValues = <Value>(
    values: ById<Value>,
    patch?: ById<Value | null>,
): ById<Value | null> | undefined =>
    patch &&
    Object.fromEntries(Object.keys(patch).map(id => [id, values[id] ?? null]))

/**
 * Shows a change at once and stores it. Resolves to whether it was stored. One
 * that could not be read back is never shown, so no later change builds on it.
 */
export const commit =
    (
        wanted: Omit<Change, 'wipe' | 'listings'>,
        subject: string,
    ): Operation<Promise<boolean>> =>
    (dispatch, getState, { writes, now }) => {
        const { data } = getState()
        const edit = stamped(wanted, data, now())
        const problem = changeProblem(edit, data.matchLogs)
        if (problem) {
            // As with a failed write, after the caller has announced its change.
            return Promise.resolve().then(() => {
                dispatch(rollBack([{ change: edit, subject }], problem))
                return false
            })
        }
        const listings = changedListings(data.listings, edit.matchLogs)
        const change = listings ? { ...edit, listings } : edit
        const rollback: Change = {
            rosters: presentValues(data.rosters, edit.rosters),
            matchLogs: presentValues(data.matchLogs, edit.matchLogs),
            listings: listings && data.listings,
            settings: edit.settings && data.settings,
        }
        dispatch(dataChanged(change))
        return writes.add({ change, rollback, subject })
    }

/**
 * For changes of many matches, which are not kept in memory: stores first and
 * then shows the result. The screen must block other changes meanwhile.
 */
export const commitInBulk =
    (
        edit: Omit<Change, 'listings'>,
        subject: string,
        onProgress?: ReportProgress,
    ): Operation<Promise<boolean>> =>
    async (dispatch, getState, { writes }) => {
        await writes.settled()
        const kept = edit.wipe ? {} : getState().data.listings
        const listings = changedListings(kept, edit.matchLogs) ?? kept
        const change = { ...edit, listings }
        const stored = await writes.add({ change, subject, onProgress })
        if (stored) {
            // Not read back: a failed read would leave memory behind the storage.
            const { rosters, settings, damage } = getState().data
            dispatch(
                startupDataLoaded({
                    rosters: edit.wipe ? {} : rosters,
                    listings,
                    settings: edit.settings ?? settings,
                    damage: edit.wipe ? [] : damage,
                }),
            )
            dispatch(dataChanged({ rosters: edit.rosters }))
        }
        return stored
    }

const whyNotSaved = (error: unknown): string =>
    isStorageFull(error)
        ? '(storage is full). Free space, or back up and delete old matches.'
        : `(${causeText(error) || 'the storage refused it'})`

/** Returns memory to what is stored, and says what was lost. */
export const rollBack =
    (lost: Write[], error: unknown): Operation =>
    dispatch => {
        for (const { rollback } of [...lost].reverse()) {
            if (rollback) {
                dispatch(dataChanged(rollback))
            }
        }
        dispatch(tagProgressed(IDLE))
        const named = lost.slice(0, SUBJECTS_NAMED).map(write => write.subject)
        const more = lost.length - named.length
        dispatch(
            errorShown(
                `Not saved: ${named.join(', ')}${more > 0 ? ` and ${more} more` : ''} ${whyNotSaved(error)}`,
            ),
        )
        vibrate('warning')
    }
