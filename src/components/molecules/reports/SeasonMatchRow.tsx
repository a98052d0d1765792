import { AppIcon } from '@handball/components/atoms/AppIcon'
import { AppText } from '@handball/components/atoms/AppText'
import { MatchListing } from '@handball/types/match/match'
import { ReactElement } from 'react'
import { Tappable } from '@handball/components/atoms/Tappable'
import { dateText } from '@handball/utils/date-text'
import { scoreText } from '@handball/wording/match/match-wording'
import { selectRoster } from '@handball/store/selectors'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useStoreValue } from '@handball/hooks/use-store'
import { MIN_TARGET, SPACE } from '@handball/theme/tokens'
import { StyleSheet, View } from 'react-native'
import { otherSide, sideOf, teamIdOf } from '@handball/rules/match/sides'

const styles = StyleSheet.create({
    row: {
        minHeight: MIN_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.md,
        paddingHorizontal: SPACE.sm,
    },
    texts: { flex: 1 },
    opponent: { textAlign: 'left' },
})

interface Props {
    teamId: string
    listing: MatchListing
    checked: boolean
    onPress: () => void
}

/** A match to tick, as the team sees it: its opponent, and its own goals first. */
export function SeasonMatchRow({
    teamId,
    listing,
    checked,
    onPress,
}: Props): ReactElement {
    const { colors } = useAppTheme()
    const { finalScore, date, competition } = listing
    const side = sideOf(listing, teamId)
    const rival = otherSide(side)
    const opponent = useStoreValue(
        state => selectRoster(state, teamIdOf(listing, rival)).team.name,
    )
    const occasion = [
        dateText(date),
        side === 'home' ? 'Home' : 'Away',
        competition,
    ]
        .filter(Boolean)
        .join(' · ')
    const score =
        finalScore &&
        scoreText({ home: finalScore[side], away: finalScore[rival] })
    return (
        <Tappable
            role="checkbox"
            aria-checked={checked}
            label={`${opponent}, ${score}, ${occasion}`}
            testID="filter-match"
            onPress={onPress}
            style={styles.row}>
            <AppIcon
                name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                color={colors.accent}
            />
            <View style={styles.texts}>
                <AppText variant="strong" style={styles.opponent}>
                    {opponent}
                </AppText>
                <AppText variant="caption">{occasion}</AppText>
            </View>
            <AppText variant="strong">{score}</AppText>
        </Tappable>
    )
}
