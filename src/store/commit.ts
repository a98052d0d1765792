import { MatchCard } from '@handball/types/match'
import { Operation } from './types'
import { Write } from './write-queue'
import { cardOf } from '@handball/rules/match-list'
import { causeText } from '@handball/utils/text'
import { errorShown } from './notice-state'
import { vibrate } from '@handball/services/device/haptics'
import { ById, Change, ReportProgress } from '@handball/types/library'
import { IDLE, tagProgressed } from './live-state'
import { dataChanged, libraryLoaded } from './data-state'

const SUBJECTS_NAMED = 3

const sameCard = (one?: MatchCard, other?: MatchCard): boolean =>
    JSON.stringify(one) === JSON.stringify(other)

/** The index after a change, or nothing if the change leaves it as it is. */
function changedCards(
    cards: ById<MatchCard>,
    records: Change['records'] = {},
): ById<MatchCard> | undefined {
    let result: ById<MatchCard> | undefined
    for (const [id, record] of Object.entries(records)) {
        const card = record ? cardOf(record) : undefined
        if (!sameCard(card, cards[id])) {
            result ??= { ...cards }
            if (card) {
                result[id] = card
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

/** Shows a change at once and stores it. Resolves to whether it was stored. */
export const commit =
    (
        edit: Omit<Change, 'wipe' | 'cards'>,
        subject: string,
    ): Operation<Promise<boolean>> =>
    (dispatch, getState, { writes }) => {
        const { data } = getState()
        const cards = changedCards(data.cards, edit.records)
        const change = cards ? { ...edit, cards } : edit
        const rollback: Change = {
            squads: presentValues(data.squads, edit.squads),
            records: presentValues(data.records, edit.records),
            cards: cards && data.cards,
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
        edit: Omit<Change, 'cards'>,
        subject: string,
        onProgress?: ReportProgress,
    ): Operation<Promise<boolean>> =>
    async (dispatch, getState, { writes }) => {
        await writes.settled()
        const kept = edit.wipe ? {} : getState().data.cards
        const cards = changedCards(kept, edit.records) ?? kept
        const change = { ...edit, cards }
        const stored = await writes.add({ change, subject, onProgress })
        if (stored) {
            // Not read back: a failed read would leave memory behind the storage.
            const { squads, settings, damage } = getState().data
            dispatch(
                libraryLoaded({
                    squads: edit.wipe ? {} : squads,
                    cards,
                    settings: edit.settings ?? settings,
                    damage: edit.wipe ? [] : damage,
                }),
            )
            dispatch(dataChanged({ squads: edit.squads }))
        }
        return stored
    }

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
                `Not saved: ${named.join(', ')}${more > 0 ? ` and ${more} more` : ''} (${causeText(error) || 'the storage refused it'})`,
            ),
        )
        vibrate('warning')
    }
