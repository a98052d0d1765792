import { AppText } from '@handball/components/atoms/AppText'
import { Column } from '@handball/components/atoms/Stacks'
import { FormTextField } from '@handball/components/atoms/FormTextField'
import { PillButton } from '@handball/components/atoms/PillButton'
import { ReactElement } from 'react'
import { RouteProps } from '@handball/types/routes'
import { SIDES } from '@handball/types/match/match'
import { ScreenFrame } from '@handball/components/molecules/ScreenFrame'
import { SidePlanFields } from '@handball/components/organisms/match/SidePlanFields'
import { matchForm } from '@handball/forms/match/match-form'
import { setUpMatch } from '@handball/store/match/set-up-match'
import { useForm } from 'react-hook-form'
import { useOneAtATime } from '@handball/hooks/use-one-at-a-time'
import { usePreventRemove } from '@react-navigation/native'
import { useStoreDispatch } from '@handball/hooks/use-store'
import { zodResolver } from '@hookform/resolvers/zod'
import { DISCARD_QUESTION, useAsk } from '@handball/hooks/use-ask'
import { dateText, isoDateOf } from '@handball/utils/date-text'

const USUAL_HALF_MINUTES = '30'

export function MatchSetupScreen({
    navigation,
}: RouteProps<'MatchSetup'>): ReactElement {
    const ask = useAsk()
    const dispatch = useStoreDispatch()
    const form = useForm({
        resolver: zodResolver(matchForm),
        defaultValues: {
            home: { name: '', numbers: '' },
            away: { name: '', numbers: '' },
            date: dateText(isoDateOf(Date.now())),
            halfLengthSec: USUAL_HALF_MINUTES,
            competition: '',
        },
    })
    const { control, handleSubmit, formState } = form

    usePreventRemove(formState.isDirty, async ({ data: { action } }) => {
        if (action.type === 'REPLACE' || (await ask(DISCARD_QUESTION))) {
            navigation.dispatch(action)
        }
    })
    const start = useOneAtATime(
        handleSubmit(async plan => {
            const matchId = await dispatch(setUpMatch(plan))
            if (matchId) {
                navigation.replace('Tagging', { matchId })
            }
        }),
    )
    return (
        <ScreenFrame
            title="New match"
            footer={
                <PillButton
                    filled
                    label="Start tagging"
                    testID="setup-start"
                    onPress={start}
                />
            }>
            {SIDES.map(side => (
                <SidePlanFields key={side} side={side} form={form} />
            ))}
            <Column>
                <AppText variant="heading">Match</AppText>
                <FormTextField
                    control={control}
                    name="date"
                    label="Date"
                    testID="setup-date"
                />
                <FormTextField
                    control={control}
                    name="halfLengthSec"
                    label="Half length in minutes"
                    testID="setup-half-length"
                    keyboardType="number-pad"
                />
                <FormTextField
                    control={control}
                    name="competition"
                    label="Competition (optional)"
                    testID="setup-competition"
                    autoCapitalize="words"
                />
            </Column>
        </ScreenFrame>
    )
}
