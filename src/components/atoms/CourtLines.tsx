import { ReactElement } from 'react'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { CourtLayout, courtLines } from '@handball/layout/court'
import Svg, { Path } from 'react-native-svg'

/** The goal, its area and the free-throw line, at the size of the court's floor. */
export function CourtLines({ court }: { court: CourtLayout }): ReactElement {
    const { colors } = useAppTheme()
    const { goal, goalArea, freeThrowLine } = courtLines(court)
    return (
        <Svg width={court.floor.width} height={court.floor.height} aria-hidden>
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
