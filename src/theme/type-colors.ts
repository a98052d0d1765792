import { Colors } from './themes'
import { TappedType } from '@handball/types/match/action'

/** An action has the same colour on its key, in the status line and in the log. */
export const TYPE_COLORS: Record<TappedType, keyof Colors> = {
    goal: 'success',
    miss: 'error',
    save: 'secondAccent',
    turnover: 'error',
    interception: 'secondAccent',
    foul: 'text',
    suspension: 'accent',
}
