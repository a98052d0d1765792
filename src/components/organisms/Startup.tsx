import { Explanation } from '@handball/components/molecules/Explanation'
import { PillButton } from '@handball/components/atoms/PillButton'
import { causeText } from '@handball/utils/text'
import { spreadNewNames } from '@handball/store/teams/name-in-matches'
import { startApp } from '@handball/store/start-app'
import { useStoreDispatch } from '@handball/hooks/use-store'
import { ReactNode, useCallback, useEffect, useState } from 'react'

type Stage =
    | { name: 'loading' | 'elsewhere' | 'ready' }
    | { name: 'failed'; cause: string }

/** Holds the screens back until the stored data is this copy's, and is read. */
export function Startup({ children }: { children: ReactNode }): ReactNode {
    const dispatch = useStoreDispatch()
    const [stage, setStage] = useState<Stage>({ name: 'loading' })
    const start = useCallback(() => {
        dispatch(startApp(() => setStage({ name: 'elsewhere' }))).then(
            () => {
                setStage({ name: 'ready' })
                void dispatch(spreadNewNames())
            },
            error => setStage({ name: 'failed', cause: causeText(error) }),
        )
    }, [dispatch])
    useEffect(start, [start])

    switch (stage.name) {
        case 'ready':
            return children
        case 'loading':
            return null
        case 'elsewhere':
            return (
                <Explanation
                    icon="tab"
                    testID="open-elsewhere"
                    title="Already open in another tab"
                    message="Two tabs would overwrite each other's actions. Carry on in the other tab, or close it and this one takes over."
                />
            )
        case 'failed':
            return (
                <Explanation
                    icon="database-alert"
                    testID="start-failed"
                    title="Your data cannot be read"
                    message={`Nothing has been changed. The cause: ${stage.cause}`}>
                    <PillButton
                        filled
                        label="Try again"
                        testID="start-retry"
                        onPress={start}
                    />
                </Explanation>
            )
    }
}
