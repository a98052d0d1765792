import { bySide } from '@handball/rules/match/sides'
import { changeMatch } from '@handball/store/match/change-match'
import { chooseKeeper } from '@handball/store/tagging/choose-keeper'
import { draftOf } from '@handball/rules/match/drafts'
import { editLineUpPlayer } from '@handball/store/teams/edit-line-up-player'
import { editMatchDetails } from '@handball/store/match/edit-match-details'
import fc from 'fast-check'
import { inMatchOrder } from '@handball/rules/match/moments'
import { openMatch } from '@handball/store/match/open-match'
import { periodsOf } from '@handball/rules/match/periods'
import { saveRosterPlayers } from '@handball/store/teams/save-roster-players'
import { scoreOf } from '@handball/rules/match/actions'
import { selectInGoal } from '@handball/store/tagging/live-selectors'
import { sidelineOn } from '../../../fixtures/sideline'
import { storedMatches } from '../../../fixtures/stored-matches'
import { typeIntoLineUp } from '../../../fixtures/typed-setup'
import { undoOrRedo } from '@handball/store/match/undo-redo'
import { wholeLineUp } from '@handball/rules/match/line-ups'
import { withEveryVersion } from '@handball/rules/match/undo'
import {
    OLDER_FILES,
    backupOf,
    exportedText,
    importInto,
    noticeOf,
} from '../../../fixtures/backups'
import {
    THROW_OFF,
    addAction,
    idOf,
    rosterWith,
    stagedMatch,
    twoRosters,
} from '../../../fixtures/factories'
import {
    beginExtraTime,
    beginNextPeriod,
    beginShootOut,
    endMatch,
    putClockAt,
    resumeMatch,
    returnToPreviousPeriod,
    toggleClock,
} from '@handball/store/tagging/run-clock'
import {
    linkVideo,
    saveSync,
    unlinkVideo,
} from '@handball/store/video/link-video'
import { onlyActive, wearerOf } from '@handball/rules/teams/roster'
import { playAtRandom, rollsOf } from '../../../fixtures/random-use'
import {
    removeAction,
    saveCorrection,
} from '@handball/store/match/correct-action'

/** A phone that has this match open, tagged by shirt numbers. */
async function phoneWith(staged, time) {
    const phone = await sidelineOn(await storedMatches([staged]), staged, time)
    const { dispatch, matchId, matchLog, store } = phone
    const place = { matchId, side: 'home' }
    const later = operation => {
        phone.wait(10_000)
        return dispatch(operation)
    }
    const counting = () => inMatchOrder(matchLog().actions)
    const roster = () =>
        phone.getState().data.rosters[staged.rosters.home.team.id]
    const numberOf = playerId =>
        Object.values(matchLog().match.lineUps)
            .flat()
            .find(({ id }) => id === playerId)?.number
    const change = edit => later(changeMatch(matchId, 'the test', edit))
    return {
        ...phone,
        counting,
        roster,
        change,
        match: () => matchLog().match,
        do: (operation, ...values) => later(operation(matchId, ...values)),
        goal(side, number) {
            phone.wait(10_000)
            const players = matchLog().match.lineUps[side]
            phone.tap(side, wearerOf({ players }, number).id, 'goal', 'C9')
        },
        correct(at, fields) {
            const action = counting()[at]
            const draft = { ...draftOf(matchLog().match, action), ...fields }
            return later(saveCorrection(matchId, draft, action.id))
        },
        setDetails: fields =>
            later(
                editMatchDetails(matchId, {
                    periodCount: 2,
                    ...matchLog().match,
                    ...fields,
                }),
            ),
        addPlayer: number => later(typeIntoLineUp(place, String(number))),
        setPlayer(number, fields) {
            const was = wearerOf(
                { players: matchLog().match.lineUps.home },
                number,
            )
            return later(editLineUpPlayer(place, was, { ...was, ...fields }))
        },
        scorers: () => counting().map(({ playerId }) => numberOf(playerId)),
        inGoal(side) {
            phone.wait(0)
            return numberOf(
                selectInGoal(phone.getState(), matchId, side).playerId,
            )
        },
        file: () => exportedText(store),
        async merge(text) {
            const notice = await importInto(store, 'merge', await text)
            await dispatch(openMatch(matchId))
            return notice
        },
    }
}

async function twoPhones(match = {}) {
    const staged = stagedMatch(match, twoRosters([1, 4, 7, 9, 12]))
    const time = { now: THROW_OFF }
    return [
        await phoneWith(staged, time),
        await phoneWith(staged, time),
        staged,
    ]
}

