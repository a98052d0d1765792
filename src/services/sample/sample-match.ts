import { BaseType } from '@handball/types/match/action-types'
import { MatchLog } from '@handball/types/match/match-log'
import { Zone } from '@handball/types/match/action'
import { sampleRosters } from './sample-teams'
import { wholeLineUp } from '@handball/rules/match/line-ups'
import { BySide, Match, Side } from '@handball/types/match/match'
import { Player, Position, Roster } from '@handball/types/teams/team'
import { bySide, otherSide } from '@handball/rules/match/sides'
import {
    caughtUp,
    finishMatch,
    readClock,
    startClock,
    toNextPeriod,
} from '@handball/rules/match/clock'
import { inGoalAt, withKeeperChange } from '@handball/rules/match/keepers'
import { momentOf, nextCreatedAt } from '@handball/rules/match/moments'
import { sanctionOn, suspensionsOf } from '@handball/rules/match/suspensions'
import { tappedDraft, withTag } from '@handball/rules/tagging/tagging'

const THROW_OFF = Date.parse('2026-03-14T18:00:00Z')
const HALF_SEC = 1800
const BREAK_SEC = 900
const TIMEOUT_SEC = 60
const SEED = 1972

interface Incident {
    minute: number
    type: BaseType
    side: Side
    number?: number
}

/** What is not left to chance. Each follows the first attack that ends after its minute. */
const INCIDENTS: Incident[] = [
    { minute: 3, type: 'yellowCard', side: 'away', number: 15 },
    { minute: 7, type: 'yellowCard', side: 'home', number: 5 },
    { minute: 11, type: 'yellowCard', side: 'away', number: 6 },
    { minute: 17, type: 'timeout', side: 'away' },
    { minute: 27, type: 'timeout', side: 'home' },
    { minute: 41, type: 'timeout', side: 'home' },
    { minute: 47, type: 'redCard', side: 'away', number: 33 },
    { minute: 56, type: 'timeout', side: 'away' },
]

/** Where each position shoots from. A zone named twice is twice as likely. */
const SHOOTS_FROM: Record<Position, Zone[]> = {
    GK: [],
    LW: ['LW', 'LW', 'fastbreak'],
    LB: ['L9', 'L9', 'L9', 'C9', 'L6'],
    CB: ['C9', 'C9', 'breakthrough', 'L6'],
    RB: ['R9', 'R9', 'R9', 'C9', 'R6'],
    RW: ['RW', 'RW', 'fastbreak'],
    PV: ['C6', 'C6', 'R6'],
}

/** The match in the making, with the real time that it has reached. */
interface Play {
    rosters: BySide<Roster>
    matchLog: MatchLog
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

/** Not suspended, and mostly of the starting seven. */
function courtPlayer(play: Play, side: Side): Player | undefined {
    const { match, actions } = play.matchLog
    const suspensions = suspensionsOf(actions)
    const clock = readClock(match, play.now)
    const free = play.rosters[side].players.filter(
        ({ id, position }) =>
            position !== 'GK' && !sanctionOn(suspensions, id, clock),
    )
    return pickFrom(play, play.roll() < 0.5 ? free.slice(0, 6) : free)
}

function tag(
    play: Play,
    type: BaseType,
    side: Side,
    player: Player | undefined,
    origin?: Zone,
): void {
    const { matchLog, now } = play
    const actor = { side, playerId: player?.id }
    const moment = momentOf(readClock(matchLog.match, now))
    const inGoal = bySide(goal => inGoalAt(matchLog, goal, moment))
    const draft = tappedDraft(matchLog.match, inGoal, actor, {
        ...moment,
        type,
        origin,
    })
    play.matchLog = withTag(matchLog, { draft, id: play.newId(), now })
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
        tag(
            play,
            play.roll() < 0.27 ? 'suspension' : 'foul',
            defence,
            courtPlayer(play, defence),
        )
        play.now += 6000
    }
    const penalty = fouled && play.roll() < 0.3
    if (penalty || play.roll() > 0.18) {
        shoot(play, side, penalty)
        return
    }
    tag(play, 'turnover', side, courtPlayer(play, side))
    if (play.roll() < 0.45) {
        tag(play, 'interception', defence, courtPlayer(play, defence))
    }
}

const clockSecOf = ({ matchLog, now }: Play): number =>
    readClock(matchLog.match, now).clockSec

function playIncident(play: Play, { type, side, number }: Incident): void {
    tag(
        play,
        type,
        side,
        play.rosters[side].players.find(one => one.number === number),
    )
    if (type === 'timeout') {
        play.now += TIMEOUT_SEC * 1000
        play.matchLog.match = startClock(play.matchLog.match, play.now)
    }
}

function playHalf(play: Play, first: Side): void {
    const endSec = clockSecOf(play) + HALF_SEC
    for (
        let side = first;
        clockSecOf(play) < endSec - 55;
        side = otherSide(side)
    ) {
        const fromSec = clockSecOf(play)
        play.now += Math.round(14 + play.roll() * 32) * 1000
        attack(play, side)
        INCIDENTS.filter(
            ({ minute }) =>
                fromSec < minute * 60 && minute * 60 <= clockSecOf(play),
        ).forEach(incident => playIncident(play, incident))
    }
    play.now += (endSec - clockSecOf(play)) * 1000
    play.matchLog.match = caughtUp(play.matchLog.match, play.now, play.now)
}

/** A full match, played attack by attack through the tagging rules. Only its ids vary. */
export function sampleMatch(newId: () => string): {
    rosters: BySide<Roster>
    matchLog: MatchLog
} {
    const rosters = sampleRosters(newId, THROW_OFF)
    const planned: Match = {
        id: newId(),
        homeTeamId: rosters.home.team.id,
        awayTeamId: rosters.away.team.id,
        date: new Date(THROW_OFF).toISOString().slice(0, 10),
        competition: 'Coastal League',
        halfLengthSec: HALF_SEC,
        status: 'setup',
        clockSec: 0,
        period: 1,
        isSample: true,
        lineUps: bySide(side => wholeLineUp(rosters[side])),
        keeperChanges: [],
    }
    const match = startClock(planned, THROW_OFF)
    const play: Play = {
        rosters,
        matchLog: { match, actions: [], undo: [], redo: [] },
        now: THROW_OFF,
        newId,
        roll: seededRolls(SEED),
    }
    playHalf(play, 'home')

    play.now += BREAK_SEC * 1000
    const secondKeeper = rosters.away.players.find(
        ({ position, number }) => position === 'GK' && number !== 1,
    )
    play.matchLog.match = withKeeperChange(
        toNextPeriod(play.matchLog.match, play.now),
        'away',
        {
            playerId: secondKeeper?.id,
            period: 2,
            clockSec: HALF_SEC,
            createdAt: nextCreatedAt(play.matchLog, play.now),
        },
    )
    playHalf(play, 'away')

    const finished = finishMatch(play.matchLog.match, play.now)
    return {
        rosters,
        matchLog: { ...play.matchLog, match: finished, undo: [] },
    }
}
