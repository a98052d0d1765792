import { Colors } from '@handball/theme/themes'
import { KIND_COLORS } from '@handball/theme/kind-colors'
import { KeyText } from '@handball/components/atoms/KeyText'
import { ReactElement } from 'react'
import { StoreState } from '@handball/store/types'
import { View } from 'react-native'
import { kindOf } from '@handball/rules/actions'
import { shallowEqual } from 'react-redux'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useKeyStyles } from '@handball/hooks/use-key-styles'
import { useMatchId } from '@handball/hooks/use-match'
import { useStoreValue } from '@handball/hooks/use-store'
import { useTaggingLayout } from '@handball/hooks/use-tagging-layout'
import {
    actionText,
    actorText,
    briefActionText,
    stepText,
} from '@handball/rules/wording'
import { selectRecord, selectSquads } from '@handball/store/selectors'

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
    const { match, undo, redo } = selectRecord(state, matchId)
    const squads = selectSquads(state, matchId)
    const [done, undone] = [undo.at(-1), redo.at(-1)]
    if (live.tag.step === 'action') {
        return { text: actorText(squads, live.tag.actor), color: 'accent' }
    }
    if (live.tag.step === 'playerMissing') {
        return { text: 'Nothing logged. Tap a player first.', color: 'error' }
    }
    if (undone) {
        return {
            text: `Undone: ${stepText(match, squads, undone)}`,
            color: 'text',
        }
    }
    if (!done) {
        return { text: 'Tap a player, then an action', color: 'mutedText' }
    }
    const color = KIND_COLORS[kindOf(done.after)]
    if (live.tag.step === 'origin') {
        return {
            text: `${briefActionText(match, squads, done.after)} · from where?`,
            color,
        }
    }
    const text = actionText(match, squads, done.after)
    return done.op === 'add'
        ? { text, color }
        : {
              text: `${done.op === 'edit' ? 'Corrected' : 'Deleted'}: ${text}`,
              color: 'text',
          }
}

/** Spells out what was just logged or is asked. Notices show here, where they cover nothing. */
export function StatusLine(): ReactElement {
    const keys = useKeyStyles()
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
                keys.key,
                rect,
                { backgroundColor: notice ? colors[color] : colors.background },
            ]}>
            <KeyText
                testID={notice ? 'notice' : 'status-line'}
                size={text.length > SHORT_TEXT ? 13 : 17}
                color={notice ? colors.onFill : colors[color]}
                lines={2}>
                {text}
            </KeyText>
        </View>
    )
}
