import { AppText } from '@handball/components/atoms/AppText'
import { FormTextField } from '@handball/components/atoms/FormTextField'
import { PillButton } from '@handball/components/atoms/PillButton'
import { VideoPlace } from '@handball/types/video/video-link'
import { parseVideoAddress } from '@handball/utils/video/video-address'
import { useForm } from 'react-hook-form'
import { useMatchId } from '@handball/hooks/match/use-match'
import { ReactElement, useEffect, useState } from 'react'
import {
    pickVideoFile,
    useLinkVideo,
} from '@handball/hooks/video/use-link-video'

interface Props {
    onLinked?: () => void
    /** Told whether the field holds text. */
    onTyped?: (typed: boolean) => void
}

export function LinkVideoForm({ onLinked, onTyped }: Props): ReactElement {
    const matchId = useMatchId()
    const linkVideo = useLinkVideo()
    const [picking, setPicking] = useState(false)
    const [fileProblem, setFileProblem] = useState<string>()
    const { control, handleSubmit, setError, formState } = useForm({
        defaultValues: { address: '' },
    })
    const { isDirty } = formState
    useEffect(() => onTyped?.(isDirty), [onTyped, isDirty])

    const link = async (place?: VideoPlace): Promise<void> => {
        if (place && (await linkVideo(place))) {
            onLinked?.()
        }
    }
    const linkAddress = handleSubmit(({ address }) => {
        const { value, problem } = parseVideoAddress(address)
        if (value) {
            void link(value)
        } else {
            setError('address', { message: problem })
        }
    })
    const linkFile = async (): Promise<void> => {
        setPicking(true)
        const { value, problem } = await pickVideoFile(matchId)
        setPicking(false)
        setFileProblem(problem)
        await link(value)
    }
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
            <PillButton
                label="Choose a video file"
                icon="file-video-outline"
                testID="video-link-file"
                busy={picking}
                onPress={linkFile}
            />
            {fileProblem !== undefined && (
                <AppText variant="error" testID="video-file-error">
                    {fileProblem}
                </AppText>
            )}
        </>
    )
}
