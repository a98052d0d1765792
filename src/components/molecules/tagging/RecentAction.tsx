import { ACTION_TRAITS } from '@handball/types/match/action-types'
import { BoardText } from '@handball/components/atoms/tagging/BoardText'
import { MatchAction } from '@handball/types/match/action'
import { OpensDialog } from '@handball/types/tagging/tagging-dialog'
import { RADIUS } from '@handball/theme/tokens'
import { Tappable } from '@handball/components/atoms/Tappable'
import { TeamPaint } from '@handball/theme/team-paint'
import { clockText } from '@handball/utils/clock-text'
import { colorOfType } from '@handball/theme/type-colors'
import { BySide, LineUps } from '@handball/types/match/match'
import { ReactElement, memo } from 'react'
import {
    actionText,
    actorText,
    numberText,
} from '@handball/wording/match/match-wording'
import { actorOf, baseTypeOf, originOf } from '@handball/rules/match/actions'
import { themedStyles, useAppTheme } from '@handball/hooks/use-app-theme'

// A wide card is low: it takes two lines instead of three.
const WIDE_CELL = 110
const LETTER_WIDTH = 0.6
const LONGEST_LINE = 10

const useStyles = themedStyles(colors => ({
    panel: {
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
    lineUps: LineUps
    paints: BySide<TeamPaint>
    /** Of the card, at a phone's text size. */
    width: number
}

export const RecentAction = memo(
    ({ action, lineUps, paints, width, onOpen }: Props): ReactElement => {
        const styles = useStyles()
        const { colors } = useAppTheme()
        const pairing = {
            homeTeamId: lineUps.home.team.id,
            awayTeamId: lineUps.away.team.id,
        }
        const actor = actorOf(pairing, action)
        const type = baseTypeOf(action)
        const time = clockText(action.clockSec)
        const origin = originOf(action)
        const when = [time, origin === 'fastbreak' ? 'FB' : origin]
            .filter(Boolean)
            .join(' ')
        return (
            <Tappable
                testID="last-action"
                label={`${time} ${actionText(pairing, lineUps, action)}. Correct`}
                onPress={() => onOpen({ name: 'correction', action })}
                style={[
                    styles.panel,
                    { borderBottomColor: paints[actor.side].mark },
                ]}>
                <BoardText
                    size={Math.min(
                        14,
                        width / ACTION_TRAITS[type].name.length / LETTER_WIDTH,
                    )}
                    color={colors[colorOfType(type)]}>
                    {ACTION_TRAITS[type].name}
                </BoardText>
                <BoardText
                    size={Math.min(12, width / LONGEST_LINE / LETTER_WIDTH)}
                    color={colors.text}
                    lines={2}>
                    {`${actorText(lineUps, actor, numberText)}${width >= WIDE_CELL ? ' · ' : '\n'}${when}`}
                </BoardText>
            </Tappable>
        )
    },
)
