import { AppText } from '@handball/components/atoms/AppText'
import { ProgressLine } from '@handball/components/atoms/ProgressLine'
import { ReactElement } from 'react'
import { DialogPanel, Overlay } from '@handball/components/atoms/DialogPanel'

interface Props {
    title: string
    /** From 0 to 1. */
    share: number
}

/** Covers the screen, and cannot be dismissed. */
export function ProgressDialog({ title, share }: Props): ReactElement {
    return (
        <Overlay>
            <DialogPanel title={title} testID="progress" onDismiss={() => {}}>
                <ProgressLine label={title} share={share} />
                <AppText variant="caption">Keep the app open.</AppText>
            </DialogPanel>
        </Overlay>
    )
}
