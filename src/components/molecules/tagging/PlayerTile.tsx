import { BoardText } from '@handball/components/atoms/tagging/BoardText'
import { Rect } from '@handball/utils/rects'
import { Side } from '@handball/types/match/match'
import { TIGHT_TARGET } from '@handball/layout/tagging/controls-layout'
import { Tappable } from '@handball/components/atoms/Tappable'
import { TeamPaint } from '@handball/theme/team-paint'
import { Tile } from '@handball/store/tagging/select-tiles'
import { TileMarks } from '@handball/components/atoms/tagging/TileMarks'
import { TouchSurface } from '@handball/components/atoms/tagging/TouchSurface'
import { View } from 'react-native'
import { chooseActor } from '@handball/store/tagging/tag-action'
import { countText } from '@handball/utils/text'
import { hasOwnName } from '@handball/rules/teams/roster'
import { playerText } from '@handball/wording/match/match-wording'
import { useBoardStyles } from '@handball/hooks/tagging/use-board-styles'
import { useStoreDispatch } from '@handball/hooks/use-store'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'
import { RADIUS, SPACE } from '@handball/theme/tokens'
import { ReactElement, ReactNode, memo } from 'react'
import { themedStyles, useAppTheme } from '@handball/hooks/use-app-theme'

const SANCTION_CAPTIONS = { suspended: '2 MIN', disqualified: 'OUT' }
const NARROW_TILE = 48
const ROOMY_TILE = 58
const NAMED_KEEPER_TILE = 68

const useStyles = themedStyles(colors => ({
    suspended: { borderColor: colors.error, borderStyle: 'dashed' },
    keeperBand: {
        maxWidth: '92%',
        paddingHorizontal: SPACE.xs,
        borderRadius: RADIUS.sm,
    },
}))

/** With no player, it is the Team tile. */
interface Props extends Partial<Tile> {
    side: Side
    teamName: string
    paint: TeamPaint
    rect: Rect
    selected: boolean
    /** In a line-up that scrolls, a finger that lands may only mean to scroll. */
    waitsForLift?: boolean
}

const labelOf = ({
    teamName,
    player,
    keepsGoal,
    yellowCard,
    suspensions,
    sanction,
}: Props): string =>
    [
        `${teamName} ${playerText(player)}`,
        keepsGoal && 'goalkeeper',
        yellowCard && 'yellow card',
        suspensions && countText(suspensions, 'suspension'),
        sanction,
    ]
        .filter(Boolean)
        .join(', ')

export const PlayerTile = memo((props: Props): ReactElement => {
    const { side, player, paint, rect, selected, sanction, keepsGoal } = props
    const { yellowCard = false, suspensions = 0 } = props
    const board = useBoardStyles()
    const styles = useStyles()
    const { colors } = useAppTheme()
    const dispatch = useStoreDispatch()
    const { textScale } = useTaggingLayout()

    const [ground, ink] = (
        {
            selected: [colors.accent, colors.onFill],
            suspended: [colors.surface, colors.error],
            disqualified: [colors.error, colors.onFill],
            free: [paint.tile, paint.onTile],
        } as const
    )[selected ? 'selected' : (sanction ?? 'free')]
    const roomy = Math.min(rect.width, rect.height) >= ROOMY_TILE * textScale
    const surname =
        player && hasOwnName(player) ? player.name.split(' ').at(-1) : undefined

    function caption(): ReactNode {
        if (sanction) {
            return (
                <BoardText size={11} color={ink} width={rect.width - SPACE.xs}>
                    {SANCTION_CAPTIONS[sanction]}
                </BoardText>
            )
        }
        if (keepsGoal) {
            const named = surname && rect.width >= NAMED_KEEPER_TILE * textScale
            return (
                <View style={[styles.keeperBand, { backgroundColor: ink }]}>
                    <BoardText size={10} color={ground}>
                        {named ? `GK ${surname}` : 'GK'}
                    </BoardText>
                </View>
            )
        }
        return (
            surname &&
            rect.height >= TIGHT_TARGET && (
                <BoardText
                    size={rect.width < NARROW_TILE ? 10 : 11}
                    color={ink}>
                    {surname}
                </BoardText>
            )
        )
    }

    const Surface = props.waitsForLift ? Tappable : TouchSurface
    const numberSize = roomy ? 26 : 21
    return (
        <Surface
            testID={`player-${side}-${player?.number ?? 'team'}`}
            label={labelOf(props)}
            selected={selected}
            onPress={() =>
                dispatch(chooseActor({ side, playerId: player?.id }))
            }
            style={[
                board.button,
                board[side],
                rect,
                selected
                    ? board.selected
                    : sanction === 'suspended' && styles.suspended,
                { backgroundColor: ground },
            ]}>
            <BoardText
                size={player ? numberSize : 13}
                color={ink}
                width={rect.width * (player ? 0.72 : 1)}
                height={rect.height * 0.54}>
                {player?.number ?? 'Team'}
            </BoardText>
            {caption()}
            {(yellowCard || suspensions > 0) && (
                <TileMarks
                    tile={rect}
                    yellowCard={yellowCard}
                    suspensions={suspensions}
                    ink={ink}
                />
            )}
        </Surface>
    )
})
