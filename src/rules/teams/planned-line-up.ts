import { ById } from '@handball/types/stored-data'
import { LineUpPlayer } from '@handball/types/match/line-up'
import { Roster } from '@handball/types/teams/team'
import { wholeLineUp } from '@handball/rules/match/line-ups'
import { withJoined } from './roster-follows'
import { PlayerEntry, clashText, playersMeant } from './player-entries'
import {
    activePlayers,
    byNumber,
    playerOf,
    wearerOf,
    withChangedPlayers,
    withNumber,
} from './roster'

const PLAYERS_ON_COURT = 7

export type DayChange = Partial<
    Pick<LineUpPlayer, 'active' | 'number' | 'position'>
>

export interface LineUpPlan {
    entries: PlayerEntry[]
    /** What was tapped, by the id of a planned player. */
    changes: ById<DayChange>
}

export interface TeamHistory {
    roster?: Roster
    lastLineUp?: LineUpPlayer[]
}

/** It only serves the plan. */
const newcomerId = (number: number): string => `new-${number}`

export const enteredPlayers = (
    entries: PlayerEntry[],
    roster?: Roster,
): LineUpPlayer[] =>
    playersMeant(
        entries,
        { wearers: [], others: roster?.players ?? [] },
        newcomerId,
    )

/**
 * Everybody who could play, by number and before any tap; those who do are
 * active. They are the last line-up and the entries, or the entries alone if
 * these are a team's worth.
 */
export function proposedPlayers(
    entries: PlayerEntry[],
    { roster, lastLineUp = [] }: TeamHistory,
): LineUpPlayer[] {
    const present = roster ? wholeLineUp(roster) : []
    const playedLast = present.filter(
        ({ id }) => playerOf({ players: lastLineUp }, id)?.active,
    )
    const usual = playedLast.length > 0 ? playedLast : present
    const entered = enteredPlayers(entries, roster)
    const isWholeLineUp =
        entered.length >= Math.min(PLAYERS_ON_COURT, usual.length)
    return withChangedPlayers(
        present.map(player => ({
            ...player,
            // Another name with this number may be a misspelling: the clash must show.
            active:
                wearerOf({ players: entered }, player.number)?.id ===
                    newcomerId(player.number) ||
                (!isWholeLineUp && usual.includes(player)),
        })),
        entered,
    ).sort(byNumber)
}

export const withDayChange = (
    player: LineUpPlayer,
    { number = player.number, ...change }: DayChange = {},
): LineUpPlayer => ({ ...withNumber(player, number), ...change })

/** Whoever is marked as a keeper plays. */
export function keeperToggled(
    proposed: LineUpPlayer,
    today: LineUpPlayer,
): DayChange {
    if (today.position !== 'GK' || !today.active) {
        return { position: 'GK', active: true }
    }
    return { position: proposed.position === 'GK' ? 'CB' : proposed.position }
}

export const plannedPlayers = (
    { entries, changes }: LineUpPlan,
    history: TeamHistory,
): LineUpPlayer[] =>
    proposedPlayers(entries, history).map(player =>
        withDayChange(player, changes[player.id]),
    )

export function lineUpClash(players: LineUpPlayer[]): string | undefined {
    const clash = clashText(activePlayers({ players }))
    return clash && `${clash} Take one out, or change a number.`
}

/**
 * The plan's line-up, and the roster with its new players and names. A keeper's
 * mark stays on the roster too, unless it would wipe out a chosen position.
 */
export function fieldedTeam(
    { entries, changes }: LineUpPlan,
    history: TeamHistory & { roster: Roster },
    newId: () => string,
): { roster: Roster; lineUp: LineUpPlayer[] } {
    let { roster } = history
    const lineUp: LineUpPlayer[] = []
    for (const proposed of proposedPlayers(entries, history)) {
        const known = playerOf(roster, proposed.id)
        const id = known?.id ?? newId()
        const today = { ...withDayChange(proposed, changes[proposed.id]), id }
        const { position } = ['GK', 'CB'].includes(proposed.position)
            ? today
            : proposed
        roster = withJoined(roster, { ...proposed, id, position })
        if (today.active) {
            lineUp.push(today)
        }
    }
    return { roster, lineUp: lineUp.sort(byNumber) }
}
