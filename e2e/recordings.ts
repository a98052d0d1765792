import { MatchAction } from '@handball/types/match/action'
import { join } from 'node:path'
import { BySide, Side } from '@handball/types/match/match'
import { readFileSync, readdirSync } from 'node:fs'

export interface Event extends Pick<
    MatchAction,
    'type' | 'period' | 'clockSec'
> {
    team: Side
    number: number | null
    origin?: string | null
    keeper?: number | null
    shooter?: number | null
}

export interface Recording {
    date: string
    halfLengthSec: number
    teams: BySide<{
        name: string
        players: { number: number; position: string }[]
    }>
    events: Event[]
    published: BySide<{
        goals: number
        halfTimeGoals: number
        fullTimeGoals?: number
        timeouts?: number
        players: Record<
            string,
            Record<'goals' | 'shots' | 'saves' | 'shotsFaced', number> &
                Partial<
                    Record<
                        'yellowCards' | 'suspensions' | 'disqualifications',
                        number
                    >
                >
        >
    }>
}

/** The recorded matches in a folder, by file name. */
export const recordingsIn = (folder: string): Map<string, Recording> =>
    new Map(
        readdirSync(folder)
            .filter(file => file.endsWith('.json'))
            .map(file => [
                file,
                JSON.parse(readFileSync(join(folder, file), 'utf8')),
            ]),
    )
