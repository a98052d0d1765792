import { onFirstUse } from '@handball/components/atoms/on-first-use.web'

export const ActionEditorScreen = onFirstUse(
    async () =>
        (await import('@handball/screens/match/ActionEditorScreen'))
            .ActionEditorScreen,
)
export const AppSettingsScreen = onFirstUse(
    async () =>
        (await import('@handball/screens/settings/AppSettingsScreen'))
            .AppSettingsScreen,
)
export const MatchDetailsScreen = onFirstUse(
    async () =>
        (await import('@handball/screens/match/MatchDetailsScreen'))
            .MatchDetailsScreen,
)
export const MatchSetupScreen = onFirstUse(
    async () =>
        (await import('@handball/screens/match/MatchSetupScreen'))
            .MatchSetupScreen,
)
export const PaywallScreen = onFirstUse(
    async () =>
        (await import('@handball/screens/settings/PaywallScreen'))
            .PaywallScreen,
)
export const PdfOptionsScreen = onFirstUse(
    async () =>
        (await import('@handball/screens/reports/PdfOptionsScreen'))
            .PdfOptionsScreen,
)
export const SummaryScreen = onFirstUse(
    async () =>
        (await import('@handball/screens/reports/SummaryScreen')).SummaryScreen,
)
export const TaggingScreen = onFirstUse(
    async () =>
        (await import('@handball/screens/tagging/TaggingScreen')).TaggingScreen,
)
export const TeamScreen = onFirstUse(
    async () => (await import('@handball/screens/teams/TeamScreen')).TeamScreen,
)
export const TeamsScreen = onFirstUse(
    async () =>
        (await import('@handball/screens/teams/TeamsScreen')).TeamsScreen,
)
export const VideoScreen = onFirstUse(
    async () =>
        (await import('@handball/screens/video/VideoScreen')).VideoScreen,
)
export const GlanceScreen = onFirstUse(
    async () =>
        (await import('@handball/screens/reports/GlanceScreen')).GlanceScreen,
)
