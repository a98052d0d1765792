import { StyleSheet } from 'react-native'
import { AppTheme, Colors, THEMES } from '@handball/theme/themes'
import { createContext, useContext } from 'react'

export const AppThemeContext = createContext<AppTheme>(THEMES.dark)

export const useAppTheme = (): AppTheme => useContext(AppThemeContext)

/** Makes a hook for a style sheet that is built once per theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
    build: (colors: Colors) => Styles,
): () => Styles {
    const built: Partial<Record<AppTheme['name'], Styles>> = {}
    return function useStyles() {
        const { name, colors } = useAppTheme()
        return (built[name] ??= StyleSheet.create(build(colors)))
    }
}
