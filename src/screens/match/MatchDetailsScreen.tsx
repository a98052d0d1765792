import { ColorDot } from '@handball/components/atoms/ColorDot'
import { Column } from '@handball/components/atoms/Stacks'
import { LineUpDialog } from '@handball/components/organisms/teams/LineUpDialog'
import { ListRow } from '@handball/components/molecules/ListRow'
import { MatchDetailFields } from '@handball/components/organisms/match/MatchDetailFields'
import { Overlay } from '@handball/components/atoms/DialogPanel'
import { PillButton } from '@handball/components/atoms/PillButton'
import { RouteProps } from '@handball/types/routes'
import { ScreenFrame } from '@handball/components/molecules/ScreenFrame'
import { editMatchDetails } from '@handball/store/match/edit-match-details'
import { onlyActive } from '@handball/rules/teams/roster'
import { useAppForm } from '@handball/hooks/use-app-form'
import { useAskBeforeLeaving } from '@handball/hooks/use-ask-before-leaving'
import { useConfirmDate } from '@handball/hooks/match/use-confirm-date'
import { useStoreDispatch } from '@handball/hooks/use-store'
import { zodResolver } from '@hookform/resolvers/zod'
import { FormProvider, useController } from 'react-hook-form'
import { ReactElement, useEffect, useState } from 'react'
import { SIDES, Side } from '@handball/types/match/match'
import {
    matchDetailsForm,
    typedDetailsOf,
} from '@handball/forms/match/match-form'
import { otherSide, sideOf, teamIdOf } from '@handball/rules/match/sides'
import { useLineUps, useMatchLog } from '@handball/hooks/match/use-match'

const SIDE_NAMES = { home: 'Home', away: 'Away' }

export function MatchDetailsScreen({
    navigation,
}: RouteProps<'MatchDetails'>): ReactElement {
    const dispatch = useStoreDispatch()
    const confirmDate = useConfirmDate()
    const matchLog = useMatchLog()
    const { match } = matchLog
    const lineUps = useLineUps()
    const [editedSide, setEditedSide] = useState<Side>()
    const [saved, setSaved] = useState(false)
    const form = useAppForm({
        resolver: zodResolver(matchDetailsForm(matchLog)),
        defaultValues: {
            ...typedDetailsOf(match),
            homeTeamId: match.homeTeamId,
        },
    })
    const { control, handleSubmit, formState } = form
    const homeTeamId = useController({ control, name: 'homeTeamId' }).field
    // Where each team is stored, which is the other side while a swap is not saved.
    const storedHome = sideOf(match, homeTeamId.value)
    const storedSides = { home: storedHome, away: otherSide(storedHome) }

    useAskBeforeLeaving(formState.isDirty && !saved)
    useEffect(() => {
        if (saved) {
            navigation.goBack()
        }
    }, [navigation, saved])
    const save = handleSubmit(async details => {
        if (details.date === match.date || (await confirmDate(details.date))) {
            setSaved(await dispatch(editMatchDetails(match.id, details)))
        }
    })
    return (
        <ScreenFrame
            title="Match details"
            footer={
                <PillButton
                    filled
                    label="Save"
                    testID="details-save"
                    onPress={save}
                />
            }>
            <Column>
                <FormProvider {...form}>
                    <MatchDetailFields testID="details" />
                </FormProvider>
            </Column>
            <Column>
                {SIDES.map(side => {
                    const { team, players } = lineUps[storedSides[side]]
                    return (
                        <ListRow
                            key={side}
                            testID={`details-${side}-line-up`}
                            lead={<ColorDot color={team.color} />}
                            title={team.name}
                            detail={`${SIDE_NAMES[side]} · line-up of ${onlyActive({ players }).length}`}
                            icon="pencil"
                            onPress={() => setEditedSide(storedSides[side])}
                        />
                    )
                })}
                <PillButton
                    icon="swap-horizontal"
                    label="Swap home and away"
                    testID="details-swap"
                    onPress={() =>
                        homeTeamId.onChange(teamIdOf(match, storedSides.away))
                    }
                />
            </Column>
            {editedSide && (
                <Overlay>
                    <LineUpDialog
                        side={editedSide}
                        onClose={() => setEditedSide(undefined)}
                    />
                </Overlay>
            )}
        </ScreenFrame>
    )
}
