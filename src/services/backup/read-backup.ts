import { Parsed } from '@handball/utils/parsed'
import { ReportProgress } from '@handball/types/stored-data'
import { countsProblem } from '@handball/rules/backup/checks'
import { fieldProblemText } from '@handball/wording/backup/field-problem'
import { letScreenDraw } from '@handball/utils/let-screen-draw'
import { noteImportChecks } from '@handball/services/storage/readable-text'
import { respellInstants } from './plain-instants'
import { z } from 'zod'
import {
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

const versionSchema = z.object({ schemaVersion: z.int() })

// The entries are checked one by one, to show progress and to stop at the first fault.
const anyList = z.custom<unknown[]>(Array.isArray, 'It must be a list.')
const outlineSchema = backupSchema.extend({
    teams: anyList,
    players: anyList,
    matches: anyList,
    actions: anyList,
    videoLinks: anyList,
})
type Outline = z.infer<typeof outlineSchema>

/** An opening brace, after whatever another encoding leaves before it. */
const START_OF_JSON = /^[\s\0\ufffd]*\{/

function parseJson(text: string): Parsed<unknown> {
    if (text.trim() === '') {
        return { problem: 'The file is empty.' }
    }
    if (!START_OF_JSON.test(text)) {
        return {
            problem: text.includes('"schemaVersion"')
                ? 'The file has other text around the backup. It must start with { and end with }.'
                : 'The file is not a backup of this app. Look for one named “Handball backup” with a date.',
        }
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
            problem:
                'The file is cut off, or an edit has broken its JSON. Copy or export it again.',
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
            problem: `The file is not a valid backup of this app: ${fieldProblemText(error.issues[0]!, json)}`,
        }
    }
    const tooMany = countsProblem({
        teams: data.teams.length,
        matches: data.matches.length,
    })
    return tooMany ? { problem: `The file has ${tooMany}.` } : { value: data }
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
        const schema = z.compile<z.ZodType>(backupSchema.shape[list].element)
        const entries = outline[list]
        for (const [position, entry] of entries.entries()) {
            respellInstants(entry)
            const { data, error } = schema.safeParse(entry)
            if (error) {
                return {
                    problem: `In ${placeText(list, position)}, ${fieldProblemText(error.issues[0]!, entry)}`,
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
    const checked =
        backup.problem === undefined ? unpackBackup(backup.value) : backup
    checked.value?.matchLogs.forEach(noteImportChecks)
    return checked
}
