import { MergeTally } from '@handball/rules/backup/merge'
import { TeamsAndMatches } from '@handball/types/backup/backup'
import { countText } from '@handball/utils/text'

const matchCountText = (count: number): string =>
    countText(count, 'match', 'matches')

/** `a, b and c` */
const listText = (parts: string[]): string =>
    [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ')

export const sentences = (...parts: (string | false)[]): string =>
    parts.filter(Boolean).join(' ')

type Counts = Pick<
    MergeTally,
    'teams' | 'players' | 'matches' | 'actions' | 'videoLinks'
>

/** `2 teams and 1 match`, or `nothing`. */
export function countsText(counts: Partial<Counts>): string {
    const { teams, players, matches, actions, videoLinks } = counts
    const parts = [
        teams && countText(teams, 'team'),
        players && countText(players, 'player'),
        matches && matchCountText(matches),
        actions && countText(actions, 'action'),
        videoLinks && countText(videoLinks, 'video link'),
    ]
    return listText(parts.filter(part => typeof part === 'string')) || 'nothing'
}

const total = (counts: number[]): number =>
    counts.reduce((sum, count) => sum + count, 0)

export const contentsText = ({ rosters, matchLogs }: TeamsAndMatches): string =>
    countsText({
        teams: rosters.length,
        players: total(rosters.map(roster => roster.players.length)),
        matches: matchLogs.length,
        actions: total(
            matchLogs.map(
                matchLog => matchLog.actions.filter(one => !one.deleted).length,
            ),
        ),
        videoLinks: matchLogs.filter(matchLog => matchLog.videoLink).length,
    })

const teamsOrMatches = (count: number): string =>
    countText(count, 'team or match', 'teams or matches')

export const mergeText = (tally: MergeTally): string =>
    sentences(
        countsText(tally) === countsText({}) && tally.unreadable === 0
            ? 'Nothing was new, so the merge added nothing.'
            : `Merged: added ${countsText(tally)}.`,
        tally.inBoth > 0 &&
            `Kept this device's version of ${teamsOrMatches(tally.inBoth)}.`,
        tally.madeInactive > 0 &&
            `Off the roster, since the shirt number is taken, but with all actions kept: ${countText(tally.madeInactive, 'player')}.`,
        tally.unreadable > 0 &&
            `Skipped ${teamsOrMatches(tally.unreadable)} whose copy on this device cannot be read; Replace overwrites such copies.`,
    )