/** Each merges the other's file. */
async function exchanged(one, other) {
    const [fromOne, fromOther] = [await one.file(), await other.file()]
    expect(await one.merge(fromOther)).toMatch(/^(Merged|Nothing was new)/)
    expect(await other.merge(fromOne)).toMatch(/^(Merged|Nothing was new)/)
    return [one, other]
}

const NOTHING = 'Nothing was new, so the merge added nothing.'
const FULL_TIME = { status: 'paused', period: 2, clockSec: 3600 }
const stream = name => ({
    kind: 'stream',
    uri: `https://example.org/${name}.mp4`,
})

describe('an earlier export of the same phone', () => {
    it('does not bring back a goal that was undone and logged for another player', async () => {
        const [phone] = await twoPhones()
        phone.do(toggleClock)
        phone.goal('home', 7)
        const early = await phone.file()
        phone.do(undoOrRedo, 'undo')
        phone.goal('home', 9)
        await phone.do(endMatch)

        expect(await phone.merge(early)).toBe(NOTHING)
        expect(phone.scorers()).toEqual([9])
        expect(phone.match().status).toBe('finished')
    })

    it.each([[[]], [[resumeMatch, endMatch]]])(
        'does not do so either where version 1 kept no trace of it (%#)',
        async since => {
            const clockLog = [
                { at: THROW_OFF, period: 1, clockMs: 0, running: false },
            ]
            const staged = stagedMatch({ status: 'paused', clockLog })
            addAction(staged, 'home', 7, { type: 'goal' })
            const early = OLDER_FILES['version 1'](
                JSON.stringify(backupOf([staged])),
            )
            staged.matchLog.actions = []
            addAction(staged, 'home', 9, { type: 'goal', clockSec: 5 })
            Object.assign(staged.matchLog.match, {
                status: 'finished',
                finishedAt: '2027-01-09T19:00:00.000Z',
            })
            const phone = await phoneWith(staged, { now: THROW_OFF })
            for (const operation of since) {
                await phone.do(operation)
            }
            await phone.merge(early)
            expect(phone.scorers()).toEqual([9])
        },
    )

    it('takes back no redo, reopening, name or unlinking, even after the time was set back', async () => {
        const [phone] = await twoPhones()
        phone.goal('home', 7)
        await phone.correct(0, { origin: 'LW' })
        phone.do(undoOrRedo, 'undo')
        phone.do(undoOrRedo, 'undo')
        await phone.setPlayer(7, { name: 'Ana' })
        await phone.do(linkVideo, stream('a'))
        await phone.do(endMatch)
        const early = await phone.file()

        phone.time.now -= 3_600_000
        await phone.do(resumeMatch)
        phone.do(undoOrRedo, 'redo')
        phone.do(undoOrRedo, 'redo')
        await phone.setPlayer(7, { name: 'Anna' })
        await phone.do(unlinkVideo)
        expect(await phone.merge(early)).toBe(NOTHING)
        expect(phone.counting()).toMatchObject([{ originZone: 'LW' }])
    })

    it('does not bring back extra time that was taken back', async () => {
        const [phone, other, staged] = await twoPhones(FULL_TIME)
        await phone.do(beginExtraTime, 300)
        phone.do(chooseKeeper, 'away', idOf(staged, 'away', 12))
        phone.goal('home', 7)
        await other.merge(phone.file())
        await phone.do(returnToPreviousPeriod)
        for (const one of await exchanged(phone, other)) {
            expect(periodsOf(one.match())).toHaveLength(2)
            expect([one.scorers(), one.inGoal('away')]).toEqual([[], 1])
        }
    })
})

