import { MatchRecord } from '@handball/types/record'
import { otherSide } from './sides'
import { sampleSquads } from './sample-teams'
import { withCover } from './keepers'
import { ActionKind, Zone } from '@handball/types/action'
import { Match, MatchSquads, Side } from '@handball/types/match'
import { Player, Position } from '@handball/types/team'
import { banOf, suspensionsOf } from './suspensions'
import {
    caughtUp,
    finishMatch,
    readClock,
    startClock,
    startSecondHalf,
} from './clock'
import { tappedDraft, withTag } from './tagging'

const THROW_OFF = Date.parse('2026-03-14T18:00:00Z')
const HALF_SEC = 1800
const BREAK_SEC = 900
const SEED = 1972

/** Where each position shoots from. A zone named twice is twice as likely. */
const SHOOTS_FROM: Record<Position, Zone[]> = {
    GK: [],
    LW: ['LW', 'LW', 'fastbreak'],
    LB: ['L9', 'L9', 'L9', 'C9', 'L6'],
    CB: ['C9', 'C9', 'C6', 'L6'],
    RB: ['R9', 'R9', 'R9', 'C9', 'R6'],
    RW: ['RW', 'RW', 'fastbreak'],
    PV: ['C6', 'C6', 'R6'],
}

/** The match in the making, with the real time that it has reached. */
interface Play {
    squads: MatchSquads
    record: MatchRecord
    now: number
    newId: () => string
    /** From 0 to 1, and the same series every time. */
    roll: () => number
}

/** The Park–Miller generator. */
function seededRolls(seed: number): () => number {
    const modulus = 2 ** 31 - 1
    let state = seed
    return () => (state = (state * 48271) % modulus) / modulus
}

const pickFrom = <Item>(play: Play, items: Item[]): Item | undefined =>
    items[Math.floor(play.roll() * items.length)]

/** Not suspended, and mostly of the first line-up. */
function courtPlayer(play: Play, side: Side): Player | undefined {
    const { match, actions } = play.record
    const suspensions = suspensionsOf(actions)
    const { sec } = readClock(match, play.now)
    const free = play.squads[side].players.filter(
        ({ id, position }) => position !== 'GK' && !banOf(suspensions, id, sec),
    )
    return pickFrom(play, play.roll() < 0.5 ? free.slice(0, 6) : free)
}

function tag(
    play: Play,
    kind: ActionKind,
    side: Side,
    player = courtPlayer(play, side),
    origin?: Zone,
): void {
    const { record, squads, now } = play
    const actor = { side, playerId: player?.id }
    const tapped = tappedDraft(record.match, squads, { actor, kind, now })
    const draft = { ...tapped, origin }
    play.record = withTag(record, squads, { draft, id: play.newId(), now })
}

function shoot(play: Play, side: Side, penalty: boolean): void {
    const shooter = courtPlayer(play, side)
    const origin = penalty
        ? '7m'
        : pickFrom(play, SHOOTS_FROM[shooter?.position ?? 'CB'])
    const goalChance = origin?.endsWith('9') ? 0.48 : 0.72
    const failure = play.roll() < 0.7 ? 'save' : 'miss'
    tag(
        play,
        play.roll() < goalChance ? 'goal' : failure,
        side,
        shooter,
        origin,
    )
}

function attack(play: Play, side: Side): void {
    const defence = otherSide(side)
    const fouled = play.roll() < 0.24
    if (fouled) {
        tag(play, play.roll() < 0.27 ? 'suspension' : 'foul', defence)
        play.now += 6000
    }
    const penalty = fouled && play.roll() < 0.3
    if (penalty || play.roll() > 0.18) {
        shoot(play, side, penalty)
        return
    }
    tag(play, 'turnover', side)
    if (play.roll() < 0.45) {
        tag(play, 'interception', defence)
    }
}

function playHalf(play: Play, first: Side): void {
    const end = play.now + HALF_SEC * 1000
    for (let side = first; play.now < end - 55_000; side = otherSide(side)) {
        play.now += Math.round(14 + play.roll() * 32) * 1000
        attack(play, side)
    }
    play.now = end
    play.record.match = caughtUp(play.record.match, end, end)
}

/** A full match, played attack by attack through the tagging rules. Only its ids vary. */
export function sampleMatch(newId: () => string): {
    squads: MatchSquads
    record: MatchRecord
} {
    const squads = sampleSquads(newId, THROW_OFF)
    const planned: Match = {
        id: newId(),
        homeTeamId: squads.home.team.id,
        awayTeamId: squads.away.team.id,
        date: new Date(THROW_OFF).toISOString().slice(0, 10),
        competition: 'Coastal League',
        halfLengthSec: HALF_SEC,
        status: 'setup',
        clockSec: 0,
        period: 1,
        isSample: true,
    }
    const match = startClock(planned, THROW_OFF)
    const play: Play = {
        squads,
        record: { match, actions: [], undo: [], redo: [] },
        now: THROW_OFF,
        newId,
        roll: seededRolls(SEED),
    }
    playHalf(play, 'home')

    play.now += BREAK_SEC * 1000
    const secondKeeper = squads.away.players.find(
        ({ position, number }) => position === 'GK' && number !== 1,
    )
    play.record.match = withCover(
        startSecondHalf(play.record.match, play.now),
        'away',
        { playerId: secondKeeper?.id, empty: false },
    )
    playHalf(play, 'away')

    const finished = finishMatch(play.record.match, play.now)
    return { squads, record: { ...play.record, match: finished, undo: [] } }
}
