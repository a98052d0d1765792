import { LineUpPlayer } from '@handball/types/match/line-up'
import { Roster } from '@handball/types/teams/team'
import { countText } from '@handball/utils/text'
import { goalkeepersOf } from '@handball/rules/match/keepers'
import { playerText } from '@handball/wording/match/match-wording'
import { onlyActive, playerOf } from '@handball/rules/teams/roster'

const QUOTED_LETTERS = 40
const NO_BREAK_SPACE = '\u00a0'

export function quoted(text: string): string {
    const letters = [...text]
    return `“${letters.slice(0, QUOTED_LETTERS).join('')}${letters.length > QUOTED_LETTERS ? '…' : ''}”`
}

const listText = (title: string, items: string[]): string[] =>
    items.length > 0 ? [`${title}: ${items.join(' · ')}`] : []

/** What a typed or pasted list was understood as, given the roster's players. */
export function understoodText(
    players: LineUpPlayer[],
    known: LineUpPlayer[],
    unused: string[],
): string {
    const knownAs = ({ id }: LineUpPlayer): LineUpPlayer | undefined =>
        playerOf({ players: known }, id)
    const entryText = (player: LineUpPlayer): string => {
        const { number } = knownAs(player) ?? player
        const was = number === player.number ? '' : `, was ${number}`
        return `${playerText(player)} (${player.position}${was})`.replace(
            / /g,
            NO_BREAK_SPACE,
        )
    }
    return [
        ...listText('New', players.filter(one => !knownAs(one)).map(entryText)),
        ...listText('Known', players.filter(knownAs).map(entryText)),
        ...listText('Not used', unused.map(quoted)),
    ].join('\n')
}

/** `NOR · 14 players` */
export const rosterText = (roster: Roster): string =>
    [
        roster.team.shortName,
        countText(onlyActive(roster).length, 'player'),
        roster.team.isArchived && 'archived',
    ]
        .filter(Boolean)
        .join(' · ')

/** `Playing: 14 of 22, 2 keepers` */
export function lineUpText(players: LineUpPlayer[]): string {
    const keepers = goalkeepersOf(players).length
    return `Playing: ${onlyActive({ players }).length} of ${players.length}, ${keepers > 0 ? countText(keepers, 'keeper') : 'no keeper'}`
}
