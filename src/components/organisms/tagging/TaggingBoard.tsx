import { ActionButton } from '@handball/components/molecules/tagging/ActionButton'
import { AppIconButton } from '@handball/components/atoms/AppIconButton'
import { ClockButton } from '@handball/components/molecules/tagging/ClockButton'
import { LineUpTiles } from './LineUpTiles'
import { OpensDialog } from '@handball/types/tagging/tagging-dialog'
import { OriginCourt } from './OriginCourt'
import { RecentActions } from './RecentActions'
import { SIDES } from '@handball/types/match/match'
import { Scoreboard } from './Scoreboard'
import { StatusLine } from '@handball/components/molecules/tagging/StatusLine'
import { SuspensionStrip } from '@handball/components/molecules/tagging/SuspensionStrip'
import { TAPPED_TYPES } from '@handball/types/match/action'
import { TaggingLayoutContext } from '@handball/hooks/tagging/use-tagging-layout'
import { UndoRedoButton } from '@handball/components/molecules/tagging/UndoRedoButton'
import { useBoardStyles } from '@handball/hooks/tagging/use-board-styles'
import { useNavigator } from '@handball/hooks/use-navigator'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import {
    LayoutName,
    taggingLayout,
} from '@handball/layout/tagging/tagging-layout'
import { ReactElement, memo, useMemo, useState } from 'react'
import { StyleSheet, View, useWindowDimensions } from 'react-native'

const styles = StyleSheet.create({
    board: { flex: 1 },
})

/** Bench and Live Tagging: the same parts, in the places that the layout gives them. */
export const TaggingBoard = memo(({ onOpen }: OpensDialog): ReactElement => {
    const board = useBoardStyles()
    const navigator = useNavigator()
    const { width, height } = useWindowDimensions()
    const insets = useSafeAreaInsets()
    const natural: LayoutName = width > height ? 'live' : 'bench'
    // The toggle holds for the orientation in which it was used.
    const [chosen, setChosen] = useState<Record<LayoutName, LayoutName>>({
        bench: 'bench',
        live: 'live',
    })
    const name = chosen[natural]
    const other = name === 'bench' ? 'live' : 'bench'
    const layout = useMemo(
        () => taggingLayout(name, { width, height, insets }),
        [name, width, height, insets],
    )
    return (
        <TaggingLayoutContext value={layout}>
            <View testID={`layout-${name}`} style={styles.board}>
                <AppIconButton
                    icon="arrow-left"
                    label="Back"
                    testID="nav-back"
                    onPress={() => navigator.goBack()}
                    style={[board.placed, layout.back]}
                />
                <Scoreboard onOpen={onOpen} />
                <AppIconButton
                    icon="dots-vertical"
                    label="Match menu"
                    testID="match-menu"
                    onPress={() => onOpen({ name: 'menu' })}
                    style={[board.placed, layout.menu]}
                />
                {SIDES.map(side => (
                    <SuspensionStrip key={side} side={side} />
                ))}
                <RecentActions onOpen={onOpen} />
                <StatusLine />
                <AppIconButton
                    icon={
                        other === 'bench' ? 'cellphone' : 'view-column-outline'
                    }
                    label={
                        other === 'bench'
                            ? 'Switch to Bench'
                            : 'Switch to Live Tagging'
                    }
                    testID="layout-toggle"
                    onPress={() => setChosen({ ...chosen, [natural]: other })}
                    style={[board.placed, layout.layoutButton]}
                />
                {SIDES.map(side => (
                    <LineUpTiles key={side} side={side} onOpen={onOpen} />
                ))}
                {TAPPED_TYPES.map(type => (
                    <ActionButton key={type} type={type} />
                ))}
                <OriginCourt />
                <UndoRedoButton direction="undo" />
                <ClockButton onOpen={onOpen} />
                <UndoRedoButton direction="redo" />
            </View>
        </TaggingLayoutContext>
    )
})
