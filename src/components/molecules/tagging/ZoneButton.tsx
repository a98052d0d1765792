import { BoardText } from '@handball/components/atoms/tagging/BoardText'
import { ReactElement } from 'react'
import { TouchSurface } from '@handball/components/atoms/tagging/TouchSurface'
import { Zone } from '@handball/types/match/action'
import { answerOrigin } from '@handball/store/tagging/tag-action'
import { selectLitZone } from '@handball/store/tagging/live-selectors'
import { useMatchId } from '@handball/hooks/match/use-match'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'
import { within } from '@handball/utils/rects'
import { ZONE_NAMES, zoneText } from '@handball/wording/match/match-wording'
import { themedStyles, useAppTheme } from '@handball/hooks/use-app-theme'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

const useStyles = themedStyles(colors => ({
    zone: {
        position: 'absolute',
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderColor: `${colors.line}55`,
    },
    lit: { backgroundColor: colors.accent },
}))

// The labels lie along the goal area's line, as the players do.
const LABEL_DROP: Partial<Record<Zone, number>> = {
    L6: 0.36,
    C6: 0.48,
    R6: 0.36,
}

export function ZoneButton({ zone }: { zone: Zone }): ReactElement {
    const styles = useStyles()
    const { colors } = useAppTheme()
    const dispatch = useStoreDispatch()
    const matchId = useMatchId()
    const { court, zones } = useTaggingLayout()
    const lit = useStoreValue(state => selectLitZone(state) === zone)
    const rect = within(court, zones[zone])
    const paddingTop = rect.height * (LABEL_DROP[zone] ?? 0)
    return (
        <TouchSurface
            testID={`zone-${zone}`}
            label={ZONE_NAMES[zone]}
            selected={lit}
            onPress={() => dispatch(answerOrigin(matchId, zone))}
            style={[styles.zone, rect, { paddingTop }, lit && styles.lit]}>
            <BoardText
                size={zone === 'fastbreak' ? 14 : 17}
                color={lit ? colors.onFill : colors.text}
                lines={2}>
                {zoneText(zone)}
            </BoardText>
        </TouchSurface>
    )
}
