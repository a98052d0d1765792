import type { NativeStackScreenProps } from '@react-navigation/native-stack'

type OfMatch = { matchId: string }

export type Routes = {
    Home: undefined
    Teams: { create: true } | undefined
    Team: { teamId: string }
    MatchSetup: undefined
    MatchDetails: OfMatch
    Tagging: OfMatch
    Glance: OfMatch
    Summary: OfMatch
    ActionEditor: OfMatch
    PdfOptions: OfMatch
    Video: OfMatch
    Settings: undefined
    /** `lockedId` is the match to open once Pro is there: its summary, or `screen`. */
    Paywall: { lockedId: string; screen?: 'Video' } | undefined
}

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<
    Routes,
    Name
>

export type Navigator = RouteProps<keyof Routes>['navigation']
