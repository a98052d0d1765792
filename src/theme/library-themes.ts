import { AppTheme } from './themes'
import { DarkTheme, DefaultTheme, Theme } from '@react-navigation/native'
import { MD3DarkTheme, MD3LightTheme, MD3Theme } from 'react-native-paper'

export function paperThemeOf({ name, colors }: AppTheme): MD3Theme {
    const base = name === 'dark' ? MD3DarkTheme : MD3LightTheme
    return {
        ...base,
        colors: {
            ...base.colors,
            primary: colors.accent,
            onPrimary: colors.onFill,
            background: colors.background,
            surface: colors.background,
            surfaceVariant: colors.surface,
            onSurface: colors.text,
            onSurfaceVariant: colors.mutedText,
            outline: colors.secondAccent,
            error: colors.error,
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
