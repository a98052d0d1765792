import { PillButton } from '@handball/components/atoms/PillButton'
import { ReactElement } from 'react'
import { SPACE } from '@handball/theme/tokens'
import { StyleSheet } from 'react-native'
import { SyncedAction } from '@handball/rules/video/video-sync'
import { WrapRow } from '@handball/components/atoms/Stacks'
import { linkLines } from '@handball/wording/video/action-links'
import { shareText } from '@handball/services/device/share'
import { useStoreDispatch } from '@handball/hooks/use-store'
import {
    Clip,
    clipsOf,
    linkableActions,
    playProblem,
} from '@handball/rules/video/highlights'
import { Playback, useDurationSec } from '@handball/hooks/video/use-playback'
import { causeText, countText } from '@handball/utils/text'
import { errorShown, infoShown } from '@handball/store/notice-state'
import { useLineUps, useMatchLog } from '@handball/hooks/match/use-match'

const styles = StyleSheet.create({
    bar: { padding: SPACE.sm },
    grow: { flexGrow: 1 },
})

interface Props {
    /** The ticked actions or, with none ticked, all that are listed. */
    chosen: SyncedAction[]
    playback: Playback
    onPlay: (clips: Clip[]) => void
}

export function HighlightBar({
    chosen,
    playback,
    onPlay,
}: Props): ReactElement {
    const dispatch = useStoreDispatch()
    const { match, videoLink } = useMatchLog()
    const lineUps = useLineUps()
    const durationSec = useDurationSec(playback)
    const youtubeId = videoLink?.kind === 'youtube' && videoLink.youtubeId
    const linkable = linkableActions(chosen, durationSec)
    const clips = clipsOf(chosen, durationSec)
    const playable = clips.flatMap(clip => clip.actions)

    const sayLeftOut = (taken: SyncedAction[]): void => {
        const included = new Set(taken)
        const first = chosen.find(one => !included.has(one))
        if (first) {
            const notice = taken.length === 0 ? errorShown : infoShown
            const count = countText(chosen.length - taken.length, 'action')
            dispatch(
                notice(
                    `${count} left out. ${playProblem(match, first, durationSec)}`,
                ),
            )
        }
    }
    const share = async (id: string): Promise<void> => {
        try {
            if (linkable.length > 0) {
                await shareText(
                    linkLines({ match, lineUps }, id, linkable).join('\n'),
                )
            }
            sayLeftOut(linkable)
        } catch (error) {
            dispatch(errorShown(`Not shared: ${causeText(error)}`))
        }
    }

    return (
        <WrapRow style={styles.bar}>
            <PillButton
                filled
                label={`Play ${youtubeId ? playable.length : countText(playable.length, 'highlight')}`}
                testID="play-highlights"
                disabled={chosen.length === 0 || playback.status !== 'ready'}
                onPress={() => {
                    sayLeftOut(playable)
                    onPlay(clips)
                }}
                style={styles.grow}
            />
            {youtubeId ? (
                <PillButton
                    label={`Share ${countText(linkable.length, 'link')}`}
                    testID="share-links"
                    disabled={chosen.length === 0}
                    onPress={() => share(youtubeId)}
                    style={styles.grow}
                />
            ) : null}
        </WrapRow>
    )
}
