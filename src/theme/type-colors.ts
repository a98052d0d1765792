import { Colors } from './themes'
import {
    ACTION_TRAITS,
    ActionTraits,
    CardType,
    MatchActionType,
} from '@handball/types/match/action-types'

const TONE_COLORS: Record<ActionTraits['tone'], keyof Colors> = {
    gain: 'success',
    loss: 'error',
    defence: 'secondAccent',
    neutral: 'text',
    caution: 'accent',
}

/** An action has the same colour on its button, in the status line and in the log. */
export const colorOfType = (type: MatchActionType): keyof Colors =>
    TONE_COLORS[ACTION_TRAITS[type].tone]

/** The cards themselves look the same in both themes. */
export const CARD_COLORS: Record<CardType, string> = {
    yellowCard: '#ffd600',
    redCard: '#e53935',
    blueCard: '#1e6fe0',
}
