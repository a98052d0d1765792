import { BaseType } from '@handball/types/match/action-types'
import { LoggedAt } from '@handball/types/match/moment'
import { MatchAction } from '@handball/types/match/action'
import { MatchPlay } from '@handball/types/match/match-log'
import { compareText } from '@handball/utils/text'
import { teamIdOf } from './sides'
import {
    Actor,
    baseTypeOf,
    isShot,
    isShotAt,
    keeperOf,
    traitsOf,
} from './actions'
import { KeeperChange, LineUpPlayer } from '@handball/types/match/line-up'
import { Match, SIDES, Side } from '@handball/types/match/match'
import { PointInMatch, inMatchOrder, isBefore } from './moments'
import { Suspension, sanctionOn, suspensionsOf } from './suspensions'

export interface InGoal {
    /** Kept while the goal is empty: that keeper comes back. */
    playerId?: string
    emptyGoal: boolean
}

/** Who was in a team's goal from a point of the match on. */
export interface KeeperSpell extends InGoal {
    from: LoggedAt
}

export const BEFORE_THROW_OFF: LoggedAt = {
    period: 1,
    clockSec: 0,
    createdAt: new Date(0).toISOString(),
}

const NOBODY: KeeperSpell = { from: BEFORE_THROW_OFF, emptyGoal: false }

export const goalkeepersOf = (players: LineUpPlayer[]): LineUpPlayer[] =>
    players.filter(({ active, position }) => active && position === 'GK')

/**
 * Derived, so that undoing or correcting a save or a suspension also takes back
 * what it did to the goal. At first, the line-up's first GK is in it.
 */
export function keeperSpellsOf(
    { match, actions }: MatchPlay,
    side: Side,
): KeeperSpell[] {
    const teamId = teamIdOf(match, side)
    const goalkeepers = goalkeepersOf(match.lineUps[side])
    let spell: KeeperSpell = { ...NOBODY, playerId: goalkeepers[0]?.id }
    const spells = [spell]
    const enter = (from: LoggedAt, change: Partial<InGoal>): void => {
        spell = { ...spell, from, ...change }
        spells.push(spell)
    }
    let suspensions: Suspension[] | undefined
    const onlyOtherKeeper = (at: LoggedAt): string | undefined => {
        const served = (suspensions ??= suspensionsOf(actions))
        const [only, second] = goalkeepers.filter(
            ({ id }) => id !== spell.playerId && !sanctionOn(served, id, at),
        )
        return second ? undefined : only?.id
    }

    for (const event of inMatchOrder<KeeperChange | MatchAction>([
        ...match.keeperChanges.filter(change => change.teamId === teamId),
        ...actions.filter(
            action =>
                isShotAt(match, side, action) || traitsOf(action).punishment,
        ),
    ])) {
        const { playerId } = event
        if (!('type' in event)) {
            enter(
                event,
                event.emptyGoal
                    ? { emptyGoal: true }
                    : { playerId, emptyGoal: false },
            )
        } else if (!isShot(event.type)) {
            if (playerId && playerId === spell.playerId) {
                enter(event, { playerId: onlyOtherKeeper(event) })
            }
        } else if (event.entersGoal && playerId !== spell.playerId) {
            enter(event, { playerId, emptyGoal: false })
        } else if (spell.emptyGoal) {
            enter(event, { emptyGoal: false })
        }
    }
    return spells
}

export const spellAt = (spells: KeeperSpell[], at: PointInMatch): KeeperSpell =>
    spells.findLast(({ from }) => isBefore(from, at)) ?? NOBODY

export const inGoalAt = (
    play: MatchPlay,
    side: Side,
    at: PointInMatch,
): KeeperSpell => spellAt(keeperSpellsOf(play, side), at)

export const keeperInGoal = ({
    playerId,
    emptyGoal,
}: InGoal): string | undefined => (emptyGoal ? undefined : playerId)

/** An empty goal saves nothing: a save shows that its keeper was back in time. */
export const keeperFacing = (
    type: BaseType,
    inGoal: InGoal,
): string | undefined =>
    type === 'save' ? inGoal.playerId : keeperInGoal(inGoal)

/** A GK, or whoever is in goal. */
export const isKeeper = (
    match: Match,
    { side, playerId }: Actor,
    inGoal: InGoal,
): boolean =>
    playerId !== undefined &&
    (playerId === inGoal.playerId ||
        match.lineUps[side].some(
            ({ id, position }) => id === playerId && position === 'GK',
        ))

export const withKeeperChange = (
    match: Match,
    side: Side,
    change: Omit<KeeperChange, 'teamId'>,
): Match => ({
    ...match,
    keeperChanges: [
        ...match.keeperChanges,
        { ...change, teamId: teamIdOf(match, side) },
    ].sort((one, other) => compareText(one.createdAt, other.createdAt)),
})

/**
 * The shots that a correction gives another keeper, as they are then. Those
 * whose keeper was picked by hand are left alone.
 */
export function shotsWithNewKeeper(
    before: MatchPlay,
    after: MatchPlay,
): MatchAction[] {
    return SIDES.flatMap(side => {
        const [spellsBefore, spellsAfter] = [
            keeperSpellsOf(before, side),
            keeperSpellsOf(after, side),
        ]
        return after.actions
            .filter(
                (action, at) =>
                    action === before.actions[at] &&
                    !action.deleted &&
                    !action.entersGoal &&
                    isShotAt(after.match, side, action),
            )
            .flatMap(shot => {
                const was = spellAt(spellsBefore, shot)
                const goalkeeperId = spellAt(spellsAfter, shot).playerId
                if (
                    was.emptyGoal ||
                    keeperOf(shot) !== was.playerId ||
                    goalkeeperId === was.playerId
                ) {
                    return []
                }
                return baseTypeOf(shot) === 'save'
                    ? { ...shot, goalkeeperId, playerId: goalkeeperId }
                    : { ...shot, goalkeeperId }
            })
    })
}
