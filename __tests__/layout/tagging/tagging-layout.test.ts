import { SIDES } from '@handball/types/match/match'
import { ZONES } from '@handball/types/match/action'
import fc from 'fast-check'
import { taggingLayout } from '@handball/layout/tagging/tagging-layout'
import { tilePlaces, tileRects } from '@handball/layout/tagging/tile-grid'

const RUNS = { seed: 11, numRuns: 400 }
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 }
const FULL = { home: 16, away: 16 }
const ROUNDING = 0.001

const between = (min, max) => fc.integer({ min, max })
const names = fc.constantFrom('bench', 'live')
const lineUps = fc.record({ home: between(0, 16), away: between(0, 16) })

/** From 320×568 to 1024×1366, both ways up, with the bars and notches that go with each. */
const rooms = fc
    .tuple(
        fc.oneof(between(320, 430), between(320, 1024)),
        fc.oneof(between(568, 940), between(568, 1366)),
        fc.boolean(),
        between(0, 59),
        between(0, 48),
    )
    .filter(([short, long]) => long >= short * 1.3)
    .map(([short, long, upright, notch, bar]) =>
        upright
            ? {
                  width: short,
                  height: long,
                  insets: { ...NO_INSETS, top: notch, bottom: bar },
              }
            : {
                  width: long,
                  height: short,
                  insets: {
                      top: Math.min(notch, 24),
                      right: bar,
                      bottom: Math.min(bar, 21),
                      left: long >= 640 ? notch : 0,
                  },
              },
    )

function tilesOf(layout, side, count) {
    const grid = layout.tiles[side]
    return tileRects(grid, count).map(tile => ({
        ...tile,
        left: tile.left + grid.area.left,
        top: tile.top + grid.area.top,
    }))
}

/** What a thumb works, at rest and while the court shows. */
function controlsOf(layout, players) {
    const { miss, goal, save } = layout.actions
    const always = [
        ...SIDES.flatMap(side => [
            ...tilesOf(layout, side, players[side]),
            ...Object.values(layout.teamButtons[side]),
        ]),
        layout.undo,
        layout.clockButton,
        layout.redo,
    ]
    return [
        [...always, ...Object.values(layout.actions)],
        [...always, miss, goal, save, ...ZONES.map(zone => layout.zones[zone])],
    ]
}

const otherTargets = ({ back, scores, clock, menu, recent, layoutButton }) =>
    [back, scores.home, clock, scores.away, menu, recent, layoutButton].filter(
        Boolean,
    )

const smallest = rects =>
    Math.min(...rects.flatMap(rect => [rect.width, rect.height]))

const shared = (one, other, start, length) =>
    Math.min(one[start] + one[length], other[start] + other[length]) -
    Math.max(one[start], other[start])

const safeOf = ({ width, height, insets }) => ({
    left: insets.left,
    top: insets.top,
    width: width - insets.left - insets.right,
    height: height - insets.top - insets.bottom,
})

/** The parts that overlap another or leave the safe area. */
function misplaced(layout, room, players) {
    const safe = safeOf(room)
    return controlsOf(layout, players).flatMap(controls =>
        [
            ...controls,
            ...otherTargets(layout),
            layout.status,
            layout.strips.home,
            layout.strips.away,
        ].filter(
            (part, at, parts) =>
                shared(part, safe, 'left', 'width') < part.width - ROUNDING ||
                shared(part, safe, 'top', 'height') < part.height - ROUNDING ||
                parts
                    .slice(0, at)
                    .some(
                        other =>
                            shared(part, other, 'left', 'width') > ROUNDING &&
                            shared(part, other, 'top', 'height') > ROUNDING,
                    ),
        ),
    )
}

const forAnyScreen = check =>
    fc.assert(
        fc.property(names, rooms, lineUps, (name, room, players) => {
            check({
                name,
                room,
                players,
                layout: taggingLayout(name, room, tilePlaces(players)),
            })
        }),
        RUNS,
    )

