import { AppIcon } from './AppIcon'
import { ColorDot } from './ColorDot'
import { ReactElement } from 'react'
import { Tappable } from './Tappable'
import { Text } from 'react-native'
import { themedStyles } from '@handball/hooks/use-app-theme'
import { FONT_SIZE, MIN_TARGET, RADIUS, SPACE } from '@handball/theme/tokens'

const useStyles = themedStyles(colors => ({
    chip: {
        minWidth: MIN_TARGET,
        minHeight: MIN_TARGET,
        maxWidth: '100%',
        paddingHorizontal: SPACE.sm + 2,
        flexDirection: 'row',
        gap: SPACE.xs + 2,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderColor: colors.accent,
        borderRadius: RADIUS.md,
    },
    chosen: { backgroundColor: colors.accent },
    text: {
        flexShrink: 1,
        color: colors.accent,
        fontSize: FONT_SIZE.body,
        fontWeight: '600',
    },
    chosenText: { color: colors.onFill },
}))

interface Props {
    text: string
    /** For a screen reader, where `text` is too short. */
    label?: string
    /** A colour, shown before the text. */
    dot?: string
    chosen: boolean
    /** A checkbox where several can be chosen. */
    role?: 'radio' | 'checkbox'
    testID: string
    onPress: () => void
}

export function OptionChip({
    text,
    label = text,
    dot,
    chosen,
    role = 'radio',
    ...props
}: Props): ReactElement {
    const styles = useStyles()
    return (
        <Tappable
            {...props}
            role={role}
            label={label}
            aria-checked={chosen}
            style={[styles.chip, chosen && styles.chosen]}>
            {role === 'checkbox' && (
                <AppIcon
                    name={chosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
                    color={(chosen ? styles.chosenText : styles.text).color}
                />
            )}
            {dot !== undefined && <ColorDot color={dot} />}
            <Text
                numberOfLines={1}
                style={[styles.text, chosen && styles.chosenText]}>
                {text}
            </Text>
        </Tappable>
    )
}
