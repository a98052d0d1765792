import { AppText } from '@handball/components/atoms/AppText'
import { FormTextField } from '@handball/components/atoms/FormTextField'
import { OptionChip } from '@handball/components/atoms/OptionChip'
import { Side } from '@handball/types/match/match'
import { activePlayers } from '@handball/rules/teams/roster'
import { otherSide } from '@handball/rules/match/sides'
import { rosterNamed } from '@handball/rules/teams/teams'
import { selectRecentRosters } from '@handball/store/selectors'
import { useStoreValue } from '@handball/hooks/use-store'
import { Column, WrapRow } from '@handball/components/atoms/Stacks'
import { MatchPlan, TypedMatchPlan } from '@handball/forms/match/match-form'
import { ReactElement, useEffect } from 'react'
import { UseFormReturn, useWatch } from 'react-hook-form'
import { sameText, tidyText } from '@handball/utils/text'

const TITLES = { home: 'Home team', away: 'Away team' }
const MOST_OFFERED = 6

interface Props {
    side: Side
    form: UseFormReturn<TypedMatchPlan, unknown, MatchPlan>
}

/** Picks a known team, or names a new one. Typing narrows the offered teams. */
export function SidePlanFields({
    side,
    form: { control, getFieldState, setValue, trigger },
}: Props): ReactElement {
    const rosters = useStoreValue(selectRecentRosters)
    const [name, rival] = useWatch({
        control,
        name: [`${side}.name`, `${otherSide(side)}.name`],
    })
    // Two equal names can be put right in either field.
    useEffect(() => {
        if (getFieldState(`${side}.name`).invalid) {
            void trigger(`${side}.name`)
        }
    }, [getFieldState, rival, side, trigger])
    const known = rosterNamed(rosters, name)
    const sought = known ? '' : tidyText(name).toLowerCase()
    const offered = rosters
        .map(roster => roster.team)
        .filter(team => !team.isArchived && !sameText(team.name, rival))
        .filter(team => team.name.toLowerCase().includes(sought))
        .slice(0, MOST_OFFERED)
    const numbers = known
        ? activePlayers(known).map(player => player.number)
        : []
    return (
        <Column>
            <AppText variant="heading">{TITLES[side]}</AppText>
            <FormTextField
                control={control}
                name={`${side}.name`}
                label={`${TITLES[side]}’s name`}
                testID={`setup-${side}-name`}
                hint={
                    sought
                        ? 'A new team of this name will be added.'
                        : undefined
                }
                autoCapitalize="words"
            />
            {offered.length > 0 && (
                <WrapRow role="radiogroup" aria-label={TITLES[side]}>
                    {offered.map(team => (
                        <OptionChip
                            key={team.id}
                            text={team.name}
                            dot={team.color}
                            chosen={team === known?.team}
                            testID={`setup-${side}-team`}
                            onPress={() =>
                                setValue(`${side}.name`, team.name, {
                                    shouldValidate: true,
                                    shouldDirty: true,
                                })
                            }
                        />
                    ))}
                </WrapRow>
            )}
            <FormTextField
                control={control}
                name={`${side}.numbers`}
                label={
                    numbers.length > 0
                        ? 'More shirt numbers'
                        : 'Shirt numbers (optional)'
                }
                testID={`setup-${side}-numbers`}
                hint={
                    numbers.length > 0
                        ? `On the roster: ${numbers.join(' ')}`
                        : 'As 1 4 7 12. You can add more during play.'
                }
                keyboardType="decimal-pad"
            />
        </Column>
    )
}
