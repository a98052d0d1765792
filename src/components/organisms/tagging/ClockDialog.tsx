import { AppText } from '@handball/components/atoms/AppText'
import { DialogPanel } from '@handball/components/atoms/DialogPanel'
import { FormTextField } from '@handball/components/atoms/FormTextField'
import { PillButton } from '@handball/components/atoms/PillButton'
import { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { WrapRow } from '@handball/components/atoms/Stacks'
import { clockForm } from '@handball/forms/tagging/clock-form'
import { clockText } from '@handball/utils/clock-text'
import { countText } from '@handball/utils/text'
import { selectFollowsVideo } from '@handball/store/tagging/live-selectors'
import { useAppForm } from '@handball/hooks/use-app-form'
import { useAsk } from '@handball/hooks/use-ask'
import { useMatchLog } from '@handball/hooks/match/use-match'
import { zodResolver } from '@hookform/resolvers/zod'
import {
    actionsMovedFar,
    moveClockBy,
    putClockAt,
} from '@handball/store/tagging/run-clock'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

const NUDGES = [-10, -1, 1, 10]

const styles = StyleSheet.create({
    time: { fontSize: 44, textAlign: 'center' },
    nudges: { flexWrap: 'nowrap', gap: 4 },
    nudge: { flex: 1 },
})

function RunningTime(): ReactElement {
    return (
        <AppText variant="lead" testID="clock-dialog-time" style={styles.time}>
            {useStoreValue(state => clockText(state.live.clock.clockSec))}
        </AppText>
    )
}

export function ClockDialog({
    onClose,
}: {
    onClose: () => void
}): ReactElement {
    const dispatch = useStoreDispatch()
    const ask = useAsk()
    const { match } = useMatchLog()
    const period = useStoreValue(state => state.live.clock.period)
    const followsVideo = useStoreValue(state =>
        selectFollowsVideo(state, match.id),
    )
    const { control, handleSubmit } = useAppForm({
        resolver: zodResolver(clockForm({ ...match, period })),
        defaultValues: { time: '' },
    })
    const done = handleSubmit(async ({ time }) => {
        if (time !== undefined) {
            const moved = dispatch(actionsMovedFar(match.id, time))
            if (
                moved > 0 &&
                !(await ask({
                    title: `Set the clock back to ${clockText(time)}?`,
                    message: `That moves ${countText(moved, 'later action')} to that time. Undo moves them back.`,
                    yes: 'Set back',
                }))
            ) {
                return
            }

            void dispatch(putClockAt(match.id, time))
        }
        onClose()
    })
    return (
        <DialogPanel
            title="Set the clock"
            onDismiss={onClose}
            buttons={
                <PillButton
                    filled
                    label="Done"
                    testID="clock-done"
                    onPress={done}
                />
            }>
            <RunningTime />
            <WrapRow style={styles.nudges}>
                {NUDGES.map(sec => (
                    <PillButton
                        key={sec}
                        repeatable
                        label={`${sec < 0 ? '−' : '+'}${Math.abs(sec)}`}
                        testID={`clock-${sec < 0 ? 'minus' : 'plus'}-${Math.abs(sec)}`}
                        onPress={() => dispatch(moveClockBy(match.id, sec))}
                        style={styles.nudge}
                    />
                ))}
            </WrapRow>
            <FormTextField
                control={control}
                name="time"
                label="Or type the time"
                testID="clock-time"
                hint={`As 12:05 or 1205. ${followsVideo ? 'The times of later actions follow.' : 'Actions logged after that time move back to it.'}`}
                keyboardType="decimal-pad"
                onSubmitEditing={() => done()}
            />
        </DialogPanel>
    )
}
