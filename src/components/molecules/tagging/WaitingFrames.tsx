import { RADIUS } from '@handball/theme/tokens'
import { ReactNode } from 'react'
import { SIDES } from '@handball/types/match/match'
import { View } from 'react-native'
import { selectWaitingType } from '@handball/store/tagging/live-selectors'
import { themedStyles } from '@handball/hooks/use-app-theme'
import { useStoreValue } from '@handball/hooks/use-store'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'

const useStyles = themedStyles(colors => ({
    frame: {
        position: 'absolute',
        pointerEvents: 'none',
        borderWidth: 3,
        borderColor: colors.accent,
        borderRadius: RADIUS.md,
    },
}))

/** Frames both line-ups while an action waits for its player. */
export function WaitingFrames(): ReactNode {
    const styles = useStyles()
    const { tiles } = useTaggingLayout()
    const waits = useStoreValue(state => selectWaitingType(state) !== undefined)
    return (
        waits &&
        SIDES.map(side => (
            <View key={side} style={[styles.frame, tiles[side].area]} />
        ))
    )
}
