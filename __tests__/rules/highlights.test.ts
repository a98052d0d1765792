import { cuesOf } from '@handball/rules/video-sync'
import { addAction, idOf } from '../../fixtures/factories'
import { clipsOf, filteredCues } from '@handball/rules/highlights'
import { linkAt, linkLines } from '@handball/rules/action-links'
import { linked, shortGame } from '../../fixtures/video-games'

const cuesIn = ({ record }) =>
    cuesOf(record.match, record.actions, record.videoLink)
const spans = clips => clips.map(clip => [clip.startSec, clip.endSec])

test('actions are filtered by team, player and type', () => {
    const game = linked(shortGame())
    addAction(game, 'home', 7, { type: 'sevenMeterGoal', clockSec: 700 })
    addAction(game, 'home', 7, { type: 'goal', clockSec: 710, deleted: true })
    const playerId = idOf(game, 'home', 7)
    addAction(game, 'away', 1, {
        type: 'save',
        clockSec: 800,
        shooterId: playerId,
    })
    const teamId = game.squads.home.team.id
    const seconds = filter =>
        filteredCues(cuesIn(game), { kinds: [], ...filter }).map(
            cue => cue.action.clockSec,
        )
    expect(seconds({})).toEqual([300, 304, 600, 700, 800, 1860])
    expect(seconds({ teamId })).toEqual([300, 600, 700])
    expect(seconds({ teamId, playerId })).toEqual([300, 700, 800])
    expect(seconds({ kinds: ['goal', 'miss'] })).toEqual([300, 600, 700, 1860])
    expect(seconds({ teamId, playerId, kinds: ['save'] })).toEqual([800])
})

test('a keeper has the shots faced', () => {
    const game = linked(shortGame())
    const playerId = idOf(game, 'away', 1)
    addAction(game, 'home', 7, {
        type: 'goal',
        clockSec: 700,
        goalkeeperId: playerId,
    })
    addAction(game, 'home', 7, {
        type: 'miss',
        clockSec: 710,
        goalkeeperId: playerId,
    })
    const faced = filteredCues(cuesIn(game), {
        playerId,
        kinds: ['goal', 'miss'],
    })
    expect(faced.map(cue => cue.action.clockSec)).toEqual(
        expect.arrayContaining([700, 710]),
    )
    expect(faced.map(cue => cue.action.clockSec)).not.toContain(1860)
})

test('overlapping clips are joined', () => {
    const clips = clipsOf(cuesIn(linked(shortGame())), Infinity)
    expect(spans(clips)).toEqual([
        [414, 427],
        [714, 723],
        [2754, 2763],
    ])
    expect(clips[0].actionIds).toHaveLength(2)
})

test('clips stay within the video', () => {
    const cues = cuesIn(linked(shortGame(), { offsetSec: -302 }))
    expect(spans(clipsOf(cues, 299))).toEqual([
        [0, 5],
        [292, 299],
    ])
})

test('a link has whole seconds, and none below zero', () => {
    expect(linkAt('id', 420.9)).toBe('https://youtu.be/id?t=420')
    expect(linkAt('id', -3)).toBe('https://youtu.be/id?t=0')
})

test('each synced action is one line, whatever its player is called', () => {
    const game = linked(shortGame(), { period2OffsetSec: undefined })
    game.squads.home.players.find(one => one.number === 7).name = 'Ada\nBerg'
    const { squads, record } = game
    expect(linkLines({ ...record, squads }, 'id', cuesIn(game))).toEqual([
        '05:00 Goal · NOR #7 Ada Berg https://youtu.be/id?t=420',
        '05:04 Turnover · SUD #4 https://youtu.be/id?t=424',
        '10:00 Miss · NOR #9 https://youtu.be/id?t=720',
    ])
})
