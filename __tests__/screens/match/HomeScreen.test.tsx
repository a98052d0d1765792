import { renderApp } from '../../../fixtures/render-app'
import { screen } from '@testing-library/react-native'
import { FINISHED, addAction, stagedMatch } from '../../../fixtures/factories'

test('with no matches, Home says what to do next', async () => {
    await renderApp()
    expect(screen.getByText('No matches yet')).toBeOnTheScreen()
    expect(screen.getByTestId('home-create-team')).toBeOnTheScreen()
})

test('a row gives the teams, the score, the date and the status', async () => {
    const finished = stagedMatch({
        ...FINISHED,
        date: '2027-01-02',
        competition: 'Cup',
    })
    const inPlay = stagedMatch({ status: 'paused', clockSec: 600 })
    addAction(finished, 'away', 7, { type: 'sevenMeterGoal' })
    addAction(inPlay, 'home', 7, { type: 'goal' })
    addAction(inPlay, 'home', 7, { type: 'goal', deleted: true })
    await renderApp([finished, inPlay])
    const [first, second] = screen.getAllByTestId('match-row')
    expect(first).toHaveAccessibleName(
        'HC Nordstadt 1, TV Sudheim 0, 9 Jan 2027, Stopped',
    )
    expect(second).toHaveAccessibleName(
        'HC Nordstadt 0, TV Sudheim 1, 2 Jan 2027 · Cup, Finished',
    )
})
