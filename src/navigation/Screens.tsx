import { HomeScreen } from '@handball/screens/match/HomeScreen'
import { MatchGate } from '@handball/components/organisms/match/MatchGate'
import { Portal } from 'react-native-paper'
import { ReactElement } from 'react'
import { Routes } from '@handball/types/routes'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import {
    ActionEditorScreen,
    AppSettingsScreen,
    GlanceScreen,
    MatchDetailsScreen,
    MatchSetupScreen,
    PaywallScreen,
    PdfOptionsScreen,
    SummaryScreen,
    TaggingScreen,
    TeamScreen,
    TeamsScreen,
    VideoScreen,
} from './later-screens'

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
        <Stack.Screen name="Teams" getComponent={() => TeamsScreen} />
        <Stack.Screen name="Team" getComponent={() => TeamScreen} />
        <Stack.Screen name="MatchSetup" getComponent={() => MatchSetupScreen} />
        <Stack.Screen
            name="MatchDetails"
            getComponent={() => MatchDetailsScreen}
        />
        <Stack.Screen
            name="Tagging"
            getComponent={() => TaggingScreen}
            // On iOS a slide from a shot button would otherwise swipe the screen away.
            options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Glance" getComponent={() => GlanceScreen} />
        <Stack.Screen name="Summary" getComponent={() => SummaryScreen} />
        <Stack.Screen
            name="ActionEditor"
            getComponent={() => ActionEditorScreen}
        />
        <Stack.Screen name="PdfOptions" getComponent={() => PdfOptionsScreen} />
        <Stack.Screen name="Video" getComponent={() => VideoScreen} />
        <Stack.Screen name="Settings" getComponent={() => AppSettingsScreen} />
        <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
    </Stack.Navigator>
)
