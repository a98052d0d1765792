import { AddPlayers } from './AddPlayers'
import { AppText } from '@handball/components/atoms/AppText'
import { Column } from '@handball/components/atoms/Stacks'
import { LineUpPlayer } from '@handball/types/match/line-up'
import { Overlay } from '@handball/components/atoms/DialogPanel'
import { PlayerDialog } from './PlayerDialog'
import { PlayerRow } from '@handball/components/molecules/teams/PlayerRow'
import { Roster } from '@handball/types/teams/team'
import { StyleSheet } from 'react-native'
import { retirePlayer } from '@handball/store/teams/retire-player'
import { rosterPool } from '@handball/rules/teams/player-entries'
import { saveRosterPlayers } from '@handball/store/teams/save-roster-players'
import { useAskBeforeLeaving } from '@handball/hooks/use-ask-before-leaving'
import { useStoreDispatch } from '@handball/hooks/use-store'
import { ReactElement, useState } from 'react'

const styles = StyleSheet.create({ hidden: { display: 'none' } })

interface Props {
    roster: Roster
    /** It keeps what is typed meanwhile. */
    hidden: boolean
}

export function RosterEditor({ roster, hidden }: Props): ReactElement {
    const dispatch = useStoreDispatch()
    const [editing, setEditing] = useState<LineUpPlayer>()
    const [typed, setTyped] = useState(false)
    useAskBeforeLeaving(typed)
    const teamId = roster.team.id
    const pool = rosterPool(roster)
    const save = (players: LineUpPlayer[]): Promise<boolean> =>
        dispatch(saveRosterPlayers(teamId, players))
    return (
        <Column style={hidden && styles.hidden}>
            <AddPlayers pool={pool} onAdd={save} onTyping={setTyped} />
            {pool.wearers.map(player => (
                <PlayerRow
                    key={player.id}
                    player={player}
                    onPress={() => setEditing(player)}
                />
            ))}
            {pool.others.length > 0 && (
                <AppText variant="caption">Former players</AppText>
            )}
            {pool.others.map(player => (
                <PlayerRow
                    key={player.id}
                    player={player}
                    verb="Bring back"
                    icon="plus"
                    testID="roster-former"
                    onPress={() => setEditing(player)}
                />
            ))}
            {editing && (
                <Overlay>
                    <PlayerDialog
                        teamId={teamId}
                        pool={pool}
                        player={editing}
                        onSave={player => save([player])}
                        onDelete={() =>
                            dispatch(retirePlayer(teamId, editing.id))
                        }
                        onClose={() => setEditing(undefined)}
                    />
                </Overlay>
            )}
        </Column>
    )
}
