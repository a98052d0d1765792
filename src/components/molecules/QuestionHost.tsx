import { Keyboard } from 'react-native'
import { QuestionDialog } from './QuestionDialog'
import { Ask, AskContext, Question } from '@handball/hooks/use-ask'
import { ReactElement, ReactNode, useCallback, useState } from 'react'

type Asked = Question & { resolve: (yes: boolean) => void }

/** Shows what `useAsk` asks, above every screen and dialog. */
export function QuestionHost({
    children,
}: {
    children: ReactNode
}): ReactElement {
    const [asked, setAsked] = useState<Asked>()
    const ask = useCallback<Ask>(question => {
        Keyboard.dismiss()
        return new Promise(resolve => setAsked({ ...question, resolve }))
    }, [])
    return (
        <AskContext value={ask}>
            {children}
            {asked && (
                <QuestionDialog
                    {...asked}
                    onAnswer={yes => {
                        setAsked(undefined)
                        asked.resolve(yes)
                    }}
                />
            )}
        </AskContext>
    )
}
