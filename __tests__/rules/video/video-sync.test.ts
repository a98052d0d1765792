import { filmed } from '../../../fixtures/filmed-match'
import { videoLinkSchema } from '@handball/types/video/video-link'
import { withSyncPoint } from '@handball/rules/video/sync-points'
import {
    ON_YOUTUBE,
    linked,
    shortMatch,
    videoSecsOf,
} from '../../../fixtures/video-matches'
import { THROW_OFF, addAction, stagedMatch } from '../../../fixtures/factories'
import {
    hasSync,
    withVideo,
    withoutVideo,
} from '@handball/rules/video/video-links'
import { misplacedKickOff, withKickOffs } from '@handball/rules/video/kick-offs'
import { undoneOrRedone, withChange } from '@handball/rules/match/undo'

/** "Sync here". Returns why it was refused, if it was. */
function sync({ matchLog }, at: number, videoSec: number) {
    const { value, problem } = withSyncPoint(
        matchLog,
        matchLog.videoLink,
        matchLog.actions[at],
        videoSec,
    )
    matchLog.videoLink = value ?? matchLog.videoLink
    return problem
}

test("an action is at its period's offset plus the time played", () => {
    expect(videoSecsOf(linked(shortMatch()))).toEqual([420, 424, 720, 2760])
})

test('a period with no kick-off mark has no times', () => {
    const staged = linked(shortMatch(), { period2OffsetSec: undefined })
    expect(videoSecsOf(staged)).toEqual([420, 424, 720, undefined])
    const link = withKickOffs(staged.matchLog.videoLink, { 2: 100 })
    expect(videoSecsOf(staged, link)).toEqual([
        undefined,
        undefined,
        undefined,
        160,
    ])
})

test('a period cannot start before an earlier one', () => {
    const { match } = stagedMatch({ periodCount: 3 }).matchLog
    expect(misplacedKickOff(match, { 1: 120, 3: 900 })).toBeUndefined()
    expect(misplacedKickOff(match, { 1: 120, 3: 60 })).toEqual({
        period: 3,
        problem:
            'The third period must start after the first period, which starts at 2:00.',
    })
})

test('extra time and a shoot-out have marks of their own', () => {
    const scene = filmed().start().wait(2400).next().kickOff().wait(2100)
    scene.extraTime(300).wait(60).kickOff().start().wait(100).pause().wait(40)
    scene.start().wait(50).tag().wait(200).next().kickOff().wait(30).tag()
    const thrown = { type: 'shootOutGoal' }
    scene.wait(400).shootOut().wait(90).kickOff().tag(thrown)
    scene.wait(41).tag(thrown).wait(37).tag(thrown).tagLater(thrown).finish()
    expect(scene.worstError()).toBe(0)
    expect(
        videoLinkSchema.parse(scene.staged.matchLog.videoLink),
    ).toMatchObject({
        offsetSec: 0,
        period2OffsetSec: 2400,
        laterOffsetsSec: { 3: 4560, 4: 4950, 5: 5470 },
    })
})

describe('"Sync here"', () => {
    test('moves that action and the rest of its period', () => {
        const staged = linked(shortMatch())
        sync(staged, 1, 500)
        expect(videoSecsOf(staged)).toEqual([420, 500, 796, 2760])
        sync(staged, 2, 900)
        sync(staged, 1, 450)
        expect(videoSecsOf(staged)).toEqual([420, 450, 900, 2760])
        expect(staged.matchLog.videoLink.syncPoints).toHaveLength(2)
    })

    test('leaves an earlier action of the same second alone', () => {
        const staged = linked(shortMatch())
        addAction(staged, 'home', 7, {
            type: 'sevenMeterGoal',
            clockSec: 600,
            createdAt: new Date(THROW_OFF + 640_000).toISOString(),
        })
        sync(staged, 4, 760)
        expect(videoSecsOf(staged)).toEqual([420, 424, 720, 760, 2760])
    })

    test.each([-40, 40])(
        'holds when the time is edited by %i s, also with no action id',
        bySec => {
            const staged = linked(shortMatch())
            sync(staged, 2, 750)
            staged.matchLog.actions[2].clockSec += bySec
            expect(videoSecsOf(staged)).toEqual([420, 424, 750, 2760])
            delete staged.matchLog.videoLink.syncPoints[0].actionId
            expect(videoSecsOf(staged)).toEqual([420, 424, 750, 2760])
        },
    )

    test('is refused while the video is in another period', () => {
        const staged = linked(shortMatch())
        expect(sync(staged, 3, 1000)).toMatch(
            /before the kick-off of the second half/,
        )
        expect(sync(staged, 2, 2800)).toMatch(
            /past the kick-off of the second half/,
        )
        staged.matchLog.videoLink.period2OffsetSec = undefined
        expect(sync(staged, 3, 1000)).toMatch(/still in the first half/)
        expect(sync(staged, 3, 2500)).toBeUndefined()
        expect(videoSecsOf(staged)).toEqual([420, 424, 720, 2500])
    })
})

describe('actions tagged from the recording', () => {
    function tagged() {
        const staged = shortMatch()
        staged.matchLog = withVideo(staged.matchLog, ON_YOUTUBE, false)
        const videoSecs = [350.5, 356, 800, 2500]
        staged.matchLog.actions.forEach(
            (one, at) => (one.videoSec = videoSecs[at]),
        )
        return staged
    }

    test('need no marks, and place an added action from the nearest', () => {
        const staged = tagged()
        for (const clockSec of [100, 320, 590]) {
            addAction(staged, 'home', 7, { type: 'foul', clockSec })
        }
        expect(videoSecsOf(staged)).toEqual([
            150.5, 350.5, 356, 372, 790, 800, 2500,
        ])
    })

    test('are corrected one at a time', () => {
        const staged = tagged()
        addAction(staged, 'home', 7, { type: 'foul', clockSec: 320 })
        sync(staged, 1, 354)
        expect(videoSecsOf(staged)).toEqual([350.5, 354, 370, 800, 2500])
    })

    test('lose their times with the recording, and undo brings none back', () => {
        const staged = tagged()
        const versions = [{ ...staged.matchLog.actions[0], clockSec: 290 }]
        const edited = withChange(
            staged.matchLog,
            { op: 'edit', index: 0, versions },
            THROW_OFF,
        )
        const firstSecIn = matchLog =>
            videoSecsOf({
                ...staged,
                matchLog: undoneOrRedone(matchLog, 'undo', THROW_OFF),
            })[0]
        expect(hasSync(edited)).toBe(true)
        expect(firstSecIn(withVideo(edited, ON_YOUTUBE, true))).toBe(350.5)
        expect(firstSecIn(withVideo(edited, ON_YOUTUBE, false))).toBeUndefined()
        expect(
            firstSecIn(withVideo(withoutVideo(edited), ON_YOUTUBE, true)),
        ).toBeUndefined()
    })
})
