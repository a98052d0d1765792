import { CourtFloor } from '@handball/components/molecules/tagging/CourtFloor'
import { View } from 'react-native'
import { ZONES } from '@handball/types/match/action'
import { ZoneButton } from '@handball/components/molecules/tagging/ZoneButton'
import { selectAsksOrigin } from '@handball/store/tagging/live-selectors'
import { themedStyles } from '@handball/hooks/use-app-theme'
import { useStoreValue } from '@handball/hooks/use-store'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'
import { ReactElement, memo } from 'react'

const useStyles = themedStyles(colors => ({
    court: { position: 'absolute', backgroundColor: colors.surface },
    hidden: { display: 'none' },
}))

const Zones = memo((): ReactElement => (
    <>
        <CourtFloor />
        {ZONES.map(zone => (
            <ZoneButton key={zone} zone={zone} />
        ))}
    </>
))

/**
 * Asks where a shot came from. It never lies under the shot keys, so a double
 * tap picks no zone, and it stays mounted, so that showing it builds nothing.
 */
export function OriginCourt(): ReactElement {
    const styles = useStyles()
    const { court } = useTaggingLayout()
    const asked = useStoreValue(selectAsksOrigin)
    return (
        <View
            testID="origin-court"
            style={[styles.court, court, !asked && styles.hidden]}>
            <Zones />
        </View>
    )
}
