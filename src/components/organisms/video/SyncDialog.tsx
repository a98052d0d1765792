import { AppText } from '@handball/components/atoms/AppText'
import { FormDialog } from '@handball/components/molecules/FormDialog'
import { FormTextField } from '@handball/components/atoms/FormTextField'
import { OptionChip } from '@handball/components/atoms/OptionChip'
import { PillButton } from '@handball/components/atoms/PillButton'
import { Playback } from '@handball/hooks/video/use-playback'
import { ReactElement } from 'react'
import { SPACE } from '@handball/theme/tokens'
import { SingleChoice } from '@handball/components/molecules/SingleChoice'
import { VideoLink } from '@handball/types/video/video-link'
import { countText } from '@handball/utils/text'
import { parseVideoTime } from '@handball/forms/video/parse-video-time'
import { saveVideoLink } from '@handball/store/video/link-video'
import { useForm } from 'react-hook-form'
import { useKickOffCheck } from '@handball/hooks/video/use-kick-off-check'
import { useStoreDispatch } from '@handball/hooks/use-store'
import { videoTimeText } from '@handball/utils/video/video-time-text'
import {
    KickOffs,
    kickOffsOf,
    withKickOffs,
} from '@handball/rules/video/video-sync'
import { StyleSheet, View } from 'react-native'

const HALVES: { period: number; name: 'first' | 'second'; label: string }[] = [
    { period: 1, name: 'first', label: '1st half kick-off' },
    { period: 2, name: 'second', label: '2nd half kick-off' },
]

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
    field: { flex: 1 },
    button: { marginTop: SPACE.sm },
})

const fieldText = (sec?: number): string =>
    sec === undefined ? '' : videoTimeText(sec)

interface Props {
    link: VideoLink
    playback: Playback
    hasStoppages: boolean
    onClose: () => void
}

export function SyncDialog({
    link,
    playback,
    hasStoppages,
    onClose,
}: Props): ReactElement {
    const dispatch = useStoreDispatch()
    const accepted = useKickOffCheck(link)
    const stored = kickOffsOf(link)
    const corrections = link.syncPoints?.length ?? 0
    const { control, handleSubmit, setError, setValue, watch, formState } =
        useForm({
            defaultValues: {
                first: fieldText(stored[1]),
                second: fieldText(stored[2]),
                runsThrough: link.runsThroughStoppages,
                dropCorrections: false,
            },
        })
    const [runsThrough, dropCorrections] = watch([
        'runsThrough',
        'dropCorrections',
    ])
    const asEdit = { shouldDirty: true, shouldValidate: true }

    const save = handleSubmit(async values => {
        const kickOffs: KickOffs = {}
        for (const { period, name } of HALVES) {
            const typed = values[name].trim()
            const { value, problem } = parseVideoTime(typed)
            if (typed !== '' && problem !== undefined) {
                return setError(name, { message: problem })
            }
            // An imported mark may have a fraction, which the field does not show.
            kickOffs[period] =
                typed === fieldText(stored[period]) ? stored[period] : value
        }
        const { value, problem } = withKickOffs(link, kickOffs)
        if (!value) {
            return setError('second', { message: problem })
        }
        const next = {
            ...value,
            runsThroughStoppages: runsThrough,
            syncPoints: dropCorrections ? undefined : link.syncPoints,
        }
        if (
            (await accepted(next)) &&
            (await dispatch(saveVideoLink(link.matchId, next)))
        ) {
            onClose()
        }
    })

    return (
        <FormDialog
            title="Sync"
            testID="sync"
            changed={formState.isDirty}
            onSave={save}
            onClose={onClose}>
            <AppText variant="caption">
                Type each kick-off's time in the video, as 2:05 or 1:02:05, or
                take it from the player with Now. Use a minus if the video
                starts later.
            </AppText>
            {HALVES.map(({ period, name, label }) => (
                <View key={period} style={styles.row}>
                    <FormTextField
                        control={control}
                        name={name}
                        label={label}
                        testID={`sync-kick-off-${period}`}
                        keyboardType="numbers-and-punctuation"
                        selectTextOnFocus
                        onSubmitEditing={() => save()}
                        style={styles.field}
                    />
                    <PillButton
                        label="Now"
                        testID={`sync-from-player-${period}`}
                        disabled={playback.status !== 'ready'}
                        style={styles.button}
                        onPress={() =>
                            setValue(
                                name,
                                fieldText(playback.position.current.sec),
                                asEdit,
                            )
                        }
                    />
                </View>
            ))}
            {hasStoppages && (
                <SingleChoice
                    title="While the match clock stood still, the video"
                    testID="sync-stoppages"
                    choices={[
                        { value: true, text: 'Runs on', id: 'yes' },
                        { value: false, text: 'Is cut', id: 'no' },
                    ]}
                    value={runsThrough}
                    onChange={value => setValue('runsThrough', value, asEdit)}
                />
            )}
            {corrections > 0 && (
                <OptionChip
                    role="checkbox"
                    text={`Remove ${countText(corrections, 'correction')}`}
                    testID="sync-drop-corrections"
                    chosen={dropCorrections}
                    onPress={() =>
                        setValue('dropCorrections', !dropCorrections, asEdit)
                    }
                />
            )}
        </FormDialog>
    )
}
