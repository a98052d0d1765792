import { AppIcon } from '@handball/components/atoms/AppIcon'
import { AppText } from '@handball/components/atoms/AppText'
import { ColorDot } from '@handball/components/atoms/ColorDot'
import { Tappable } from '@handball/components/atoms/Tappable'
import { View } from 'react-native'
import { dateText } from '@handball/utils/date-text'
import { shallowEqual } from 'react-redux'
import { useMatchProgress } from '@handball/hooks/match/use-match-progress'
import { useNavigator } from '@handball/hooks/use-navigator'
import { usePaints } from '@handball/hooks/match/use-paints'
import { useStoreValue } from '@handball/hooks/use-store'
import { MatchListing, SIDES } from '@handball/types/match/match'
import { RADIUS, SPACE } from '@handball/theme/tokens'
import { ReactElement, memo } from 'react'
import { bySide, teamIdOf } from '@handball/rules/match/sides'
import { selectIsLocked, selectRoster } from '@handball/store/selectors'
import { themedStyles, useAppTheme } from '@handball/hooks/use-app-theme'

const useStyles = themedStyles(colors => ({
    panel: {
        padding: SPACE.md,
        gap: SPACE.xs,
        borderWidth: 1,
        borderColor: colors.accent,
        borderRadius: RADIUS.md,
    },
    line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
    grow: { flex: 1, textAlign: 'left' },
    status: { color: colors.accent, fontWeight: '700' },
    shootOut: { color: colors.secondAccent, textAlign: 'right' },
    liveDot: {
        width: 10,
        height: 10,
        borderRadius: 5,
        backgroundColor: '#ff3b30',
    },
}))

export const MatchRow = memo(
    ({ listing }: { listing: MatchListing }): ReactElement => {
        const styles = useStyles()
        const { colors } = useAppTheme()
        const navigator = useNavigator()
        const progress = useMatchProgress(listing)
        const locked = useStoreValue(state => selectIsLocked(state, listing.id))
        const teams = useStoreValue(
            state =>
                bySide(
                    side => selectRoster(state, teamIdOf(listing, side)).team,
                ),
            shallowEqual,
        )
        const paints = usePaints(teams.home.color, teams.away.color)

        const facts = [dateText(listing.date), listing.competition]
            .filter(Boolean)
            .join(' · ')
        const scores = SIDES.map(
            side => `${teams[side].name} ${progress[side] ?? ''}`,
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
                    progress.shootOut,
                    facts,
                    locked ? 'Locked' : progress.status,
                ]
                    .filter(Boolean)
                    .join(', ')}
                onPress={open}
                style={styles.panel}>
                {SIDES.map(side => (
                    <View key={side} style={styles.line}>
                        <ColorDot color={paints[side].mark} />
                        <AppText variant="lead" style={styles.grow}>
                            {teams[side].name}
                        </AppText>
                        <AppText variant="lead">{progress[side]}</AppText>
                    </View>
                ))}
                {progress.shootOut !== undefined && (
                    <AppText variant="caption" style={styles.shootOut}>
                        {progress.shootOut}
                    </AppText>
                )}
                <View style={styles.line}>
                    <AppText
                        variant="caption"
                        numberOfLines={1}
                        style={styles.grow}>
                        {facts}
                    </AppText>
                    {progress.isLive && <View style={styles.liveDot} />}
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
                        {progress.status}
                    </AppText>
                </View>
            </Tappable>
        )
    },
)
