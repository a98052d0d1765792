import { BoardText } from '@handball/components/atoms/tagging/BoardText'
import { Colors } from '@handball/theme/themes'
import { ReactElement } from 'react'
import { StoreState } from '@handball/store/types'
import { TYPE_COLORS } from '@handball/theme/type-colors'
import { View } from 'react-native'
import { shallowEqual } from 'react-redux'
import { tappedTypeOf } from '@handball/rules/match/actions'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useBoardStyles } from '@handball/hooks/tagging/use-board-styles'
import { useMatchId } from '@handball/hooks/match/use-match'
import { useStoreValue } from '@handball/hooks/use-store'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'
import {
    actionText,
    actorText,
    briefActionText,
    undoEntryText,
} from '@handball/wording/match/match-wording'
import { selectLineUps, selectMatchLog } from '@handball/store/selectors'

const SHORT_TEXT = 34

interface Status {
    text: string
    color: keyof Colors
    /** A notice fills the line with its colour. */
    notice?: true
}

function statusOf(state: StoreState, matchId: string): Status {
    const { notice, live } = state
    if (notice) {
        const color = notice.tone === 'error' ? 'error' : 'secondAccent'
        return { text: notice.text, color, notice: true }
    }
    const { match, undo, redo } = selectMatchLog(state, matchId)
    const lineUps = selectLineUps(state, matchId)
    const [done, undone] = [undo.at(-1), redo.at(-1)]
    if (live.tag.step === 'action') {
        return { text: actorText(lineUps, live.tag.actor), color: 'accent' }
    }
    if (live.tag.step === 'playerMissing') {
        return { text: 'Nothing logged. Tap a player first.', color: 'error' }
    }
    if (undone) {
        return {
            text: `Undone: ${undoEntryText(match, lineUps, undone)}`,
            color: 'text',
        }
    }
    if (!done) {
        return { text: 'Tap a player, then an action', color: 'mutedText' }
    }
    const color = TYPE_COLORS[tappedTypeOf(done.after)]
    if (live.tag.step === 'origin') {
        return {
            text: `${briefActionText(match, lineUps, done.after)} · from where?`,
            color,
        }
    }
    const text = actionText(match, lineUps, done.after)
    return done.op === 'add'
        ? { text, color }
        : {
              text: `${done.op === 'edit' ? 'Corrected' : 'Deleted'}: ${text}`,
              color: 'text',
          }
}

/** Spells out what was just logged or is asked. Notices show here, where they cover nothing. */
export function StatusLine(): ReactElement {
    const board = useBoardStyles()
    const { colors } = useAppTheme()
    const matchId = useMatchId()
    const rect = useTaggingLayout().status
    const { text, color, notice } = useStoreValue(
        state => statusOf(state, matchId),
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
