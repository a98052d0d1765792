import { CountDialogContext } from '@handball/hooks/use-count-as-dialog'
import { ErrorBoundary } from 'react-error-boundary'
import { Explanation } from '@handball/components/molecules/Explanation'
import { NoticeHost } from '@handball/components/molecules/NoticeHost'
import { PillButton } from '@handball/components/atoms/PillButton'
import { QuestionHost } from '@handball/components/molecules/QuestionHost'
import { Screens } from './Screens'
import { causeText } from '@handball/utils/text'
import { navigationThemeOf } from '@handball/theme/library-themes'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useVideoTidying } from '@handball/hooks/video/use-video-tidying'
import {
    InitialState,
    NavigationContainer,
    NavigationState,
} from '@react-navigation/native'
import { ReactElement, useMemo, useReducer, useState } from 'react'

/** The screens, behind an error boundary that leads back to the match in play. */
export function GuardedNavigation(): ReactElement {
    useVideoTidying()
    const theme = useAppTheme()
    const navigationTheme = useMemo(() => navigationThemeOf(theme), [theme])
    const [routes, setRoutes] = useState<NavigationState['routes']>([])
    const [restart, setRestart] = useState<InitialState>()
    const [dialogCount, countDialog] = useReducer(
        (count: number, change: number) => count + change,
        0,
    )
    const tagging = routes.find(route => route.name === 'Tagging')

    const wayOut = (reset: () => void, kept: typeof routes) => () => {
        setRoutes(kept)
        setRestart({
            routes: [
                { name: 'Home' },
                ...kept.map(({ name, params }) => ({ name, params })),
            ],
        })
        reset()
    }
    const crashed = (error: unknown, reset: () => void): ReactElement => (
        <Explanation
            icon="alert-circle-outline"
            testID="crashed"
            title="Something went wrong"
            message={`Everything that you logged is stored, and the clock runs on. The cause: ${causeText(error)}`}>
            {tagging && (
                <PillButton
                    filled
                    label="Back to the match"
                    testID="crashed-match"
                    onPress={wayOut(reset, [tagging])}
                />
            )}
            <PillButton
                label="All matches"
                testID="crashed-home"
                onPress={wayOut(reset, [])}
            />
        </Explanation>
    )

    return (
        <CountDialogContext value={countDialog}>
            <QuestionHost>
                <ErrorBoundary
                    fallbackRender={({ error, resetErrorBoundary }) =>
                        crashed(error, resetErrorBoundary)
                    }>
                    <NavigationContainer
                        theme={navigationTheme}
                        documentTitle={{ enabled: false }}
                        initialState={restart}
                        onStateChange={state => setRoutes(state?.routes ?? [])}>
                        <Screens backSwipe={dialogCount === 0} />
                    </NavigationContainer>
                </ErrorBoundary>
            </QuestionHost>
            {/* A banner would cover controls of the tagging screen. */}
            <NoticeHost
                screenShowsIt={routes.at(-1)?.name === 'Tagging'}
                dialogOpen={dialogCount > 0}
            />
        </CountDialogContext>
    )
}
