import { BoardText } from '@handball/components/atoms/tagging/BoardText'
import { ReactElement } from 'react'
import { View } from 'react-native'
import { selectStatus } from '@handball/store/tagging/select-status'
import { shallowEqual } from 'react-redux'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useBoardStyles } from '@handball/hooks/tagging/use-board-styles'
import { useMatchId } from '@handball/hooks/match/use-match'
import { useStoreValue } from '@handball/hooks/use-store'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'

const SHORT_TEXT = 34

/** Spells out what was just logged or is asked. Notices show here, where they cover nothing. */
export function StatusLine(): ReactElement {
    const board = useBoardStyles()
    const { colors } = useAppTheme()
    const matchId = useMatchId()
    const rect = useTaggingLayout().status
    const { text, color, notice } = useStoreValue(
        state => selectStatus(state, matchId),
        shallowEqual,
    )
    return (
        <View
            aria-live={notice ? 'off' : 'polite'}
            style={[
                board.button,
                rect,
                { backgroundColor: notice ? colors[color] : colors.background },
            ]}>
            <BoardText
                testID={notice ? 'notice' : 'status-line'}
                size={text.length > SHORT_TEXT ? 13 : 17}
                color={notice ? colors.onFill : colors[color]}
                lines={2}>
                {text}
            </BoardText>
        </View>
    )
}
