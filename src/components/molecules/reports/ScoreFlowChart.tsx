import { CARD_COLORS } from '@handball/theme/type-colors'
import { CHART_FONT } from '@handball/theme/chart-font'
import { MatchActionType } from '@handball/types/match/action-types'
import { MatchReport } from '@handball/rules/reports/report'
import { ReactElement } from 'react'
import { inkOn } from '@handball/theme/team-paint'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useTeamPaints } from '@handball/hooks/match/use-match'
import {
    BADGE_SIZE,
    Badge,
    Label,
    flowLayout,
} from '@handball/layout/reports/flow-layout'
import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg'

const FONT = 12
const BADGE_COLORS: Partial<Record<MatchActionType, string>> = CARD_COLORS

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
    const { left, right, top, bottom, levelY } = layout
    const write = (
        { x, y, text }: Label,
        anchor: 'end' | 'middle',
        ink?: string,
    ): ReactElement => (
        <Text
            key={`${x} ${y}`}
            x={x}
            y={y + FONT / 3}
            fill={ink ?? colors.mutedText}
            fontFamily={CHART_FONT}
            fontSize={FONT}
            fontWeight={ink ? '700' : '400'}
            textAnchor={anchor}>
            {text}
        </Text>
    )
    const drawBadge = (badge: Badge): ReactElement => {
        const fill = BADGE_COLORS[badge.type] ?? colors.mutedText
        return (
            <G key={badge.x}>
                <Rect
                    x={badge.x - BADGE_SIZE / 2}
                    y={badge.y - BADGE_SIZE / 2}
                    width={BADGE_SIZE}
                    height={BADGE_SIZE}
                    rx={2}
                    fill={fill}
                />
                {write(badge, 'middle', inkOn(fill))}
            </G>
        )
    }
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
            {layout.breakXs.map(x => (
                <Line
                    key={x}
                    x1={x}
                    x2={x}
                    y1={top}
                    y2={bottom}
                    stroke={colors.mutedText}
                    strokeDasharray="3 4"
                />
            ))}
            {layout.legend && write(layout.legend, 'middle')}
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
            {layout.sides.map(({ side, lead, run, badges }) => (
                <G key={side}>
                    {lead && (
                        <Circle
                            cx={lead.dot.x}
                            cy={lead.dot.y}
                            r={4.5}
                            fill={colors.accent}
                        />
                    )}
                    {lead && write(lead.label, 'middle', colors.text)}
                    {run && (
                        <Rect
                            x={run.x}
                            y={run.y - 2}
                            width={run.width}
                            height={4}
                            fill={paints[side].mark}
                        />
                    )}
                    {run && write(run.label, 'middle', colors.text)}
                    {badges.map(drawBadge)}
                </G>
            ))}
        </Svg>
    )
}
