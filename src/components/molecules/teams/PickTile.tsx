import { AppText } from '@handball/components/atoms/AppText'
import { LineUpPlayer } from '@handball/types/match/line-up'
import { ReactElement } from 'react'
import { Tappable } from '@handball/components/atoms/Tappable'
import { hasOwnName } from '@handball/rules/teams/roster'
import { themedStyles } from '@handball/hooks/use-app-theme'
import { MIN_TARGET, RADIUS, SPACE } from '@handball/theme/tokens'
import {
    POSITION_NAMES,
    playerText,
} from '@handball/wording/match/match-wording'

const useStyles = themedStyles(colors => ({
    tile: {
        flexGrow: 1,
        minHeight: MIN_TARGET + SPACE.xs,
        padding: SPACE.xs,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: colors.mutedText,
        borderRadius: RADIUS.md,
    },
    playing: {
        borderStyle: 'solid',
        borderColor: colors.accent,
        backgroundColor: colors.accent,
    },
    out: { color: colors.mutedText, maxWidth: '100%' },
    in: { color: colors.onFill, maxWidth: '100%' },
}))

interface Props {
    /** Filled if active. */
    player: LineUpPlayer
    testID: string
    onPress: () => void
}

export function PickTile({ player, ...props }: Props): ReactElement {
    const styles = useStyles()
    const ink = player.active ? styles.in : styles.out
    return (
        <Tappable
            {...props}
            role="checkbox"
            aria-checked={player.active}
            label={`${playerText(player)}, ${POSITION_NAMES[player.position]}`}
            style={[styles.tile, player.active && styles.playing]}>
            <AppText variant="strong" style={ink}>
                {player.number}
                {player.position === 'GK' && (
                    <AppText variant="caption" style={ink}>
                        {' '}
                        GK
                    </AppText>
                )}
            </AppText>
            {hasOwnName(player) && (
                <AppText variant="caption" numberOfLines={1} style={ink}>
                    {player.name}
                </AppText>
            )}
        </Tappable>
    )
}
