import { AppText } from '@handball/components/atoms/AppText'
import { DialogPanel } from '@handball/components/atoms/DialogPanel'
import { LinkVideoForm } from './LinkVideoForm'
import { PillButton } from '@handball/components/atoms/PillButton'
import { Playback } from '@handball/hooks/video/use-playback'
import { RecordingQuestion } from './RecordingQuestion'
import { VideoLink } from '@handball/types/video/video-link'
import { unlinkVideo } from '@handball/store/video/link-video'
import { useStoreDispatch } from '@handball/hooks/use-store'
import { useVideoLinking } from '@handball/hooks/video/use-link-video'
import { ReactElement, useState } from 'react'
import { useAsk, useCloseOrAsk } from '@handball/hooks/use-ask'

interface Props {
    link: VideoLink
    playback: Playback
    onClose: () => void
}

export function ChangeVideoDialog({
    link,
    playback,
    onClose,
}: Props): ReactElement {
    const dispatch = useStoreDispatch()
    const ask = useAsk()
    const [typed, setTyped] = useState(false)
    const dismiss = useCloseOrAsk(typed, onClose)
    const linking = useVideoLinking(playback, onClose)
    const unlink = async (): Promise<void> => {
        const sure = await ask({
            title: 'Unlink the video?',
            message:
                'Its sync and the ticked highlights go too. The actions and your original video stay.',
            yes: 'Unlink',
            danger: true,
        })
        if (sure) {
            await dispatch(unlinkVideo(link.matchId))
        }
    }
    return (
        <DialogPanel
            title="Change the video"
            onDismiss={dismiss}
            buttons={
                <>
                    <PillButton
                        danger
                        label="Unlink"
                        testID="video-unlink"
                        onPress={unlink}
                    />
                    <PillButton
                        label="Cancel"
                        testID="video-change-cancel"
                        onPress={onClose}
                    />
                </>
            }>
            <AppText variant="caption" numberOfLines={2}>
                Now:{' '}
                {link.kind === 'local' ? (link.fileName ?? 'a file') : link.uri}
            </AppText>
            <LinkVideoForm onChosen={linking.offer} onTyped={setTyped} />
            <RecordingQuestion linking={linking} />
        </DialogPanel>
    )
}
