import { LIMITS } from '@handball/types/limits'
import { Parsed } from '@handball/utils/parsed'
import { quoted } from '@handball/wording/teams/roster-wording'

/** Reads a line such as `1 4 7 12, 23`. */
export function parseShirtNumbers(typed: string): Parsed<number[]> {
    const words = typed
        .normalize('NFKC')
        .split(/[\s,;.#/|]+/)
        .filter(Boolean)
    const wrong = words.find(
        word => !/^\d+$/.test(word) || Number(word) > LIMITS.shirtNumber,
    )
    return wrong === undefined
        ? { value: words.map(Number) }
        : { problem: noShirtNumberText(wrong) }
}

export const noShirtNumberText = (word: string): string =>
    `${quoted(word)} is not a shirt number from 0 to ${LIMITS.shirtNumber}.`
