import { selectMatchLog } from '@handball/store/selectors'
import { useAsk } from '@handball/hooks/use-ask'
import { useMatchId } from './use-match'
import { Direction, undoesLiveAction } from '@handball/rules/match/undo'
import { selectUndoRedoText, undoOrRedo } from '@handball/store/match/undo-redo'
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
    const ask = useAsk()
    const matchId = useMatchId()
    const asksFirst = useStoreValue(
        state =>
            direction === 'undo' &&
            undoesLiveAction(selectMatchLog(state, matchId)),
    )
    const text = useStoreValue(state =>
        selectUndoRedoText(state, matchId, direction),
    )
    return {
        text,
        button: {
            testID: direction,
            label: [NAMES[direction], text].filter(Boolean).join(' '),
            disabled: text === undefined,
            async onPress() {
                if (
                    !asksFirst ||
                    (await ask({
                        title: `Undo ${text}?`,
                        message:
                            'It was logged during play, and the match is finished.',
                        yes: 'Undo',
                        danger: true,
                    }))
                ) {
                    dispatch(undoOrRedo(matchId, direction))
                }
            },
        },
    }
}
