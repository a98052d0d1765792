import { ACTION_KINDS } from '@handball/types/action'
import { ActionKey } from '@handball/components/molecules/tagging/ActionKey'
import { ClockKey } from '@handball/components/molecules/tagging/ClockKey'
import { GlyphButton } from '@handball/components/atoms/GlyphButton'
import { OpensDialog } from '@handball/types/tagging-dialog'
import { OriginCourt } from './OriginCourt'
import { RecentActions } from './RecentActions'
import { Roster } from './Roster'
import { SIDES } from '@handball/types/match'
import { Scoreboard } from './Scoreboard'
import { StatusLine } from '@handball/components/molecules/tagging/StatusLine'
import { StepKey } from '@handball/components/molecules/tagging/StepKey'
import { SuspensionStrip } from '@handball/components/molecules/tagging/SuspensionStrip'
import { TaggingLayoutContext } from '@handball/hooks/use-tagging-layout'
import { useKeyStyles } from '@handball/hooks/use-key-styles'
import { useNavigator } from '@handball/hooks/use-navigator'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { LayoutName, taggingLayout } from '@handball/theme/tagging-layout'
import { ReactElement, memo, useMemo, useState } from 'react'
import { StyleSheet, View, useWindowDimensions } from 'react-native'

const styles = StyleSheet.create({
    board: { flex: 1 },
})

/** Bench and Live Tagging: the same parts, in the places that the layout gives them. */
export const TaggingBoard = memo(({ onOpen }: OpensDialog): ReactElement => {
    const keys = useKeyStyles()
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
                <GlyphButton
                    icon="arrow-left"
                    label="Back"
                    testID="nav-back"
                    onPress={() => navigator.goBack()}
                    style={[keys.placed, layout.back]}
                />
                <Scoreboard onOpen={onOpen} />
                <GlyphButton
                    icon="dots-vertical"
                    label="Match menu"
                    testID="match-menu"
                    onPress={() => onOpen({ name: 'menu' })}
                    style={[keys.placed, layout.menu]}
                />
                {SIDES.map(side => (
                    <SuspensionStrip key={side} side={side} />
                ))}
                <RecentActions onOpen={onOpen} />
                <StatusLine />
                <GlyphButton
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
                    style={[keys.placed, layout.layoutKey]}
                />
                {SIDES.map(side => (
                    <Roster key={side} side={side} onOpen={onOpen} />
                ))}
                {ACTION_KINDS.map(kind => (
                    <ActionKey key={kind} kind={kind} />
                ))}
                <OriginCourt />
                <StepKey direction="undo" />
                <ClockKey />
                <StepKey direction="redo" />
            </View>
        </TaggingLayoutContext>
    )
})
