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

// A wide card is low: it takes two lines instead of three.
const WIDE_CARD = 110
const LETTER_WIDTH = 0.6
const LONGEST_LINE = 10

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
    /** Of the card, at a phone's text size. */
    width: number
}

export const RecentAction = memo(
    ({ action, squads, paints, width, onOpen }: Props): ReactElement => {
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
                    size={Math.min(
                        14,
                        width / KIND_NAMES[kind].length / LETTER_WIDTH,
                    )}
                    color={colors[KIND_COLORS[kind]]}>
                    {KIND_NAMES[kind]}
                </KeyText>
                <KeyText
                    size={Math.min(12, width / LONGEST_LINE / LETTER_WIDTH)}
                    color={colors.text}
                    lines={2}>
                    {`${actorText(squads, actor, numberText)}${width >= WIDE_CARD ? ' · ' : '\n'}${when}`}
                </KeyText>
            </Tappable>
        )
    },
)
