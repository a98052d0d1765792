import { KeyText } from '@handball/components/atoms/KeyText'
import { OpensDialog } from '@handball/types/tagging-dialog'
import { ReactElement } from 'react'
import { RecentAction } from '@handball/components/molecules/tagging/RecentAction'
import { lastLogged } from '@handball/rules/actions'
import { selectRecord } from '@handball/store/selectors'
import { shallowEqual } from 'react-redux'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useStoreValue } from '@handball/hooks/use-store'
import { useTaggingLayout } from '@handball/hooks/use-tagging-layout'
import { StyleSheet, View } from 'react-native'
import {
    useMatchId,
    useMatchSquads,
    useTeamPaints,
} from '@handball/hooks/use-match'

const SHOWN = 5

const styles = StyleSheet.create({
    cards: { position: 'absolute', flexDirection: 'row' },
    empty: { alignItems: 'center', justifyContent: 'center' },
})

/** The last five actions, the newest first. A tap on one corrects it. */
export function RecentActions({ onOpen }: OpensDialog): ReactElement {
    const { colors } = useAppTheme()
    const matchId = useMatchId()
    const squads = useMatchSquads()
    const paints = useTeamPaints()
    const { recent, textScale } = useTaggingLayout()
    const actions = useStoreValue(
        state => lastLogged(selectRecord(state, matchId).actions, SHOWN),
        shallowEqual,
    )
    return (
        <View
            style={[
                styles.cards,
                recent,
                actions.length === 0 && styles.empty,
            ]}>
            {actions.length === 0 && (
                <KeyText size={13} color={colors.mutedText} lines={2}>
                    Your last five actions show here. Tap one to correct it.
                </KeyText>
            )}
            {actions.map(action => (
                <RecentAction
                    key={action.id}
                    action={action}
                    squads={squads}
                    paints={paints}
                    width={recent.width / SHOWN / textScale}
                    onOpen={onOpen}
                />
            ))}
        </View>
    )
}
