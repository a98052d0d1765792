import { BASE_TYPES } from '@handball/types/match/action-types'
import { ZONES } from '@handball/types/match/action'
import { chooseKeeper } from '@handball/store/tagging/choose-keeper'
import { clockText } from '@handball/utils/clock-text'
import fc from 'fast-check'
import { sidelineOn } from '../../../fixtures/sideline'
import { storedMatches } from '../../../fixtures/stored-matches'
import { undoOrRedo } from '@handball/store/match/undo-redo'
import {
    Entry,
    MatchModel,
    SHOTS,
    rivalOf,
} from '../../../fixtures/match-model'
import { PERIOD_COUNTS, SIDES } from '@handball/types/match/match'
import {
    answerOrigin,
    chooseActor,
    tagAction,
    tagTimeout,
} from '@handball/store/tagging/tag-action'
import {
    answerOverride,
    answerSaveMeaning,
} from '@handball/store/tagging/log-tag'
import {
    beginExtraTime,
    beginNextPeriod,
    beginShootOut,
    moveClockBy,
    putClockAt,
    returnToPreviousPeriod,
    toggleClock,
} from '@handball/store/tagging/run-clock'
import {
    checkTypedTime,
    removeAction,
    saveCorrection,
} from '@handball/store/match/correct-action'
import { idOf, stagedMatch, twoRosters } from '../../../fixtures/factories'
import {
    selectInGoal,
    selectScore,
} from '@handball/store/tagging/live-selectors'

const HALF_SEC = 300
const NUMBERS = [1, 7, 9, 12]
const staged = stagedMatch({ halfLengthSec: HALF_SEC }, twoRosters(NUMBERS))
const matchId = staged.matchLog.match.id
const id = (side: Entry['side'], number?: number) =>
    number === undefined ? undefined : idOf(staged, side, number)

const anybody = fc.constantFrom(...NUMBERS, undefined)
const anySide = fc.constantFrom(...SIDES)
const deed = {
    side: anySide,
    player: anybody,
    type: fc.constantFrom(...BASE_TYPES, ...SHOTS, 'save'),
    origin: fc.constantFrom(...ZONES, '7m', undefined, undefined),
    actionFirst: fc.boolean(),
}
const correction = {
    ...deed,
    other: anybody,
    sec: fc.nat(3 * HALF_SEC),
    row: fc.nat(),
}
const move = <const Name, Fields>(
    name: Name,
    weight: number,
    fields: { [Field in keyof Fields]: fc.Arbitrary<Fields[Field]> },
) => ({
    weight,
    arbitrary: fc
        .record<Fields>(fields)
        .map(values => ({ name, ...(values as Fields) })),
})
const anyMove = fc.oneof(
    move('tag', 10, { ...deed, anyway: fc.boolean() }),
    // One player is suspended often, so that runs reach the third time.
    move('tag', 4, {
        ...deed,
        player: fc.constant(7),
        type: fc.constant('suspension' as const),
        anyway: fc.constant(true),
    }),
    move('keeper', 2, { side: anySide, player: anybody }),
    move('insert', 2, correction),
    move('edit', 3, correction),
    move('delete', 2, { row: fc.nat() }),
    move('undo', 4, {}),
    move('redo', 3, {}),
    move('toggle', 3, {}),
    move('onward', 2, { extra: fc.boolean() }),
    move('back', 1, {}),
    move('set', 1, { sec: fc.nat(3 * HALF_SEC) }),
    move('nudge', 1, { sec: fc.constantFrom(-10, -1, 1, 10) }),
    move('wait', 4, { ms: fc.integer({ min: -30_000, max: 200_000 }) }),
    move('restart', 2, { ms: fc.nat(400_000) }),
)
type Move = typeof anyMove extends fc.Arbitrary<infer Value> ? Value : never

