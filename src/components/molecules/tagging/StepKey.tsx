import { Direction } from '@handball/store/operations/undo-redo'
import { Glyph } from '@handball/components/atoms/Glyph'
import { KeyText } from '@handball/components/atoms/KeyText'
import { Tappable } from '@handball/components/atoms/Tappable'
import { View } from 'react-native'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useKeyStyles } from '@handball/hooks/use-key-styles'
import { useStep } from '@handball/hooks/use-step'
import { useTaggingLayout } from '@handball/hooks/use-tagging-layout'
import { ReactElement, memo } from 'react'

const Title = memo(({ direction }: { direction: Direction }): ReactElement => {
    const keys = useKeyStyles()
    const { colors } = useAppTheme()
    return (
        <View style={keys.row}>
            <Glyph name={direction} color={colors.accent} size={18} />
            <KeyText size={15} color={colors.accent}>
                {direction.toUpperCase()}
            </KeyText>
        </View>
    )
})

/** Undo or Redo, saying what it will change. */
export function StepKey({ direction }: { direction: Direction }): ReactElement {
    const keys = useKeyStyles()
    const { colors } = useAppTheme()
    const rect = useTaggingLayout()[direction]
    const { text, button } = useStep(direction)
    return (
        <Tappable {...button} style={[keys.key, rect]}>
            <Title direction={direction} />
            {text !== undefined && (
                <KeyText size={11} color={colors.mutedText}>
                    {text}
                </KeyText>
            )}
        </Tappable>
    )
}
