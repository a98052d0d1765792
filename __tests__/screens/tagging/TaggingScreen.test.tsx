import * as wording from '@handball/wording/match/match-wording'
import { ZONES } from '@handball/types/match/action'
import { taggingLayout } from '@handball/layout/tagging/tagging-layout'
import { tickClock } from '@handball/store/tagging/tick-clock'
import { within } from '@handball/utils/rects'
import { BackHandler, Dimensions } from 'react-native'
import { SIXTEEN, stagedMatch, twoRosters } from '../../../fixtures/factories'
import { act, fireEvent, screen } from '@testing-library/react-native'
import {
    createGestureController,
    getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils'
import { press, renderApp } from '../../../fixtures/render-app'

async function openMatch(staged = stagedMatch({}, twoRosters(SIXTEEN))) {
    const started = await renderApp([staged])
    await press('match-row')
    return { ...started, matchId: staged.matchLog.match.id }
}

afterEach(() => jest.restoreAllMocks())

/** Every text of the tagging screen that is drawn while `work` runs. */
async function textsDrawnBy(work: () => Promise<unknown>) {
    drawn.length = 0
    await work()
    return drawn.map(String).sort()
}
const drawn: (string | number)[] = []
jest.mock('@handball/components/atoms/tagging/BoardText', () => {
    const actual = jest.requireActual(
        '@handball/components/atoms/tagging/BoardText',
    )
    return {
        BoardText: props => {
            mockDrawn(props.children)
            return actual.BoardText(props)
        },
    }
})
const mockDrawn = text => drawn.push(text)

test('a tick redraws only the clock and the countdowns', async () => {
    const { store, time, matchId } = await openMatch()
    await press('clock-toggle', 'player-away-4', 'action-suspension')
    time.now += 1000
    const texts = await textsDrawnBy(() =>
        act(async () => store.dispatch(tickClock(matchId))),
    )
    expect(texts).toEqual(['#4 1:59', '00:01', '1ST HALF'])
})

test('each touch of a goal redraws only what it changes', async () => {
    await openMatch()
    await press('player-away-4', 'action-foul')
    expect(await textsDrawnBy(() => press('player-home-7'))).toEqual([
        '7',
        'NOR #7',
        'Saved by #1',
    ])
    expect(await textsDrawnBy(() => press('action-goal'))).toEqual([
        '1',
        '7',
        'Goal',
        'Goal NOR #7',
        'Goal NOR #7 · from where?',
        'NOR',
        'NOR #7\n00:00',
        'SAVE',
    ])
    expect(await textsDrawnBy(() => press('zone-C9'))).toEqual([
        'Goal',
        'Goal · NOR #7 · C9',
        'NOR #7\n00:00 C9',
    ])
})

describe('with a phone’s gestures', () => {
    const LANDING = { x: 20, y: 20 }

    /** A finger on a button, through gesture-handler's own events. */
    async function land(testId: string) {
        const pan = createGestureController(testId)
        await act(async () => pan.begin(LANDING))
        return pan
    }

    /** The middle of a zone, as seen from Goal's corner. */
    function over(zone: string) {
        const insets = { top: 0, right: 0, bottom: 0, left: 0 }
        const { actions, zones } = taggingLayout(
            'bench',
            { ...Dimensions.get('window'), insets },
            { home: 16, away: 16 },
        )
        const { left, top, width, height } = within(actions.goal, zones[zone])
        return { x: left + width / 2, y: top + height / 2 }
    }

    async function tap(testId: string) {
        const pan = await land(testId)
        // A pan that never moves ends as failed.
        await act(async () => pan.fail(LANDING))
    }

    async function slideFromGoal(...zones: string[]) {
        const pan = await land('action-goal')
        await act(async () => pan.activate(LANDING))
        for (const zone of zones) {
            await act(async () => pan.update(over(zone)))
            expect(screen.getByTestId(`zone-${zone}`)).toBeSelected()
        }
        return pan
    }

    test('a shot counts when the finger lands, and a slide gives it the zone where the finger lifts', async () => {
        await openMatch()
        await tap('player-home-7')
        const pan = await slideFromGoal(...ZONES, 'R6')
        expect(screen.getByTestId('score-home')).toHaveTextContent('1')
        await act(async () => pan.end(over('R6')))
        expect(screen.getByTestId('status-line')).toHaveTextContent(
            'Goal · NOR #7 · R6',
        )
        expect(screen.queryByTestId('zone-R6')).toBeNull()
        await press('undo')
        expect(screen.getByTestId('undo')).toBeDisabled()
    })

    test('a slide that the system takes away leaves the origin asked', async () => {
        await openMatch()
        await tap('player-home-7')
        const pan = await slideFromGoal('LW')
        await act(async () => pan.cancel(over('LW')))
        expect(screen.getByTestId('zone-LW')).not.toBeSelected()
        expect(screen.getByTestId('status-line')).toHaveTextContent(
            'Goal NOR #7 · from where?',
        )
    })

    test('the slide may come before the player', async () => {
        await openMatch()
        const pan = await slideFromGoal('C9')
        await act(async () => pan.end(over('C9')))
        expect(screen.getByTestId('action-goal')).toBeSelected()
        await tap('player-away-4')
        expect(screen.getByTestId('status-line')).toHaveTextContent(
            'Goal · SUD #4 · C9',
        )
    })

    // The cancelling itself is native code, so the setting that it reads is what can be checked.
    test('no pan cancels the press of the other thumb', async () => {
        await openMatch()
        for (const testId of [
            'player-home-7',
            'action-goal',
            'action-foul',
            'zone-C9',
        ]) {
            expect(getByGestureTestId(testId).config.cancelsJSResponder).toBe(
                false,
            )
        }
    })
})

test('a tile tells of its keeper, yellow card and suspensions, and a save’s cell of its shooter', async () => {
    await openMatch()
    await press('player-home-12', 'action-card', 'card-yellow')
    await press(
        'player-home-12',
        'action-suspension',
        'player-away-4',
        'action-save',
    )
    expect(screen.getByTestId('player-home-12')).toHaveAccessibleName(
        'HC Nordstadt #12, goalkeeper, yellow card, 1 suspension, suspended',
    )
    expect(screen.getAllByTestId('last-action')[0]).toHaveTextContent(
        /Save vs #4NOR #1/,
    )
})

test('a time-out’s button counts the minute down and keeps the team’s count', async () => {
    const { store, time, matchId } = await openMatch()
    const after = (ms: number) =>
        act(async () => {
            time.now += ms
            store.dispatch(tickClock(matchId))
        })
    await press('clock-toggle', 'timeout-away')
    await after(18_000)
    expect(screen.getByTestId('timeout-away')).toHaveTextContent('T-out 10:42')
    await after(42_000)
    expect(screen.getByTestId('timeout-away')).toHaveTextContent('Time-out1')
    expect(screen.getByTestId('timeout-home')).toHaveTextContent('Time-out0')
})

test('the score opens the match at a glance, and the chosen player stays chosen', async () => {
    await openMatch()
    await press('player-home-7', 'open-glance')
    expect(screen.queryByTestId('player-home-7')).toBeNull()
    await press('nav-back')
    expect(screen.getByTestId('player-home-7')).toBeSelected()
})

test('a shoot-out shows each team’s throws and whose turn it is', async () => {
    await openMatch(
        stagedMatch({ status: 'paused', period: 2, clockSec: 3600 }),
    )
    await press('match-menu', 'match-shoot-out', 'player-home-7', 'action-goal')
    expect(screen.getByTestId('shoot-out-home')).toHaveAccessibleName(
        'HC Nordstadt: 1 of 1 throw.',
    )
    expect(screen.getByTestId('shoot-out-away')).toHaveAccessibleName(
        'TV Sudheim: 0 of 0 throws. Next',
    )
    await press('match-menu', 'match-finish')
    expect(
        screen.getByText(/^At 1–0, the shoot-out is not decided/),
    ).toBeVisible()
})

test('a card has the time of the tap on Card, and its keeper goes in goal only after a question', async () => {
    const { time } = await openMatch()
    await press('clock-toggle', 'player-home-12', 'action-card')
    time.now += 8000
    await press('card-red')
    expect(screen.getByTestId('last-action')).toHaveTextContent(/00:00/)
    await press('keeper-home', 'keeper-pick-12')
    expect(screen.getByText('NOR #12 is disqualified')).toBeVisible()
    await press('confirm-no', 'keeper-cancel')
    expect(screen.getByTestId('keeper-home')).toHaveTextContent('In goal#1')
})

test('a screen reader logs by activating the buttons', async () => {
    await openMatch()
    for (const name of ['TV Sudheim #9', 'Miss', 'Left wing']) {
        await act(async () =>
            fireEvent(
                screen.getByRole('button', { name }),
                'accessibilityAction',
                {
                    nativeEvent: { actionName: 'activate' },
                },
            ),
        )
    }
    expect(screen.getByTestId('last-action')).toHaveAccessibleName(
        '00:00 Miss · SUD #9 · LW. Correct',
    )
})

test('an action with no player waits for one, and says so', async () => {
    await openMatch()
    await press('action-goal')
    expect(screen.getByTestId('score-home')).toHaveTextContent('0')
    expect(screen.getByTestId('status-line')).toHaveTextContent(
        'Goal 00:00: tap the player',
    )
})

test('Android’s back button drops a half-made tag, then asks before it leaves', async () => {
    const listeners: (() => unknown)[] = []
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation(
        (_, listener) => {
            listeners.push(listener)
            return {
                remove: () => listeners.splice(listeners.indexOf(listener), 1),
            }
        },
    )
    const back = () => act(async () => listeners.at(-1)!())
    await openMatch()
    await press('player-home-7')
    await back()
    expect(screen.getByTestId('player-home-7')).not.toBeSelected()
    expect(screen.queryByTestId('confirm-yes')).toBeNull()
    await back()
    await press('confirm-yes')
    expect(screen.queryByTestId('clock')).toBeNull()
})

test('after a crash, the way back leads to the match with all that was logged', async () => {
    await openMatch()
    await press('player-home-7', 'action-goal')
    jest.spyOn(console, 'error').mockImplementation(() => undefined)
    const fault = jest.spyOn(wording, 'actionText').mockImplementation(() => {
        throw new Error('a fault in drawing')
    })
    await press('zone-C9')
    expect(screen.getByTestId('crashed')).toHaveTextContent(
        /a fault in drawing/,
    )
    fault.mockRestore()
    await press('crashed-match')
    expect(screen.getByTestId('last-action')).toHaveTextContent(/C9/)
    expect(screen.getByTestId('score-home')).toHaveTextContent('1')
})
