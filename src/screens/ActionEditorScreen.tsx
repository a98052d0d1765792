import { AppText } from '@handball/components/atoms/AppText'
import { CorrectionForm } from '@handball/components/organisms/CorrectionForm'
import { Direction } from '@handball/store/operations/undo-redo'
import { Explanation } from '@handball/components/molecules/Explanation'
import { FlatList } from 'react-native'
import { GlyphButton } from '@handball/components/atoms/GlyphButton'
import { ListRow } from '@handball/components/molecules/ListRow'
import { MatchAction } from '@handball/types/action'
import { Overlay } from '@handball/components/atoms/DialogCard'
import { PillButton } from '@handball/components/atoms/PillButton'
import { actionText } from '@handball/rules/wording'
import { clockText } from '@handball/utils/clock-text'
import { inMatchOrder } from '@handball/rules/actions'
import { useStep } from '@handball/hooks/use-step'
import { ReactElement, useMemo, useState } from 'react'
import {
    ScreenFrame,
    listContentStyle,
} from '@handball/components/molecules/ScreenFrame'
import { useMatchRecord, useMatchSquads } from '@handball/hooks/use-match'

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
    const { match, actions } = useMatchRecord()
    const squads = useMatchSquads()
    const [editing, setEditing] = useState<{ action?: MatchAction }>()
    const ordered = useMemo(() => inMatchOrder(actions), [actions])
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
            <FlatList
                data={ordered}
                initialNumToRender={14}
                windowSize={7}
                contentContainerStyle={listContentStyle}
                renderItem={({ item: action }) => {
                    const [time, text] = [
                        clockText(action.clockSec),
                        actionText(match, squads, action),
                    ]
                    return (
                        <ListRow
                            testID="editor-row"
                            lead={<AppText variant="lead">{time}</AppText>}
                            title={text}
                            label={`${time} ${text}. Correct`}
                            icon="pencil"
                            onPress={
                                editable
                                    ? () => setEditing({ action })
                                    : undefined
                            }
                        />
                    )
                }}
                ListEmptyComponent={
                    <Explanation
                        icon="format-list-bulleted"
                        title="No actions yet"
                        message="Log them during play, or add one below."
                    />
                }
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
