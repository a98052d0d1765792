import { AppText } from '@handball/components/atoms/AppText'
import { ChoiceChip } from '@handball/components/atoms/ChoiceChip'
import { FormTextField } from '@handball/components/atoms/FormTextField'
import { Side } from '@handball/types/match'
import { otherSide } from '@handball/rules/sides'
import { rosterOf } from '@handball/rules/roster'
import { selectRecentSquads } from '@handball/store/selectors'
import { squadNamed } from '@handball/rules/teams'
import { useStoreValue } from '@handball/hooks/use-store'
import { Column, WrapRow } from '@handball/components/atoms/Stacks'
import { MatchPlan, TypedMatchPlan } from '@handball/rules/forms'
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
    const squads = useStoreValue(selectRecentSquads)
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
    const known = squadNamed(squads, name)
    const sought = known ? '' : tidyText(name).toLowerCase()
    const offered = squads
        .map(squad => squad.team)
        .filter(team => !team.isArchived && !sameText(team.name, rival))
        .filter(team => team.name.toLowerCase().includes(sought))
        .slice(0, MOST_OFFERED)
    const numbers = known ? rosterOf(known).map(player => player.number) : []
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
                        <ChoiceChip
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