function storedAs(
    { enters, side, type, player, origin, keeper, shooter, sec, period }: Entry,
    inShootOut: boolean,
) {
    const thrown = {
        goal: 'shootOutGoal',
        miss: 'shootOutMiss',
        save: 'shootOutSave',
    }[type as string]
    const penalty = { goal: 'sevenMeterGoal', miss: 'sevenMeterMiss' }[
        type as string
    ]
    return {
        teamId: staged.rosters[side].team.id,
        playerId: id(side, player),
        entersGoal: enters,
        type: (inShootOut && thrown) || (origin === '7m' && penalty) || type,
        originZone: origin,
        goalkeeperId: id(type === 'save' ? side : rivalOf(side), keeper),
        shooterId: id(rivalOf(side), shooter),
        clockSec: sec,
        period,
    }
}

async function play(periodCount: 1 | 2 | 3, moves: Move[]) {
    staged.matchLog.match.periodCount = periodCount
    const values = await storedMatches([staged])
    const model = new MatchModel(HALF_SEC, periodCount)
    let app = await sidelineOn(values, staged)
    const counting = () =>
        app.matchLog().actions.filter(action => !action.deleted)
    const identities = new Map<number, { id: string; createdAt: string }>()

    function tag({
        side,
        player,
        type,
        origin,
        anyway,
        actionFirst,
    }: Move & { name: 'tag' }) {
        if (type === 'timeout') {
            app.dispatch(tagTimeout(matchId, side))
            return model.tap(side, undefined, type)
        }
        if (
            model.isShootOut(model.period) &&
            ['turnover', 'interception'].includes(type)
        ) {
            return app.dispatch(tagAction(matchId, type))
        }
        // Too late to be a double tap, or to go on with the last shot.
        app.wait(3001)
        model.pass(3001)
        const touches = [
            chooseActor({ side, playerId: id(side, player) }),
            tagAction(matchId, type),
        ]
        for (const touch of actionFirst ? touches.reverse() : touches) {
            app.dispatch(touch)
        }
        const asked = app.getState().live.tag.awaits === 'saveMeaning'
        expect(asked && model.goalOf(side).keeper).toBeFalsy()
        app.dispatch(answerSaveMeaning(matchId, anyway))
        const saver: ReturnType<MatchModel['saver']> =
            asked && anyway ? [side, player] : model.saver(side, player)
        const objected =
            (type !== 'foul' && model.isSanctioned(side, player)) ||
            (type === 'save' && model.isSanctioned(...saver))
        expect(app.getState().live.tag.awaits === 'override').toBe(objected)
        app.dispatch(answerOverride(matchId, anyway))
        if (origin) {
            app.dispatch(answerOrigin(matchId, origin))
        }
        if (anyway || !objected) {
            model.tap(side, player, type, origin, saver)
        }
    }

    function correct({
        name,
        side,
        type,
        player,
        origin,
        other,
        sec,
        row,
    }: Move & { name: 'edit' | 'insert' }) {
        const at = name === 'edit' ? row % model.rows.length : NaN
        const [old, action] = [model.rows[at], counting()[at]]
        const { value: moment } = app.dispatch(
            checkTypedTime(matchId, clockText(sec), action),
        )
        expect(moment !== undefined).toBe(sec <= model.sec || sec === old?.sec)
        if (!moment) {
            return
        }
        const rival = id(rivalOf(side), other)
        const draft = {
            ...moment,
            side,
            type,
            origin,
            playerId: id(side, player),
            goalkeeperId: rival,
            shooterId: rival,
        }
        void app.dispatch(saveCorrection(matchId, draft, action?.id))
        const holds = (period: number) =>
            model.ends[period - 1]! <= sec && sec <= model.ends[period]!
        const period =
            old && holds(old.period)
                ? old.period
                : model.ends.findIndex((_, one) => holds(one))
        const entry: Entry = {
            side,
            type,
            player,
            sec,
            period,
            origin,
            keeper: other,
            shooter: other,
        }
        return old ? model.edit(old, entry) : model.insert(entry)
    }

    async function make(next: Move) {
        switch (next.name) {
            case 'tag':
                return tag(next)
            case 'insert':
            case 'edit':
                return correct(next)
            case 'delete': {
                const at = next.row % model.rows.length
                app.dispatch(
                    removeAction(matchId, counting()[at]?.id ?? 'none'),
                )
                return model.rows[at] && model.remove(model.rows[at])
            }
            case 'keeper':
                app.dispatch(
                    chooseKeeper(
                        matchId,
                        next.side,
                        id(next.side, next.player),
                    ),
                )
                return model.chooseKeeper(next.side, next.player)
            case 'undo':
            case 'redo':
                app.dispatch(undoOrRedo(matchId, next.name))
                return model.undoOrRedo(next.name)
            case 'toggle':
                app.dispatch(toggleClock(matchId))
                return model.toggle()
            case 'onward':
                if (!model.isLastPeriod) {
                    void app.dispatch(beginNextPeriod(matchId))
                    model.turn(1)
                } else if (!model.shootOut) {
                    const extraHalfSec =
                        next.extra && model.extraTimes < 2 ? 60 : undefined
                    void app.dispatch(
                        extraHalfSec
                            ? beginExtraTime(matchId, extraHalfSec)
                            : beginShootOut(matchId),
                    )
                    model.goOn(extraHalfSec)
                }
                return undefined
            case 'back':
                if (model.period > 1 && !model.opensStage) {
                    void app.dispatch(returnToPreviousPeriod(matchId))
                    model.turn(-1)
                }
                return undefined
            case 'set':
                void app.dispatch(putClockAt(matchId, next.sec))
                return model.setByHand(next.sec * 1000)
            case 'nudge':
                void app.dispatch(moveClockBy(matchId, next.sec))
                return model.setByHand(model.ms + next.sec * 1000)
            case 'wait':
                app.wait(next.ms)
                return model.pass(next.ms)
            case 'restart':
                await app.settled()
                app = await sidelineOn(values, staged, {
                    now: app.time.now + next.ms,
                })
                return model.pass(next.ms)
        }
    }

    for (const next of moves) {
        await make(next)
        const actions = counting()
        model.rows.forEach(({ serial }, at) => {
            if (!identities.has(serial)) {
                identities.set(serial, {
                    id: actions[at]!.id,
                    createdAt: actions[at]!.createdAt,
                })
            }
        })
        const [state, matchLog] = [app.getState(), app.matchLog()]
        expect({
            actions: actions.map(action => ({
                ...action,
                changedAt: undefined,
                restoredAt: undefined,
            })),
            clock: [
                matchLog.match.period,
                state.live.clock.clockSec,
                state.live.clock.phase === 'running',
            ],
            history: [matchLog.undo.length, matchLog.redo.length],
            score: SIDES.map(side => selectScore(state, matchId)[side]),
            goals: SIDES.map(side => ({
                ...selectInGoal(state, matchId, side),
                from: undefined,
            })),
        }).toEqual({
            actions: model.rows.map(row => ({
                ...storedAs(row, model.isShootOut(row.period)),
                ...identities.get(row.serial),
                deleted: false,
            })),
            clock: [model.period, model.sec, model.running],
            history: [model.history.undo.length, model.history.redo.length],
            score: SIDES.map(
                side =>
                    model.rows.filter(
                        row =>
                            row.side === side &&
                            row.type === 'goal' &&
                            !model.isShootOut(row.period),
                    ).length,
            ),
            goals: SIDES.map(side => ({
                playerId: id(side, model.goalOf(side).keeper),
                emptyGoal: model.goalOf(side).empty,
            })),
        })
    }
}

test('any run of tags, corrections, undo, clock changes and restarts agrees with the model', () =>
    fc.assert(
        fc.asyncProperty(
            fc.constantFrom(...PERIOD_COUNTS),
            fc.noBias(fc.array(anyMove, { maxLength: 80, size: 'max' })),
            play,
        ),
        { seed: 3, numRuns: 200 },
    ))
