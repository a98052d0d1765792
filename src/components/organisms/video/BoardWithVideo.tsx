import { OpensDialog } from '@handball/types/tagging/tagging-dialog'
import { PlayerPane } from './PlayerPane'
import { TaggingBoard } from '@handball/components/organisms/tagging/TaggingBoard'
import { VideoLink } from '@handball/types/video/video-link'
import { usePlayback } from '@handball/hooks/video/use-playback'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useVideoClock } from '@handball/hooks/video/use-video-clock'
import { videoTaggingLayout } from '@handball/layout/video/video-tagging-layout'
import { ReactElement, useMemo } from 'react'
import { StyleSheet, View, useWindowDimensions } from 'react-native'

const styles = StyleSheet.create({
    screen: { flex: 1 },
    player: { position: 'absolute', justifyContent: 'center' },
})

/** The tagging board, with the player whose position its clock follows. */
export function BoardWithVideo({
    link,
    onOpen,
}: { link: VideoLink } & OpensDialog): ReactElement {
    const playback = usePlayback(link)
    useVideoClock(playback, link)
    const window = useWindowDimensions()
    const { top, right, bottom, left } = useSafeAreaInsets()
    const [width, height] = [
        window.width - left - right,
        window.height - top - bottom,
    ]
    const { player, picture, board } = useMemo(
        () => videoTaggingLayout({ left, top, width, height }),
        [left, top, width, height],
    )
    // One tree for both layouts, so that turning the phone keeps the video playing.
    return (
        <View testID="video-tagging" style={styles.screen}>
            <View style={[styles.player, player]}>
                <PlayerPane link={link} playback={playback} size={picture} />
            </View>
            <TaggingBoard rect={board} onOpen={onOpen} />
        </View>
    )
}
