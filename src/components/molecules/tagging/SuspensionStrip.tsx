import { BoardText } from '@handball/components/atoms/tagging/BoardText'
import { ReactElement } from 'react'
import { Side } from '@handball/types/match/match'
import { countdownText } from '@handball/utils/clock-text'
import { numberText } from '@handball/wording/match/match-wording'
import { playerOf } from '@handball/rules/teams/roster'
import { selectSuspensions } from '@handball/store/tagging/live-selectors'
import { shallowEqual } from 'react-redux'
import { useBoardStyles } from '@handball/hooks/tagging/use-board-styles'
import { useStoreValue } from '@handball/hooks/use-store'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'
import { RADIUS, SPACE } from '@handball/theme/tokens'
import { ScrollView, View } from 'react-native'
import {
    Suspension,
    runningSuspensions,
} from '@handball/rules/match/suspensions'
import { themedStyles, useAppTheme } from '@handball/hooks/use-app-theme'
import { useLineUps, useMatchId } from '@handball/hooks/match/use-match'

const useStyles = themedStyles(colors => ({
    entries: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
    },
    entry: {
        paddingHorizontal: SPACE.xs - 1,
        paddingVertical: 2,
        borderRadius: RADIUS.sm,
        backgroundColor: colors.error,
    },
}))

interface EntryProps {
    side: Side
    suspension: Suspension
    size: number
}

function Countdown({ side, suspension, size }: EntryProps): ReactElement {
    const styles = useStyles()
    const { colors } = useAppTheme()
    const player = playerOf(useLineUps()[side], suspension.action.playerId)
    const left = useStoreValue(state =>
        countdownText(
            Math.max(suspension.endClockSec - state.live.clock.clockSec, 0),
        ),
    )
    return (
        <View
            accessible
            role="timer"
            aria-label={`${numberText(player)} is suspended for ${left}`}
            testID={`suspension-${side}-${player?.number ?? 'team'}`}
            style={styles.entry}>
            <BoardText size={size} color={colors.onFill}>
                {`${numberText(player)} ${left}`}
            </BoardText>
        </View>
    )
}

const sameSuspensions = (one: Suspension[], other: Suspension[]): boolean =>
    one.length === other.length &&
    one.every((each, at) => shallowEqual(each, other[at]))

/** One team's suspended players, with the time until each returns. */
export function SuspensionStrip({ side }: { side: Side }): ReactElement {
    const board = useBoardStyles()
    const styles = useStyles()
    const matchId = useMatchId()
    const rect = useTaggingLayout().suspensions[side]
    const teamId = useLineUps()[side].team.id
    const running = useStoreValue(
        state =>
            runningSuspensions(
                selectSuspensions(state, matchId),
                state.live.clock,
            ).filter(suspension => suspension.action.teamId === teamId),
        sameSuspensions,
    )
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={[board.placed, rect]}
            contentContainerStyle={styles.entries}>
            {running.map(suspension => (
                <Countdown
                    key={suspension.action.id}
                    side={side}
                    suspension={suspension}
                    size={[15, 15, 15, 12][running.length] ?? 10}
                />
            ))}
        </ScrollView>
    )
}
