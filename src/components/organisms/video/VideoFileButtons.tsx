import { AppText } from '@handball/components/atoms/AppText'
import { PillButton } from '@handball/components/atoms/PillButton'
import { VideoChooser } from '@handball/services/video/local-videos-contract'
import { VideoPlace } from '@handball/types/video/video-link'
import { localVideos } from '@handball/services/video/local-videos'
import { pickVideoFile } from '@handball/hooks/video/use-link-video'
import { useMatchId } from '@handball/hooks/match/use-match'
import { ReactElement, useState } from 'react'

interface Props {
    /** Of the button for files. Where there is one for Photos, its id ends in `-photos`. */
    label: string
    testID: string
    filled?: boolean
    onChosen: (place: VideoPlace) => unknown
}

/** A button for each of the device's video choosers. */
export function VideoFileButtons({
    label,
    testID,
    filled,
    onChosen,
}: Props): ReactElement {
    const matchId = useMatchId()
    const [open, setOpen] = useState<VideoChooser>()
    const [problem, setProblem] = useState<string>()
    const choose = async (chooser: VideoChooser): Promise<void> => {
        setOpen(chooser)
        const picked = await pickVideoFile(matchId, chooser)
        setOpen(undefined)
        setProblem(picked.problem)
        if (picked.value) {
            onChosen(picked.value)
        }
    }
    const buttons = {
        files: { label, testID, icon: 'file-video-outline' },
        photos: {
            label: 'Choose from Photos',
            testID: `${testID}-photos`,
            icon: 'image-outline',
        },
    } as const
    return (
        <>
            {localVideos.choosers().map(chooser => (
                <PillButton
                    key={chooser}
                    {...buttons[chooser]}
                    filled={filled}
                    busy={open === chooser}
                    onPress={() => choose(chooser)}
                />
            ))}
            {problem !== undefined && (
                <AppText variant="error" testID="video-file-error">
                    {problem}
                </AppText>
            )}
        </>
    )
}
