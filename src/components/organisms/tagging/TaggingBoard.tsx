import { ActionButton } from '@handball/components/molecules/tagging/ActionButton'
import { BUTTON_TYPES } from '@handball/layout/tagging/pad-layout'
import { BoardIconButton } from '@handball/components/atoms/tagging/BoardIconButton'
import { CardButton } from '@handball/components/molecules/tagging/CardButton'
import { ClockButton } from '@handball/components/molecules/tagging/ClockButton'
import { LineUpTiles } from './LineUpTiles'
import { OpensDialog } from '@handball/types/tagging/tagging-dialog'
import { OriginCourt } from './OriginCourt'
import { RecentActions } from './RecentActions'
import { Rect } from '@handball/utils/rects'
import { SIDES } from '@handball/types/match/match'
import { Scoreboard } from './Scoreboard'
import { StatusLine } from '@handball/components/molecules/tagging/StatusLine'
import { TaggingLayoutContext } from '@handball/hooks/tagging/use-tagging-layout'
import { TeamRow } from './TeamRow'
import { TeamStrips } from './TeamStrips'
import { UndoRedoButton } from '@handball/components/molecules/tagging/UndoRedoButton'
import { WaitingFrames } from '@handball/components/molecules/tagging/WaitingFrames'
import { useNavigator } from '@handball/hooks/use-navigator'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTilePlaces } from '@handball/hooks/tagging/use-tile-places'
import { Fragment, ReactElement, memo, useMemo, useState } from 'react'
import {
    LayoutName,
    taggingLayout,
} from '@handball/layout/tagging/tagging-layout'
import { StyleSheet, View, useWindowDimensions } from 'react-native'

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 }

const SWITCHES = {
    bench: { icon: 'cellphone', label: 'Switch to Bench' },
    live: { icon: 'view-column-outline', label: 'Switch to Live Tagging' },
} as const

const styles = StyleSheet.create({
    board: { flex: 1 },
    placed: { position: 'absolute' },
})

interface Props extends OpensDialog {
    /** Its place in the window, clear of the system's bars. With none, it fills the window. */
    rect?: Rect
}

/** Bench and Live Tagging: the same parts, in the places that the layout gives them. */
export const TaggingBoard = memo(({ onOpen, rect }: Props): ReactElement => {
    const navigator = useNavigator()
    const [window, windowInsets] = [useWindowDimensions(), useSafeAreaInsets()]
    const { width, height } = rect ?? window
    const insets = rect ? NO_INSETS : windowInsets
    const windowAbove = rect?.top ?? 0
    const places = useTilePlaces()
    const natural: LayoutName = width > height ? 'live' : 'bench'
    // The toggle holds for the orientation in which it was used.
    const [chosen, setChosen] = useState<Record<LayoutName, LayoutName>>({
        bench: 'bench',
        live: 'live',
    })
    const name = chosen[natural]
    const other = name === 'bench' ? 'live' : 'bench'
    const layout = useMemo(
        () =>
            taggingLayout(name, { width, height, insets, windowAbove }, places),
        [name, width, height, insets, windowAbove, places],
    )
    return (
        <TaggingLayoutContext value={layout}>
            <View
                id="tagging-board"
                testID={`layout-${name}`}
                style={rect ? [styles.placed, rect] : styles.board}>
                <BoardIconButton
                    icon="arrow-left"
                    label="Back"
                    testID="nav-back"
                    onPress={() => navigator.goBack()}
                    style={layout.back}
                />
                <Scoreboard onOpen={onOpen} />
                <BoardIconButton
                    icon="dots-vertical"
                    label="Match menu"
                    testID="match-menu"
                    onPress={() => onOpen({ name: 'menu' })}
                    style={layout.menu}
                />
                <TeamStrips />
                {layout.recent && (
                    <RecentActions
                        rect={layout.recent}
                        clearAbove={
                            windowAbove + layout.clock.top + layout.clock.height
                        }
                        onOpen={onOpen}
                    />
                )}
                <StatusLine />
                {layout.layoutButton && (
                    <BoardIconButton
                        {...SWITCHES[other]}
                        testID="layout-toggle"
                        onPress={() =>
                            setChosen({ ...chosen, [natural]: other })
                        }
                        style={layout.layoutButton}
                    />
                )}
                {SIDES.map(side => (
                    <Fragment key={side}>
                        <LineUpTiles side={side} />
                        <TeamRow side={side} onOpen={onOpen} />
                    </Fragment>
                ))}
                <WaitingFrames />
                {BUTTON_TYPES.map(type => (
                    <ActionButton key={type} type={type} />
                ))}
                <CardButton onOpen={onOpen} />
                <OriginCourt />
                <UndoRedoButton direction="undo" />
                <ClockButton onOpen={onOpen} />
                <UndoRedoButton direction="redo" />
            </View>
        </TaggingLayoutContext>
    )
})
