import { MatchCard } from './match'
import { MatchRecord } from './record'
import { Settings } from './settings'
import { Squad } from './team'

export type ById<Value> = Record<string, Value>

/** What is read at the start. Matches themselves load when they are opened. */
export interface Library {
    squads: ById<Squad>
    cards: ById<MatchCard>
    settings: Settings
    /** One sentence for each stored value that could not be read. */
    damage: string[]
}

/** Stored whole or not at all. `null` removes a value. */
export interface Change {
    /** Removes every team and match first. */
    wipe?: boolean
    squads?: ById<Squad | null>
    records?: ById<MatchRecord | null>
    /** The whole index, when any card of it changes. */
    cards?: ById<MatchCard>
    settings?: Settings
}

export type ReportProgress = (done: number, total: number) => void
