import Papa from 'papaparse'
import { Parsed } from '@handball/utils/parsed'
import { Position } from '@handball/types/teams/team'
import { positionNamed } from './position-words'
import { quoted } from '@handball/wording/teams/roster-wording'
import { tidyText } from '@handball/utils/text'
import { PlayerEntry, clashText } from '@handball/rules/teams/player-entries'
import {
    RosterColumns,
    parseRosterRow,
    parseRosterRowAt,
} from './parse-roster-row'

/** A hundred players, with many columns each. */
export const MOST_ROSTER_CHARACTERS = 30_000
const MOST_ROWS = 200

/** The comma comes last, since names hold it. */
const DELIMITERS = ['\t', ';', '|', ',']
/** Byte-order and direction marks, which chat apps and spreadsheets add. */
const UNSEEN = /[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g

/** As `Goalkeepers:`. */
const HEADING = /^\D+:$/

const HEADS = {
    shirt: /^(?:shirt|jersey|trikot|rücken)(?:no|nr|number|nummer)?$/,
    number: /^(?:player)?(?:#|no|nr|num|number|nummer|n°)$/,
    firstName: /^(?:firstname|givenname|vorname)$/,
    name: /^(?:(?:player|spieler|full|last|family|sur|nach)?name|player|spieler|spielerin)$/,
    position: /^pos(?:ition)?$/,
}

interface ReadRoster {
    entries: PlayerEntry[]
    /** The lines that hold no player. */
    unused: string[]
}

function columnsOf(row: string[]): RosterColumns | undefined {
    const heads = row.map(cell => cell.toLowerCase().replace(/[\s._:-]/g, ''))
    const placesOf = (...patterns: RegExp[]): number[] =>
        patterns
            .map(pattern => heads.findIndex(head => pattern.test(head)))
            .filter(at => at >= 0)
    const [number] = placesOf(HEADS.shirt, HEADS.number)
    const [position = -1] = placesOf(HEADS.position)
    const names = placesOf(HEADS.firstName, HEADS.name)
    return number !== undefined &&
        (names.length > 0 || (heads.length > 1 && !/\d/.test(heads.join())))
        ? { number, names, position }
        : undefined
}

/** Titles and short rows mislead the library's own guess, so only lines with a digit count. */
function delimiterOf(text: string): string {
    const lines = text.split('\n').filter(line => /\d/.test(line))
    return (
        DELIMITERS.find(
            delimiter =>
                2 *
                    lines.filter(line => line.trim().includes(delimiter))
                        .length >=
                lines.length,
        ) ?? ','
    )
}

/** Reads shirt numbers in a line, or players from a message, a spreadsheet, a CSV file or a match sheet. */
export function parseRoster(pasted: string): Parsed<ReadRoster> {
    if (pasted.length > MOST_ROSTER_CHARACTERS) {
        return {
            problem: `That is more than ${MOST_ROSTER_CHARACTERS} characters. Paste one team’s players.`,
        }
    }
    const text = pasted.replace(UNSEEN, '').replace(/\r\n?/g, '\n')
    const {
        data,
        errors: [fault],
    } = Papa.parse<string[]>(text, {
        delimiter: delimiterOf(text),
        newline: '\n',
    })
    if (fault) {
        return {
            problem: `Line ${(fault.row ?? 0) + 1} has a stray quotation mark.`,
        }
    }
    const rows = data
        .map(row => row.map(tidyText))
        .filter(row => row.some(Boolean))
    if (rows.length > MOST_ROWS) {
        return {
            problem: `That is more than ${MOST_ROWS} lines. Paste one team’s players.`,
        }
    }
    const hasHead = rows.some(columnsOf)

    const roster: ReadRoster = { entries: [], unused: [] }
    const problems = new Set<string>()
    let columns: RosterColumns | undefined
    // Nothing says where the last heading's group ends, so it gives no position.
    const closedHeadings = rows
        .filter(row => HEADING.test(row.join('')))
        .slice(0, -1)
    let headed: Position | undefined
    for (const row of rows) {
        const head = columnsOf(row)
        if (head) {
            columns = head
            continue
        }
        // What stands above a head row is a title.
        const { value = [], problem } = columns
            ? parseRosterRowAt(columns, row)
            : parseRosterRow(hasHead ? [] : row)
        roster.entries.push(
            ...value.map(entry => ({
                ...entry,
                position: entry.position ?? headed,
            })),
        )
        if (problem) {
            problems.add(problem)
        } else if (value.length === 0) {
            const line = row.filter(Boolean).join(' ')
            headed = closedHeadings.includes(row)
                ? positionNamed(line)
                : undefined
            if (!headed) {
                roster.unused.push(line)
            }
        }
    }

    const [unused] = roster.unused
    if (unused && roster.entries.length + problems.size === 0) {
        problems.add(`${quoted(unused)} has no shirt number.`)
    }
    const problem = [clashText(roster.entries), ...[...problems].slice(0, 5)]
        .filter(Boolean)
        .join(' ')
    return problem ? { problem } : { value: roster }
}
