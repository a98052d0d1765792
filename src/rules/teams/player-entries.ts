import { LineUpPlayer } from '@handball/types/match/line-up'
import { nameKey } from './name-words'
import { Position, Roster } from '@handball/types/teams/team'
import {
    byNumber,
    hasOwnName,
    onlyActive,
    playerOf,
    standInName,
    usualPosition,
    wearerOf,
    withNumber,
} from './roster'

/** A player as typed or pasted. */
export interface PlayerEntry {
    number: number
    name?: string
    position?: Position
}

/** Whom an entry can mean. */
export interface PlayerPool {
    /** Nobody else can have their numbers. */
    wearers: LineUpPlayer[]
    /** Of these, one who has left the roster is only meant by name. */
    others: LineUpPlayer[]
    /** Those with actions in the match: their name with another number is a namesake. */
    involvedIds?: Set<string | undefined>
}

/** Match sheets print these for a player with no name. */
const NO_NAME_KEYS = ['N.N.', 'N.N. N.N.'].map(nameKey)

export const rosterPool = (roster: Roster): PlayerPool => ({
    wearers: onlyActive(roster),
    others: roster.players.filter(player => !player.active).sort(byNumber),
})

/** The player that each entry means, with its details: a known one, or a new one. */
export function playersMeant(
    entries: PlayerEntry[],
    { wearers, others, involvedIds }: PlayerPool,
    newId: (number: number) => string,
): LineUpPlayer[] {
    const sought = entries.map(entry => ({
        ...entry,
        key: entry.name && nameKey(entry.name),
    }))
    const unclaimed = [...wearers, ...others].map((player, at) => ({
        player,
        key: hasOwnName(player) ? nameKey(player.name) : undefined,
        isPresent: player.active || at < wearers.length,
    }))
    type Sought = (typeof sought)[number]
    type Candidate = (typeof unclaimed)[number]
    const found = new Map<Sought, LineUpPlayer>()
    const claim = (fits: (entry: Sought, one: Candidate) => boolean): void => {
        for (const entry of sought.filter(one => !found.has(one))) {
            const candidate = unclaimed.find(one => fits(entry, one))
            if (candidate) {
                found.set(entry, candidate.player)
                unclaimed.splice(unclaimed.indexOf(candidate), 1)
            }
        }
    }
    // Namesakes are told apart by their numbers alone.
    const sharedKeys = new Set(
        [sought, unclaimed].flatMap(all =>
            all
                .map(one => one.key)
                .filter((key, at, keys) => keys.indexOf(key) < at),
        ),
    ).add(undefined)
    NO_NAME_KEYS.forEach(key => sharedKeys.add(key))

    claim(
        (entry, { player, key, isPresent }) =>
            player.number === entry.number &&
            (entry.key ? key === entry.key : isPresent),
    )
    claim(
        (entry, { player, key }) =>
            key === entry.key &&
            !sharedKeys.has(key) &&
            !involvedIds?.has(player.id),
    )
    claim(
        (entry, { player, key, isPresent }) =>
            player.number === entry.number && !key && (isPresent || !entry.key),
    )

    return sought.map(entry => {
        const { number } = entry
        const known = found.get(entry)
        return {
            id: known?.id ?? newId(number),
            number,
            name:
                entry.name ??
                (known ? withNumber(known, number).name : standInName(number)),
            position:
                entry.position ?? known?.position ?? usualPosition(number),
            active: true,
        }
    })
}

export const wornText = (wearer: LineUpPlayer): string =>
    `${hasOwnName(wearer) ? wearer.name : 'Another player'} ${
        wearer.active
            ? `already wears ${wearer.number}`
            : `has worn ${wearer.number} in this match`
    }.`

/** The wearers whose numbers these players would take. */
export const displacedWearers = (
    { wearers }: PlayerPool,
    players: LineUpPlayer[],
): LineUpPlayer[] =>
    wearers.filter(
        ({ id, number }) =>
            !playerOf({ players }, id) && wearerOf({ players }, number),
    )

/** Names each number that two of these have. */
export function clashText(players: PlayerEntry[]): string | undefined {
    const byShirt = new Map<number, string[]>()
    for (const { number, name = standInName(number) } of players) {
        const names = byShirt.get(number) ?? []
        byShirt.set(number, names)
        names.push(name)
    }
    const clashes = [...byShirt]
        .filter(([, names]) => names.length > 1)
        .map(([number, names]) =>
            names.some(name => hasOwnName({ name, number }))
                ? `${names.slice(0, 2).join(' and ')} both have ${number}.`
                : `Number ${number} is there twice.`,
        )
    return clashes.join(' ') || undefined
}
