import { BoardText } from '@handball/components/atoms/tagging/BoardText'
import { LineUpPlayer } from '@handball/types/match/line-up'
import { RADIUS } from '@handball/theme/tokens'
import { ReactElement } from 'react'
import { Rect } from '@handball/utils/rects'
import { Side } from '@handball/types/match/match'
import { Tappable } from '@handball/components/atoms/Tappable'
import { TeamPaint } from '@handball/theme/team-paint'
import { TouchSurface } from '@handball/components/atoms/tagging/TouchSurface'
import { chooseActor } from '@handball/store/tagging/tag-action'
import { hasOwnName } from '@handball/rules/teams/roster'
import { playerText } from '@handball/wording/match/match-wording'
import { selectSanction } from '@handball/store/tagging/live-selectors'
import { useBoardStyles } from '@handball/hooks/tagging/use-board-styles'
import { useMatchId } from '@handball/hooks/match/use-match'
import { themedStyles, useAppTheme } from '@handball/hooks/use-app-theme'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

const SANCTION_CAPTIONS = { suspended: '2 MIN', disqualified: 'OUT' }
const ROOMY_TILE = 60

const useStyles = themedStyles(colors => ({
    home: { borderRadius: RADIUS.sm },
    away: { borderRadius: RADIUS.lg },
    selected: {
        backgroundColor: colors.accent,
        borderColor: colors.text,
        borderWidth: 3,
    },
    suspended: {
        backgroundColor: colors.surface,
        borderColor: colors.error,
        borderStyle: 'dashed',
    },
    disqualified: { backgroundColor: colors.error },
}))

function captionOf(player: LineUpPlayer | undefined): string | undefined {
    if (player && hasOwnName(player)) {
        return player.name.split(' ').at(-1)
    }
    return player?.position === 'GK' ? 'GK' : undefined
}

interface Props {
    side: Side
    teamName: string
    /** With none, it is the Team tile. */
    player?: LineUpPlayer
    paint: TeamPaint
    rect: Rect
    /** In a roster that scrolls, a finger that lands may only mean to scroll. */
    waitsForLift: boolean
}

export function PlayerTile({
    side,
    teamName,
    player,
    paint,
    rect,
    waitsForLift,
}: Props): ReactElement {
    const board = useBoardStyles()
    const styles = useStyles()
    const { colors } = useAppTheme()
    const dispatch = useStoreDispatch()
    const matchId = useMatchId()
    const playerId = player?.id
    const selected = useStoreValue(
        ({ live: { tag } }) =>
            tag.awaits === 'action' &&
            tag.actor.playerId === playerId &&
            tag.actor.side === side,
    )
    const sanction = useStoreValue(state =>
        selectSanction(state, matchId, playerId),
    )

    const look = selected ? 'selected' : sanction
    const inks = {
        selected: colors.onFill,
        suspended: colors.error,
        disqualified: colors.onFill,
    }
    const ink = look ? inks[look] : paint.onTile
    const caption = sanction ? SANCTION_CAPTIONS[sanction] : captionOf(player)
    const roomy = Math.min(rect.width, rect.height) >= ROOMY_TILE
    const numberSize = roomy ? 24 : 20
    const Surface = waitsForLift ? Tappable : TouchSurface
    return (
        <Surface
            testID={`player-${side}-${player?.number ?? 'team'}`}
            label={[`${teamName} ${playerText(player)}`, sanction]
                .filter(Boolean)
                .join(', ')}
            selected={selected}
            onPress={() => dispatch(chooseActor({ side, playerId }))}
            style={[
                board.button,
                styles[side],
                rect,
                look ? styles[look] : { backgroundColor: paint.tile },
            ]}>
            <BoardText size={player ? numberSize : 13} color={ink}>
                {player?.number ?? 'Team'}
            </BoardText>
            {caption !== undefined && (
                <BoardText size={11} color={ink}>
                    {caption}
                </BoardText>
            )}
        </Surface>
    )
}
