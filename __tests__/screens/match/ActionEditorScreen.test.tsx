import { screen } from '@testing-library/react-native'
import {
    FINISHED,
    THROW_OFF,
    addAction,
    idOf,
    stagedMatch,
} from '../../../fixtures/factories'
import { press, renderApp, typeInto } from '../../../fixtures/render-app'

const GOAL = '05:00 Goal · NOR #7 1–0 · L9'
const SUSPENSION = '08:00 Suspension · SUD #9'

const rows = () =>
    screen
        .queryAllByTestId('editor-row')
        .map(row => row.props.accessibilityLabel.replace('. Correct', ''))
const choose = (...ids: string[]) => press(...ids.map(id => `correction-${id}`))

// Lists update on timers, which would otherwise fire between the steps.
jest.useFakeTimers()

async function openEditor(match: Parameters<typeof stagedMatch>[0] = FINISHED) {
    const staged = stagedMatch(match)
    addAction(staged, 'home', 7, {
        type: 'goal',
        clockSec: 300,
        originZone: 'L9',
        goalkeeperId: idOf(staged, 'away', 1),
    })
    addAction(staged, 'away', 9, { type: 'suspension', clockSec: 480 })
    staged.matchLog.undo.push({ op: 'add', index: 1 })
    const app = await renderApp([staged])
    await press('match-row')
    await (match.status === 'finished'
        ? press('open-editor')
        : press('match-menu', 'match-editor'))
    return app
}

test('a goal given to another player moves in the player table', async () => {
    await openEditor()
    await press('editor-row')
    await choose('player-4', 'save')
    expect(rows()).toEqual(['05:00 Goal · NOR #4 1–0 · L9', SUSPENSION])
    await press('nav-back', 'tab-players')
    expect(screen.getByTestId('stat-home-4-goals')).toHaveTextContent('1')
    expect(screen.getByTestId('stat-home-7-goals')).toHaveTextContent('0')
})

test('an edit of type and time is one entry, which Undo names and Redo restores', async () => {
    await openEditor()
    const edited = [SUSPENSION, '41:05 Save · SUD #1 shot by NOR #7 · 7m']
    await press('editor-row')
    await typeInto('correction-time', '41.05')
    await choose('kind-save', 'origin-7m', 'save')
    expect(rows()).toEqual(edited)
    expect(screen.getByTestId('undo')).toHaveAccessibleName(
        'Undo Edit of Save SUD #1',
    )
    await press('undo')
    expect(rows()).toEqual([GOAL, SUSPENSION])
    expect(screen.getByTestId('undo')).toHaveAccessibleName(
        'Undo Suspension SUD #9',
    )
    await press('redo')
    expect(rows()).toEqual(edited)
})

test('a goal added at the last second of a match with a shoot-out is a throw', async () => {
    await openEditor({ ...FINISHED, hasShootOut: true, period: 3 })
    await press('editor-insert')
    await typeInto('correction-time', '60:00')
    await choose('save')
    expect(rows().at(-1)).toContain('Shoot-out goal')
})

test('a right-to-left short name is set apart from the shirt number', async () => {
    const staged = stagedMatch(FINISHED)
    staged.rosters.home.team.shortName = 'الن'
    addAction(staged, 'home', 7, { type: 'goal', clockSec: 300 })
    await renderApp([staged])
    await press('match-row', 'open-editor')
    expect(screen.getByText('Goal · \u200e\u2067الن\u2069 #7')).toBeVisible()
})

test('a missed action takes its place in time, and counts', async () => {
    await openEditor()
    await press('editor-insert')
    await typeInto('correction-time', '600')
    await choose('team-away', 'player-3', 'save')
    expect(rows()).toEqual([GOAL, '06:00 Goal · SUD #3 1–1', SUSPENSION])
    await press('nav-back')
    expect(screen.getByTestId('score-away')).toHaveTextContent('1')
})

test('a deleted action comes back with Undo', async () => {
    await openEditor()
    await press('editor-row', 'correction-delete')
    expect(rows()).toEqual([SUSPENSION])
    await press('undo')
    expect(rows()).toEqual([GOAL, SUSPENSION])
})

test.each([
    ['60:01', /ended at 60:00/, FINISHED],
    ['5:75', /no second 75/, FINISHED],
    [
        '10:01',
        /clock, which shows 10:00/,
        { status: 'paused', clockSec: 600 } as const,
    ],
])('the time %s is refused at its field', async (time, cause, match) => {
    const { storage } = await openEditor(match)
    await press('editor-row')
    await typeInto('correction-time', time)
    await choose('save')
    expect(screen.getByTestId('correction-time-error')).toHaveTextContent(cause)
    expect(screen.getByTestId('correction-time')).toHaveDisplayValue(time)
    expect(storage.writeCount).toBe(0)
})

test('a goal during its scorer’s suspension is logged only after a yes', async () => {
    const { storage } = await openEditor()
    await press('editor-insert')
    await typeInto('correction-time', '9:59')
    await choose('team-away', 'player-9', 'save')
    expect(screen.getByText('SUD #9 is suspended')).toBeOnTheScreen()
    await press('confirm-no')
    expect(storage.writeCount).toBe(0)
    await press('correction-save', 'confirm-yes')
    expect(rows()).toEqual([GOAL, SUSPENSION, '09:59 Goal · SUD #9 1–1'])
})

test('a correction that was not stored stays in its form, to be saved again', async () => {
    const { storage } = await openEditor()
    storage.faults.set(0, 'fail')
    await press('editor-row')
    await choose('kind-miss', 'save')
    expect(await screen.findByTestId('notice')).toHaveTextContent(
        /Not saved: the correction/,
    )
    await choose('save')
    expect(rows()).toEqual(['05:00 Miss · NOR #7 L9', SUSPENSION])
})

test('a missed save stays with the team that was chosen before it', async () => {
    await openEditor()
    await press('editor-insert')
    await typeInto('correction-time', '6:00')
    await choose('team-away', 'kind-save', 'kind-goal', 'kind-save', 'save')
    expect(rows()).toEqual([GOAL, '06:00 Save · SUD #1', SUSPENSION])
})

test('a missed action at the end of a level match can be a throw of its shoot-out', async () => {
    await openEditor({
        ...FINISHED,
        status: 'paused',
        hasShootOut: true,
        period: 3,
    })
    await press('editor-insert')
    await typeInto('correction-time', '60:00')
    await choose('period-3', 'player-4', 'save')
    expect(rows().at(-1)).toBe('60:00 Shoot-out goal · NOR #4')
})

test('in a finished match, Undo asks before it takes back a live action, and not before a correction', async () => {
    await openEditor({
        ...FINISHED,
        finishedAt: new Date(THROW_OFF + 480_000).toISOString(),
    })
    await press('editor-row', 'correction-delete', 'undo', 'undo', 'confirm-no')
    expect(rows()).toEqual([GOAL, SUSPENSION])
    await press('undo', 'confirm-yes')
    expect(rows()).toEqual([GOAL])
})

test('a match finished at 34:00 takes no goal at 55:00', async () => {
    await openEditor({ ...FINISHED, clockSec: 2040 })
    await press('editor-insert')
    await typeInto('correction-time', '55:00')
    await choose('save')
    expect(screen.getByTestId('correction-time-error')).toHaveTextContent(
        /ended at 34:00/,
    )
})
