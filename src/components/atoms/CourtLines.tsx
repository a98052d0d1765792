import { useAppTheme } from '@handball/hooks/use-app-theme'
import { CourtLayout, courtLines } from '@handball/layout/court'
import { ReactElement, ReactNode } from 'react'
import Svg, { Path } from 'react-native-svg'

interface Props {
    court: CourtLayout
    labelHeight?: number
    /** Drawn beneath the lines. */
    children?: ReactNode
}

/** The goal, its area and the free-throw line, at the size of the court's floor. */
export function CourtLines({
    court,
    labelHeight,
    children,
}: Props): ReactElement {
    const { colors } = useAppTheme()
    const { goal, goalArea, freeThrowLine } = courtLines(court, labelHeight)
    return (
        <Svg width={court.floor.width} height={court.floor.height} aria-hidden>
            {children}
            <Path
                d={goalArea}
                fill={colors.secondAccent}
                fillOpacity={0.3}
                stroke={colors.secondAccent}
                strokeWidth={2}
            />
            <Path
                d={freeThrowLine}
                fill="none"
                stroke={colors.secondAccent}
                strokeWidth={2}
                strokeDasharray="7 6"
            />
            <Path d={goal} fill={colors.text} />
        </Svg>
    )
}
