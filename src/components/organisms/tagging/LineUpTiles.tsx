import { NoNumbers } from '@handball/components/molecules/tagging/NoNumbers'
import { PlayerTile } from '@handball/components/molecules/tagging/PlayerTile'
import { Side } from '@handball/types/match/match'
import { sameItems } from '@handball/store/same-items'
import { selectTiles } from '@handball/store/tagging/select-tiles'
import { tileRects } from '@handball/layout/tagging/tile-grid'
import { useBoardStyles } from '@handball/hooks/tagging/use-board-styles'
import { useStoreValue } from '@handball/hooks/use-store'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'
import { ReactElement, useMemo } from 'react'
import { ScrollView, View } from 'react-native'
import {
    useLineUps,
    useMatchId,
    useTeamPaints,
} from '@handball/hooks/match/use-match'

/** A team's players and its Team tile. One subscription to the store serves them all. */
export function LineUpTiles({ side }: { side: Side }): ReactElement {
    const board = useBoardStyles()
    const matchId = useMatchId()
    const team = {
        side,
        teamName: useLineUps()[side].team.name,
        paint: useTeamPaints()[side],
    }
    const layout = useTaggingLayout()
    const tiles = useStoreValue(
        state => selectTiles(state, matchId, side),
        sameItems,
    )
    const chosen = useStoreValue(({ live: { tag } }) =>
        tag.awaits === 'action' && tag.actor.side === side
            ? tag.actor
            : undefined,
    )
    const grid = layout.tiles[side]
    const rects = useMemo(
        () => tileRects(grid, tiles.length),
        [grid, tiles.length],
    )
    const beyond = rects.slice(grid.columns * grid.rows).at(-1)
    const players = tiles.map((tile, at) => (
        <PlayerTile
            key={tile.player.id}
            {...team}
            {...tile}
            rect={rects[at]!}
            selected={chosen?.playerId === tile.player.id}
            waitsForLift={beyond !== undefined}
        />
    ))
    return (
        <>
            {beyond ? (
                <ScrollView
                    id={`${side}-line-up`}
                    style={[board.placed, grid.area]}
                    contentContainerStyle={{
                        height: beyond.top + beyond.height,
                    }}>
                    {players}
                </ScrollView>
            ) : (
                <View style={[board.placed, grid.area]}>{players}</View>
            )}
            {tiles.length === 0 && <NoNumbers area={grid.area} />}
            <PlayerTile
                {...team}
                rect={layout.teamButtons[side].team}
                selected={chosen !== undefined && !chosen.playerId}
            />
        </>
    )
}
