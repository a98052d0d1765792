import { Change } from '@handball/types/stored-data'
import { Unwritten } from './unwritten-contract'
import { idSchema } from '@handball/types/fields'
import { matchListingSchema } from '@handball/types/match/match'
import { matchLogSchema } from '@handball/types/match/match-log'
import { rosterSchema } from '@handball/types/teams/team'
import { settingsSchema } from '@handball/types/settings/settings'
import { version1ChangeSchema } from '@handball/types/backup/version-1'
import { z } from 'zod'
import { Formats, decodeValue, encodeValue } from './stored-format'

const KEY = 'handball-stats:unwritten'

const changeSchema = z
    .object({
        rosters: z.record(idSchema, rosterSchema.nullable()),
        matchLogs: z.record(idSchema, matchLogSchema.nullable()),
        listings: z.record(idSchema, matchListingSchema),
        settings: settingsSchema,
    })
    .partial()

const FORMATS: Formats<Change> = {
    1: version1ChangeSchema.transform(fromVersion1 => ({ fromVersion1 })),
    2: changeSchema,
}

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
        return text === null ? undefined : decodeValue(text, FORMATS).value
    },
    forget: () => localStorage.removeItem(KEY),
}
