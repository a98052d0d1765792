import { AppTheme } from './themes'
import { DarkTheme, DefaultTheme, Theme } from '@react-navigation/native'
import { MD3Theme, DefaultTheme as PaperTheme } from 'react-native-paper'

/** Sets the dark colours itself: importing `MD3DarkTheme` would put all of Paper in the phones' bundles. */
export function paperThemeOf({ name, colors }: AppTheme): MD3Theme {
    const { accent, secondAccent, onFill, surface, background, text } = colors
    return {
        ...PaperTheme,
        dark: name === 'dark',
        colors: {
            ...PaperTheme.colors,
            primary: accent,
            onPrimary: onFill,
            primaryContainer: accent,
            onPrimaryContainer: onFill,
            secondary: secondAccent,
            onSecondary: onFill,
            secondaryContainer: accent,
            onSecondaryContainer: onFill,
            error: colors.error,
            onError: onFill,
            background,
            onBackground: text,
            surface: background,
            onSurface: text,
            surfaceVariant: surface,
            onSurfaceVariant: colors.mutedText,
            surfaceDisabled: `${text}1f`,
            onSurfaceDisabled: `${text}61`,
            inverseSurface: text,
            inverseOnSurface: background,
            outline: secondAccent,
            outlineVariant: colors.line,
            backdrop: colors.backdrop,
            elevation: {
                level0: 'transparent',
                level1: surface,
                level2: surface,
                level3: surface,
                level4: surface,
                level5: surface,
            },
        },
    }
}

export function navigationThemeOf({ name, colors }: AppTheme): Theme {
    const base = name === 'dark' ? DarkTheme : DefaultTheme
    return {
        ...base,
        colors: { ...base.colors, background: colors.background },
    }
}
