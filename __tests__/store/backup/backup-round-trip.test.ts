import { BASE_TYPES } from '@handball/types/match/action-types'
import { SIDES } from '@handball/types/match/match'
import { ZONES } from '@handball/types/match/action'
import { activePlayers } from '@handball/rules/teams/roster'
import { answerOverride } from '@handball/store/tagging/log-tag'
import { chooseKeeper } from '@handball/store/tagging/choose-keeper'
import { clockText } from '@handball/utils/clock-text'
import { deleteAllData } from '@handball/store/backup/delete-all-data'
import { draftOf } from '@handball/rules/match/drafts'
import { editTeam } from '@handball/store/teams/edit-team'
import fc from 'fast-check'
import { periodAfter } from '@handball/rules/match/periods'
import { provideSample } from '@handball/store/match/provide-sample'
import { retirePlayer } from '@handball/store/teams/retire-player'
import { saveRosterPlayers } from '@handball/store/teams/save-roster-players'
import { stagedMatch } from '../../../fixtures/factories'
import { storeWith } from '../../../fixtures/test-store'
import { tickClock } from '@handball/store/tagging/tick-clock'
import { tieBreaksOf } from '@handball/rules/match/stages'
import { typeIntoLineUp } from '../../../fixtures/typed-setup'
import { undoOrRedo } from '@handball/store/match/undo-redo'
import { withType } from '@handball/rules/match/corrections'
import {
    answerOrigin,
    chooseActor,
    tagAction,
} from '@handball/store/tagging/tag-action'
import {
    beginExtraTime,
    beginNextPeriod,
    beginShootOut,
    endMatch,
    moveClockBy,
    resumeMatch,
    returnToPreviousPeriod,
    toggleClock,
} from '@handball/store/tagging/run-clock'
import {
    checkTypedTime,
    removeAction,
    saveCorrection,
} from '@handball/store/match/correct-action'
import { exportedText, foundIn, importInto } from '../../../fixtures/backups'
import { selectLineUps, selectMatchLog } from '@handball/store/selectors'

const NAMES = ['Łukasz', '김민지', '<b>&"\\', '\ufffd', '🤾', '\ud83e', 'a\0b']

/** Each is something that a user can do, chosen by `roll`. */
function stepsFor({ store, time }, id, roll) {
    const { dispatch } = store
    const matchLog = selectMatchLog(store.getState(), id)
    const rosters = selectLineUps(store.getState(), id)
    const pick = items => items[Math.floor(roll / 2) % items.length]
    const side = SIDES[roll % 2]
    const teamId = rosters[side].team.id
    const player = pick([...activePlayers(rosters[side]), undefined])
    const action = pick(matchLog.actions.filter(one => !one.deleted))
    const tag = () => {
        dispatch(chooseActor({ side, playerId: player?.id }))
        dispatch(tagAction(id, pick(BASE_TYPES)))
        dispatch(answerOverride(id, true))
        dispatch(answerOrigin(id, pick(ZONES)))
    }
    const correct = actionId => {
        const moment = dispatch(
            checkTypedTime(id, clockText(roll % 1300), action),
        )
        const draft = withType(
            draftOf(matchLog.match, action),
            pick(BASE_TYPES),
            { ...matchLog, original: action },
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
                matchLog.match.period === 1
                    ? beginNextPeriod(id)
                    : returnToPreviousPeriod(id),
            ),
        () =>
            periodAfter(matchLog.match, matchLog.match.period) &&
            dispatch(beginNextPeriod(id)),
        () =>
            tieBreaksOf(matchLog.match).extraTime &&
            dispatch(beginExtraTime(id, 300)),
        () =>
            tieBreaksOf(matchLog.match).shootOut && dispatch(beginShootOut(id)),
        () =>
            dispatch(
                matchLog.match.status === 'finished'
                    ? resumeMatch(id)
                    : endMatch(id),
            ),
        () => dispatch(chooseKeeper(id, side, player?.id)),
        () => dispatch(undoOrRedo(id, 'undo')),
        () => dispatch(undoOrRedo(id, 'redo')),
        () => action && correct(action.id),
        () => action && correct(),
        () => action && dispatch(removeAction(id, action.id)),
        () => player && dispatch(retirePlayer(teamId, player.id)),
        () =>
            dispatch(typeIntoLineUp({ matchId: id, side }, String(roll % 13))),
        () => {
            const own = pick(
                activePlayers(store.getState().data.rosters[teamId]),
            )
            return (
                own &&
                dispatch(
                    saveRosterPlayers(teamId, [
                        { ...own, position: 'PV', name: pick(NAMES) },
                    ]),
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
                const staged = stagedMatch({ halfLengthSec: 600 })
                const { id } = staged.matchLog.match
                const device = await storeWith([staged])
                const { store, storage } = device
                for (const [which, roll] of rolls) {
                    store.dispatch(tickClock(id))
                    const steps = stepsFor(device, id, roll)
                    await steps[which % steps.length]()
                }
                await device.settled()
                const { matchLogs, ...startupData } = await foundIn(
                    storage.values,
                )
                if (rolls.length % 10 === 0) {
                    await store.dispatch(provideSample())
                }

                const text = await exportedText(store)
                await store.dispatch(deleteAllData())
                expect(await importInto(store, way, text)).toMatch(
                    /^(Merged|Replaced)/,
                )
                const [{ match, actions }] = matchLogs
                expect(await foundIn(storage.values)).toEqual({
                    ...startupData,
                    matchLogs: [{ match, actions, undo: [], redo: [] }],
                })
            },
        ),
        { seed: 4, numRuns: 120 },
    ))
