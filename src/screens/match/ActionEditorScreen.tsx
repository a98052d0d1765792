import { AppIconButton } from '@handball/components/atoms/AppIconButton'
import { AppText } from '@handball/components/atoms/AppText'
import { CorrectionForm } from '@handball/components/organisms/match/CorrectionForm'
import { Direction } from '@handball/rules/match/undo'
import { EditableActions } from '@handball/components/organisms/match/EditableActions'
import { MatchAction } from '@handball/types/match/action'
import { Overlay } from '@handball/components/atoms/DialogPanel'
import { PillButton } from '@handball/components/atoms/PillButton'
import { ScreenFrame } from '@handball/components/molecules/ScreenFrame'
import { useMatchLog } from '@handball/hooks/match/use-match'
import { useUndoRedo } from '@handball/hooks/match/use-undo-redo'
import { ReactElement, useState } from 'react'

function UndoRedoIcon({ direction }: { direction: Direction }): ReactElement {
    return <AppIconButton icon={direction} {...useUndoRedo(direction).button} />
}

function UndoRedoCaption(): ReactElement | null {
    const steps = [useUndoRedo('undo'), useUndoRedo('redo')].filter(
        step => step.text,
    )
    return steps.length > 0 ? (
        <AppText variant="caption" testID="editor-steps">
            {steps.map(step => step.button.label).join(' · ')}
        </AppText>
    ) : null
}

export function ActionEditorScreen(): ReactElement {
    const { match } = useMatchLog()
    const [editing, setEditing] = useState<{ action?: MatchAction }>()
    const editable = !match.isSample
    return (
        <ScreenFrame
            ownScroll
            title="Actions"
            tools={
                editable && (
                    <>
                        <UndoRedoIcon direction="undo" />
                        <UndoRedoIcon direction="redo" />
                    </>
                )
            }
            footer={
                editable ? (
                    <>
                        <UndoRedoCaption />
                        <PillButton
                            filled
                            icon="plus"
                            label="Add a missed action"
                            testID="editor-insert"
                            onPress={() => setEditing({})}
                        />
                    </>
                ) : (
                    <AppText variant="caption">
                        The sample match cannot be changed.
                    </AppText>
                )
            }>
            <EditableActions
                onEdit={editable ? action => setEditing({ action }) : undefined}
            />
            {editing && (
                <Overlay>
                    <CorrectionForm
                        action={editing.action}
                        onClose={() => setEditing(undefined)}
                    />
                </Overlay>
            )}
        </ScreenFrame>
    )
}
