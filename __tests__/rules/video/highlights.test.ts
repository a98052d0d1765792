import {
    FINISHED,
    addAction,
    changePlayer,
    idOf,
    lineUpsOf,
    stagedMatch,
} from '../../../fixtures/factories'
import { NO_FILTER, filteredActions } from '@handball/rules/video/video-filter'
import { clipsOf, linkableActions } from '@handball/rules/video/highlights'
import { linkAt, linkLines } from '@handball/wording/video/action-links'
import {
    linked,
    shortMatch,
    syncedActionsIn,
} from '../../../fixtures/video-matches'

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
        filteredActions(syncedActionsIn(staged), {
            ...NO_FILTER,
            ...filter,
        }).map(syncedAction => syncedAction.action.clockSec)
    expect(seconds({})).toEqual([300, 304, 600, 700, 800, 1860])
    expect(seconds({ teamId })).toEqual([300, 600, 700])
    expect(seconds({ teamId, playerId })).toEqual([300, 700, 800])
    expect(seconds({ types: ['goal', 'miss'] })).toEqual([300, 600, 700, 1860])
    expect(seconds({ teamId, playerId, types: ['save'] })).toEqual([800])
})

test("a team's 7-metre throws include the saved ones, and not the shoot-out", () => {
    const staged = linked(stagedMatch({ ...FINISHED, hasShootOut: true }))
    addAction(staged, 'home', 7, { type: 'sevenMeterGoal' })
    addAction(staged, 'away', 1, { type: 'save', originZone: '7m' })
    addAction(staged, 'away', 4, { type: 'sevenMeterMiss' })
    addAction(staged, 'home', 7, { type: 'goal', originZone: 'breakthrough' })
    addAction(staged, 'home', undefined, { type: 'timeout' })
    addAction(staged, 'away', 4, { type: 'redCard' })
    addAction(staged, 'away', 1, {
        type: 'shootOutSave',
        period: 3,
        clockSec: 3600,
        shooterId: idOf(staged, 'home', 9),
    })
    const teamId = staged.rosters.home.team.id
    const types = filter =>
        filteredActions(syncedActionsIn(staged), {
            ...NO_FILTER,
            ...filter,
        }).map(({ action }) => action.type)
    expect(types({ teamId, origins: ['7m'] })).toEqual([
        'sevenMeterGoal',
        'save',
    ])
    expect(types({ origins: ['breakthrough', 'shootOut'] })).toEqual([
        'goal',
        'shootOutSave',
    ])
    expect(types({ types: ['timeout', 'redCard'] })).toEqual([
        'timeout',
        'redCard',
    ])
    expect(types({ playerId: idOf(staged, 'home', 9) })).toEqual([
        'shootOutSave',
    ])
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
        ...NO_FILTER,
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
    expect(clips[0].actions).toHaveLength(2)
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
            linkableActions(syncedActionsIn(staged), Infinity),
        ),
    ).toEqual([
        '05:00 Goal · NOR #7 Ada Berg https://youtu.be/id?t=420',
        '05:04 Turnover · SUD #4 https://youtu.be/id?t=424',
        '10:00 Miss · NOR #9 https://youtu.be/id?t=720',
    ])
})
