import { GlyphButton } from '@handball/components/atoms/GlyphButton'
import { KeeperTile } from '@handball/components/molecules/tagging/KeeperTile'
import { OpensDialog } from '@handball/types/tagging-dialog'
import { PlayerTile } from '@handball/components/molecules/tagging/PlayerTile'
import { ReactElement } from 'react'
import { Rect } from '@handball/utils/rects'
import { Side } from '@handball/types/match'
import { rosterOf } from '@handball/rules/roster'
import { tileGrid } from '@handball/theme/tagging-layout'
import { useKeyStyles } from '@handball/hooks/use-key-styles'
import { useTaggingLayout } from '@handball/hooks/use-tagging-layout'
import { ScrollView, View } from 'react-native'
import { useMatchSquads, useTeamPaints } from '@handball/hooks/use-match'

/** A team's players, its Team tile, its keeper in goal, and the key for new numbers. */
export function Roster({
    side,
    onOpen,
}: { side: Side } & OpensDialog): ReactElement {
    const keys = useKeyStyles()
    const squad = useMatchSquads()[side]
    const paint = useTeamPaints()[side]
    const area = useTaggingLayout().rosters[side]
    const players = [...rosterOf(squad), undefined]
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
                    teamName={squad.team.name}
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
            <GlyphButton
                icon="account-plus"
                label={`Add or edit players of ${squad.team.name}`}
                testID={`roster-${side}`}
                onPress={() => onOpen({ name: 'roster', side })}
                style={[keys.key, cell(keeperCell + 1)]}
            />
        </>
    )
    return scrolls ? (
        <ScrollView
            style={[keys.placed, area]}
            contentContainerStyle={{ height: rows * height }}>
            {tiles}
        </ScrollView>
    ) : (
        <View style={[keys.placed, area]}>{tiles}</View>
    )
}
