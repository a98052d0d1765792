import { DialogPanel } from '@handball/components/atoms/DialogPanel'
import { PillButton } from '@handball/components/atoms/PillButton'
import { useCloseOrAsk } from '@handball/hooks/use-ask'
import { useOneAtATime } from '@handball/hooks/use-one-at-a-time'
import { ReactElement, ReactNode } from 'react'

interface Props {
    title: string
    children: ReactNode
    /** Something was typed or chosen that closing would lose. */
    changed: boolean
    saveLabel?: string
    cancelLabel?: string
    /** As for `DialogPanel`. */
    clearAbove?: number
    onSave: () => unknown
    onDelete?: () => void
    onClose: () => void
    /** The buttons' test ids are this and `-save`, `-delete` or `-cancel`. */
    testID: string
}

export function FormDialog({
    title,
    children,
    changed,
    saveLabel = 'Save',
    cancelLabel = 'Cancel',
    clearAbove,
    onSave,
    onDelete,
    onClose,
    testID,
}: Props): ReactElement {
    const save = useOneAtATime(onSave)
    const dismiss = useCloseOrAsk(changed, onClose)
    return (
        <DialogPanel
            title={title}
            testID={testID}
            clearAbove={clearAbove}
            onDismiss={dismiss}
            buttons={
                <>
                    {onDelete && (
                        <PillButton
                            danger
                            label="Delete"
                            testID={`${testID}-delete`}
                            onPress={onDelete}
                        />
                    )}
                    <PillButton
                        label={cancelLabel}
                        testID={`${testID}-cancel`}
                        onPress={onClose}
                    />
                    <PillButton
                        filled
                        label={saveLabel}
                        testID={`${testID}-save`}
                        onPress={save}
                    />
                </>
            }>
            {children}
        </DialogPanel>
    )
}
