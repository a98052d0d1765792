import { MatchReport } from '@handball/rules/reports/report'
import { Platform } from 'react-native'
import { ReactElement } from 'react'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useTeamPaints } from '@handball/hooks/match/use-match'
import { Label, flowLayout } from '@handball/layout/reports/flow-layout'
import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg'

const FONT = 12
// A browser would draw the text of an SVG in a serif face.
const FONT_FAMILY = Platform.select({ web: 'system-ui, sans-serif' })

interface Props {
    report: MatchReport
    width: number
    height: number
}

/** The goal difference as steps: the home team's lead above the middle line. */
export function ScoreFlowChart({ report, width, height }: Props): ReactElement {
    const { colors } = useAppTheme()
    const paints = useTeamPaints()
    const layout = flowLayout(report, width, height)
    const { left, right, top, bottom, halfX, levelY } = layout
    const write = (
        { x, y, text }: Label,
        anchor: 'end' | 'middle',
        strong = false,
    ): ReactElement => (
        <Text
            key={`${x} ${y}`}
            x={x}
            y={y + FONT / 3}
            fill={strong ? colors.text : colors.mutedText}
            fontFamily={FONT_FAMILY}
            fontSize={FONT}
            fontWeight={strong ? '700' : '400'}
            textAnchor={anchor}>
            {text}
        </Text>
    )
    return (
        <Svg width={width} height={height}>
            {layout.goalLines.map(({ y }) => (
                <Line
                    key={y}
                    x1={left}
                    x2={right}
                    y1={y}
                    y2={y}
                    stroke={y === levelY ? colors.mutedText : colors.line}
                    strokeWidth={y === levelY ? 1 : 0.5}
                />
            ))}
            <Line
                x1={halfX}
                x2={halfX}
                y1={top}
                y2={bottom}
                stroke={colors.mutedText}
                strokeDasharray="3 4"
            />
            {layout.goalLines.map(label => write(label, 'end'))}
            {layout.minutes.map(label => write(label, 'middle'))}
            {layout.sides.map(({ side, area }) => (
                <Path
                    key={side}
                    d={area}
                    fill={paints[side].mark}
                    fillOpacity={0.7}
                />
            ))}
            <Path
                d={layout.line}
                fill="none"
                stroke={colors.text}
                strokeWidth={1.5}
            />
            {layout.sides.map(({ side, lead, run }) => (
                <G key={side}>
                    {lead && (
                        <Circle
                            cx={lead.dot.x}
                            cy={lead.dot.y}
                            r={4.5}
                            fill={colors.accent}
                        />
                    )}
                    {lead && write(lead.label, 'middle', true)}
                    {run && (
                        <Rect
                            x={run.x}
                            y={run.y - 2}
                            width={run.width}
                            height={4}
                            fill={paints[side].mark}
                        />
                    )}
                    {run && write(run.label, 'middle', true)}
                </G>
            ))}
        </Svg>
    )
}
