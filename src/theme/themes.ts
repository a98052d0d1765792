import { Settings } from '@handball/types/settings/settings'

export interface Colors {
    background: string
    surface: string
    text: string
    mutedText: string
    /** Zeros in a table. */
    faintText: string
    accent: string
    secondAccent: string
    success: string
    error: string
    /** Text on a fill of any of the four colours above. */
    onFill: string
    line: string
    backdrop: string
}

export interface AppTheme {
    name: Settings['theme']
    colors: Colors
}

export const THEMES: Record<Settings['theme'], AppTheme> = {
    dark: {
        name: 'dark',
        colors: {
            background: '#303030',
            surface: '#1a1a1a',
            text: '#ffffff',
            mutedText: '#cec6b4',
            faintText: '#9c9c9c',
            accent: '#ffd600',
            secondAccent: '#7ac6ff',
            success: '#40dd50',
            error: '#ffb4ab',
            onFill: '#111111',
            line: '#5c5c5c',
            backdrop: '#000000b3',
        },
    },
    light: {
        name: 'light',
        colors: {
            background: '#ffffff',
            surface: '#dddddd',
            text: '#111111',
            mutedText: '#454545',
            faintText: '#606060',
            accent: '#005d8f',
            secondAccent: '#665600',
            success: '#1b6b2c',
            error: '#b3261e',
            onFill: '#ffffff',
            line: '#a3a3a3',
            backdrop: '#00000080',
        },
    },
}
