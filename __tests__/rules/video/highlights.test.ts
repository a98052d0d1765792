import { syncedActionsOf } from '@handball/rules/video/video-sync'
import {
    addAction,
    changePlayer,
    idOf,
    lineUpsOf,
} from '../../../fixtures/factories'
import { clipsOf, filteredActions } from '@handball/rules/video/highlights'
import { linkAt, linkLines } from '@handball/wording/video/action-links'
import { linked, shortMatch } from '../../../fixtures/video-matches'

const syncedActionsIn = ({ matchLog }) =>
    syncedActionsOf(matchLog.match, matchLog.actions, matchLog.videoLink)
const spans = clips => clips.map(clip => [clip.startSec, clip.endSec])

test('actions are filtered by team, player and type', () => {
    const staged = linked(shortMatch())
    addAction(staged, 'home', 7, { type: 'sevenMeterGoal', clockSec: 700 })
    addAction(staged, 'home', 7, { type: 'goal', clockSec: 710, deleted: true })
    const playerId = idOf(staged, 'home', 7)
    addAction(staged, 'away', 1, {
        type: 'save',
        clockSec: 800,
        shooterId: playerId,
    })
    const teamId = staged.rosters.home.team.id
    const seconds = filter =>
        filteredActions(syncedActionsIn(staged), { types: [], ...filter }).map(
            syncedAction => syncedAction.action.clockSec,
        )
    expect(seconds({})).toEqual([300, 304, 600, 700, 800, 1860])
    expect(seconds({ teamId })).toEqual([300, 600, 700])
    expect(seconds({ teamId, playerId })).toEqual([300, 700, 800])
    expect(seconds({ types: ['goal', 'miss'] })).toEqual([300, 600, 700, 1860])
    expect(seconds({ teamId, playerId, types: ['save'] })).toEqual([800])
})

test('a keeper has the shots faced', () => {
    const staged = linked(shortMatch())
    const playerId = idOf(staged, 'away', 1)
    addAction(staged, 'home', 7, {
        type: 'goal',
        clockSec: 700,
        goalkeeperId: playerId,
    })
    addAction(staged, 'home', 7, {
        type: 'miss',
        clockSec: 710,
        goalkeeperId: playerId,
    })
    const faced = filteredActions(syncedActionsIn(staged), {
        playerId,
        types: ['goal', 'miss'],
    })
    expect(faced.map(syncedAction => syncedAction.action.clockSec)).toEqual(
        expect.arrayContaining([700, 710]),
    )
    expect(
        faced.map(syncedAction => syncedAction.action.clockSec),
    ).not.toContain(1860)
})

test('overlapping clips are joined', () => {
    const clips = clipsOf(syncedActionsIn(linked(shortMatch())), Infinity)
    expect(spans(clips)).toEqual([
        [414, 427],
        [714, 723],
        [2754, 2763],
    ])
    expect(clips[0].actionIds).toHaveLength(2)
})

test('clips stay within the video', () => {
    const syncedActions = syncedActionsIn(
        linked(shortMatch(), { offsetSec: -302 }),
    )
    expect(spans(clipsOf(syncedActions, 299))).toEqual([
        [0, 5],
        [292, 299],
    ])
})

test('a link has whole seconds, and none below zero', () => {
    expect(linkAt('id', 420.9)).toBe('https://youtu.be/id?t=420')
    expect(linkAt('id', -3)).toBe('https://youtu.be/id?t=0')
})

test('each synced action is one line, whatever its player is called', () => {
    const staged = linked(shortMatch(), { period2OffsetSec: undefined })
    changePlayer(staged, 'home', 7, { name: 'Ada\nBerg' })
    expect(
        linkLines(
            { ...staged.matchLog, lineUps: lineUpsOf(staged) },
            'id',
            syncedActionsIn(staged),
        ),
    ).toEqual([
        '05:00 Goal · NOR #7 Ada Berg https://youtu.be/id?t=420',
        '05:04 Turnover · SUD #4 https://youtu.be/id?t=424',
        '10:00 Miss · NOR #9 https://youtu.be/id?t=720',
    ])
})
