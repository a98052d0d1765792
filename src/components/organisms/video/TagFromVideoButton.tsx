import { PillButton } from '@handball/components/atoms/PillButton'
import { Playback } from '@handball/hooks/video/use-playback'
import { ReactNode } from 'react'
import { SPACE } from '@handball/theme/tokens'
import { StyleSheet } from 'react-native'
import { beginVideoTagging } from '@handball/store/video/tag-from-video'
import { useMatchLog } from '@handball/hooks/match/use-match'
import { useNavigator } from '@handball/hooks/use-navigator'
import { useStoreDispatch } from '@handball/hooks/use-store'

const styles = StyleSheet.create({ button: { margin: SPACE.sm } })

/** Leads an unfinished match to the board, with its video beside it. */
export function TagFromVideoButton({
    playback,
}: {
    playback: Playback
}): ReactNode {
    const dispatch = useStoreDispatch()
    const navigator = useNavigator()
    const { match, actions } = useMatchLog()
    const matchId = match.id
    const begin = async (): Promise<void> => {
        if (
            await dispatch(
                beginVideoTagging(matchId, playback.position.current.sec),
            )
        ) {
            navigator.popTo('Tagging', { matchId })
        }
    }
    return (
        match.status !== 'finished' && (
            <PillButton
                filled={actions.length === 0}
                icon="gesture-tap"
                label="Tag from this video"
                testID="video-tag"
                style={styles.button}
                onPress={begin}
            />
        )
    )
}
