import { CourtFloor } from '@handball/components/molecules/tagging/CourtFloor'
import { HIDDEN_STYLE } from '@handball/theme/hidden-style'
import { ReactElement } from 'react'
import { View } from 'react-native'
import { ZONES } from '@handball/types/match/action'
import { ZoneButton } from '@handball/components/molecules/tagging/ZoneButton'
import { themedStyles } from '@handball/hooks/use-app-theme'
import { useStoreValue } from '@handball/hooks/use-store'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'
import {
    selectAsksOrigin,
    selectLitZone,
} from '@handball/store/tagging/live-selectors'

const useStyles = themedStyles(colors => ({
    court: { position: 'absolute', backgroundColor: colors.background },
    hidden: HIDDEN_STYLE,
}))

/**
 * Asks where a shot came from. It never lies under a tile or a shot's button, so
 * a double tap picks no zone, and it stays mounted, so that showing it builds nothing.
 */
export function OriginCourt(): ReactElement {
    const styles = useStyles()
    const { court } = useTaggingLayout()
    const asked = useStoreValue(selectAsksOrigin)
    const litZone = useStoreValue(selectLitZone)
    return (
        <View
            testID="origin-court"
            aria-hidden={!asked}
            style={[styles.court, court, !asked && styles.hidden]}>
            <CourtFloor />
            {ZONES.map(zone => (
                <ZoneButton key={zone} zone={zone} lit={zone === litZone} />
            ))}
        </View>
    )
}
