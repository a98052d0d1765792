import { RADIUS } from '@handball/theme/tokens'
import { themedStyles } from '@handball/hooks/use-app-theme'

export const BUTTON_BORDER = 2

/** The tagging screen's parts, each placed by a rectangle of the layout. */
export const useBoardStyles = themedStyles(colors => ({
    placed: { position: 'absolute' },
    centred: { alignItems: 'center', justifyContent: 'center' },
    // The gap between buttons is their border, so no touch falls between two.
    button: {
        position: 'absolute',
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: BUTTON_BORDER,
        borderColor: colors.background,
        borderRadius: RADIUS.md,
        backgroundColor: colors.surface,
    },
    selected: {
        borderColor: colors.text,
        backgroundColor: colors.accent,
    },
    home: { borderRadius: RADIUS.sm },
    away: { borderRadius: RADIUS.lg - 3 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
}))
