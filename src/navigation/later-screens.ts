import { ActionEditorScreen } from '@handball/screens/match/ActionEditorScreen'
import { AppSettingsScreen } from '@handball/screens/settings/AppSettingsScreen'
import { GlanceScreen } from '@handball/screens/reports/GlanceScreen'
import { MatchDetailsScreen } from '@handball/screens/match/MatchDetailsScreen'
import { MatchSetupScreen } from '@handball/screens/match/MatchSetupScreen'
import { PaywallScreen } from '@handball/screens/settings/PaywallScreen'
import { PdfOptionsScreen } from '@handball/screens/reports/PdfOptionsScreen'
import { SummaryScreen } from '@handball/screens/reports/SummaryScreen'
import { TaggingScreen } from '@handball/screens/tagging/TaggingScreen'
import { TeamScreen } from '@handball/screens/teams/TeamScreen'
import { TeamsScreen } from '@handball/screens/teams/TeamsScreen'
import { VideoScreen } from '@handball/screens/video/VideoScreen'

// Metro inlines imports, so a screen's code first runs when `getComponent` asks for it.
export {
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
}
