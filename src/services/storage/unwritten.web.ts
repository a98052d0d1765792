import { Unwritten } from './unwritten-contract'
import { idSchema } from '@handball/types/fields'
import { matchCardSchema } from '@handball/types/match'
import { matchRecordSchema } from '@handball/types/record'
import { settingsSchema } from '@handball/types/settings'
import { squadSchema } from '@handball/types/team'
import { z } from 'zod'
import { decodeValue, encodeValue } from './stored-format'

const KEY = 'handball-stats:unwritten'

const changeSchema = z
    .object({
        squads: z.record(idSchema, squadSchema.nullable()),
        records: z.record(idSchema, matchRecordSchema.nullable()),
        cards: z.record(idSchema, matchCardSchema),
        settings: settingsSchema,
    })
    .partial()

/** A closing page aborts its IndexedDB writes, but localStorage writes at once. */
export const unwritten: Unwritten = {
    keepOnClose(pending) {
        addEventListener('pagehide', () => {
            const change = pending()
            if (change) {
                localStorage.setItem(KEY, encodeValue(change))
            }
        })
    },
    read() {
        const text = localStorage.getItem(KEY)
        return text === null ? undefined : decodeValue(text, changeSchema).value
    },
    forget: () => localStorage.removeItem(KEY),
}
