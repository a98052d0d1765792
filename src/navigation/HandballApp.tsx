import { AppThemeContext } from '@handball/hooks/use-app-theme'
import { GestureRoot } from '@handball/components/atoms/gesture-parts'
import { GuardedNavigation } from './GuardedNavigation'
import { HandballStore } from '@handball/store/create-store'
import { PaperProvider } from 'react-native-paper'
import { Provider } from 'react-redux'
import { SecondTapGuard } from '@handball/components/molecules/SecondTapGuard'
import { Startup } from '@handball/components/organisms/Startup'
import { THEMES } from '@handball/theme/themes'
import { paperThemeOf } from '@handball/theme/library-themes'
import { selectSettings } from '@handball/store/selectors'
import { useStoreValue } from '@handball/hooks/use-store'
import { ReactElement, useMemo } from 'react'
import {
    SafeAreaProvider,
    initialWindowMetrics,
} from 'react-native-safe-area-context'
import { StatusBar, StyleSheet } from 'react-native'

const styles = StyleSheet.create({ root: { flex: 1 } })

function ThemedApp(): ReactElement {
    const theme = THEMES[useStoreValue(state => selectSettings(state).theme)]
    const paperTheme = useMemo(() => paperThemeOf(theme), [theme])
    return (
        <GestureRoot
            style={[styles.root, { backgroundColor: theme.colors.background }]}>
            <StatusBar
                barStyle={
                    theme.name === 'dark' ? 'light-content' : 'dark-content'
                }
            />
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <AppThemeContext value={theme}>
                    <PaperProvider theme={paperTheme}>
                        <Startup>
                            <SecondTapGuard>
                                <GuardedNavigation />
                            </SecondTapGuard>
                        </Startup>
                    </PaperProvider>
                </AppThemeContext>
            </SafeAreaProvider>
        </GestureRoot>
    )
}

export const HandballApp = ({
    store,
}: {
    store: HandballStore
}): ReactElement => (
    <Provider store={store}>
        <ThemedApp />
    </Provider>
)
