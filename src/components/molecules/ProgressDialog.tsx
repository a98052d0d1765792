import { AppText } from '@handball/components/atoms/AppText'
import { ProgressLine } from '@handball/components/atoms/ProgressLine'
import { ReportProgress } from '@handball/types/stored-data'
import { DialogPanel, Overlay } from '@handball/components/atoms/DialogPanel'
import { ReactElement, Ref, useImperativeHandle, useState } from 'react'

const STEPS_SHOWN = 10

interface Props {
    title: string
    progress: Ref<ReportProgress>
}

function WorkDone({ title, progress }: Props): ReactElement {
    const [steps, setSteps] = useState(0)
    useImperativeHandle(
        progress,
        () => (done, total) =>
            setSteps(Math.floor((STEPS_SHOWN * done) / total)),
        [],
    )
    return <ProgressLine label={title} share={steps / STEPS_SHOWN} />
}

/** Covers the screen, and cannot be dismissed. */
export function ProgressDialog({ title, progress }: Props): ReactElement {
    return (
        <Overlay>
            <DialogPanel title={title} testID="progress" onDismiss={() => {}}>
                <WorkDone title={title} progress={progress} />
                <AppText variant="caption">Keep the app open.</AppText>
            </DialogPanel>
        </Overlay>
    )
}
