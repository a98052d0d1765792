import { AppText } from '@handball/components/atoms/AppText'
import { ColorDot } from '@handball/components/atoms/ColorDot'
import { Glyph } from '@handball/components/atoms/Glyph'
import { PHASE_NAMES } from '@handball/rules/wording'
import { StoreState } from '@handball/store/types'
import { Tappable } from '@handball/components/atoms/Tappable'
import { View } from 'react-native'
import { dateText } from '@handball/utils/date-text'
import { openMatch } from '@handball/store/operations/open-match'
import { readClock } from '@handball/rules/clock'
import { scoreOf } from '@handball/rules/actions'
import { shallowEqual } from 'react-redux'
import { useIsFocused } from '@react-navigation/native'
import { useNavigator } from '@handball/hooks/use-navigator'
import { BySide, MatchCard, SIDES } from '@handball/types/match'
import { RADIUS, SPACE } from '@handball/theme/tokens'
import { ReactElement, memo, useEffect } from 'react'
import { bySide, teamIdOf } from '@handball/rules/sides'
import { selectIsLocked, selectSquadOf } from '@handball/store/selectors'
import { themedStyles, useAppTheme } from '@handball/hooks/use-app-theme'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

const useStyles = themedStyles(colors => ({
    card: {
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

type Standing = Partial<BySide<number>> & { status: string }

function standingOf({ data }: StoreState, card: MatchCard): Standing {
    const record = data.records[card.id]
    if (!record && data.unreadable[card.id]) {
        return { ...card.finalScore, status: 'Cannot be read' }
    }
    if (card.finalScore) {
        const status = card.isSample ? 'Sample' : PHASE_NAMES.finished
        return { ...card.finalScore, status }
    }
    return record
        ? {
              ...scoreOf(record.match, record.actions),
              status: PHASE_NAMES[readClock(record.match, Date.now()).phase],
          }
        : { status: '' }
}

export const MatchRow = memo(({ card }: { card: MatchCard }): ReactElement => {
    const styles = useStyles()
    const { colors } = useAppTheme()
    const dispatch = useStoreDispatch()
    const navigator = useNavigator()
    const focused = useIsFocused()
    // Home stays mounted below the tagging screen, where it must cost nothing.
    const standing = useStoreValue(
        state => (focused ? standingOf(state, card) : undefined),
        (shown, next) => next === undefined || shallowEqual(shown, next),
    )
    const locked = useStoreValue(state => selectIsLocked(state, card.id))
    const teams = useStoreValue(
        state =>
            bySide(side => selectSquadOf(state, teamIdOf(card, side)).team),
        shallowEqual,
    )

    // The index holds no running score, so that a goal need not rewrite it.
    useEffect(() => {
        if (!card.finalScore) {
            void dispatch(openMatch(card.id))
        }
    }, [dispatch, card])

    const facts = [dateText(card.date), card.competition]
        .filter(Boolean)
        .join(' · ')
    const scores = SIDES.map(
        side => `${teams[side].name} ${standing?.[side] ?? ''}`,
    )
    const open = (): void =>
        locked
            ? navigator.navigate('Paywall', { lockedId: card.id })
            : navigator.navigate(card.finalScore ? 'Summary' : 'Tagging', {
                  matchId: card.id,
              })
    return (
        <Tappable
            testID="match-row"
            label={[
                ...scores,
                facts,
                locked ? 'Locked' : standing?.status,
            ].join(', ')}
            onPress={open}
            style={styles.card}>
            {SIDES.map(side => (
                <View key={side} style={styles.line}>
                    <ColorDot color={teams[side].color} />
                    <AppText
                        variant="lead"
                        numberOfLines={1}
                        style={styles.grow}>
                        {teams[side].name}
                    </AppText>
                    <AppText variant="lead">{standing?.[side]}</AppText>
                </View>
            ))}
            <View style={styles.line}>
                <AppText
                    variant="caption"
                    numberOfLines={1}
                    style={styles.grow}>
                    {facts}
                </AppText>
                {standing?.status === PHASE_NAMES.running && (
                    <View style={styles.liveDot} />
                )}
                {locked && (
                    <View testID="match-lock">
                        <Glyph name="lock" color={colors.accent} size={18} />
                    </View>
                )}
                <AppText variant="caption" style={styles.status}>
                    {standing?.status}
                </AppText>
            </View>
        </Tappable>
    )
})
