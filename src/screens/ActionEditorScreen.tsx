import { AppText } from '@handball/components/atoms/AppText'
import { CorrectionForm } from '@handball/components/organisms/CorrectionForm'
import { Direction } from '@handball/store/operations/undo-redo'
import { EditableActions } from '@handball/components/organisms/EditableActions'
import { GlyphButton } from '@handball/components/atoms/GlyphButton'
import { MatchAction } from '@handball/types/action'
import { Overlay } from '@handball/components/atoms/DialogCard'
import { PillButton } from '@handball/components/atoms/PillButton'
import { ScreenFrame } from '@handball/components/molecules/ScreenFrame'
import { useMatchRecord } from '@handball/hooks/use-match'
import { useStep } from '@handball/hooks/use-step'
import { ReactElement, useState } from 'react'

function StepButton({ direction }: { direction: Direction }): ReactElement {
    return <GlyphButton icon={direction} {...useStep(direction).button} />
}

function NextSteps(): ReactElement | null {
    const steps = [useStep('undo'), useStep('redo')].filter(step => step.text)
    return steps.length > 0 ? (
        <AppText variant="caption" testID="editor-steps">
            {steps.map(step => step.button.label).join(' · ')}
        </AppText>
    ) : null
}

export function ActionEditorScreen(): ReactElement {
    const { match } = useMatchRecord()
    const [editing, setEditing] = useState<{ action?: MatchAction }>()
    const editable = !match.isSample
    return (
        <ScreenFrame
            ownScroll
            title="Actions"
            tools={
                editable && (
                    <>
                        <StepButton direction="undo" />
                        <StepButton direction="redo" />
                    </>
                )
            }
            footer={
                editable ? (
                    <>
                        <NextSteps />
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
