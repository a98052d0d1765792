import { ReactElement } from 'react'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'
import Svg, { Path, Rect } from 'react-native-svg'

/** The goal, its area and the free-throw line, as the shooter sees them. */
export function CourtFloor(): ReactElement {
    const { colors } = useAppTheme()
    const { floor, zones } = useTaggingLayout()
    const { width, height } = floor
    const near = zones.C6.height
    const post = width * 0.44
    // Both lines are quarter arcs around the posts, joined in front of the goal.
    const arc = (reach: number, depth: number): string =>
        `M${post - reach} 0A${reach} ${depth} 0 0 0 ${post} ${depth}` +
        `H${width - post}A${reach} ${depth} 0 0 0 ${width - post + reach} 0`
    return (
        <Svg width={width} height={height} aria-hidden>
            <Path
                d={arc(width * 0.25, near * 0.46)}
                fill={colors.secondAccent}
                fillOpacity={0.35}
                stroke={colors.secondAccent}
                strokeWidth={2}
            />
            <Path
                d={arc(width * 0.62, near * 1.1)}
                fill="none"
                stroke={colors.secondAccent}
                strokeWidth={2}
                strokeDasharray="7 6"
            />
            <Rect
                x={post}
                y={0}
                width={width - 2 * post}
                height={5}
                fill={colors.text}
            />
        </Svg>
    )
}
