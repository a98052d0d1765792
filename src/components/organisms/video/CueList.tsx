import { AppText } from '@handball/components/atoms/AppText'
import { Column } from '@handball/components/atoms/Stacks'
import { Cue } from '@handball/rules/video-sync'
import { CueRow } from './CueRow'
import { CueTools } from './CueTools'
import { HighlightBar } from './HighlightBar'
import { Playback } from '@handball/hooks/use-playback'
import { SPACE } from '@handball/theme/tokens'
import { VideoLink } from '@handball/types/video-link'
import { actionText } from '@handball/rules/wording'
import { countText } from '@handball/utils/text'
import { infoShown } from '@handball/store/notice-state'
import { useReel } from '@handball/hooks/use-reel'
import { useStoreDispatch } from '@handball/hooks/use-store'
import { FilterBar, NO_FILTER } from './FilterBar'
import { FlatList, StyleSheet } from 'react-native'
import { ReactElement, ReactNode, useCallback, useMemo, useState } from 'react'
import { filteredCues, leadInTo, playProblem } from '@handball/rules/highlights'
import { useMatchRecord, useMatchSquads } from '@handball/hooks/use-match'

const styles = StyleSheet.create({
    list: { paddingHorizontal: SPACE.sm, gap: SPACE.xs },
})

function hintFor(all: Cue[], shown: Cue[]): string {
    if (all.length === 0) {
        return 'Tag the match first.'
    }
    return shown.length === 0
        ? 'Widen the filter.'
        : 'Tap one to jump, or tick highlights.'
}

interface Props {
    cues: Cue[]
    link: VideoLink
    playback: Playback
    /** Shown above the filter. */
    prompt: ReactNode
}

/** The actions: to filter, jump to, select, play in a row and share. */
export function CueList({ cues, link, playback, prompt }: Props): ReactElement {
    const dispatch = useStoreDispatch()
    const { match } = useMatchRecord()
    const squads = useMatchSquads()
    const reel = useReel(playback.source)
    const [filter, setFilter] = useState(NO_FILTER)
    // A selection outlasts the filter, so that a reel can draw on several.
    const [selected, setSelected] = useState<ReadonlySet<string>>(new Set())
    const [tappedId, setTappedId] = useState<string>()
    const shown = useMemo(() => filteredCues(cues, filter), [cues, filter])
    const chosen = cues.filter(cue => selected.has(cue.action.id))

    const toggle = useCallback(
        (actionId: string) =>
            setSelected(before => {
                const after = new Set(before)
                return after.delete(actionId) ? after : after.add(actionId)
            }),
        [],
    )
    const { leave } = reel
    const jump = useCallback(
        (cue: Cue) => {
            setTappedId(cue.action.id)
            leave()
            const { source, position } = playback
            const problem = playProblem(cue, position.current.durationSec)
            if (problem !== undefined) {
                dispatch(infoShown(problem))
            } else if (cue.videoSec !== undefined) {
                source.seek(leadInTo(cue.videoSec))
                source.play()
            }
        },
        [dispatch, leave, playback],
    )

    const clip = reel.place?.clips[reel.place.at]
    const row = ({ item: cue }: { item: Cue }): ReactElement => {
        const { id } = cue.action
        const tapped = !clip && id === tappedId
        return (
            <CueRow
                cue={cue}
                text={actionText(match, squads, cue.action)}
                selected={selected.has(id)}
                current={clip?.actionIds.includes(id) ?? tapped}
                onJump={jump}
                onToggle={toggle}>
                {tapped && (
                    <CueTools cue={cue} link={link} playback={playback} />
                )}
            </CueRow>
        )
    }
    return (
        <>
            <FlatList
                data={shown}
                renderItem={row}
                keyExtractor={cue => cue.action.id}
                contentContainerStyle={styles.list}
                ListHeaderComponent={
                    <Column>
                        {prompt}
                        <FilterBar filter={filter} onChange={setFilter} />
                        <AppText variant="caption" testID="cue-count">
                            {countText(shown.length, 'action')}.{' '}
                            {hintFor(cues, shown)}
                        </AppText>
                    </Column>
                }
            />
            <HighlightBar
                shown={shown}
                selected={chosen}
                onClear={() => setSelected(new Set())}
                playback={playback}
                reel={reel}
            />
        </>
    )
}
