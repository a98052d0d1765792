import { AppIconButton } from '@handball/components/atoms/AppIconButton'
import { KeeperTile } from '@handball/components/molecules/tagging/KeeperTile'
import { OpensDialog } from '@handball/types/tagging/tagging-dialog'
import { PlayerTile } from '@handball/components/molecules/tagging/PlayerTile'
import { ReactElement } from 'react'
import { Rect } from '@handball/utils/rects'
import { Side } from '@handball/types/match/match'
import { activePlayers } from '@handball/rules/teams/roster'
import { tileGrid } from '@handball/layout/tagging/tagging-layout'
import { useBoardStyles } from '@handball/hooks/tagging/use-board-styles'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'
import { ScrollView, View } from 'react-native'
import { useLineUps, useTeamPaints } from '@handball/hooks/match/use-match'

/** A team's players, its Team tile, its keeper in goal, and the key for new numbers. */
export function LineUpTiles({
    side,
    onOpen,
}: { side: Side } & OpensDialog): ReactElement {
    const board = useBoardStyles()
    const lineUp = useLineUps()[side]
    const paint = useTeamPaints()[side]
    const area = useTaggingLayout().rosters[side]
    const players = [...activePlayers(lineUp), undefined]
    const { columns, width, height, scrolls } = tileGrid(
        area,
        players.length + 2,
    )
    const rows = Math.ceil((players.length + 2) / columns)
    const cell = (at: number): Rect => ({
        left: (at % columns) * width,
        top: Math.floor(at / columns) * height,
        width,
        height,
    })
    // Where the roster scrolls, the three keys come first, so that they are in view.
    const keeperCell = scrolls ? 1 : rows * columns - 2
    const cellOf = (at: number): number =>
        scrolls ? (at + 3) % (players.length + 2) : at
    const tiles = (
        <>
            {players.map((player, at) => (
                <PlayerTile
                    key={player?.id ?? 'team'}
                    side={side}
                    teamName={lineUp.team.name}
                    player={player}
                    paint={paint}
                    rect={cell(cellOf(at))}
                    waitsForLift={scrolls}
                />
            ))}
            <KeeperTile
                side={side}
                rect={cell(keeperCell)}
                onPress={() => onOpen({ name: 'keeper', side })}
            />
            <AppIconButton
                icon="account-plus"
                label={`Add or edit players of ${lineUp.team.name}`}
                testID={`roster-${side}`}
                onPress={() => onOpen({ name: 'roster', side })}
                style={[board.button, cell(keeperCell + 1)]}
            />
        </>
    )
    return scrolls ? (
        <ScrollView
            style={[board.placed, area]}
            contentContainerStyle={{ height: rows * height }}>
            {tiles}
        </ScrollView>
    ) : (
        <View style={[board.placed, area]}>{tiles}</View>
    )
}
