import { SIDES } from '@handball/types/match'
import { changeMatch } from '@handball/store/operations/change-match'
import { chooseKeeper } from '@handball/store/operations/choose-keeper'
import { clockText } from '@handball/utils/clock-text'
import { deleteAllData } from '@handball/store/operations/delete-all-data'
import { draftOf } from '@handball/rules/drafts'
import fc from 'fast-check'
import { gameOf } from '../../../fixtures/factories'
import { provideSample } from '@handball/store/operations/provide-sample'
import { rosterOf } from '@handball/rules/roster'
import { storeWith } from '../../../fixtures/test-store'
import { withKind } from '@handball/rules/corrections'
import { ACTION_KINDS, ZONES } from '@handball/types/action'
import {
    addShirtNumbers,
    editTeam,
    retirePlayer,
    savePlayer,
} from '@handball/store/operations/keep-teams'
import {
    answerOrigin,
    answerOverride,
    chooseActor,
    tagAction,
} from '@handball/store/operations/tag-action'
import {
    beginSecondHalf,
    endMatch,
    moveClockBy,
    resumeMatch,
    returnToFirstHalf,
    tickClock,
    toggleClock,
} from '@handball/store/operations/run-clock'
import {
    checkTypedTime,
    removeAction,
    saveCorrection,
} from '@handball/store/operations/correct-action'
import { exportedText, foundIn, importInto } from '../../../fixtures/backups'
import { redone, undone } from '@handball/rules/undo'
import { selectRecord, selectSquads } from '@handball/store/selectors'

const NAMES = ['Łukasz', '김민지', '<b>&"\\', '\ufffd', '🤾', '\ud83e', 'a\0b']

/** Each is something that a user can do, chosen by `roll`. */
function stepsFor({ store, time }, id, roll) {
    const { dispatch } = store
    const record = selectRecord(store.getState(), id)
    const squads = selectSquads(store.getState(), id)
    const pick = items => items[Math.floor(roll / 2) % items.length]
    const side = SIDES[roll % 2]
    const teamId = squads[side].team.id
    const player = pick([...rosterOf(squads[side]), undefined])
    const action = pick(record.actions.filter(one => !one.deleted))
    const tag = () => {
        dispatch(chooseActor({ side, playerId: player?.id }))
        dispatch(tagAction(id, pick(ACTION_KINDS)))
        dispatch(answerOverride(id, true))
        dispatch(answerOrigin(id, pick(ZONES)))
    }
    const correct = actionId => {
        const moment = dispatch(
            checkTypedTime(id, clockText(roll % 1300), action),
        )
        const draft = withKind(
            draftOf(record.match, action),
            pick(ACTION_KINDS),
            { record, squads },
        )
        dispatch(saveCorrection(id, { ...draft, ...moment.value }, actionId))
    }
    return [
        tag,
        tag,
        tag,
        tag,
        () => (time.now += roll % 500_000),
        () => (time.now -= roll % 500_000),
        () => dispatch(toggleClock(id)),
        () => dispatch(moveClockBy(id, (roll % 800) - 400)),
        () =>
            dispatch(
                record.match.period === 1
                    ? beginSecondHalf(id)
                    : returnToFirstHalf(id),
            ),
        () =>
            dispatch(
                record.match.status === 'finished'
                    ? resumeMatch(id)
                    : endMatch(id),
            ),
        () => dispatch(chooseKeeper(id, side, player?.id)),
        () => dispatch(changeMatch(id, 'undo', undone)),
        () => dispatch(changeMatch(id, 'redo', redone)),
        () => action && correct(action.id),
        () => action && correct(),
        () => action && dispatch(removeAction(id, action.id)),
        () => player && dispatch(retirePlayer(teamId, player.id)),
        () => dispatch(addShirtNumbers(teamId, [roll % 13])),
        () => {
            const own = pick(rosterOf(store.getState().data.squads[teamId]))
            return (
                own &&
                dispatch(
                    savePlayer(
                        teamId,
                        {
                            number: own.number,
                            position: 'PV',
                            name: pick(NAMES),
                        },
                        own.id,
                    ),
                )
            )
        },
        () =>
            dispatch(editTeam(teamId, { name: pick(NAMES), isArchived: true })),
    ]
}

it('brings back unchanged whatever the app can store', () =>
    fc.assert(
        fc.asyncProperty(
            fc.array(fc.tuple(fc.noBias(fc.nat()), fc.noBias(fc.nat())), {
                minLength: 20,
                maxLength: 90,
                size: 'max',
            }),
            fc.constantFrom('merge', 'replace'),
            async (rolls, way) => {
                const game = gameOf({ halfLengthSec: 600 })
                const { id } = game.record.match
                const device = await storeWith([game])
                const { store, storage } = device
                for (const [which, roll] of rolls) {
                    store.dispatch(tickClock(id))
                    const steps = stepsFor(device, id, roll)
                    await steps[which % steps.length]()
                }
                await device.settled()
                const { records, ...library } = await foundIn(storage.values)
                if (rolls.length % 10 === 0) {
                    await store.dispatch(provideSample())
                }

                const text = await exportedText(store)
                await store.dispatch(deleteAllData())
                expect(await importInto(store, way, text)).toMatch(
                    /^(Merged|Replaced)/,
                )
                const [{ match, actions }] = records
                expect(await foundIn(storage.values)).toEqual({
                    ...library,
                    records: [{ match, actions, undo: [], redo: [] }],
                })
            },
        ),
        { seed: 4, numRuns: 120 },
    ))
