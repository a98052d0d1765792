import { BoardText } from '@handball/components/atoms/tagging/BoardText'
import { OpensDialog } from '@handball/types/tagging/tagging-dialog'
import { ReactElement } from 'react'
import { RecentAction } from '@handball/components/molecules/tagging/RecentAction'
import { Rect } from '@handball/utils/rects'
import { lastLogged } from '@handball/rules/match/actions'
import { selectMatchLog } from '@handball/store/selectors'
import { shallowEqual } from 'react-redux'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useStoreValue } from '@handball/hooks/use-store'
import { StyleSheet, View } from 'react-native'
import {
    useLineUps,
    useMatchId,
    useTeamPaints,
} from '@handball/hooks/match/use-match'

const SHOWN = 5

const styles = StyleSheet.create({
    row: { position: 'absolute', flexDirection: 'row' },
    empty: { alignItems: 'center', justifyContent: 'center' },
})

interface Props extends OpensDialog {
    rect: Rect
    /** The window's y of the scoreboard's lower edge. */
    clearAbove: number
}

/** The last five actions, the newest first. A tap on one corrects it. */
export function RecentActions({
    rect,
    clearAbove,
    onOpen,
}: Props): ReactElement {
    const { colors } = useAppTheme()
    const matchId = useMatchId()
    const lineUps = useLineUps()
    const paints = useTeamPaints()
    const actions = useStoreValue(
        state => lastLogged(selectMatchLog(state, matchId).actions, SHOWN),
        shallowEqual,
    )
    return (
        <View style={[styles.row, rect, actions.length === 0 && styles.empty]}>
            {actions.length === 0 && (
                <BoardText
                    size={13}
                    color={colors.mutedText}
                    width={rect.width}
                    lines={2}>
                    Your last five actions show here. Tap one to correct it.
                </BoardText>
            )}
            {actions.map(action => (
                <RecentAction
                    key={action.id}
                    action={action}
                    lineUps={lineUps}
                    paints={paints}
                    width={rect.width / SHOWN}
                    height={rect.height}
                    clearAbove={clearAbove}
                    onOpen={onOpen}
                />
            ))}
        </View>
    )
}
