import { AppText } from '@handball/components/atoms/AppText'
import { PillButton } from '@handball/components/atoms/PillButton'
import { ReactNode } from 'react'
import { VideoLinking } from '@handball/hooks/video/use-link-video'
import { DialogPanel, Overlay } from '@handball/components/atoms/DialogPanel'

export const RecordingQuestion = ({
    linking: { isInDoubt, answer, cancel },
}: {
    linking: VideoLinking
}): ReactNode =>
    isInDoubt && (
        <Overlay>
            <DialogPanel
                insistent
                title="Is it another recording?"
                onDismiss={cancel}
                buttons={
                    <>
                        <PillButton
                            label="Cancel"
                            testID="confirm-cancel"
                            onPress={cancel}
                        />
                        <PillButton
                            label="Keep the sync"
                            testID="confirm-no"
                            onPress={() => answer(true)}
                        />
                        <PillButton
                            filled
                            label="Sync again"
                            testID="confirm-yes"
                            onPress={() => answer(false)}
                        />
                    </>
                }>
                <AppText>
                    The actions' times fit only a video with the same start and
                    the same cuts. Syncing again removes them.
                </AppText>
            </DialogPanel>
        </Overlay>
    )
