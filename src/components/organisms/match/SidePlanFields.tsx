import { AppText } from '@handball/components/atoms/AppText'
import { Column } from '@handball/components/atoms/Stacks'
import { FormTextField } from '@handball/components/atoms/FormTextField'
import { LineUpPicker } from '@handball/components/organisms/teams/LineUpPicker'
import { RosterField } from '@handball/components/molecules/teams/RosterField'
import { Side } from '@handball/types/match/match'
import { StyleSheet } from 'react-native'
import { TeamOffers } from '@handball/components/organisms/teams/TeamOffers'
import { otherSide } from '@handball/rules/match/sides'
import { parseRoster } from '@handball/forms/teams/parse-roster'
import { rosterChosen } from '@handball/rules/teams/teams'
import { selectRecentRosters } from '@handball/store/selectors'
import { understoodText } from '@handball/wording/teams/roster-wording'
import { useLastLineUp } from '@handball/hooks/teams/use-last-line-up'
import { useStoreValue } from '@handball/hooks/use-store'
import { MatchPlan, TypedMatchPlan } from '@handball/forms/match/match-form'
import { ReactElement, useEffect } from 'react'
import { Roster, Team } from '@handball/types/teams/team'
import { UseFormReturn, useWatch } from 'react-hook-form'
import {
    enteredPlayers,
    lineUpClash,
    plannedPlayers,
    proposedPlayers,
} from '@handball/rules/teams/planned-line-up'

const TITLES = { home: 'Home team', away: 'Away team' }

const styles = StyleSheet.create({
    side: { flexGrow: 1, flexShrink: 1, flexBasis: 300, minWidth: 0 },
})

function nameHint(name: string, roster?: Roster): string | undefined {
    if (roster?.team.isArchived) {
        return 'This team is archived. Starting the match restores it.'
    }
    return !roster && name.trim()
        ? 'A new team of this name will be added.'
        : undefined
}

interface Props {
    side: Side
    form: UseFormReturn<TypedMatchPlan, unknown, MatchPlan>
}

/** Picks a known team or names a new one, and picks who plays for it. */
export function SidePlanFields({
    side,
    form: { control, getFieldState, setValue, trigger },
}: Props): ReactElement {
    const rosters = useStoreValue(selectRecentRosters)
    const [own, rival] = useWatch({ control, name: [side, otherSide(side)] })
    const roster = rosterChosen(rosters, own)
    const lastLineUp = useLastLineUp(roster?.team.id)
    // Two equal names, or two equal numbers, can be put right outside the field that says so.
    useEffect(() => {
        for (const field of [`${side}.name`, `${side}.numbers`] as const) {
            if (getFieldState(field).invalid) {
                void trigger(field)
            }
        }
    }, [getFieldState, own, rival, side, trigger])

    const list = parseRoster(own.numbers)
    const entries = list.value?.entries ?? []
    const proposed = proposedPlayers(entries, { roster, lastLineUp })
    const understand = (): string =>
        list.problem ??
        lineUpClash(
            plannedPlayers(
                { entries, changes: own.changes },
                { roster, lastLineUp },
            ),
        ) ??
        understoodText(
            enteredPlayers(entries, roster),
            roster?.players ?? [],
            list.value?.unused ?? [],
        )
    const pick = ({ id, name }: Team): void => {
        setValue(`${side}.teamId`, id)
        setValue(`${side}.name`, name, { shouldDirty: true })
    }
    return (
        <Column style={styles.side}>
            <AppText variant="heading">{TITLES[side]}</AppText>
            <FormTextField
                control={control}
                name={`${side}.name`}
                label={`${TITLES[side]}’s name`}
                testID={`setup-${side}-name`}
                hint={nameHint(own.name, roster)}
                autoCapitalize="words"
            />
            <TeamOffers
                rosters={rosters}
                typed={own.name}
                chosen={roster}
                rival={rosterChosen(rosters, rival)}
                label={TITLES[side]}
                testID={`setup-${side}-team`}
                onPick={pick}
            />
            <RosterField
                control={control}
                name={`${side}.numbers`}
                testID={`setup-${side}-numbers`}
                understand={understand}
                hint={
                    proposed.length > 0
                        ? 'A few players join those below. A whole team takes their place.'
                        : undefined
                }
            />
            {proposed.length > 0 && (
                <LineUpPicker
                    proposed={proposed}
                    changes={own.changes}
                    testID={`setup-${side}`}
                    onChange={changes =>
                        setValue(`${side}.changes`, changes, {
                            shouldDirty: true,
                        })
                    }
                />
            )}
        </Column>
    )
}
