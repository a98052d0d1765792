import { BoardText } from '@handball/components/atoms/tagging/BoardText'
import { NEAR_ZONES } from '@handball/layout/court'
import { TouchSurface } from '@handball/components/atoms/tagging/TouchSurface'
import { ZONE_NAMES } from '@handball/wording/match/match-wording'
import { Zone } from '@handball/types/match/action'
import { answerOrigin } from '@handball/store/tagging/tag-action'
import { useBoardStyles } from '@handball/hooks/tagging/use-board-styles'
import { useLandingShield } from '@handball/hooks/use-second-tap-guard'
import { useMatchId } from '@handball/hooks/match/use-match'
import { useStoreDispatch } from '@handball/hooks/use-store'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'
import { within } from '@handball/utils/rects'
import { RADIUS, SPACE } from '@handball/theme/tokens'
import { ReactElement, memo } from 'react'
import { themedStyles, useAppTheme } from '@handball/hooks/use-app-theme'

const useStyles = themedStyles(colors => ({
    place: {
        position: 'absolute',
        alignItems: 'center',
        justifyContent: 'center',
        paddingVertical: 2,
        borderRadius: RADIUS.md,
    },
    // The labels lie along the goal area's line, as the players do.
    wing: { justifyContent: 'flex-start', paddingTop: SPACE.xs },
    line: { justifyContent: 'flex-end' },
    lit: { backgroundColor: colors.accent },
}))

const WIDE_BUTTON = 78
const NARROW_BUTTON = 48

/** The name of an origin that is no place on the court, as long as its button's width allows. */
function situationText(zone: Zone, width: number): string | undefined {
    switch (zone) {
        case 'fastbreak':
            return ZONE_NAMES.fastbreak
        case '7m':
            return width >= WIDE_BUTTON ? '7 m throw' : '7 m\nthrow'
        case 'breakthrough':
            return width >= WIDE_BUTTON
                ? ZONE_NAMES.breakthrough
                : `Break-\n${width >= NARROW_BUTTON ? 'through' : 'thru'}`
        default:
            return undefined
    }
}

export const ZoneButton = memo(
    ({ zone, lit }: { zone: Zone; lit: boolean }): ReactElement => {
        const board = useBoardStyles()
        const styles = useStyles()
        const { colors } = useAppTheme()
        const dispatch = useStoreDispatch()
        const matchId = useMatchId()
        const shieldLanding = useLandingShield()
        const { court, zones, zonesHaveWords } = useTaggingLayout()
        const rect = within(court, zones[zone])
        const situation = situationText(zone, rect.width)
        return (
            <TouchSurface
                testID={`zone-${zone}`}
                label={ZONE_NAMES[zone]}
                selected={lit}
                onPress={point => {
                    // The court goes, and a second tap would land on the action beneath.
                    shieldLanding(
                        ({ x, y }) =>
                            point && {
                                ...rect,
                                left: x - point.x,
                                top: y - point.y,
                            },
                    )
                    dispatch(answerOrigin(matchId, zone))
                }}
                style={[
                    situation ? board.button : styles.place,
                    zone in NEAR_ZONES &&
                        styles[zone.endsWith('W') ? 'wing' : 'line'],
                    rect,
                    lit && styles.lit,
                ]}>
                <BoardText
                    size={situation ? 14 : 17}
                    color={lit ? colors.onFill : colors.text}
                    width={rect.width}
                    height={rect.height - SPACE.xs}
                    lines={2}>
                    {situation ?? zone}
                </BoardText>
                {zonesHaveWords && !situation && (
                    <BoardText
                        size={11}
                        color={lit ? colors.onFill : colors.mutedText}
                        width={rect.width}>
                        {ZONE_NAMES[zone].replace('metres', 'm')}
                    </BoardText>
                )}
            </TouchSurface>
        )
    },
)
