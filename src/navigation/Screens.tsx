import { ActionEditorScreen } from '@handball/screens/match/ActionEditorScreen'
import { AppSettingsScreen } from '@handball/screens/settings/AppSettingsScreen'
import { HomeScreen } from '@handball/screens/match/HomeScreen'
import { MatchGate } from '@handball/components/organisms/match/MatchGate'
import { MatchSetupScreen } from '@handball/screens/match/MatchSetupScreen'
import { PaywallScreen } from '@handball/screens/settings/PaywallScreen'
import { PdfOptionsScreen } from '@handball/screens/reports/PdfOptionsScreen'
import { Portal } from 'react-native-paper'
import { ReactElement } from 'react'
import { Routes } from '@handball/types/routes'
import { SummaryScreen } from '@handball/screens/reports/SummaryScreen'
import { TaggingScreen } from '@handball/screens/tagging/TaggingScreen'
import { TeamScreen } from '@handball/screens/teams/TeamScreen'
import { TeamsScreen } from '@handball/screens/teams/TeamsScreen'
import { VideoScreen } from '@handball/screens/video/VideoScreen'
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

/** iOS 26 swipes back from anywhere, which must not take an open dialog along. */
export const Screens = ({
    backSwipe,
}: {
    backSwipe: boolean
}): ReactElement => (
    <Stack.Navigator
        screenOptions={{ headerShown: false, gestureEnabled: backSwipe }}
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
