import { FormTextField } from '@handball/components/atoms/FormTextField'
import { PillButton } from '@handball/components/atoms/PillButton'
import { VideoFileButtons } from './VideoFileButtons'
import { VideoPlace } from '@handball/types/video/video-link'
import { linkVideo } from '@handball/store/video/link-video'
import { parseVideoAddress } from '@handball/utils/video/video-address'
import { useAppForm } from '@handball/hooks/use-app-form'
import { useAskBeforeLeaving } from '@handball/hooks/use-ask-before-leaving'
import { useMatchId } from '@handball/hooks/match/use-match'
import { useStoreDispatch } from '@handball/hooks/use-store'
import { ReactElement, useEffect } from 'react'

interface Props {
    /** By default, it becomes the open match's first video. */
    onChosen?: (place: VideoPlace) => Promise<unknown>
    /** Told whether the field holds text. */
    onTyped?: (typed: boolean) => void
}

export function LinkVideoForm({ onChosen, onTyped }: Props): ReactElement {
    const matchId = useMatchId()
    const dispatch = useStoreDispatch()
    const { control, handleSubmit, setError, formState } = useAppForm({
        defaultValues: { address: '' },
    })
    const { isDirty } = formState
    useEffect(() => onTyped?.(isDirty), [onTyped, isDirty])
    useAskBeforeLeaving(isDirty)

    const choose = onChosen ?? (place => dispatch(linkVideo(matchId, place)))
    const linkAddress = handleSubmit(async ({ address }) => {
        const { value, problem } = parseVideoAddress(address)
        if (value) {
            await choose(value)
        } else {
            setError('address', { message: problem })
        }
    })
    return (
        <>
            <FormTextField
                control={control}
                name="address"
                label="YouTube or stream address"
                testID="video-address"
                keyboardType="url"
                autoCapitalize="none"
                onSubmitEditing={() => linkAddress()}
            />
            <PillButton
                filled
                label="Link address"
                icon="link-variant"
                testID="video-link-address"
                onPress={linkAddress}
            />
            <VideoFileButtons
                label="Choose a video file"
                testID="video-link-file"
                onChosen={choose}
            />
        </>
    )
}
