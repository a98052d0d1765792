import { AddPlayers } from './AddPlayers'
import { AppIconButton } from '@handball/components/atoms/AppIconButton'
import { AppText } from '@handball/components/atoms/AppText'
import { LineUpPlayer } from '@handball/types/match/line-up'
import { LineUpPlayerDialog } from './LineUpPlayerDialog'
import { PillButton } from '@handball/components/atoms/PillButton'
import { PlayerRow } from '@handball/components/molecules/teams/PlayerRow'
import { Side } from '@handball/types/match/match'
import { addToLineUp } from '@handball/store/teams/add-to-line-up'
import { lineUpPool } from '@handball/rules/match/line-ups'
import { playerText } from '@handball/wording/match/match-wording'
import { selectRoster } from '@handball/store/selectors'
import { setPlaying } from '@handball/store/teams/set-playing'
import { useCloseOrAsk } from '@handball/hooks/use-ask'
import { DialogPanel, Overlay } from '@handball/components/atoms/DialogPanel'
import { ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { byNumber, onlyActive } from '@handball/rules/teams/roster'
import { useLineUps, useMatchLog } from '@handball/hooks/match/use-match'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    player: { flex: 1 },
})

interface Props {
    side: Side
    /** During play: the keyboard is up at once, and adding a list closes the dialog. */
    hurried?: boolean
    onClose: () => void
}

/** Who plays the open match for one team. */
export function LineUpDialog({ side, hurried, onClose }: Props): ReactElement {
    const dispatch = useStoreDispatch()
    const matchLog = useMatchLog()
    const lineUp = useLineUps()[side]
    const roster = useStoreValue(state => selectRoster(state, lineUp.team.id))
    const [editing, setEditing] = useState<LineUpPlayer>()
    const [typed, setTyped] = useState(false)
    const close = useCloseOrAsk(typed, onClose)
    const place = { matchId: matchLog.match.id, side }
    const pool = lineUpPool(matchLog, side, roster)
    const absent = [
        ...pool.wearers.filter(player => !player.active),
        ...pool.others.filter(player => player.active),
    ].sort(byNumber)
    return (
        <DialogPanel
            title={lineUp.team.name}
            onDismiss={close}
            buttons={
                <PillButton
                    label="Close"
                    testID="roster-close"
                    onPress={close}
                />
            }>
            <AddPlayers
                pool={pool}
                autoFocus={hurried}
                onAdd={players => dispatch(addToLineUp(place, players))}
                onTyping={setTyped}
                onListAdded={hurried ? onClose : undefined}
            />
            <View>
                {onlyActive(lineUp).map(player => (
                    <View key={player.id} style={styles.row}>
                        <View style={styles.player}>
                            <PlayerRow
                                player={player}
                                onPress={() => setEditing(player)}
                            />
                        </View>
                        <AppIconButton
                            icon="account-minus"
                            label={`Take out ${playerText(player)}`}
                            testID={`roster-take-out-${player.number}`}
                            onPress={() =>
                                dispatch(setPlaying(place, player, false))
                            }
                        />
                    </View>
                ))}
            </View>
            {absent.length > 0 && (
                <View>
                    <AppText variant="caption">Not playing</AppText>
                    {absent.map(player => (
                        <PlayerRow
                            key={player.id}
                            player={player}
                            verb="Put in"
                            icon="account-plus"
                            testID="roster-put-in"
                            onPress={() =>
                                dispatch(setPlaying(place, player, true))
                            }
                        />
                    ))}
                </View>
            )}
            {editing && (
                <Overlay>
                    <LineUpPlayerDialog
                        side={side}
                        pool={pool}
                        player={editing}
                        onClose={() => setEditing(undefined)}
                    />
                </Overlay>
            )}
        </DialogPanel>
    )
}
