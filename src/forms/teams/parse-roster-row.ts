// One row of a pasted roster. It gives no entries if it holds no player.
import { LIMITS } from '@handball/types/limits'
import { Parsed } from '@handball/utils/parsed'
import { PlayerEntry } from '@handball/rules/teams/player-entries'
import { Position } from '@handball/types/teams/team'
import { parseDateText } from '@handball/utils/date-text'
import { quoted } from '@handball/wording/teams/roster-wording'
import { tidyText } from '@handball/utils/text'
import { noShirtNumberText, parseShirtNumbers } from './parse-shirt-numbers'
import { positionBesideName, positionNamed } from './position-words'

type Entries = Parsed<PlayerEntry[]>

const NO_PLAYER: Entries = { value: [] }
const LETTER = /\p{L}/u
/** As in `7`, `#7`, `(7)`, `7.` and a spreadsheet's `'07` or `7.0`. */
const NUMBER = /^['(]?#?(\d+)(?:[.,]0+)?[.):,]*$/
const TIME = /\d:\d\d/
const AND_BETWEEN_NUMBERS = /(\d) (?:and|und|&) (?=\d)/g
/** As in `Keepers: 1, 12`. */
const LABELLED_NUMBERS = /^([^:\d]+): (\d+,? \d[\d, ]*)$/
const BULLET = /^[^\w\s(]{1,2}\s/
/** As in `1. #12 Anna` and `1. Anna #12`. */
const PLACE_IN_LIST = /^\d+[.)] (?=\D*#\d)/
/** As in `1. Anna (12)`. */
const TWO_SHIRTS = /^(\d+)[.)] \D+\((\d\d?)\)$/
/** As in `Bus leaves at 12` and `Spieltag 5`. */
const BEFORE_OTHER_NUMBER =
    /(?: (?:at|by|um|ab|bis)|^(?:round|matchday|spieltag|runde|halle|court))$/i
const SEPARATORS_AT_ENDS = /^[\s,;:|=–—-]+|[\s,;:|=–—-]{1,9}$/g

const numberIn = (word = ''): string | undefined =>
    NUMBER.exec(word.normalize('NFKC'))?.[1]

const isNumber = (word?: string): boolean => numberIn(word) !== undefined

const hasDigit = (text: string): boolean => /[\d０-９]/.test(text)

const startsWithFigure = (text: string): boolean => /^[#(-]?\d/.test(text)

function entryOf(shirt: string, words: string[], position?: Position): Entries {
    const digits = numberIn(shirt)
    const number = Number(digits)
    if (!(number <= LIMITS.shirtNumber)) {
        return { problem: noShirtNumberText(digits ?? shirt) }
    }
    const name = tidyText(words.join(' ')).replace(SEPARATORS_AT_ENDS, '')
    return name.length > LIMITS.nameLength
        ? {
              problem: `The name of ${number} has more than ${LIMITS.nameLength} characters.`,
          }
        : {
              value: [
                  {
                      number,
                      name: LETTER.test(name) ? name : undefined,
                      position,
                  },
              ],
          }
}

const twoShirtsText = (line: string, one: string, other: string): string =>
    `${quoted(line)} could be number ${one} or ${other}.`

function bareNumbers(line: string, position?: Position): Entries {
    const { value, problem } = parseShirtNumbers(line)
    return value
        ? { value: value.map(number => ({ number, position })) }
        : { problem }
}

/** Takes out a position that ends the line, is set off, or stands beside a number. */
function withoutPosition(words: string[]): [string[], Position?] {
    for (let end = words.length; end > 0; end--) {
        for (const start of [end - 2, end - 1].filter(at => at >= 0)) {
            const text = words.slice(start, end).join(' ')
            const isSetOff =
                text.startsWith('(') || words[start - 1]?.endsWith(',')
            const isPlaced =
                end === words.length ||
                isNumber(words[end]) ||
                isSetOff ||
                // Not "7 LA ROSA Maria".
                (isNumber(words[start - 1]) &&
                    !/^LA [A-Z]{2}/.test(`${text} ${words[end]}`))
            const position = isPlaced && positionBesideName(text)
            if (position) {
                const [before, after] = [
                    words.slice(0, start),
                    words.slice(end),
                ]
                // What follows a name and its position is a remark.
                const followsName = !before.every(isNumber)
                return [
                    [
                        ...before,
                        ...(followsName ? after.filter(isNumber) : after),
                    ],
                    position,
                ]
            }
        }
    }
    return [words]
}

/** A line of a message: the number comes before the name or after it. */
function readLine(line: string): Entries {
    if (
        !hasDigit(line) ||
        TIME.test(line) ||
        (/\d{4}/.test(line) && parseDateText(line).value)
    ) {
        return NO_PLAYER
    }
    if (!LETTER.test(line)) {
        return bareNumbers(line)
    }
    const [, place, bracketed] = TWO_SHIRTS.exec(line) ?? []
    if (place && bracketed) {
        return {
            problem: `${twoShirtsText(line, place, bracketed)} Put # before the shirt number.`,
        }
    }
    const [words, position] = withoutPosition(
        line
            .replace(PLACE_IN_LIST, '')
            .replace(BULLET, mark => (LETTER.test(mark) ? mark : ''))
            .replace(/(?:\bn[or]\.?|#) ?(?=\d)|\(c\)/gi, ' ')
            .replace(/^ ?(\d+)[.):–—-](?=\D)/, '$1 ')
            .replace(/\(/g, ' (')
            .replace(/ [–—-] /g, ', ')
            .split(' ')
            .filter(word => LETTER.test(word) || hasDigit(word)),
    )
    const [first = '', ...rest] = words
    const last = words.at(-1) ?? ''
    if (!isNumber(first.replace(/^-/, ''))) {
        const name = words.slice(0, -1)
        // Titles end in numbers too: "Home: HC Eichtal 4", "Season 2027".
        const isTitle =
            /: |\d/.test(name.join(' ')) ||
            BEFORE_OTHER_NUMBER.test(name.join(' ')) ||
            /\d{4}/.test(last)
        return isNumber(last) && !isTitle
            ? entryOf(last, name, position)
            : NO_PLAYER
    }
    // Goals or a date of birth may follow the name.
    const nameEnd = rest.findIndex(startsWithFigure)
    if (nameEnd < 0) {
        return entryOf(first, rest, position)
    }
    const name = rest.slice(0, nameEnd)
    if (name.join('').length < 2) {
        return bareNumbers(line)
    }
    return rest.slice(nameEnd).every(startsWithFigure)
        ? entryOf(first, name, position)
        : {
              problem: `${quoted(line)} has several numbers. Give each player a line.`,
          }
}

/** A row of a table with no head. Cells that are no number, name or position are passed over. */
function readCells(cells: string[]): Entries {
    const positionAt = cells.findLastIndex(positionBesideName)
    const isName = (at: number): boolean =>
        at !== positionAt && LETTER.test(cells[at] ?? '')
    const nameAt = cells.findIndex((_, at) => isName(at))
    const [shirt = '', second] = (
        nameAt > 0 && cells.slice(0, nameAt).some(isNumber)
            ? cells.slice(0, nameAt)
            : cells
    ).filter(isNumber)
    if (
        second !== undefined &&
        (nameAt !== 0 || cells[cells.indexOf(shirt) + 1] === second)
    ) {
        return {
            problem: `${twoShirtsText(cells.join(' '), shirt, second)} Add a head row with “Number” and “Name”.`,
        }
    }
    // First name and surname may have a cell each.
    const isSplit = !cells[nameAt]?.includes(' ') && isName(nameAt + 1)
    return entryOf(
        shirt,
        nameAt < 0 ? [] : cells.slice(nameAt, nameAt + (isSplit ? 2 : 1)),
        positionBesideName(cells[positionAt] ?? ''),
    )
}

/** As in `1 Tove, 4 Johanna, 7`. */
function readSeveral(cells: string[]): Entries {
    const entries: PlayerEntry[] = []
    for (const cell of cells) {
        const { value = [], problem = noShirtNumberText(cell) } = readLine(cell)
        if (value.length === 0) {
            return { problem }
        }
        entries.push(...value)
    }
    return { value: entries }
}

export function parseRosterRow(row: string[]): Entries {
    const cells = row
        .filter(Boolean)
        .map(cell => cell.replace(AND_BETWEEN_NUMBERS, '$1 '))
    const [first = '', second] = cells
    const line = cells.join(', ')
    const [, label, numbers] = LABELLED_NUMBERS.exec(line) ?? []
    if (label && numbers) {
        return bareNumbers(numbers, positionNamed(label))
    }
    if (second === undefined || !LETTER.test(line)) {
        return readLine(line)
    }
    if (
        cells.every(startsWithFigure) ||
        cells.every(cell => / #?\d\d?$/.test(cell))
    ) {
        return TIME.test(line) ? NO_PLAYER : readSeveral(cells)
    }
    return isNumber(first) || (cells.some(isNumber) && !hasDigit(first))
        ? readCells(cells)
        : readLine(line)
}

/** Where a table's head row puts things. */
export interface RosterColumns {
    number: number
    names: number[]
    position: number
}

export function parseRosterRowAt(
    columns: RosterColumns,
    row: string[],
): Entries {
    const shirt = row[columns.number] ?? ''
    // Officials have letters, and a note below the table has words.
    return hasDigit(shirt) && !shirt.includes(' ')
        ? entryOf(
              shirt,
              columns.names.map(at => row[at] ?? ''),
              positionNamed(row[columns.position] ?? ''),
          )
        : NO_PLAYER
}
