// Each gives a value's stored text, or throws the reason why the app, or an
// import of its backup, could not read that text back.
import { LIMITS } from '@handball/types/limits'
import { MatchListing } from '@handball/types/match/match'
import { bySide } from '@handball/rules/match/sides'
import { causeText } from '@handball/utils/text'
import { changedPart } from './changed-part'
import { encodeValue } from './stored-format'
import { exceedsBytes } from '@handball/utils/exceeds-bytes'
import { z } from 'zod'
import { ById, Change } from '@handball/types/stored-data'
import { MatchLog, matchLogSchema } from '@handball/types/match/match-log'
import { Roster, rosterSchema } from '@handball/types/teams/team'
import { Settings, settingsSchema } from '@handball/types/settings/settings'
import {
    actionProblem,
    firstProblem,
    matchLogProblem,
    rosterProblem,
} from '@handball/rules/backup/checks'

function refuseIf(problem?: string): void {
    if (problem) {
        throw new Error(problem)
    }
}

function schemaProblem(schema: z.ZodType, value: object): string | undefined {
    const issue = schema.safeParse(value).error?.issues[0]
    const field = issue?.path.findLast(key => typeof key === 'string')
    return issue && `its ${field ?? 'form'} is not valid`
}

function textWithinLimit(value: object, subject: string): string {
    const text = encodeValue(value)
    if (exceedsBytes(text, LIMITS.storedBytes)) {
        throw new Error(
            `${subject} would take more than ${LIMITS.storedBytes / 1e6} MB, which is too much to store`,
        )
    }
    return text
}

export function rosterText(roster: Roster): string {
    refuseIf(schemaProblem(rosterSchema, roster) ?? rosterProblem(roster))
    return textWithinLimit(roster, `the team ${roster.team.name}`)
}

export function settingsText(settings: Settings): string {
    refuseIf(schemaProblem(settingsSchema, settings))
    return textWithinLimit(settings, 'the settings')
}

/** Listings are derived from matches that have been checked. */
export const indexText = (listings: ById<MatchListing>): string =>
    textWithinLimit(Object.values(listings), 'the list of matches')

const matchLogTexts = new WeakMap<MatchLog, string>()

function checkedText(matchLog: MatchLog, before?: MatchLog): string {
    const part = changedPart(matchLog, before)
    const { match } = part
    const lineUps =
        match.lineUps === before?.match.lineUps
            ? bySide(() => [])
            : match.lineUps
    refuseIf(
        schemaProblem(matchLogSchema, {
            ...part,
            match: { ...match, lineUps },
        }) ??
            matchLogProblem(part) ??
            firstProblem(
                [...part.undo, ...part.redo].flatMap(
                    entry => entry.versions ?? [],
                ),
                version => actionProblem(match, version),
            ),
    )
    return textWithinLimit(matchLog, `the match of ${match.date}`)
}

const checkedParts = new WeakMap<MatchLog, MatchLog>()

/** Spares the save of an imported match the checks that its file has passed. Its keeper changes may be newer. */
export function noteImportChecks(matchLog: MatchLog): void {
    const match = { ...matchLog.match, keeperChanges: [] }
    checkedParts.set(matchLog, { ...matchLog, match })
}

export const matchLogText = (matchLog: MatchLog): string =>
    matchLogTexts.get(matchLog) ??
    checkedText(matchLog, checkedParts.get(matchLog))

/**
 * Why a save would refuse this change, if it would. Only what differs from the
 * `present` matches is checked, and the save does not check it again.
 */
export function changeProblem(
    { rosters = {}, matchLogs = {}, settings }: Change,
    present: ById<MatchLog>,
): string | undefined {
    try {
        Object.values(rosters).forEach(roster => roster && rosterText(roster))
        if (settings) {
            settingsText(settings)
        }
        for (const [id, matchLog] of Object.entries(matchLogs)) {
            if (matchLog) {
                matchLogTexts.set(matchLog, checkedText(matchLog, present[id]))
            }
        }
        return undefined
    } catch (error) {
        return causeText(error)
    }
}
