import { LIMITS } from '@handball/types/limits'
import { Parsed } from '@handball/utils/parsed'
import { ReportProgress } from '@handball/types/stored-data'
import { letScreenDraw } from '@handball/utils/let-screen-draw'
import { respellInstants } from './plain-instants'
import { z } from 'zod'
import {
    BACKUP_LIMITS,
    BACKUP_VERSION,
    Backup,
    CheckedBackup,
    backupSchema,
} from '@handball/types/backup/backup'
import {
    ListName,
    placeText,
    unpackBackup,
} from '@handball/rules/backup/unpack'

const ENTRIES_PER_SLICE = 2500
const SHOWN_LETTERS = 40

const versionSchema = z.object({ schemaVersion: z.int() })

// The entries are checked one by one, to show progress and to stop at the first fault.
const anyList = z.custom<unknown[]>(Array.isArray, 'expected a list')
const outlineSchema = backupSchema.extend({
    teams: anyList,
    players: anyList,
    matches: anyList,
    actions: anyList,
    videoLinks: anyList,
})
type Outline = z.infer<typeof outlineSchema>

/** `type is "gaol" (Invalid option: ...)` */
function issueText({ issues: [issue] }: z.ZodError, entry: unknown): string {
    const path = issue?.path ?? []
    const field = path.join('.') || 'the entry'
    const found = path.reduce(
        (value: unknown, key) => Object(value)[key],
        entry,
    )
    if (found === undefined) {
        return `${field} is missing`
    }
    const text = JSON.stringify(found)
    const more = text.length > SHOWN_LETTERS ? '…' : ''
    return `${field} is ${text.slice(0, SHOWN_LETTERS)}${more} (${issue?.message})`
}

function parseJson(text: string): Parsed<unknown> {
    if (text.trim() === '') {
        return { problem: 'The file is empty.' }
    }
    // What a decoder leaves of bytes that are not UTF-8: names would be garbled.
    if (text.includes('\ufffd') || text.includes('\0')) {
        return {
            problem:
                'The file is not UTF-8 text. If it is a backup that was edited, save it again as UTF-8.',
        }
    }
    try {
        return { value: JSON.parse(text) }
    } catch {
        return {
            problem: /^\s*\{/.test(text)
                ? 'The file is cut off or damaged. Copy or export it again.'
                : 'The file is not a backup of this app: it is not JSON.',
        }
    }
}

function outlineOf(json: unknown): Parsed<Outline> {
    if (!('schemaVersion' in Object(json))) {
        return {
            problem:
                'The file is not a backup of this app: it has no schemaVersion.',
        }
    }
    const version = versionSchema.safeParse(json).data?.schemaVersion ?? 0
    if (version > BACKUP_VERSION) {
        return {
            problem: `The file is from a newer version of this app (schemaVersion ${version}). Update the app first.`,
        }
    }
    respellInstants(json)
    const { data, error } = outlineSchema.safeParse(json)
    if (error) {
        return {
            problem: `The file is not a valid backup of this app: ${issueText(error, json)}.`,
        }
    }
    for (const [list, limit] of [
        ['matches', LIMITS.matches],
        ['teams', BACKUP_LIMITS.teams],
    ] as const) {
        if (data[list].length > limit) {
            return {
                problem: `The file has ${data[list].length} ${list}, and the limit is ${limit}.`,
            }
        }
    }
    return { value: data }
}

const LISTS: ListName[] = [
    'teams',
    'players',
    'matches',
    'actions',
    'videoLinks',
]

/** Replaces each entry by its checked form, so that only one copy is in memory. */
async function checkEntries(
    outline: Outline,
    onProgress?: ReportProgress,
): Promise<Parsed<Backup>> {
    const total = LISTS.reduce((sum, list) => sum + outline[list].length, 0)
    let done = 0
    for (const list of LISTS) {
        const schema: z.ZodType = backupSchema.shape[list].element
        const entries = outline[list]
        for (const [position, entry] of entries.entries()) {
            respellInstants(entry)
            const { data, error } = schema.safeParse(entry)
            if (error) {
                return {
                    problem: `In ${placeText(list, position)}, ${issueText(error, entry)}.`,
                }
            }
            entries[position] = data
            if (++done % ENTRIES_PER_SLICE === 0) {
                onProgress?.(done, total)
                await letScreenDraw()
            }
        }
    }
    return { value: outline as Backup }
}

/** Checks the whole of a file's text, or names the first fault and its place. */
export async function readBackup(
    text: string,
    onProgress?: ReportProgress,
): Promise<Parsed<CheckedBackup>> {
    const json = parseJson(text)
    const outline = json.problem === undefined ? outlineOf(json.value) : json
    if (outline.problem !== undefined) {
        return outline
    }
    const backup = await checkEntries(outline.value, onProgress)
    return backup.problem === undefined ? unpackBackup(backup.value) : backup
}
