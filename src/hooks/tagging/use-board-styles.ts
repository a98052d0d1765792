import { RADIUS } from '@handball/theme/tokens'
import { themedStyles } from '@handball/hooks/use-app-theme'

/** The tagging screen's parts, each placed by a rectangle of the layout. */
export const useBoardStyles = themedStyles(colors => ({
    placed: { position: 'absolute' },
    // The gap between keys is their border, so no touch falls between two.
    button: {
        position: 'absolute',
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderColor: colors.background,
        borderRadius: RADIUS.md,
        backgroundColor: colors.surface,
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
}))
