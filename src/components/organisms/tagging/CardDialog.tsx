import { AppText } from '@handball/components/atoms/AppText'
import { CARD_COLORS } from '@handball/theme/type-colors'
import { DialogPanel } from '@handball/components/atoms/DialogPanel'
import { PillButton } from '@handball/components/atoms/PillButton'
import { Tappable } from '@handball/components/atoms/Tappable'
import { View } from 'react-native'
import { actorText } from '@handball/wording/match/match-wording'
import { themedStyles } from '@handball/hooks/use-app-theme'
import { ACTION_TRAITS, CARD_TYPES } from '@handball/types/match/action-types'
import { RADIUS, SPACE } from '@handball/theme/tokens'
import { ReactElement, useState } from 'react'
import { presentMoment, tagAction } from '@handball/store/tagging/tag-action'
import { useLineUps, useMatchId } from '@handball/hooks/match/use-match'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

const useStyles = themedStyles(colors => ({
    choices: { flexDirection: 'row', gap: SPACE.sm },
    choice: {
        flex: 1,
        alignItems: 'center',
        padding: SPACE.sm,
        gap: SPACE.sm,
        borderRadius: RADIUS.md,
        backgroundColor: colors.background,
    },
    card: {
        width: 44,
        height: 60,
        borderRadius: RADIUS.sm,
        borderWidth: 1,
        borderColor: colors.mutedText,
    },
}))

/** Like any action, a card goes to the chosen player, or waits for one. */
export function CardDialog({ onClose }: { onClose: () => void }): ReactElement {
    const styles = useStyles()
    const dispatch = useStoreDispatch()
    const matchId = useMatchId()
    const lineUps = useLineUps()
    // The card's time is that of the tap on Card.
    const [moment] = useState(() => dispatch(presentMoment(matchId)))
    const who = useStoreValue(
        ({ live: { tag } }) =>
            tag.awaits === 'action' && actorText(lineUps, tag.actor),
    )
    return (
        <DialogPanel
            low
            title={who ? `Card for ${who}` : 'Card, then its player'}
            onDismiss={onClose}
            buttons={
                <PillButton
                    label="Cancel"
                    testID="card-cancel"
                    onPress={onClose}
                />
            }>
            <View style={styles.choices}>
                {CARD_TYPES.map(type => {
                    const { name } = ACTION_TRAITS[type]
                    const color = name.replace(' card', '')
                    return (
                        <Tappable
                            key={type}
                            label={name}
                            testID={`card-${color.toLowerCase()}`}
                            style={styles.choice}
                            onPress={() => {
                                onClose()
                                dispatch(tagAction(matchId, type, moment))
                            }}>
                            <View
                                style={[
                                    styles.card,
                                    { backgroundColor: CARD_COLORS[type] },
                                ]}
                            />
                            <AppText variant="strong">{color}</AppText>
                        </Tappable>
                    )
                })}
            </View>
        </DialogPanel>
    )
}
