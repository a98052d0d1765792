import { AppText } from '@handball/components/atoms/AppText'
import { DialogPanel } from '@handball/components/atoms/DialogPanel'
import { LinkVideoForm } from './LinkVideoForm'
import { PillButton } from '@handball/components/atoms/PillButton'
import { VideoLink } from '@handball/types/video/video-link'
import { saveVideoLink } from '@handball/store/video/link-video'
import { useStoreDispatch } from '@handball/hooks/use-store'
import { DISCARD_QUESTION, useAsk } from '@handball/hooks/use-ask'
import { ReactElement, useState } from 'react'

interface Props {
    link: VideoLink
    onClose: () => void
}

export function ChangeVideoDialog({ link, onClose }: Props): ReactElement {
    const dispatch = useStoreDispatch()
    const ask = useAsk()
    const [typed, setTyped] = useState(false)
    const dismiss = async (): Promise<void> => {
        if (!typed || (await ask(DISCARD_QUESTION))) {
            onClose()
        }
    }
    const unlink = async (): Promise<void> => {
        const sure = await ask({
            title: 'Unlink the video?',
            message:
                'Its kick-off marks and corrections go too. The actions and your original video stay.',
            yes: 'Unlink',
            danger: true,
        })
        if (sure) {
            await dispatch(saveVideoLink(link.matchId))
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
            <LinkVideoForm onLinked={onClose} onTyped={setTyped} />
        </DialogPanel>
    )
}
