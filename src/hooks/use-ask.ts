import { createContext, useContext } from 'react'

export interface Question {
    title: string
    message: string
    /** The label of the button that goes ahead. */
    yes: string
    no?: string
    /** Going ahead destroys something. */
    danger?: boolean
}

export type Ask = (question: Question) => Promise<boolean>

export const AskContext = createContext<Ask>(() =>
    Promise.reject(new Error('useAsk needs a QuestionHost above it.')),
)

/** Asks in a dialog with the test ids `confirm-yes` and `confirm-no`. */
export const useAsk = (): Ask => useContext(AskContext)

export const DISCARD_QUESTION: Question = {
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    yes: 'Discard',
    no: 'Keep editing',
    danger: true,
}

/** Closes a form, asking first if that would lose something. */
export function useCloseOrAsk(
    changed: boolean,
    onClose: () => void,
): () => Promise<void> {
    const ask = useAsk()
    return async () => {
        if (!changed || (await ask(DISCARD_QUESTION))) {
            onClose()
        }
    }
}
