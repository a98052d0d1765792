import { CourtLines } from '@handball/components/atoms/CourtLines'
import { Path } from 'react-native-svg'
import { View } from 'react-native'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'
import { within } from '@handball/utils/rects'
import { ReactElement, memo } from 'react'
import { themedStyles, useAppTheme } from '@handball/hooks/use-app-theme'

// A zone's code and its words, which the goal area keeps clear of.
const LABEL_HEIGHT = 35

const useStyles = themedStyles(colors => ({
    floor: { position: 'absolute', backgroundColor: colors.surface },
}))

/** The court under the zones' buttons, with the borders between them. */
export const CourtFloor = memo((): ReactElement => {
    const styles = useStyles()
    const { colors } = useAppTheme()
    const layout = useTaggingLayout()
    const { court, floor, zones, textScale } = layout
    const borders = [zones.L6, zones.C6, zones.R6, zones.RW, zones.C9, zones.R9]
        .map(zone => within(floor, zone))
        .map(
            ({ left, top, height }) =>
                `M${left} ${top + height * 0.4}v${height * 0.5}`,
        )
    return (
        <View style={[styles.floor, within(court, floor)]}>
            <CourtLines court={layout} labelHeight={LABEL_HEIGHT * textScale}>
                <Path d={borders.join('')} stroke={colors.line} />
            </CourtLines>
        </View>
    )
})
