import { LIMITS } from '@handball/types/limits'
import { MatchPlay } from '@handball/types/match/match-log'
import { Parsed } from '@handball/utils/parsed'
import { USUAL_PERIOD_COUNT } from '@handball/rules/match/periods'
import { countdownText } from '@handball/utils/clock-text'
import { lineUpPlayerSchema } from '@handball/types/match/line-up'
import { parseRoster } from '@handball/forms/teams/parse-roster'
import { parseTeamName } from '@handball/forms/teams/team-form'
import { sameText } from '@handball/utils/text'
import { strandedAction } from '@handball/rules/match/period-change'
import { z } from 'zod'
import { BySide, Match, PERIOD_COUNTS } from '@handball/types/match/match'
import {
    Form,
    pastedField,
    typedField,
    withinLength,
} from '@handball/forms/typed-field'
import { HomeTeam, MatchDetails } from '@handball/rules/match/match-details'
import {
    LineUpPlan,
    PastLineUp,
    lineUpClash,
    plannedPlayers,
} from '@handball/rules/teams/planned-line-up'
import { Roster, Team } from '@handball/types/teams/team'
import { TeamChoice, rosterChosen } from '@handball/rules/teams/teams'
import { dateText, parseDateText } from '@handball/utils/date-text'

const PERIOD_LENGTH = /^(\d+)(?::([0-5]\d)|[.,](5|0+))?\s*(?:min\w*\.?|m|')?$/i

/** Reads `30`, `12:30` and `12.5`. `12.30` could be either of the last two forms. */
function parsePeriodLength(text: string): Parsed<number> {
    const [, minutes, seconds = 0, tenths = 0] =
        PERIOD_LENGTH.exec(text.normalize('NFKC')) ?? []
    const sec = Number(minutes) * 60 + Number(seconds) + Number(tenths) * 6
    return sec >= 60 && sec <= LIMITS.halfMinutes * 60
        ? { value: sec }
        : {
              problem: `Type from 1 to ${LIMITS.halfMinutes} minutes, as 30 or 12:30.`,
          }
}

export type TypedMatchDetails = Record<
    'date' | 'halfLengthSec' | 'competition',
    string
> &
    Pick<MatchDetails, 'periodCount'>

export const typedDetailsOf = ({
    date,
    halfLengthSec,
    periodCount = USUAL_PERIOD_COUNT,
    competition = '',
}: Pick<Match, keyof MatchDetails>): TypedMatchDetails => ({
    date: dateText(date),
    halfLengthSec: countdownText(halfLengthSec).replace(':00', ''),
    periodCount,
    competition,
})

const detailFields = {
    date: typedField(parseDateText),
    halfLengthSec: typedField(parsePeriodLength),
    periodCount: z.literal(PERIOD_COUNTS),
    competition: typedField(text =>
        withinLength(text, LIMITS.competitionLength),
    ),
}

export const matchDetailsForm = (
    play: MatchPlay,
): Form<TypedMatchDetails & HomeTeam, MatchDetails & HomeTeam> =>
    z
        .object({ ...detailFields, homeTeamId: z.string() })
        .transform((details, context) => {
            const stranded = strandedAction(play, details)
            if (stranded) {
                context.addIssue({
                    code: 'custom',
                    path: [stranded.field],
                    message: stranded.problem,
                })
            }
            return details
        })

export type TypedSidePlan = TeamChoice &
    Pick<LineUpPlan, 'changes'> & { numbers: string }
export type TypedMatchPlan = BySide<TypedSidePlan> & TypedMatchDetails

/** With no `teamId`, the team is new. */
type SidePlan = TeamChoice & LineUpPlan
export type MatchPlan = BySide<SidePlan> & MatchDetails

export const typedSideOf = (team?: Team): TypedSidePlan => ({
    name: team?.name ?? '',
    teamId: team?.id ?? '',
    numbers: '',
    changes: {},
})

/** `rosters` are the user's teams, those who played last first. */
export function matchForm(
    rosters: Roster[],
    lastLineUpOf: (teamId: string) => PastLineUp | undefined = () => undefined,
): Form<TypedMatchPlan, MatchPlan> {
    const sidePlan = z
        .object({
            name: typedField(parseTeamName),
            teamId: z.string().optional(),
            numbers: pastedField(parseRoster),
            changes: z.record(z.string(), lineUpPlayerSchema.partial()),
        })
        .transform(
            (
                { numbers: { entries }, changes, ...choice },
                context,
            ): SidePlan => {
                const roster = rosterChosen(rosters, choice)
                const plan = {
                    name: choice.name,
                    teamId: roster?.team.id,
                    entries,
                    changes,
                }
                const message = lineUpClash(
                    plannedPlayers(plan, {
                        roster,
                        lastLineUp: roster && lastLineUpOf(roster.team.id),
                    }),
                )
                if (message) {
                    context.addIssue({
                        code: 'custom',
                        path: ['numbers'],
                        message,
                    })
                }
                return plan
            },
        )
    return z
        .object({ home: sidePlan, away: sidePlan, ...detailFields })
        .refine(
            ({ home, away }) =>
                home.teamId !== away.teamId || !sameText(home.name, away.name),
            {
                path: ['away', 'name'],
                message: 'A match needs two different teams.',
            },
        )
}
