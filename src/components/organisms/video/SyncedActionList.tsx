import { AppText } from '@handball/components/atoms/AppText'
import { Column } from '@handball/components/atoms/Stacks'
import { HighlightBar } from './HighlightBar'
import { Playback } from '@handball/hooks/video/use-playback'
import { SPACE } from '@handball/theme/tokens'
import { SyncedAction } from '@handball/rules/video/video-sync'
import { SyncedActionRow } from './SyncedActionRow'
import { SyncedActionTools } from './SyncedActionTools'
import { VideoLink } from '@handball/types/video/video-link'
import { actionText } from '@handball/wording/match/match-wording'
import { countText } from '@handball/utils/text'
import { infoShown } from '@handball/store/notice-state'
import { useHighlights } from '@handball/hooks/video/use-highlights'
import { useStoreDispatch } from '@handball/hooks/use-store'
import { FilterBar, NO_FILTER } from './FilterBar'
import { FlatList, StyleSheet } from 'react-native'
import { ReactElement, ReactNode, useCallback, useMemo, useState } from 'react'
import {
    filteredActions,
    leadInTo,
    playProblem,
} from '@handball/rules/video/highlights'
import { useLineUps, useMatchLog } from '@handball/hooks/match/use-match'

const styles = StyleSheet.create({
    list: { paddingHorizontal: SPACE.sm, gap: SPACE.xs },
})

function hintFor(all: SyncedAction[], shown: SyncedAction[]): string {
    if (all.length === 0) {
        return 'Tag the match first.'
    }
    return shown.length === 0
        ? 'Widen the filter.'
        : 'Tap one to jump, or tick highlights.'
}

interface Props {
    syncedActions: SyncedAction[]
    link: VideoLink
    playback: Playback
    /** Shown above the filter. */
    prompt: ReactNode
}

/** The actions: to filter, jump to, select, play in a row and share. */
export function SyncedActionList({
    syncedActions,
    link,
    playback,
    prompt,
}: Props): ReactElement {
    const dispatch = useStoreDispatch()
    const { match } = useMatchLog()
    const lineUps = useLineUps()
    const highlights = useHighlights(playback.source)
    const [filter, setFilter] = useState(NO_FILTER)
    // A selection outlasts the filter, so that a reel can draw on several.
    const [selected, setSelected] = useState<ReadonlySet<string>>(new Set())
    const [tappedId, setTappedId] = useState<string>()
    const shown = useMemo(
        () => filteredActions(syncedActions, filter),
        [syncedActions, filter],
    )
    const chosen = syncedActions.filter(syncedAction =>
        selected.has(syncedAction.action.id),
    )

    const toggle = useCallback(
        (actionId: string) =>
            setSelected(before => {
                const after = new Set(before)
                return after.delete(actionId) ? after : after.add(actionId)
            }),
        [],
    )
    const { leave } = highlights
    const jump = useCallback(
        (syncedAction: SyncedAction) => {
            setTappedId(syncedAction.action.id)
            leave()
            const { source, position } = playback
            const problem = playProblem(
                syncedAction,
                position.current.durationSec,
            )
            if (problem !== undefined) {
                dispatch(infoShown(problem))
            } else if (syncedAction.videoSec !== undefined) {
                source.seek(leadInTo(syncedAction.videoSec))
                source.play()
            }
        },
        [dispatch, leave, playback],
    )

    const clip = highlights.place?.clips[highlights.place.at]
    const row = ({
        item: syncedAction,
    }: {
        item: SyncedAction
    }): ReactElement => {
        const { id } = syncedAction.action
        const tapped = !clip && id === tappedId
        return (
            <SyncedActionRow
                syncedAction={syncedAction}
                text={actionText(match, lineUps, syncedAction.action)}
                selected={selected.has(id)}
                current={clip?.actionIds.includes(id) ?? tapped}
                onJump={jump}
                onToggle={toggle}>
                {tapped && (
                    <SyncedActionTools
                        syncedAction={syncedAction}
                        link={link}
                        playback={playback}
                    />
                )}
            </SyncedActionRow>
        )
    }
    return (
        <>
            <FlatList
                data={shown}
                renderItem={row}
                keyExtractor={syncedAction => syncedAction.action.id}
                contentContainerStyle={styles.list}
                ListHeaderComponent={
                    <Column>
                        {prompt}
                        <FilterBar filter={filter} onChange={setFilter} />
                        <AppText variant="caption" testID="cue-count">
                            {countText(shown.length, 'action')}.{' '}
                            {hintFor(syncedActions, shown)}
                        </AppText>
                    </Column>
                }
            />
            <HighlightBar
                shown={shown}
                selected={chosen}
                onClear={() => setSelected(new Set())}
                playback={playback}
                highlights={highlights}
            />
        </>
    )
}
