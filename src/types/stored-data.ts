import { MatchListing } from '@handball/types/match/match'
import { MatchLog } from '@handball/types/match/match-log'
import { Roster } from '@handball/types/teams/team'
import { Settings } from '@handball/types/settings/settings'
import { Version1Change } from '@handball/types/backup/version-1'

export type ById<Value> = Record<string, Value>

/** What is read at the start. Matches themselves load when they are opened. */
export interface StartupData {
    rosters: ById<Roster>
    listings: ById<MatchListing>
    settings: Settings
    /** One sentence for each stored value that could not be read. */
    damage: string[]
}

/** Stored whole or not at all. `null` removes a value. */
export interface Change {
    /** Removes every team and match first. */
    wipe?: boolean
    rosters?: ById<Roster | null>
    matchLogs?: ById<MatchLog | null>
    /** The whole index, when any listing in it changes. */
    listings?: ById<MatchListing>
    settings?: Settings
    /** What version 1 was still writing when its page closed. */
    fromVersion1?: Version1Change
}

export type ReportProgress = (done: number, total: number) => void
