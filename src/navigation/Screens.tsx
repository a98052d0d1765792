import { ActionEditorScreen } from '@handball/screens/ActionEditorScreen'
import { AppSettingsScreen } from '@handball/screens/AppSettingsScreen'
import { HomeScreen } from '@handball/screens/HomeScreen'
import { MatchGate } from '@handball/components/organisms/MatchGate'
import { MatchSetupScreen } from '@handball/screens/MatchSetupScreen'
import { PaywallScreen } from '@handball/screens/PaywallScreen'
import { PdfOptionsScreen } from '@handball/screens/PdfOptionsScreen'
import { Portal } from 'react-native-paper'
import { ReactElement } from 'react'
import { Routes } from '@handball/types/routes'
import { SummaryScreen } from '@handball/screens/SummaryScreen'
import { TaggingScreen } from '@handball/screens/TaggingScreen'
import { TeamScreen } from '@handball/screens/TeamScreen'
import { TeamsScreen } from '@handball/screens/TeamsScreen'
import { VideoScreen } from '@handball/screens/VideoScreen'
import { createNativeStackNavigator } from '@react-navigation/native-stack'

const Stack = createNativeStackNavigator<Routes>()

interface LayoutProps {
    route: { params?: Routes[keyof Routes] }
    children: ReactElement
}

/** Gives each screen a place for its dialogs, and opens its match if it has one. */
const screenLayout = ({
    route: { params },
    children,
}: LayoutProps): ReactElement =>
    params && 'matchId' in params ? (
        <MatchGate matchId={params.matchId}>{children}</MatchGate>
    ) : (
        <Portal.Host>{children}</Portal.Host>
    )

export const Screens = (): ReactElement => (
    <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={screenLayout}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Teams" component={TeamsScreen} />
        <Stack.Screen name="Team" component={TeamScreen} />
        <Stack.Screen name="MatchSetup" component={MatchSetupScreen} />
        <Stack.Screen
            name="Tagging"
            component={TaggingScreen}
            // On iOS a slide from a shot button would otherwise swipe the screen away.
            options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Summary" component={SummaryScreen} />
        <Stack.Screen name="ActionEditor" component={ActionEditorScreen} />
        <Stack.Screen name="PdfOptions" component={PdfOptionsScreen} />
        <Stack.Screen name="Video" component={VideoScreen} />
        <Stack.Screen name="Settings" component={AppSettingsScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
    </Stack.Navigator>
)
