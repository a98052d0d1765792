import { useNavigator } from './use-navigator'
import { usePreventRemove } from '@react-navigation/native'
import { DISCARD_QUESTION, useAsk } from './use-ask'

/**
 * For a form that lies on a screen: Back and the back swipe ask before they lose
 * what was typed. A form that replaces its screen has been saved.
 */
export function useAskBeforeLeaving(changed: boolean): void {
    const ask = useAsk()
    const navigator = useNavigator()
    usePreventRemove(changed, async ({ data: { action } }) => {
        if (action.type === 'REPLACE' || (await ask(DISCARD_QUESTION))) {
            navigator.dispatch(action)
        }
    })
}
