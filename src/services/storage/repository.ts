import { MatchLog } from '@handball/types/match/match-log'
import {
    Change,
    ReportProgress,
    StartupData,
} from '@handball/types/stored-data'

export interface Repository {
    loadStartupData(): Promise<StartupData>
    /** Rejects, naming the cause, if the match is missing or damaged. */
    loadMatch(matchId: string): Promise<MatchLog>
    /** Gives nothing in the place of one that is missing or damaged. */
    loadMatches(matchIds: string[]): Promise<(MatchLog | undefined)[]>
    /**
     * Rejects, storing nothing, if a value could not be read back. Callers wait
     * for one save to end before they start the next.
     */
    save(change: Change, onProgress?: ReportProgress): Promise<void>
    /** Those of which a stored copy was found that cannot be read. */
    unreadableIds(): Record<'teams' | 'matches', string[]>
}
