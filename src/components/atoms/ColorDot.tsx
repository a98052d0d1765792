import { ReactElement } from 'react'
import { View } from 'react-native'
import { themedStyles } from '@handball/hooks/use-app-theme'

const useStyles = themedStyles(colors => ({
    dot: {
        width: 14,
        height: 14,
        borderRadius: 7,
        borderWidth: 1,
        borderColor: colors.mutedText,
    },
}))

export function ColorDot({ color }: { color: string }): ReactElement {
    return <View style={[useStyles().dot, { backgroundColor: color }]} />
}
