import { useMatchId } from './use-match'
import {
    Direction,
    selectStepText,
    takeStep,
} from '@handball/store/operations/undo-redo'
import { useStoreDispatch, useStoreValue } from './use-store'

const NAMES = { undo: 'Undo', redo: 'Redo' }

interface Step {
    /** What it will change. */
    text?: string
    button: {
        testID: string
        label: string
        disabled: boolean
        onPress: () => void
    }
}

export function useStep(direction: Direction): Step {
    const dispatch = useStoreDispatch()
    const matchId = useMatchId()
    const text = useStoreValue(state =>
        selectStepText(state, matchId, direction),
    )
    return {
        text,
        button: {
            testID: direction,
            label: [NAMES[direction], text].filter(Boolean).join(' '),
            disabled: text === undefined,
            onPress: () => dispatch(takeStep(matchId, direction)),
        },
    }
}