describe.each([['today', text => text], ...Object.entries(OLDER_FILES)])(
    'a file with the fields of %s',
    (_, reduced) => {
        it('brings back a set-up match that a second phone named, tagged and finished', async () => {
            const [first, second, staged] = await twoPhones()
            await second.setPlayer(7, { name: 'Anna' })
            second.do(toggleClock)
            second.goal('home', 7)
            second.do(chooseKeeper, 'away', idOf(staged, 'away', 12))
            second.goal('home', 7)
            second.goal('away', 4)
            second.goal('home', 7)
            await second.correct(3, { playerId: idOf(staged, 'home', 9) })
            await second.do(endMatch)

            expect(await first.merge(reduced(await second.file()))).toBe(
                'Merged: added 4 actions; updated 1 team and 1 match.',
            )
            expect(
                first.getState().data.listings[first.matchId].isFinished,
            ).toBe(true)
            expect(scoreOf(first.match(), first.counting())).toEqual({
                home: 3,
                away: 1,
            })
            expect(first.scorers()).toEqual([7, 7, 4, 9])
            expect(first.inGoal('away')).toBe(12)
            expect(wearerOf(first.roster(), 7).name).toBe('Anna')
            expect(
                wearerOf({ players: first.match().lineUps.home }, 7).name,
            ).toBe('Anna')
        })

        it('changes nothing on the phone that went on from it', async () => {
            const [phone, , staged] = await twoPhones()
            phone.do(toggleClock)
            phone.goal('home', 7)
            phone.do(chooseKeeper, 'away', idOf(staged, 'away', 12))
            phone.goal('home', 7)
            const midway = await phone.file()
            await phone.do(endMatch)
            await phone.dispatch(
                saveRosterPlayers(
                    phone.roster().team.id,
                    wholeLineUp(rosterWith([44])),
                ),
            )
            const finished = await phone.file()
            await phone.correct(0, { playerId: idOf(staged, 'home', 9) })
            phone.do(removeAction, phone.counting()[1].id)
            await phone.setPlayer(7, { name: 'Anna', number: 8 })

            expect(await phone.merge(reduced(midway))).toBe(NOTHING)
            expect(await phone.merge(reduced(finished))).toBe(NOTHING)
        })
    },
)

describe('two phones that both worked on a match', () => {
    it('keep a correction, a finish, and each field of a player and of the details', async () => {
        const [one, other, staged] = await twoPhones()
        one.do(toggleClock)
        one.goal('home', 7)
        await other.merge(one.file())
        await other.setPlayer(7, { name: 'Anna' })
        await other.setDetails({ competition: 'Cup' })
        await other.do(endMatch)
        one.do(toggleClock)
        await one.correct(0, { playerId: idOf(staged, 'home', 9) })
        await one.setPlayer(7, { number: 8, name: '#8' })
        await one.setDetails({ date: '2027-01-08' })

        for (const phone of await exchanged(one, other)) {
            expect(phone.scorers()).toEqual([9])
            expect(phone.match()).toMatchObject({
                status: 'finished',
                competition: 'Cup',
                date: '2027-01-08',
            })
            for (const players of [
                phone.roster().players,
                phone.match().lineUps.home,
            ]) {
                expect(wearerOf({ players }, 8).name).toBe('Anna')
            }
        }
    })

    it('keep the later of two corrections, and a deletion over a later correction', async () => {
        const [one, other, staged] = await twoPhones()
        one.goal('home', 7)
        one.goal('home', 7)
        await other.merge(one.file())
        await one.correct(0, { playerId: idOf(staged, 'home', 4) })
        one.do(removeAction, one.counting()[1].id)
        await other.correct(0, { playerId: idOf(staged, 'home', 9) })
        await other.correct(1, { origin: 'LW' })
        for (const phone of await exchanged(one, other)) {
            expect(phone.scorers()).toEqual([9])
        }
    })

    it('keep the clock that was used last, not one that ran out in a pocket', async () => {
        const [one, other] = await twoPhones()
        one.do(toggleClock)
        await other.merge(one.file())
        other.wait(40 * 60_000)
        other.do(toggleClock)
        await one.setDetails({ competition: 'Cup' })
        for (const phone of await exchanged(one, other)) {
            expect(phone.match()).toMatchObject({ period: 2, status: 'live' })
        }
    })

    it('join play under other sides and shorter halves', async () => {
        const [one, other] = await twoPhones()
        await one.do(beginNextPeriod)
        one.goal('home', 7)
        await other.setDetails({
            homeTeamId: other.match().awayTeamId,
            halfLengthSec: 1500,
        })
        for (const phone of await exchanged(one, other)) {
            expect(scoreOf(phone.match(), phone.counting())).toEqual({
                home: 0,
                away: 1,
            })
            expect(phone.counting()).toMatchObject([
                { period: 2, clockSec: 1510 },
            ])
            expect(phone.match()).toMatchObject({
                halfLengthSec: 1500,
                clockSec: 1500,
            })
        }
    })

    it('keep the longer halves if an action needs them', async () => {
        const [one, other] = await twoPhones()
        await one.do(putClockAt, 1700)
        one.goal('home', 7)
        await other.setDetails({ halfLengthSec: 1500 })
        for (const phone of await exchanged(one, other)) {
            expect(phone.counting()).toMatchObject([{ clockSec: 1700 }])
        }
    })

    it('keep the extra time of one and the shoot-out of the other', async () => {
        const [one, other] = await twoPhones(FULL_TIME)
        await one.do(beginExtraTime, 300)
        one.goal('home', 7)
        await other.do(beginShootOut)
        other.goal('away', 9)
        await other.do(endMatch)
        for (const phone of await exchanged(one, other)) {
            expect(phone.counting()).toMatchObject([
                { type: 'goal', period: 3 },
                { type: 'shootOutGoal', period: 5 },
            ])
            expect(phone.match()).toMatchObject({
                status: 'finished',
                period: 5,
            })
        }
    })

    it('keep the keeper changes of both, and both players who were given one number', async () => {
        const [one, other, staged] = await twoPhones()
        one.do(chooseKeeper, 'home', idOf(staged, 'home', 12))
        other.do(chooseKeeper, 'away', idOf(staged, 'away', 12))
        for (const phone of [one, other]) {
            await phone.addPlayer(23)
            phone.goal('home', 23)
        }
        for (const phone of await exchanged(one, other)) {
            expect([phone.inGoal('home'), phone.inGoal('away')]).toEqual([
                12, 12,
            ])
            expect(phone.scorers()).toEqual([23, 23])
            expect(onlyActive(phone.roster())).toHaveLength(6)
        }
    })

    it('undo their own steps, but for those that the merge overtook', async () => {
        const [one, other] = await twoPhones()
        other.goal('away', 4)
        one.goal('home', 7)
        one.goal('home', 9)
        await other.merge(one.file())
        other.do(removeAction, other.counting()[2].id)
        await one.merge(other.file())
        expect(one.scorers()).toEqual([4, 7])
        one.do(undoOrRedo, 'undo')
        expect(one.scorers()).toEqual([4])
        expect(one.matchLog().undo).toEqual([])
    })

    it('take the later video, without the times of the other recording', async () => {
        const [one, other] = await twoPhones()
        await one.do(linkVideo, stream('a'))
        one.goal('home', 7)
        await one.change(matchLog =>
            withEveryVersion(matchLog, action => ({ ...action, videoSec: 90 })),
        )
        await other.do(linkVideo, stream('b'))
        for (const phone of await exchanged(one, other)) {
            expect(phone.matchLog().videoLink).toMatchObject(stream('b'))
            expect(phone.counting()[0].videoSec).toBeUndefined()
        }
    })

    it('keep their own copy of a video file, with the later sync', async () => {
        const [one, other] = await twoPhones()
        const copy = uri => ({ kind: 'local', uri, fileName: 'final.mp4' })
        await one.do(linkVideo, copy('content://one'))
        await other.do(linkVideo, copy('content://other'))
        await other.do(() =>
            saveSync({
                value: { ...other.matchLog().videoLink, offsetSec: 42 },
            }),
        )
        await one.merge(other.file())
        expect(one.matchLog().videoLink).toMatchObject({
            uri: 'content://one',
            offsetSec: 42,
        })
    })
})

