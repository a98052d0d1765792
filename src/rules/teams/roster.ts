import { LineUpPlayer } from '@handball/types/match/line-up'
import { Player, Position, Roster } from '@handball/types/teams/team'

const KEEPER_NUMBERS = [1, 12, 16]

export const standInName = (number: number): string => `#${number}`

export const hasOwnName = ({
    name,
    number,
}: Pick<Player, 'name' | 'number'>): boolean => name !== standInName(number)

export const usualPosition = (number: number): Position =>
    KEEPER_NUMBERS.includes(number) ? 'GK' : 'CB'

/** A roster or a line-up. */
interface HasPlayers<Member> {
    players: Member[]
}

export const byNumber = (one: LineUpPlayer, other: LineUpPlayer): number =>
    one.number - other.number

/** By shirt number. */
export const onlyActive = <Member extends LineUpPlayer>({
    players,
}: HasPlayers<Member>): Member[] =>
    players.filter(player => player.active).sort(byNumber)

export const playerOf = <Member extends LineUpPlayer>(
    { players }: HasPlayers<Member>,
    playerId?: string,
): Member | undefined => players.find(player => player.id === playerId)

export const wearerOf = <Member extends LineUpPlayer>(
    { players }: HasPlayers<Member>,
    number: number,
): Member | undefined =>
    players.find(player => player.active && player.number === number)

/** A name that stood in for the old number follows the new one. */
export const withNumber = <Member extends LineUpPlayer>(
    player: Member,
    number: number,
): Member => ({
    ...player,
    number,
    name: hasOwnName(player) ? player.name : standInName(number),
})

/** The two may wear different numbers. */
export const withNameOf = <Member extends LineUpPlayer>(
    player: Member,
    named: LineUpPlayer,
): Member => ({ ...player, name: withNumber(named, player.number).name })

/** Each changed player keeps their place. New ones come last. */
export const withChangedPlayers = <Member extends LineUpPlayer>(
    players: Member[],
    changed: Member[],
): Member[] => [
    ...new Map(
        [...players, ...changed].map(player => [player.id, player]),
    ).values(),
]

export const withRosterPlayers = (
    roster: Roster,
    changed: LineUpPlayer[],
): Roster => ({
    ...roster,
    players: withChangedPlayers(
        roster.players,
        changed.map(player => ({
            ...playerOf(roster, player.id),
            ...player,
            teamId: roster.team.id,
        })),
    ),
})

/** Those who were only a number `before`, and now have a name. */
export const firstNamed = (before: Roster, after: Roster): Player[] =>
    after.players.filter(player => {
        const was = playerOf(before, player.id)
        return was && !hasOwnName(was) && hasOwnName(player)
    })

/** A "#7" who becomes "#9" is not. */
export const isRenamed = (was: LineUpPlayer, player: LineUpPlayer): boolean =>
    withNameOf(was, player).name !== was.name

export const withRetired = (roster: Roster, playerId: string): Roster => ({
    ...roster,
    players: roster.players.map(player =>
        player.id === playerId ? { ...player, active: false } : player,
    ),
})
