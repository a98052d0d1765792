import { BySide } from '@handball/types/match/match'
import { LIMITS } from '@handball/types/limits'
import { Team } from '@handball/types/teams/team'
import { nameWords } from './name-words'
import { sameText } from '@handball/utils/text'
import { bySide, otherSide } from '@handball/rules/match/sides'

const SHORT_NAME_LETTERS = 3
const WITHOUT_LETTERS = 'TEAM'

const abbreviated = (word: string): string =>
    [...word].slice(0, SHORT_NAME_LETTERS).join('')

const longestWordsFirst = (name: string): string[] =>
    // The dots of "A.E.K." do not end words.
    nameWords(name.replace(/\b([A-Z])\.(?=[A-Z]\b)/g, '$1')).sort(
        (one, other) =>
            Number(/^\d/.test(one)) - Number(/^\d/.test(other)) ||
            other.length - one.length,
    )

/** The first letter, past the shared start, in which `word` is not `rival`. */
function tellingLetter(word: string, rival = ''): string {
    const theirs = [...rival]
    return [...word].find((letter, at) => letter !== theirs[at]) ?? ''
}

/**
 * The start of the longest word: `HC Nordstadt` is `NOR`. Where the rival's
 * would be the same, a letter that tells them apart (against `Nordheim`,
 * `NORS`), or else a word (against `Team B`, `Team A` is `A`).
 */
export function shortNameFor(name: string, rival = ''): string {
    const [own, theirs] = [longestWordsFirst(name), longestWordsFirst(rival)]
    const [word] = own
    if (word === undefined) {
        return WITHOUT_LETTERS
    }
    const taken = theirs.map(abbreviated)
    const start = abbreviated(word)
    let short = start
    if (start === taken[0]) {
        const letter = tellingLetter(word, theirs[0])
        const other = own.map(abbreviated).find(one => !taken.includes(one))
        if (letter || other === undefined) {
            short += letter
        } else {
            // A bare number would read as a score.
            short = /^\d\d?$/.test(other) ? start + other : other
        }
    }
    // A letter from beyond the basic plane takes two places of the stored length.
    return short.length > LIMITS.shortNameLength
        ? [...short].slice(0, 2).join('')
        : short
}

/** The two teams of a match, with short names that differ. */
export function toldApart(teams: BySide<Team>): BySide<Team> {
    if (!sameText(teams.home.shortName, teams.away.shortName)) {
        return teams
    }
    const short = bySide(side =>
        shortNameFor(teams[side].name, teams[otherSide(side)].name),
    )
    return bySide(side => ({
        ...teams[side],
        shortName: sameText(short.home, short.away)
            ? side.toUpperCase()
            : short[side],
    }))
}
