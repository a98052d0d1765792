import { stagedMatch } from '../../fixtures/factories'
import { act, screen } from '@testing-library/react-native'
import { errorShown, infoShown } from '@handball/store/notice-state'
import { press, renderApp, typeInto } from '../../fixtures/render-app'

/** What react-native-screens does with a back swipe on iOS. */
async function swipeBack() {
    const { props } = screen.UNSAFE_root.findAll(
        node => String(node.type) === 'RNSScreen',
    ).at(-1)!
    if (props.gestureEnabled !== false) {
        const report = props.preventNativeDismiss
            ? props.onNativeDismissCancelled
            : props.onDismissed
        await act(async () => report({ nativeEvent: { dismissCount: 1 } }))
    }
}

describe('the back swipe', () => {
    it('leaves an open dialog alone, and works again once it is closed', async () => {
        await renderApp()
        await press('home-teams', 'teams-add')
        await typeInto('team-name', 'HC Nordstadt')
        await swipeBack()
        expect(screen.getByTestId('team-name')).toHaveDisplayValue(
            'HC Nordstadt',
        )
        await press('team-form-cancel')
        await swipeBack()
        expect(screen.queryByTestId('teams-add')).toBeNull()
    })

    it('asks before it loses a form on the screen', async () => {
        await renderApp()
        await press('home-new-match')
        await typeInto('setup-home-name', 'HC Nordstadt')
        await swipeBack()
        await press('confirm-no')
        expect(screen.getByTestId('setup-home-name')).toHaveDisplayValue(
            'HC Nordstadt',
        )
        await swipeBack()
        await press('confirm-yes')
        expect(screen.queryByTestId('setup-home-name')).toBeNull()
    })
})

describe('a notice', () => {
    it('is drawn after a question, and so above it', async () => {
        const { store } = await renderApp()
        await press('home-settings', 'delete-all')
        await act(async () => store.dispatch(errorShown('Not saved')))
        const drawn = screen.getAllByTestId(/^(notice|confirm-yes)$/, {
            includeHiddenElements: true,
        })
        expect(drawn.map(({ props }) => props.testID)).toEqual([
            'confirm-yes',
            'notice',
        ])
    })

    it('leaves the status line for a banner only while a dialog hides it', async () => {
        const banner = () => screen.queryByTestId('notice-over-dialog')
        const { store } = await renderApp([stagedMatch()])
        await press('match-row')
        await screen.findByTestId('match-menu')
        await act(async () => store.dispatch(infoShown('Old news')))
        await press('match-menu')
        expect(banner()).toBeNull()
        await act(async () => store.dispatch(errorShown('Not saved')))
        expect(banner()).toHaveTextContent('Not saved')
        await press('match-menu-close')
        expect(banner()).toBeNull()
        expect(screen.getByTestId('notice')).toHaveTextContent('Not saved')
    })
})
