import { ById } from '@handball/types/stored-data'
import { LineUpPlayer } from '@handball/types/match/line-up'
import { Roster } from '@handball/types/teams/team'
import { compareText } from '@handball/utils/text'
import { wholeLineUp } from '@handball/rules/match/line-ups'
import { withJoined } from './roster-follows'
import { PlayerEntry, clashText, playersMeant } from './player-entries'
import {
    byNumber,
    onlyActive,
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

export interface PastLineUp {
    players: LineUpPlayer[]
    /** Of its match. */
    createdAt?: string
}

interface TeamHistory {
    roster?: Roster
    lastLineUp?: PastLineUp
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

/** The last match says who is a keeper, unless the roster has said otherwise since. */
const withLastKeepers = (roster: Roster, last: PastLineUp): Roster => ({
    ...roster,
    players: roster.players.map(player => {
        const { position, changeTimes } = playerOf(last, player.id) ?? player
        const isOutdated =
            compareText(
                player.changeTimes?.position,
                changeTimes?.position ?? last.createdAt,
            ) > 0
        return !isOutdated && [position, player.position].includes('GK')
            ? { ...player, position }
            : player
    }),
})

/**
 * Everybody who could play, by number and before any tap; those who do are
 * active. They are the last line-up and the entries, or the entries alone if
 * these are a team's worth.
 */
export function proposedPlayers(
    entries: PlayerEntry[],
    { roster, lastLineUp: last = { players: [] } }: TeamHistory,
): LineUpPlayer[] {
    const remembered = roster && withLastKeepers(roster, last)
    const present = remembered ? wholeLineUp(remembered) : []
    const playedLast = present.filter(({ id }) => playerOf(last, id)?.active)
    const usual = playedLast.length > 0 ? playedLast : present
    const entered = enteredPlayers(entries, remembered)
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
    const clash = clashText(onlyActive({ players }))
    return clash && `${clash} Take one out, or change a number.`
}

/** The plan's line-up, and the roster with what was typed. Taps hold for the match alone. */
export function fieldedTeam(
    plan: LineUpPlan,
    history: TeamHistory & { roster: Roster },
    newId: () => string,
): { roster: Roster; lineUp: LineUpPlayer[] } {
    let { roster } = history
    const players = plannedPlayers(plan, history)
    const ids = new Map<string, string>()
    for (const entered of enteredPlayers(plan.entries, roster)) {
        if (playerOf(roster, entered.id)) {
            roster = withJoined(roster, entered)
        } else {
            // A newcomer has no other position than today's.
            const { position } = playerOf({ players }, entered.id) ?? entered
            const id = newId()
            ids.set(entered.id, id)
            roster = withJoined(roster, { ...entered, id, position })
        }
    }
    const lineUp = onlyActive({ players }).map(player => ({
        ...player,
        id: ids.get(player.id) ?? player.id,
    }))
    return { roster, lineUp }
}
