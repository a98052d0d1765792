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
import { clockText } from '@handball/utils/clock-text'
import { compareMoments } from '@handball/rules/match/moments'
import { parseVideoTime } from '@handball/forms/video/parse-video-time'
import { periodsOf } from '@handball/rules/match/periods'
import { toggled } from '@handball/utils/toggled'
import { useAppForm } from '@handball/hooks/use-app-form'
import { useMatchLog } from '@handball/hooks/match/use-match'
import { useSaveSync } from '@handball/hooks/video/use-save-sync'
import { videoTimeText } from '@handball/utils/video/video-time-text'
import { withoutSyncPoints } from '@handball/rules/video/sync-points'
import { Column, WrapRow } from '@handball/components/atoms/Stacks'
import {
    KickOffs,
    kickOffsOf,
    misplacedKickOff,
    withKickOffs,
} from '@handball/rules/video/kick-offs'
import { StyleSheet, View } from 'react-native'

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
    field: { flex: 1 },
    button: { marginTop: SPACE.sm },
})

const fieldText = (sec?: number): string =>
    sec === undefined ? '' : videoTimeText(sec)

const fieldOf = (period: number) => `kickOffs.${period - 1}` as const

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
    const { match } = useMatchLog()
    const saveSync = useSaveSync(link)
    const periods = periodsOf(match)
    const stored = kickOffsOf(link)
    const points = [...(link.syncPoints ?? [])].sort(compareMoments)
    const { control, handleSubmit, setError, setValue, watch, formState } =
        useAppForm({
            defaultValues: {
                kickOffs: periods.map(({ number }) =>
                    fieldText(stored[number]),
                ),
                runsThrough: link.runsThroughStoppages,
                /** Places in `points`. */
                removed: [] as number[],
            },
        })
    const [runsThrough, removed] = watch(['runsThrough', 'removed'])
    const removesAll = removed.length === points.length
    const asEdit = { shouldDirty: true, shouldValidate: true }

    const save = handleSubmit(async values => {
        const kickOffs: KickOffs = {}
        for (const { number } of periods) {
            const typed = values.kickOffs[number - 1]?.trim() ?? ''
            const { value, problem } = parseVideoTime(typed)
            if (typed !== '' && problem !== undefined) {
                return setError(fieldOf(number), { message: problem })
            }
            // An imported mark may have a fraction, which the field does not show.
            kickOffs[number] =
                typed === fieldText(stored[number]) ? stored[number] : value
        }
        const misplaced = misplacedKickOff(match, kickOffs)
        if (misplaced) {
            return setError(fieldOf(misplaced.period), {
                message: misplaced.problem,
            })
        }
        const next = withoutSyncPoints(
            withKickOffs(link, kickOffs),
            removed.map(at => points[at]),
        )
        if (await saveSync({ ...next, runsThroughStoppages: runsThrough })) {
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
            {periods.map(({ number, shortName, stage }) => (
                <View key={number} style={styles.row}>
                    <FormTextField
                        control={control}
                        name={fieldOf(number)}
                        label={
                            stage === 'shootOut'
                                ? 'Shoot-out throw 1'
                                : `${shortName} kick-off`
                        }
                        testID={`sync-kick-off-${number}`}
                        keyboardType="numbers-and-punctuation"
                        selectTextOnFocus
                        onSubmitEditing={() => save()}
                        style={styles.field}
                    />
                    <PillButton
                        label="Now"
                        testID={`sync-from-player-${number}`}
                        disabled={playback.status !== 'ready'}
                        style={styles.button}
                        onPress={() =>
                            setValue(
                                fieldOf(number),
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
            {points.length > 0 && (
                <Column>
                    <AppText variant="caption">Corrections to remove</AppText>
                    <WrapRow>
                        {points.map(({ clockSec, videoSec }, at) => (
                            <OptionChip
                                key={at}
                                role="checkbox"
                                text={`${clockText(clockSec)} at ${videoTimeText(videoSec)}`}
                                testID="sync-drop-correction"
                                chosen={removed.includes(at)}
                                onPress={() =>
                                    setValue(
                                        'removed',
                                        toggled(removed, at),
                                        asEdit,
                                    )
                                }
                            />
                        ))}
                        <OptionChip
                            role="checkbox"
                            text="All"
                            testID="sync-drop-corrections"
                            chosen={removesAll}
                            onPress={() =>
                                setValue(
                                    'removed',
                                    removesAll ? [] : [...points.keys()],
                                    asEdit,
                                )
                            }
                        />
                    </WrapRow>
                </Column>
            )}
        </FormDialog>
    )
}
