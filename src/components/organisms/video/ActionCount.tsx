import { AppIconButton } from '@handball/components/atoms/AppIconButton'
import { AppText } from '@handball/components/atoms/AppText'
import { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { WrapRow } from '@handball/components/atoms/Stacks'
import { clearHighlights } from '@handball/store/video/link-video'
import { countText } from '@handball/utils/text'
import { useAsk } from '@handball/hooks/use-ask'
import { useMatchId } from '@handball/hooks/match/use-match'
import { useStoreDispatch } from '@handball/hooks/use-store'

const styles = StyleSheet.create({
    line: { flex: 1, flexWrap: 'nowrap', gap: 0 },
    text: { flex: 1 },
})

interface Props {
    total: number
    shown: number
    ticked: number
}

function hintFor({ total, shown, ticked }: Props): string {
    if (total === 0) {
        return 'Tag the match first.'
    }
    if (shown === 0) {
        return 'Widen the filter.'
    }
    return ticked > 0 ? `${ticked} ticked.` : 'Tap to jump, tick to keep.'
}

/** How many actions are listed and ticked. */
export function ActionCount(counts: Props): ReactElement {
    const dispatch = useStoreDispatch()
    const ask = useAsk()
    const matchId = useMatchId()
    const clear = async (): Promise<void> => {
        const sure = await ask({
            title: `Untick ${countText(counts.ticked, 'highlight')}?`,
            message: 'The actions stay.',
            yes: 'Untick',
            danger: true,
        })
        if (sure) {
            await dispatch(clearHighlights(matchId))
        }
    }
    return (
        <WrapRow style={styles.line}>
            <AppText
                variant="caption"
                numberOfLines={3}
                testID="cue-count"
                style={styles.text}>
                {countText(counts.shown, 'action')}. {hintFor(counts)}
            </AppText>
            {counts.ticked > 0 && (
                <AppIconButton
                    icon="close"
                    label="Untick all"
                    testID="cue-clear"
                    onPress={clear}
                />
            )}
        </WrapRow>
    )
}
