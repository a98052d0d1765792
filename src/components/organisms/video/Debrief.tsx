import { ActionCount } from './ActionCount'
import { FilterBar } from './FilterBar'
import { HighlightBar } from './HighlightBar'
import { Playback } from '@handball/hooks/video/use-playback'
import { PlayingBar } from './PlayingBar'
import { SPACE } from '@handball/theme/tokens'
import { StyleSheet } from 'react-native'
import { SyncedAction } from '@handball/rules/video/video-sync'
import { SyncedActionList } from './SyncedActionList'
import { SyncedActionTools } from './SyncedActionTools'
import { VideoLink } from '@handball/types/video/video-link'
import { infoShown } from '@handball/store/notice-state'
import { useHighlights } from '@handball/hooks/video/use-highlights'
import { useMatchLog } from '@handball/hooks/match/use-match'
import { useStoreDispatch } from '@handball/hooks/use-store'
import { Column, WrapRow } from '@handball/components/atoms/Stacks'
import { NO_FILTER, filteredActions } from '@handball/rules/video/video-filter'
import { ReactElement, ReactNode, useCallback, useMemo, useState } from 'react'
import { leadInTo, playProblem } from '@handball/rules/video/highlights'

const styles = StyleSheet.create({ header: { paddingVertical: SPACE.xs } })

interface Props {
    syncedActions: SyncedAction[]
    link: VideoLink
    playback: Playback
    /** Shown above the filter. */
    prompt: ReactNode
}

/** The actions: to filter, jump to, tick, play in a row and share. */
export function Debrief({
    syncedActions,
    link,
    playback,
    prompt,
}: Props): ReactElement {
    const dispatch = useStoreDispatch()
    const { match } = useMatchLog()
    const [filter, setFilter] = useState(NO_FILTER)
    const [currentId, setCurrentId] = useState<string>()
    const { source, position } = playback
    const highlights = useHighlights(source, setCurrentId)
    const { place, leave } = highlights

    const shown = useMemo(
        () => filteredActions(syncedActions, filter),
        [syncedActions, filter],
    )
    // Ticks outlast the filter, so that highlights can draw on several.
    const tickedIds = new Set(link.highlightIds)
    const ticked = syncedActions.filter(({ action }) =>
        tickedIds.has(action.id),
    )
    const current = syncedActions.find(({ action }) => action.id === currentId)

    const jump = useCallback(
        (syncedAction: SyncedAction) => {
            leave()
            setCurrentId(syncedAction.action.id)
            const problem = playProblem(
                match,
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
        [dispatch, leave, match, source, position],
    )

    return (
        <>
            <SyncedActionList
                syncedActions={
                    place?.clips.flatMap(clip => clip.actions) ?? shown
                }
                tickedIds={tickedIds}
                currentId={currentId}
                follows={place !== undefined}
                onJump={jump}
                header={
                    <Column style={styles.header}>
                        {prompt}
                        <WrapRow>
                            <FilterBar filter={filter} onChange={setFilter} />
                            <ActionCount
                                total={syncedActions.length}
                                shown={shown.length}
                                ticked={ticked.length}
                            />
                        </WrapRow>
                    </Column>
                }
            />
            {place ? (
                <PlayingBar
                    place={place}
                    action={current?.action}
                    highlights={highlights}
                />
            ) : (
                <>
                    {current && shown.includes(current) && (
                        <SyncedActionTools
                            syncedAction={current}
                            link={link}
                            playback={playback}
                        />
                    )}
                    <HighlightBar
                        chosen={ticked.length > 0 ? ticked : shown}
                        playback={playback}
                        onPlay={clips => highlights.playFrom({ clips, at: 0 })}
                    />
                </>
            )}
        </>
    )
}
