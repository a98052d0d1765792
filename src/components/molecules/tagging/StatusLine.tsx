import { BoardText } from '@handball/components/atoms/tagging/BoardText'
import { ReactElement } from 'react'
import { SPACE } from '@handball/theme/tokens'
import { View } from 'react-native'
import { selectStatus } from '@handball/store/tagging/select-status'
import { selectWaitingType } from '@handball/store/tagging/live-selectors'
import { shallowEqual } from 'react-redux'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useMatchId } from '@handball/hooks/match/use-match'
import { useStoreValue } from '@handball/hooks/use-store'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'
import {
    BUTTON_BORDER,
    useBoardStyles,
} from '@handball/hooks/tagging/use-board-styles'

const LONG_NOTICE = 64

/** Spells out what was just logged or is asked. Notices show here, where they cover no control. */
export function StatusLine(): ReactElement {
    const board = useBoardStyles()
    const { colors } = useAppTheme()
    const matchId = useMatchId()
    const { status, longNotice } = useTaggingLayout()
    const { text, color, notice } = useStoreValue(
        state => selectStatus(state, matchId),
        shallowEqual,
    )
    const waits = useStoreValue(state => selectWaitingType(state) !== undefined)
    const filled = notice || waits
    const rect = notice && text.length > LONG_NOTICE ? longNotice : status
    return (
        <View
            aria-live={notice ? 'off' : 'polite'}
            style={[
                board.button,
                rect,
                { backgroundColor: filled ? colors[color] : colors.background },
            ]}>
            <BoardText
                testID={notice ? 'notice' : 'status-line'}
                size={17}
                color={filled ? colors.onFill : colors[color]}
                width={rect.width - SPACE.xs}
                height={rect.height - 2 * BUTTON_BORDER}
                lines={4}>
                {text}
            </BoardText>
        </View>
    )
}