/** All that the figures are worked out from. */
function basisOf(phone) {
    const { match } = phone.matchLog()
    const byId = entries =>
        Object.fromEntries(entries.map(one => [one.id, one]))
    return {
        ...match,
        ...byId(phone.counting()),
        periodCount: periodsOf(match).length,
        extraHalfLengthsSec: match.extraHalfLengthsSec ?? [],
        keeperChanges: new Set(match.keeperChanges.map(one => one.createdAt)),
        lineUps: bySide(side =>
            byId(
                match.lineUps[side].map(one => ({ ...one, active: undefined })),
            ),
        ),
    }
}

it('gives two phones the same match after any work, once and for all, in a file that imports', () =>
    fc.assert(
        fc.asyncProperty(
            fc.array(fc.tuple(rollsOf(0, 25), rollsOf(0, 25)), {
                minLength: 3,
                maxLength: 3,
            }),
            async rounds => {
                const staged = stagedMatch({ halfLengthSec: 600 })
                const one = await phoneWith(staged, { now: THROW_OFF })
                const other = await phoneWith(staged, {
                    now: THROW_OFF + 20_500,
                })
                for (const [rolls, otherRolls] of rounds) {
                    await playAtRandom(one, one.matchId, rolls)
                    await playAtRandom(other, one.matchId, otherRolls)
                    const files = [await one.file(), await other.file()]
                    await exchanged(one, other)
                    expect(basisOf(one)).toEqual(basisOf(other))

                    const merged = await one.file()
                    expect(noticeOf(one.store)).not.toContain('Left out')
                    for (const file of [...files, merged]) {
                        expect(await one.merge(file)).toBe(NOTHING)
                    }
                }
            },
        ),
        {
            seed: 25,
            numRuns: 30,
            endOnFailure: true,
        },
    ))
