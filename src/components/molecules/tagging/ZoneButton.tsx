import { BoardText } from '@handball/components/atoms/tagging/BoardText'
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

const LABEL_PLACES: Partial<Record<Zone, 'wing' | 'line'>> = {
    LW: 'wing',
    L6: 'line',
    C6: 'line',
    R6: 'line',
    RW: 'wing',
}

/** These are no place on the court. Each has a name for a wide button and one for a narrow one. */
const SITUATIONS: Partial<Record<Zone, [wide: string, narrow: string]>> = {
    '7m': [ZONE_NAMES['7m'], '7 m throw'],
    fastbreak: [ZONE_NAMES.fastbreak, ZONE_NAMES.fastbreak],
    breakthrough: [ZONE_NAMES.breakthrough, 'Break\nthru'],
}
const WIDE_BUTTON = 84
const ROOM_FOR_WORDS = { width: 58, height: 50 }

export const ZoneButton = memo(
    ({ zone, lit }: { zone: Zone; lit: boolean }): ReactElement => {
        const board = useBoardStyles()
        const styles = useStyles()
        const { colors } = useAppTheme()
        const dispatch = useStoreDispatch()
        const matchId = useMatchId()
        const shieldLanding = useLandingShield()
        const { court, zones } = useTaggingLayout()
        const rect = within(court, zones[zone])
        const situation = SITUATIONS[zone]?.[rect.width >= WIDE_BUTTON ? 0 : 1]
        const labelPlace = LABEL_PLACES[zone]
        const hasWords =
            !situation &&
            zones.C6.width >= ROOM_FOR_WORDS.width &&
            zones.C6.height >= ROOM_FOR_WORDS.height
        return (
            <TouchSurface
                testID={`zone-${zone}`}
                label={ZONE_NAMES[zone]}
                selected={lit}
                onPress={() => {
                    // The court goes, and a second tap would land on the action beneath.
                    shieldLanding()
                    dispatch(answerOrigin(matchId, zone))
                }}
                style={[
                    situation ? board.button : styles.place,
                    labelPlace && styles[labelPlace],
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
                {hasWords && (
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
