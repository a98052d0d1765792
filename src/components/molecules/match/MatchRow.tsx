import { AppIcon } from '@handball/components/atoms/AppIcon'
import { AppText } from '@handball/components/atoms/AppText'
import { ColorDot } from '@handball/components/atoms/ColorDot'
import { StoreState } from '@handball/store/types'
import { Tappable } from '@handball/components/atoms/Tappable'
import { View } from 'react-native'
import { dateText } from '@handball/utils/date-text'
import { openMatch } from '@handball/store/match/open-match'
import { readClock } from '@handball/rules/match/clock'
import { scoreOf } from '@handball/rules/match/actions'
import { shallowEqual } from 'react-redux'
import { useIsFocused } from '@react-navigation/native'
import { useNavigator } from '@handball/hooks/use-navigator'
import { BySide, MatchListing, SIDES } from '@handball/types/match/match'
import { PHASE_NAMES, phaseText } from '@handball/wording/match/match-wording'
import { RADIUS, SPACE } from '@handball/theme/tokens'
import { ReactElement, memo, useEffect } from 'react'
import { bySide, teamIdOf } from '@handball/rules/match/sides'
import { selectIsLocked, selectRoster } from '@handball/store/selectors'
import { themedStyles, useAppTheme } from '@handball/hooks/use-app-theme'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

const useStyles = themedStyles(colors => ({
    panel: {
        padding: SPACE.md,
        gap: SPACE.xs,
        borderWidth: 1,
        borderColor: colors.accent,
        borderRadius: RADIUS.md,
    },
    line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
    grow: { flex: 1 },
    status: { color: colors.accent, fontWeight: '700' },
    liveDot: {
        width: 10,
        height: 10,
        borderRadius: 5,
        backgroundColor: '#ff3b30',
    },
}))

type ScoreAndStatus = Partial<BySide<number>> & { status: string }

function scoreAndStatusOf(
    { data }: StoreState,
    listing: MatchListing,
): ScoreAndStatus {
    const matchLog = data.matchLogs[listing.id]
    if (!matchLog && data.unreadable[listing.id]) {
        return { ...listing.finalScore, status: 'Cannot be read' }
    }
    if (listing.isFinished) {
        const status = listing.isSample ? 'Sample' : PHASE_NAMES.finished
        return { ...listing.finalScore, status }
    }
    return matchLog
        ? {
              ...scoreOf(matchLog.match, matchLog.actions),
              status: phaseText(
                  matchLog.match,
                  readClock(matchLog.match, Date.now()),
              ),
          }
        : { status: '' }
}

export const MatchRow = memo(
    ({ listing }: { listing: MatchListing }): ReactElement => {
        const styles = useStyles()
        const { colors } = useAppTheme()
        const dispatch = useStoreDispatch()
        const navigator = useNavigator()
        const focused = useIsFocused()
        // Home stays mounted below the tagging screen, where it must cost nothing.
        const scoreAndStatus = useStoreValue(
            state => (focused ? scoreAndStatusOf(state, listing) : undefined),
            (shown, next) => next === undefined || shallowEqual(shown, next),
        )
        const locked = useStoreValue(state => selectIsLocked(state, listing.id))
        const teams = useStoreValue(
            state =>
                bySide(
                    side => selectRoster(state, teamIdOf(listing, side)).team,
                ),
            shallowEqual,
        )

        // The index holds no running score, so that a goal need not rewrite it.
        useEffect(() => {
            if (!listing.isFinished) {
                void dispatch(openMatch(listing.id))
            }
        }, [dispatch, listing])

        const facts = [dateText(listing.date), listing.competition]
            .filter(Boolean)
            .join(' · ')
        const scores = SIDES.map(
            side => `${teams[side].name} ${scoreAndStatus?.[side] ?? ''}`,
        )
        const open = (): void =>
            locked
                ? navigator.navigate('Paywall', { lockedId: listing.id })
                : navigator.navigate(
                      listing.isFinished ? 'Summary' : 'Tagging',
                      {
                          matchId: listing.id,
                      },
                  )
        return (
            <Tappable
                testID="match-row"
                label={[
                    ...scores,
                    facts,
                    locked ? 'Locked' : scoreAndStatus?.status,
                ].join(', ')}
                onPress={open}
                style={styles.panel}>
                {SIDES.map(side => (
                    <View key={side} style={styles.line}>
                        <ColorDot color={teams[side].color} />
                        <AppText
                            variant="lead"
                            numberOfLines={1}
                            style={styles.grow}>
                            {teams[side].name}
                        </AppText>
                        <AppText variant="lead">
                            {scoreAndStatus?.[side]}
                        </AppText>
                    </View>
                ))}
                <View style={styles.line}>
                    <AppText
                        variant="caption"
                        numberOfLines={1}
                        style={styles.grow}>
                        {facts}
                    </AppText>
                    {scoreAndStatus?.status === PHASE_NAMES.running && (
                        <View style={styles.liveDot} />
                    )}
                    {locked && (
                        <View testID="match-lock">
                            <AppIcon
                                name="lock"
                                color={colors.accent}
                                size={18}
                            />
                        </View>
                    )}
                    <AppText variant="caption" style={styles.status}>
                        {scoreAndStatus?.status}
                    </AppText>
                </View>
            </Tappable>
        )
    },
)
