import { ACTION_TRAITS } from '@handball/types/match/action-types'
import { BoardText } from '@handball/components/atoms/tagging/BoardText'
import { OpensDialog } from '@handball/types/tagging/tagging-dialog'
import { RADIUS } from '@handball/theme/tokens'
import { Tappable } from '@handball/components/atoms/Tappable'
import { TeamPaint } from '@handball/theme/team-paint'
import { clockText } from '@handball/utils/clock-text'
import { colorOfType } from '@handball/theme/type-colors'
import { otherSide } from '@handball/rules/match/sides'
import { playerOf } from '@handball/rules/teams/roster'
import { BySide, LineUps } from '@handball/types/match/match'
import { MatchAction, Zone } from '@handball/types/match/action'
import {
    PHASE_NAMES,
    actionText,
    actorText,
    numberText,
} from '@handball/wording/match/match-wording'
import { ReactElement, memo } from 'react'
import {
    actorOf,
    baseTypeOf,
    isShootOutThrow,
    originOf,
} from '@handball/rules/match/actions'
import { themedStyles, useAppTheme } from '@handball/hooks/use-app-theme'

const BORDERS = 4
const ORIGIN_CODES: Partial<Record<Zone, string>> = {
    fastbreak: 'FB',
    breakthrough: 'BT',
}

const useStyles = themedStyles(colors => ({
    cell: {
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderBottomWidth: BORDERS - 1,
        borderColor: colors.background,
        borderRadius: RADIUS.sm,
        backgroundColor: colors.surface,
    },
}))

interface Props extends OpensDialog {
    action: MatchAction
    lineUps: LineUps
    paints: BySide<TeamPaint>
    width: number
    height: number
    clearAbove: number
}

export const RecentAction = memo(
    ({
        action,
        lineUps,
        paints,
        width,
        height,
        clearAbove,
        onOpen,
    }: Props): ReactElement => {
        const styles = useStyles()
        const { colors } = useAppTheme()
        const pairing = {
            homeTeamId: lineUps.home.team.id,
            awayTeamId: lineUps.away.team.id,
        }
        const actor = actorOf(pairing, action)
        const { name, ofTeam } = ACTION_TRAITS[baseTypeOf(action)]
        const shooter = playerOf(
            lineUps[otherSide(actor.side)],
            action.shooterId,
        )
        const who = ofTeam
            ? lineUps[actor.side].team.shortName
            : actorText(lineUps, actor, numberText)
        const time = clockText(action.clockSec)
        const origin = originOf(action)
        const when = isShootOutThrow(action)
            ? PHASE_NAMES.shootOut
            : [time, origin && (ORIGIN_CODES[origin] ?? origin)]
                  .filter(Boolean)
                  .join(' ')
        // A wide cell is low: it takes two lines instead of three.
        const wide = width >= 2.4 * height
        const titleHeight = (height - BORDERS) * (wide ? 0.52 : 0.36)
        return (
            <Tappable
                testID="last-action"
                label={`${time} ${actionText(pairing, lineUps, action)}. Correct`}
                onPress={() =>
                    onOpen({ name: 'correction', action, clearAbove })
                }
                style={[
                    styles.cell,
                    { width, borderBottomColor: paints[actor.side].mark },
                ]}>
                <BoardText
                    size={15}
                    color={colors[colorOfType(action.type)]}
                    width={width + 2}
                    height={titleHeight}>
                    {shooter ? `${name} vs ${numberText(shooter)}` : name}
                </BoardText>
                <BoardText
                    size={12}
                    color={colors.text}
                    width={width + 2}
                    height={height - BORDERS - titleHeight}
                    lines={wide ? 1 : 2}>
                    {`${who}${wide ? ' · ' : '\n'}${when}`}
                </BoardText>
            </Tappable>
        )
    },
)
