import { MatchPlay } from '@handball/types/match/match-log'
import { PackedMatch } from '@handball/rules/backup/pack'
import { Roster } from '@handball/types/teams/team'
import { TeamsAndMatches } from '@handball/types/backup/backup'
import { dateText } from '@handball/utils/date-text'
import dayjs from 'dayjs'
import { withNamesIsolated } from '@handball/utils/text-direction'
import {
    Counts,
    Merge,
    MergedScore,
    countingActions,
} from '@handball/rules/backup/merge'
import { Match, SIDES } from '@handball/types/match/match'
import { Pairing, teamIdOf } from '@handball/rules/match/sides'
import { countText, sentences } from '@handball/utils/text'
import {
    playerText,
    scoreText,
    shootOutText,
} from '@handball/wording/match/match-wording'
import { scoreOf, shootOutScoreOf } from '@handball/rules/match/actions'

const matchCountText = (count: number): string =>
    countText(count, 'match', 'matches')

/** `a, b and c` */
const listText = (parts: string[]): string =>
    [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ')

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

export const packedText = ({
    rosters,
    matches,
}: {
    rosters: Roster[]
    matches: Pick<PackedMatch, 'actionCount' | 'videoLink'>[]
}): string =>
    countsText({
        teams: rosters.length,
        players: total(rosters.map(roster => roster.players.length)),
        matches: matches.length,
        actions: total(matches.map(({ actionCount }) => actionCount)),
        videoLinks: matches.filter(({ videoLink }) => videoLink).length,
    })

export const contentsText = ({ rosters, matchLogs }: TeamsAndMatches): string =>
    packedText({
        rosters,
        matches: matchLogs.map(matchLog => ({
            videoLink: matchLog.videoLink,
            actionCount: countingActions(matchLog).length,
        })),
    })

/** `9 Jan 2027, 18:05`, in the device's zone. */
export const instantText = (instant: string): string =>
    `${dateText(instant)}, ${dayjs(instant).format('HH:mm')}`

type RosterById = (teamId: string) => Roster

/** `HC Nordstadt – TV Sudheim, 9 Jan 2027` */
export const matchNameText = (
    match: Pairing & Pick<Match, 'date'>,
    rosterOf: RosterById,
): string =>
    `${SIDES.map(side => withNamesIsolated(rosterOf(teamIdOf(match, side)).team.name)).join(' – ')}, ${dateText(match.date)}`

function wholeScoreText({ match, actions }: MatchPlay): string {
    const score = scoreText(scoreOf(match, actions))
    const shootOut = shootOutScoreOf(match, actions)
    return shootOut ? `${score} (${shootOutText(shootOut)})` : score
}

export const scoreChangeText = (
    { before, after }: MergedScore,
    rosterOf: RosterById,
): string =>
    `${matchNameText(after.match, rosterOf)}: from ${wholeScoreText(before)} to ${wholeScoreText(after)}`

const PLAYERS_NAMED = 3

const isAny = (counts: Partial<Counts>): boolean =>
    Object.values(counts).some(Boolean)

export function mergeText({
    added,
    updated,
    displaced,
    skipped,
}: Merge): string {
    const done = [
        isAny(added) && `added ${countsText(added)}`,
        isAny(updated) && `updated ${countsText(updated)}`,
    ].filter(Boolean)
    return sentences(
        done.length + skipped > 0
            ? `Merged: ${done.join('; ') || 'added nothing'}.`
            : 'Nothing was new, so the merge added nothing.',
        displaced.length > 0 &&
            `Off the roster, since the shirt number is taken, but with all actions kept: ${
                displaced.length > PLAYERS_NAMED
                    ? countText(displaced.length, 'player')
                    : listText(displaced.map(playerText))
            }.`,
        skipped > 0 &&
            `Skipped ${countText(skipped, 'team or match', 'teams or matches')} whose copy on this device cannot be read; Replace overwrites such copies.`,
    )
}