describe('on any screen', () => {
    test('every part is there, and none overlaps another or leaves the safe area', () =>
        forAnyScreen(({ layout, room, players }) => {
            expect(otherTargets(layout)).toHaveLength(7)
            expect(misplaced(layout, room, players)).toEqual([])
        }))

    test('targets are 40 dp wherever the room allows, and never under 34', () =>
        forAnyScreen(({ layout, room, players }) => {
            const { width, height } = safeOf(room)
            // Fourteen targets abreast and eight rows, or eight abreast and thirteen rows.
            const allows =
                width > height ? width >= 560 && height >= 320 : height >= 520
            const targets = [
                ...controlsOf(layout, players).flat(),
                ...otherTargets(layout),
            ]
            expect(smallest(targets)).toBeGreaterThanOrEqual(allows ? 40 : 34)
        }))

    test('upright, Bench has its controls in the lower two-thirds wherever nine rows of 40 dp fit there', () =>
        forAnyScreen(({ name, layout, room, players }) => {
            const third = Math.ceil(room.height / 3)
            fc.pre(
                name === 'bench' &&
                    room.height > room.width &&
                    room.height - third - room.insets.bottom >= 360,
            )
            const tops = controlsOf(layout, players)
                .flat()
                .map(rect => rect.top)
            expect(Math.min(...tops)).toBeGreaterThanOrEqual(third)
        }))

    test('the rows of both line-ups line up', () =>
        forAnyScreen(({ layout }) => {
            const [[home], [away]] = SIDES.map(side => tilesOf(layout, side, 1))
            expect([away.top, away.height]).toEqual([home.top, home.height])
        }))

    test('the next number moves nothing, and no number of them moves a team’s buttons', () =>
        forAnyScreen(({ name, layout, room, players }) => {
            const after = more =>
                taggingLayout(name, room, tilePlaces(more, tilePlaces(players)))
            expect(
                after({
                    home: Math.min(players.home + 1, 16),
                    away: Math.min(players.away + 1, 16),
                }),
            ).toEqual(layout)
            expect(after({ home: 30, away: 16 }).teamButtons).toEqual(
                layout.teamButtons,
            )
        }))

    test('numbers added one by one up to sixteen all stay in view', () =>
        forAnyScreen(({ name, room, players }) => {
            let places = tilePlaces(players)
            for (let away = players.away; away <= 16; away++) {
                places = tilePlaces({ ...players, away }, places)
                const { columns, rows } = taggingLayout(name, room, places)
                    .tiles.away
                expect(columns * rows).toBeGreaterThanOrEqual(away)
            }
        }))

    test('an opponent with no numbers gives its room to the other team', () =>
        forAnyScreen(({ name, room }) => {
            const [alone, matched] = [0, 16].map(away => {
                const [tile] = tilesOf(
                    taggingLayout(name, room, tilePlaces({ home: 16, away })),
                    'home',
                    16,
                )
                return tile.width * tile.height
            })
            expect(alone).toBeGreaterThan(matched * 1.2)
        }))
})

describe.each(['bench', 'live'])('%s with sixteen a side', name => {
    test.each([
        [360, 640, 44, 0],
        [844, 390, 44, 0],
        [390, 844, 48, 0],
        [1180, 820, 64, 0],
        // Below and beside a video.
        [390, 560, 44, 284],
        [600, 820, 44, 0],
        [480, 390, 38, 0],
        [360, 400, 35, 240],
    ])('at %i×%i has targets of %i dp', (width, height, least, windowAbove) => {
        const room = { width, height, insets: NO_INSETS, windowAbove }
        const layout = taggingLayout(name, room, FULL)
        expect(misplaced(layout, room, FULL)).toEqual([])
        expect(
            smallest(controlsOf(layout, FULL).flat()),
        ).toBeGreaterThanOrEqual(least)
    })
})

test('a line-up that does not fit keeps its tiles large and shows half a row, and the other stays whole', () => {
    const layout = taggingLayout(
        'bench',
        { width: 360, height: 640, insets: NO_INSETS },
        tilePlaces({ home: 40, away: 16 }),
    )
    const { home, away } = layout.tiles
    const tiles = tileRects(home, 40)
    expect(smallest(tiles)).toBeGreaterThanOrEqual(44)
    expect((home.area.height / tiles[0].height) % 1).toBeCloseTo(0.5)
    expect(away.columns * away.rows).toBe(16)
})
