import { KIND_COLORS } from '@handball/theme/kind-colors'
import { KeyText } from '@handball/components/atoms/KeyText'
import { MatchAction } from '@handball/types/action'
import { OpensDialog } from '@handball/types/tagging-dialog'
import { RADIUS } from '@handball/theme/tokens'
import { Tappable } from '@handball/components/atoms/Tappable'
import { TeamPaint } from '@handball/theme/team-paint'
import { clockText } from '@handball/utils/clock-text'
import { BySide, MatchSquads } from '@handball/types/match'
import {
    KIND_NAMES,
    actionText,
    actorOf,
    actorText,
    numberText,
} from '@handball/rules/wording'
import { ReactElement, memo } from 'react'
import { kindOf, originOf } from '@handball/rules/actions'
import { themedStyles, useAppTheme } from '@handball/hooks/use-app-theme'

const useStyles = themedStyles(colors => ({
    card: {
        width: '20%',
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderWidth: 1,
        borderBottomWidth: 3,
        borderColor: colors.background,
        borderRadius: RADIUS.sm,
        backgroundColor: colors.surface,
    },
}))

interface Props extends OpensDialog {
    action: MatchAction
    squads: MatchSquads
    paints: BySide<TeamPaint>
    /** The card is wide and low: two lines instead of three. */
    wide: boolean
}

export const RecentAction = memo(
    ({ action, squads, paints, wide, onOpen }: Props): ReactElement => {
        const styles = useStyles()
        const { colors } = useAppTheme()
        const pairing = {
            homeTeamId: squads.home.team.id,
            awayTeamId: squads.away.team.id,
        }
        const actor = actorOf(pairing, action)
        const kind = kindOf(action)
        const time = clockText(action.clockSec)
        const origin = originOf(action)
        const when = [time, origin === 'fastbreak' ? 'FB' : origin]
            .filter(Boolean)
            .join(' ')
        return (
            <Tappable
                testID="last-action"
                label={`${time} ${actionText(pairing, squads, action)}. Correct`}
                onPress={() => onOpen({ name: 'correction', action })}
                style={[
                    styles.card,
                    { borderBottomColor: paints[actor.side].mark },
                ]}>
                <KeyText
                    size={wide || KIND_NAMES[kind].length < 9 ? 14 : 12}
                    color={colors[KIND_COLORS[kind]]}>
                    {KIND_NAMES[kind]}
                </KeyText>
                <KeyText size={12} color={colors.text} lines={2}>
                    {`${actorText(squads, actor, numberText)}${wide ? ' · ' : '\n'}${when}`}
                </KeyText>
            </Tappable>
        )
    },
)
