import { AppIconButton } from '@handball/components/atoms/AppIconButton'
import { AppText } from '@handball/components/atoms/AppText'
import { FormProvider } from 'react-hook-form'
import { MatchDetailFields } from '@handball/components/organisms/match/MatchDetailFields'
import { PillButton } from '@handball/components/atoms/PillButton'
import { SIDES } from '@handball/types/match/match'
import { SPACE } from '@handball/theme/tokens'
import { ScreenFrame } from '@handball/components/molecules/ScreenFrame'
import { SidePlanFields } from '@handball/components/organisms/match/SidePlanFields'
import { StoreState } from '@handball/store/types'
import { StyleSheet } from 'react-native'
import { offerPlan } from '@handball/store/match/offer-plan'
import { selectLastLineUp } from '@handball/store/teams/team-selectors'
import { selectRecentRosters } from '@handball/store/selectors'
import { setUpMatch } from '@handball/store/match/set-up-match'
import { useAppForm } from '@handball/hooks/use-app-form'
import { useAskBeforeLeaving } from '@handball/hooks/use-ask-before-leaving'
import { useConfirmDate } from '@handball/hooks/match/use-confirm-date'
import { useNavigator } from '@handball/hooks/use-navigator'
import { useStore } from 'react-redux'
import { zodResolver } from '@hookform/resolvers/zod'
import { Column, WrapRow } from '@handball/components/atoms/Stacks'
import { ReactElement, useEffect, useState } from 'react'
import { TypedMatchPlan, matchForm } from '@handball/forms/match/match-form'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'
const TITLE = 'New match'

const styles = StyleSheet.create({
    sides: { alignItems: 'flex-start', columnGap: SPACE.xl, rowGap: SPACE.lg },
})

function SetupForm({ offered }: { offered: TypedMatchPlan }): ReactElement {
    const dispatch = useStoreDispatch()
    const navigator = useNavigator()
    const confirmDate = useConfirmDate()
    const store = useStore<StoreState>()
    const rosters = useStoreValue(selectRecentRosters)
    const form = useAppForm({
        resolver: zodResolver(
            matchForm(rosters, teamId =>
                selectLastLineUp(store.getState(), teamId),
            ),
        ),
        defaultValues: offered,
    })
    const { handleSubmit, getValues, reset, formState } = form
    useAskBeforeLeaving(formState.isDirty)

    const start = handleSubmit(async plan => {
        const matchId =
            (await confirmDate(plan.date)) && (await dispatch(setUpMatch(plan)))
        if (matchId) {
            navigator.replace('Tagging', { matchId })
        }
    })
    const swapSides = (): void => {
        const { home, away, ...details } = getValues()
        reset(
            { ...details, home: away, away: home },
            { keepDefaultValues: true },
        )
    }
    return (
        <ScreenFrame
            title={TITLE}
            tools={
                <AppIconButton
                    icon="swap-horizontal"
                    label="Swap home and away"
                    testID="setup-swap"
                    onPress={swapSides}
                />
            }
            footer={
                <PillButton
                    filled
                    label="Start tagging"
                    testID="setup-start"
                    onPress={start}
                />
            }>
            <WrapRow style={styles.sides}>
                {SIDES.map(side => (
                    <SidePlanFields key={side} side={side} form={form} />
                ))}
            </WrapRow>
            <Column>
                <AppText variant="heading">Match</AppText>
                <FormProvider {...form}>
                    <MatchDetailFields testID="setup" />
                </FormProvider>
            </Column>
        </ScreenFrame>
    )
}

export function MatchSetupScreen(): ReactElement {
    const dispatch = useStoreDispatch()
    const [offered, setOffered] = useState<TypedMatchPlan>()
    useEffect(() => {
        void dispatch(offerPlan()).then(setOffered)
    }, [dispatch])
    return offered ? (
        <SetupForm offered={offered} />
    ) : (
        <ScreenFrame title={TITLE} />
    )
}
