import { SIDES } from '@handball/types/match/match'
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
import { TAPPED_TYPES, ZONES } from '@handball/types/match/action'
import {
    answerOrigin,
    answerOverride,
} from '@handball/store/tagging/tag-action'
import {
    beginSecondHalf,
    moveClockBy,
    putClockAt,
    returnToFirstHalf,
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

const HALF_SEC = 600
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
    type: fc.constantFrom(...TAPPED_TYPES),
    origin: fc.constantFrom(...ZONES, '7m', undefined, undefined),
}
const correction = {
    ...deed,
    other: anybody,
    sec: fc.nat(2 * HALF_SEC),
    row: fc.nat(),
}
const move = <const Name, Fields>(
    name: Name,
    weight: number,
    fields: { [Surface in keyof Fields]: fc.Arbitrary<Fields[Surface]> },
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
    move('half', 1, {}),
    move('set', 1, { sec: fc.nat(2 * HALF_SEC) }),
    move('nudge', 1, { sec: fc.constantFrom(-10, -1, 1, 10) }),
    move('wait', 4, { ms: fc.integer({ min: -30_000, max: 200_000 }) }),
    move('restart', 2, { ms: fc.nat(400_000) }),
)
type Move = typeof anyMove extends fc.Arbitrary<infer Value> ? Value : never

function storedAs({
    side,
    type,
    player,
    origin,
    keeper,
    shooter,
    sec,
    period,
}: Entry) {
    const penalty = { goal: 'sevenMeterGoal', miss: 'sevenMeterMiss' }[
        type as string
    ]
    return {
        teamId: staged.rosters[side].team.id,
        playerId: id(side, player),
        type: (origin === '7m' && penalty) || type,
        originZone: origin,
        goalkeeperId: id(type === 'save' ? side : rivalOf(side), keeper),
        shooterId: id(rivalOf(side), shooter),
        clockSec: sec,
        period,
    }
}

async function play(moves: Move[]) {
    const values = await storedMatches([staged])
    const model = new MatchModel(HALF_SEC)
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
    }: Move & { name: 'tag' }) {
        const objected =
            (type !== 'foul' && model.isSanctioned(side, player)) ||
            (type === 'save' &&
                model.isSanctioned(...model.saver(side, player)))
        app.tap(side, id(side, player), type)
        expect(app.getState().live.tag.step === 'override').toBe(objected)
        app.dispatch(answerOverride(matchId, anyway))
        if (origin) {
            app.dispatch(answerOrigin(matchId, origin))
        }
        if (anyway || !objected) {
            model.tap(side, player, type, origin)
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
        const keepsHalf = old && (sec === old.sec || sec === HALF_SEC)
        const entry: Entry = {
            side,
            type,
            player,
            sec,
            period: keepsHalf ? old.period : 1 + Number(sec > HALF_SEC),
            ...(SHOTS.includes(type) && { origin, keeper: other }),
            ...(type === 'save' && { keeper: player, shooter: other }),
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
                return model.step(next.name)
            case 'toggle':
                app.dispatch(toggleClock(matchId))
                return model.toggle()
            case 'half':
                void app.dispatch(
                    (model.period === 1 ? beginSecondHalf : returnToFirstHalf)(
                        matchId,
                    ),
                )
                return model.otherHalf()
            case 'set':
                void app.dispatch(putClockAt(matchId, next.sec))
                return model.setClock(next.sec * 1000)
            case 'nudge':
                void app.dispatch(moveClockBy(matchId, next.sec))
                return model.setClock(model.ms + next.sec * 1000)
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
            actions,
            clock: [
                matchLog.match.period,
                state.live.clock.sec,
                state.live.clock.phase === 'running',
            ],
            steps: [matchLog.undo.length, matchLog.redo.length],
            score: SIDES.map(side => selectScore(state, matchId)[side]),
            goals: SIDES.map(side => selectInGoal(state, matchId, side)),
        }).toEqual({
            actions: model.rows.map(row => ({
                ...storedAs(row),
                ...identities.get(row.serial),
                matchId,
                deleted: false,
            })),
            clock: [model.period, model.sec, model.running],
            steps: [model.steps.undo.length, model.steps.redo.length],
            score: SIDES.map(
                side =>
                    model.rows.filter(
                        row => row.side === side && row.type === 'goal',
                    ).length,
            ),
            goals: SIDES.map(side => ({
                playerId: id(side, model.goals[side].keeper),
                empty: model.goals[side].empty,
            })),
        })
    }
}

test('any run of tags, corrections, undo, clock changes and restarts agrees with the model', () =>
    fc.assert(
        fc.asyncProperty(
            fc.noBias(fc.array(anyMove, { maxLength: 80, size: 'max' })),
            play,
        ),
        { seed: 3, numRuns: 200 },
    ))
