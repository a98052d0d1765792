import { BoardText } from '@handball/components/atoms/tagging/BoardText'
import { RADIUS } from '@handball/theme/tokens'
import { ReactElement } from 'react'
import { Side } from '@handball/types/match/match'
import { View } from 'react-native'
import { countdownText } from '@handball/utils/clock-text'
import { numberText } from '@handball/wording/match/match-wording'
import { playerOf } from '@handball/rules/teams/roster'
import { sameItems } from '@handball/store/same-items'
import { selectSuspensions } from '@handball/store/tagging/live-selectors'
import { useStoreValue } from '@handball/hooks/use-store'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'
import {
    Suspension,
    runningSuspensions,
} from '@handball/rules/match/suspensions'
import { themedStyles, useAppTheme } from '@handball/hooks/use-app-theme'
import { useLineUps, useMatchId } from '@handball/hooks/match/use-match'

const WIDEST_ENTRY = 78
// Below this width the number stands above the time.
const ONE_LINE_ENTRY = 56

const useStyles = themedStyles(colors => ({
    strip: {
        position: 'absolute',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
    },
    entry: {
        minHeight: '70%',
        alignItems: 'center',
        justifyContent: 'center',
        marginHorizontal: 1,
        borderRadius: RADIUS.sm,
        backgroundColor: colors.error,
    },
}))

interface EntryProps {
    side: Side
    suspension: Suspension
    width: number
    height: number
}

function Countdown({
    side,
    suspension,
    width,
    height,
}: EntryProps): ReactElement {
    const styles = useStyles()
    const { colors } = useAppTheme()
    const player = playerOf(useLineUps()[side], suspension.action.playerId)
    const left = useStoreValue(state =>
        countdownText(
            Math.max(suspension.endClockSec - state.live.clock.clockSec, 0),
        ),
    )
    const stacked = width < ONE_LINE_ENTRY
    return (
        <View
            accessible
            role="timer"
            aria-label={`${numberText(player)} is suspended for ${left}`}
            testID={`suspension-${side}-${player?.number ?? 'team'}`}
            style={[styles.entry, { width: width - 2 }]}>
            <BoardText
                size={15}
                color={colors.onFill}
                width={width + 2}
                height={height}
                lines={stacked ? 2 : 1}>
                {[numberText(player), left].join(stacked ? '\n' : ' ')}
            </BoardText>
        </View>
    )
}

/** One team's suspended players, with the time until each returns. */
export function SuspensionStrip({ side }: { side: Side }): ReactElement {
    const styles = useStyles()
    const matchId = useMatchId()
    const { strips, textScale } = useTaggingLayout()
    const teamId = useLineUps()[side].team.id
    const running = useStoreValue(
        state =>
            runningSuspensions(
                selectSuspensions(state, matchId),
                state.live.clock,
            ).filter(suspension => suspension.action.teamId === teamId),
        sameItems,
    )
    const rect = strips[side]
    const width = Math.min(
        rect.width / running.length,
        WIDEST_ENTRY * textScale,
    )
    return (
        <View style={[styles.strip, rect]}>
            {running.map(suspension => (
                <Countdown
                    key={suspension.action.id}
                    side={side}
                    suspension={suspension}
                    width={width}
                    height={rect.height}
                />
            ))}
        </View>
    )
}
