import { KeyText } from '@handball/components/atoms/KeyText'
import { Player } from '@handball/types/team'
import { RADIUS } from '@handball/theme/tokens'
import { ReactElement } from 'react'
import { Rect } from '@handball/utils/rects'
import { Side } from '@handball/types/match'
import { Tappable } from '@handball/components/atoms/Tappable'
import { TeamPaint } from '@handball/theme/team-paint'
import { TouchSurface } from '@handball/components/atoms/TouchSurface'
import { chooseActor } from '@handball/store/operations/tag-action'
import { hasOwnName } from '@handball/rules/roster'
import { playerText } from '@handball/rules/wording'
import { selectBan } from '@handball/store/live-selectors'
import { useKeyStyles } from '@handball/hooks/use-key-styles'
import { useMatchId } from '@handball/hooks/use-match'
import { themedStyles, useAppTheme } from '@handball/hooks/use-app-theme'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

const BAN_CAPTIONS = { suspended: '2 MIN', disqualified: 'OUT' }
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

function captionOf(player: Player | undefined): string | undefined {
    if (player && hasOwnName(player)) {
        return player.name.split(' ').at(-1)
    }
    return player?.position === 'GK' ? 'GK' : undefined
}

interface Props {
    side: Side
    teamName: string
    /** With none, it is the Team tile. */
    player?: Player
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
    const keys = useKeyStyles()
    const styles = useStyles()
    const { colors } = useAppTheme()
    const dispatch = useStoreDispatch()
    const matchId = useMatchId()
    const playerId = player?.id
    const selected = useStoreValue(
        ({ live: { tag } }) =>
            tag.step === 'action' &&
            tag.actor.playerId === playerId &&
            tag.actor.side === side,
    )
    const ban = useStoreValue(state => selectBan(state, matchId, playerId))

    const look = selected ? 'selected' : ban
    const inks = {
        selected: colors.onFill,
        suspended: colors.error,
        disqualified: colors.onFill,
    }
    const ink = look ? inks[look] : paint.onTile
    const caption = ban ? BAN_CAPTIONS[ban] : captionOf(player)
    const roomy = Math.min(rect.width, rect.height) >= ROOMY_TILE
    const numberSize = roomy ? 24 : 20
    const Key = waitsForLift ? Tappable : TouchSurface
    return (
        <Key
            testID={`player-${side}-${player?.number ?? 'team'}`}
            label={[`${teamName} ${playerText(player)}`, ban]
                .filter(Boolean)
                .join(', ')}
            selected={selected}
            onPress={() => dispatch(chooseActor({ side, playerId }))}
            style={[
                keys.key,
                styles[side],
                rect,
                look ? styles[look] : { backgroundColor: paint.tile },
            ]}>
            <KeyText size={player ? numberSize : 13} color={ink}>
                {player?.number ?? 'Team'}
            </KeyText>
            {caption !== undefined && (
                <KeyText size={11} color={ink}>
                    {caption}
                </KeyText>
            )}
        </Key>
    )
}
