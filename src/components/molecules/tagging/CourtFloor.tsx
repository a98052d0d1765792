import { CourtLines } from '@handball/components/atoms/CourtLines'
import { Path } from 'react-native-svg'
import { SPACE } from '@handball/theme/tokens'
import { View } from 'react-native'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'
import { within } from '@handball/utils/rects'
import { ReactElement, memo } from 'react'
import { themedStyles, useAppTheme } from '@handball/hooks/use-app-theme'

const LABEL_HEIGHTS = { code: 24, withWords: 35 }

const useStyles = themedStyles(colors => ({
    floor: { position: 'absolute', backgroundColor: colors.surface },
}))

/** The court under the zones' buttons, with the borders between them. */
export const CourtFloor = memo((): ReactElement => {
    const styles = useStyles()
    const { colors } = useAppTheme()
    const layout = useTaggingLayout()
    const { court, floor, zones, zonesHaveWords, textScale } = layout
    const labelHeight =
        LABEL_HEIGHTS[zonesHaveWords ? 'withWords' : 'code'] * textScale
    // Those of the near zones stop short of the goal area.
    const borders = [zones.L6, zones.C6, zones.R6, zones.RW, zones.C9, zones.R9]
        .map(zone => within(floor, zone))
        .map(
            ({ left, top, height }) =>
                `M${left} ${top + height - SPACE.xs}V${(top > 0 ? top : height - labelHeight) + SPACE.sm}`,
        )
    return (
        <View style={[styles.floor, within(court, floor)]}>
            <CourtLines court={layout} labelHeight={labelHeight}>
                <Path d={borders.join('')} stroke={colors.line} />
            </CourtLines>
        </View>
    )
})
