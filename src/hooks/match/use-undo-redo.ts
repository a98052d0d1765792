import { useMatchId } from './use-match'
import {
    Direction,
    selectUndoRedoText,
    undoOrRedo,
} from '@handball/store/match/undo-redo'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

const NAMES = { undo: 'Undo', redo: 'Redo' }

interface UndoRedo {
    /** What it will change. */
    text?: string
    button: {
        testID: string
        label: string
        disabled: boolean
        onPress: () => void
    }
}

export function useUndoRedo(direction: Direction): UndoRedo {
    const dispatch = useStoreDispatch()
    const matchId = useMatchId()
    const text = useStoreValue(state =>
        selectUndoRedoText(state, matchId, direction),
    )
    return {
        text,
        button: {
            testID: direction,
            label: [NAMES[direction], text].filter(Boolean).join(' '),
            disabled: text === undefined,
            onPress: () => dispatch(undoOrRedo(matchId, direction)),
        },
    }
}
