import { CARD_COLORS } from '@handball/theme/type-colors'
import { RADIUS } from '@handball/theme/tokens'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useBoardStyles } from '@handball/hooks/tagging/use-board-styles'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'
import { within } from '@handball/utils/rects'
import { ReactElement, memo } from 'react'
import Svg, { Path, Rect } from 'react-native-svg'

const GOAL_DEPTH = 6

/** The goal, its area, the free-throw line and the borders of the zones, as the shooter sees them. */
export const CourtFloor = memo((): ReactElement => {
    const board = useBoardStyles()
    const { colors } = useAppTheme()
    const { court, floor, zones } = useTaggingLayout()
    const { width, height } = floor
    const near = zones.C6.height
    const post = width * 0.425
    // Both lines are quarter arcs around the posts, joined in front of the goal.
    const arc = (reach: number, depth: number): string =>
        `M${post - reach} 0A${reach} ${depth} 0 0 0 ${post} ${depth}` +
        `H${width - post}A${reach} ${depth} 0 0 0 ${width - post + reach} 0`
    const goalArea = arc(width * 0.235, near * 0.42)
    const borders = [zones.L6, zones.C6, zones.R6, zones.RW, zones.C9, zones.R9]
        .map(zone => within(floor, zone))
        .map(zone => `M${zone.left} ${zone.top}v${zone.height}`)
    const goal = `M${post} ${GOAL_DEPTH / 2}H${width - post}`
    return (
        <Svg
            width={width}
            height={height}
            style={[board.placed, within(court, floor)]}
            aria-hidden>
            <Rect
                width={width}
                height={height}
                rx={RADIUS.sm}
                fill={colors.surface}
            />
            <Path
                d={`M0 ${near}H${width}${borders.join('')}`}
                stroke={colors.line}
                strokeOpacity={0.6}
            />
            <Path d={goalArea} fill={colors.surface} />
            <Path
                d={goalArea}
                fill={colors.secondAccent}
                fillOpacity={0.35}
                stroke={colors.secondAccent}
                strokeWidth={2}
            />
            <Path
                d={arc(width * 0.52, near)}
                fill="none"
                stroke={colors.secondAccent}
                strokeWidth={2}
                strokeDasharray="7 6"
            />
            <Path
                d={`M0 1H${width}`}
                stroke={colors.secondAccent}
                strokeWidth={2}
            />
            <Path d={goal} stroke={colors.text} strokeWidth={GOAL_DEPTH} />
            <Path
                d={goal}
                stroke={CARD_COLORS.redCard}
                strokeWidth={GOAL_DEPTH}
                strokeDasharray={[(width - 2 * post) / 7]}
            />
        </Svg>
    )
})
