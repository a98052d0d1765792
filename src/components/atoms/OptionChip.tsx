import { AppIcon } from './AppIcon'
import { Chip } from 'react-native-paper'
import { ColorDot } from './ColorDot'
import { Tappable } from './Tappable'
import { themedStyles } from '@handball/hooks/use-app-theme'
import { FONT_SIZE, MIN_TARGET, RADIUS, SPACE } from '@handball/theme/tokens'
import { ReactElement, memo } from 'react'

const LINE_HEIGHT = 22
const BORDER = 1

const useStyles = themedStyles(colors => ({
    target: { maxWidth: '100%' },
    chip: {
        minWidth: MIN_TARGET,
        borderColor: colors.accent,
        borderRadius: RADIUS.md,
        backgroundColor: 'transparent',
    },
    chosen: { backgroundColor: colors.accent },
    text: {
        flexGrow: 1,
        flexShrink: 1,
        marginLeft: SPACE.sm + 2,
        marginRight: SPACE.sm + 2,
        marginVertical: (MIN_TARGET - LINE_HEIGHT) / 2 - BORDER,
        color: colors.accent,
        fontSize: FONT_SIZE.body,
        fontWeight: '600',
        lineHeight: LINE_HEIGHT,
        letterSpacing: 0,
        textAlign: 'center',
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

type FaceProps = Pick<Props, 'text' | 'dot' | 'chosen'> & { box: boolean }

// A form has dozens, and a choice changes two.
const Face = memo(({ text, dot, chosen, box }: FaceProps): ReactElement => {
    const styles = useStyles()
    const textStyle = chosen ? styles.chosenText : styles.text
    const mark = box ? (
        <AppIcon
            name={chosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={textStyle.color}
        />
    ) : (
        dot !== undefined && <ColorDot color={dot} />
    )
    return (
        <Chip
            mode="outlined"
            // Spares each chip an animated shadow.
            elevation={0}
            accessibilityRole="none"
            importantForAccessibility="no-hide-descendants"
            icon={mark ? () => mark : undefined}
            style={[styles.chip, chosen && styles.chosen]}
            textStyle={[styles.text, textStyle]}>
            {text}
        </Chip>
    )
})

/** Paper's chip cannot tell a screen reader that it is checked, so the press is taken around it. */
export function OptionChip({
    text,
    label = text,
    dot,
    chosen,
    role = 'radio',
    ...props
}: Props): ReactElement {
    return (
        <Tappable
            {...props}
            role={role}
            label={label}
            aria-checked={chosen}
            style={useStyles().target}>
            <Face
                text={text}
                dot={dot}
                chosen={chosen}
                box={role === 'checkbox'}
            />
        </Tappable>
    )
}
