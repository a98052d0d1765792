import * as wording from '@handball/wording/match/match-wording'
import { State } from 'react-native-gesture-handler'
import { taggingLayout } from '@handball/layout/tagging/tagging-layout'
import { tickClock } from '@handball/store/tagging/tick-clock'
import { BackHandler, Dimensions } from 'react-native'
import { SIXTEEN, stagedMatch, twoRosters } from '../../../fixtures/factories'
import { act, fireEvent, screen } from '@testing-library/react-native'
import {
    fireGestureHandler,
    getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils'
import { press, renderApp } from '../../../fixtures/render-app'

async function openMatch() {
    const staged = stagedMatch({}, twoRosters(SIXTEEN))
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
        'NOR #7 · 00:00',
        'SAVE',
    ])
    expect(await textsDrawnBy(() => press('zone-C9'))).toEqual([
        'Goal',
        'Goal · NOR #7 · C9',
        'NOR #7 · 00:00 C9',
    ])
})

test('on a phone, a pan from Goal to a zone logs the shot with its origin', async () => {
    await openMatch()
    const insets = { top: 0, right: 0, bottom: 0, left: 0 }
    const { actions, zones } = taggingLayout('bench', {
        ...Dimensions.get('window'),
        insets,
    })
    const to = {
        x: zones.R6.left + 10 - actions.goal.left,
        y: zones.R6.top + 10 - actions.goal.top,
    }
    const pan = (testId, end) =>
        act(async () =>
            fireGestureHandler(getByGestureTestId(testId), [
                { state: State.BEGAN, x: 20, y: 20 },
                { state: State.ACTIVE, ...end },
                { state: State.END, ...end },
            ]),
        )
    await pan('player-home-7', { x: 20, y: 20 })
    await pan('action-goal', to)
    expect(screen.getByTestId('status-line')).toHaveTextContent(
        'Goal · NOR #7 · R6',
    )
})

test('a screen reader logs by activating the keys', async () => {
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
