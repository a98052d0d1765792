import { SPACE } from '@handball/theme/tokens'
import { SyncedAction } from '@handball/rules/video/video-sync'
import { actionText } from '@handball/wording/match/match-wording'
import { toggleHighlight } from '@handball/store/video/link-video'
import { useStoreDispatch } from '@handball/hooks/use-store'
import { FlatList, StyleSheet, View, useWindowDimensions } from 'react-native'
import {
    ReactElement,
    ReactNode,
    useCallback,
    useEffect,
    useEffectEvent,
    useRef,
} from 'react'
import { SyncedActionRow, syncedRowHeight } from './SyncedActionRow'
import { useLineUps, useMatchLog } from '@handball/hooks/match/use-match'

const styles = StyleSheet.create({
    list: { paddingHorizontal: SPACE.sm },
})

interface Props {
    syncedActions: SyncedAction[]
    tickedIds: ReadonlySet<string>
    currentId?: string
    /** Highlights are playing: the list keeps the current action in view. */
    follows: boolean
    /** Not shown while the list follows. */
    header: ReactNode
    onJump: (syncedAction: SyncedAction) => void
}

export function SyncedActionList({
    syncedActions,
    tickedIds,
    currentId,
    follows,
    header,
    onJump,
}: Props): ReactElement {
    const dispatch = useStoreDispatch()
    const { match } = useMatchLog()
    const lineUps = useLineUps()
    const list = useRef<FlatList<SyncedAction>>(null)
    const window = useWindowDimensions()
    const rowHeight = syncedRowHeight(window.fontScale)
    const headerHeight = useRef(0)
    const tick = useCallback(
        (actionId: string) => dispatch(toggleHighlight(match.id, actionId)),
        [dispatch, match.id],
    )

    const showCurrent = useEffectEvent(() => {
        const index = syncedActions.findIndex(
            ({ action }) => action.id === currentId,
        )
        if (index >= 0) {
            list.current?.scrollToIndex({
                index,
                viewPosition: 0.3,
                animated: false,
            })
        }
    })
    // Also as the highlights end, when the whole list is back.
    const followedId = follows && currentId
    useEffect(() => showCurrent(), [followedId])

    return (
        <FlatList
            ref={list}
            data={syncedActions}
            renderItem={({ item }) => (
                <SyncedActionRow
                    syncedAction={item}
                    text={actionText(match, lineUps, item.action)}
                    height={rowHeight}
                    ticked={tickedIds.has(item.action.id)}
                    current={item.action.id === currentId}
                    onJump={onJump}
                    onTick={tick}
                />
            )}
            keyExtractor={({ action }) => action.id}
            getItemLayout={(_, index) => ({
                index,
                length: rowHeight,
                offset:
                    (follows ? 0 : headerHeight.current) + index * rowHeight,
            })}
            initialNumToRender={8}
            windowSize={3}
            contentContainerStyle={styles.list}
            ListHeaderComponent={
                follows ? null : (
                    <View
                        onLayout={({ nativeEvent }) =>
                            (headerHeight.current = nativeEvent.layout.height)
                        }>
                        {header}
                    </View>
                )
            }
        />
    )
}
