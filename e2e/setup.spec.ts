import { Side } from '@handball/types/match/match'
import { Driver, SIZES } from './driver'
import { expect, test } from './fixture'

const FOURTEEN = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14]
const OPPONENTS = [1, 3, 5, 8, 16, 21, 77]

const listOf = (numbers: number[]) =>
    numbers
        .map(number => `${number}\tPlayer ${String.fromCharCode(64 + number)}`)
        .join('\r\n')

test.use({ viewport: SIZES.smallPhone })

/** Touches the field, as a person must, and types or pastes. */
async function enter(app: Driver, testId: string, text: string) {
    await app.tap(testId)
    await expect(app.byId(testId)).toBeFocused()
    await app.page.keyboard.insertText(text)
}

async function touchesOf(app: Driver, work: () => Promise<void>) {
    const counter = await app.page.evaluateHandle(() => {
        const seen = { touches: 0 }
        addEventListener('touchstart', () => seen.touches++, true)
        return seen
    })
    await work()
    await app.byId('clock').waitFor()
    return counter.evaluate(seen => seen.touches)
}

async function tiles(app: Driver, side: Side) {
    await app.byId('clock').waitFor()
    return app
        .byId(new RegExp(`^player-${side}-\\d+$`))
        .evaluateAll(all =>
            all.map(tile => Number(tile.dataset.testid?.split('-')[2])),
        )
}

async function setUp(app: Driver, fields: Record<string, string>) {
    await app.start()
    await app.tap('home-new-match')
    for (const [field, text] of Object.entries(fields)) {
        await app.byId(`setup-${field}`).fill(text)
    }
    await app.tap('setup-start')
    return [await tiles(app, 'home'), await tiles(app, 'away')]
}

test('the first match takes 6 touches, and next week’s, with 14 of 22 and one change, 6', async ({
    app,
}) => {
    const enterOpponent = async (name: string) => {
        await enter(app, 'setup-away-name', name)
        await enter(app, 'setup-away-numbers', OPPONENTS.join(' '))
    }
    await app.start()
    const first = await touchesOf(app, async () => {
        await app.tap('home-new-match')
        await enter(app, 'setup-home-name', 'HC Nordstadt')
        await enter(app, 'setup-home-numbers', listOf(FOURTEEN))
        await enterOpponent('TV Sudheim')
        await app.tap('setup-start')
    })
    expect(first).toBe(6)
    expect(await tiles(app, 'home')).toEqual(FOURTEEN)
    await expect(app.byId('player-home-7')).toHaveAccessibleName(/Player G/)

    await app.start()
    await app.tap('home-teams', 'team-row')
    await enter(app, 'roster-numbers', listOf([15, 16, 17, 18, 19, 20, 21, 22]))
    await app.tap('roster-add-numbers')
    await expect(app.byId('roster-numbers')).toHaveValue('')

    await app.start()
    const next = await touchesOf(app, async () => {
        await app.tap(
            'home-new-match',
            'setup-home-player-14',
            'setup-home-player-22',
        )
        await expect(app.byId('setup-home-count')).toContainText('14 of 22')
        await enterOpponent('SV Nordheim')
        await app.tap('setup-start')
    })
    expect(next).toBe(6)
    expect(await tiles(app, 'home')).toEqual([...FOURTEEN.slice(0, -1), 22])
    expect(await tiles(app, 'away')).toEqual(OPPONENTS)
})

test('teams that are typed again play with the numbers typed, on either side', async ({
    app,
}) => {
    const typed = (home: string, away: string, numbers: number[][]) => ({
        'home-name': home,
        'home-numbers': numbers[0]!.join(' '),
        'away-name': away,
        'away-numbers': numbers[1]!.join(' '),
    })
    for (const [home, away, ...numbers] of [
        ['Nord', 'Sud', [1, 4, 7], [1, 5, 8]],
        ['Nord', 'Sud', [1, 4, 7], [1, 5, 8]],
        ['Sud', 'Nord', [5, 8, 33], [4, 7, 22]],
        ['Ost', 'West', [2], [3]],
    ] as [string, string, number[], number[]][]) {
        expect(await setUp(app, typed(home, away, numbers))).toEqual(numbers)
    }
})

test('the browser’s calendar types the day that is picked', async ({
    app,
    page,
}) => {
    await app.start()
    await app.tap('home-new-match')
    await app.byId('setup-date').fill('9.1.2027')
    const calendar = page.locator('input[type=date]')
    await expect(calendar).toHaveValue('2027-01-09')
    await app.tap('setup-date-pick')
    await calendar.fill('2027-01-16')
    await expect(app.byId('setup-date')).toHaveValue('16 Jan 2027')
})

test('a wrong half length and wrong sides are mended during play, and the line-up afterwards', async ({
    app,
}) => {
    await setUp(app, {
        'home-name': 'Nord',
        'home-numbers': '1 7',
        'away-name': 'Sud',
    })
    await app.tap(
        'match-menu',
        'match-next-period',
        'player-home-7',
        'action-goal',
        'match-menu',
        'match-details',
    )
    await app.tap('details-periods-1', 'details-save')
    await expect(app.byId('details-periods-error')).toContainText(
        'is in the second half',
    )
    await app.byId('details-half-length').fill('12:30')
    await app.tap('details-periods-2', 'details-swap', 'details-save')
    await expect(app.byId('clock')).toHaveText(/^1[23]:/)
    await expect(app.byId('score-away')).toHaveText('1')
    expect(await tiles(app, 'away')).toEqual([1, 7])

    await app.tap(
        'match-menu',
        'match-finish',
        'confirm-yes',
        'open-details',
        'details-away-line-up',
    )
    await app.byId('roster-numbers').fill('44')
    await app.tap('roster-add-numbers')
    await expect(app.byId('roster-numbers')).toHaveValue('')
    await app.start()
    await app.tap('match-row', 'open-details')
    await expect(app.byId('details-half-length')).toHaveValue('12:30')
    await expect(app.byId('details-away-line-up')).toContainText('line-up of 3')
})
