import { ActionKind } from '@handball/types/action'
import { Colors } from './themes'

/** An action has the same colour on its key, in the status line and in the log. */
export const KIND_COLORS: Record<ActionKind, keyof Colors> = {
    goal: 'success',
    miss: 'error',
    save: 'secondAccent',
    turnover: 'error',
    interception: 'secondAccent',
    foul: 'text',
    suspension: 'accent',
}
