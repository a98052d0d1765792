import { LineUpPlayer } from '@handball/types/match/line-up'
import { PlayerDialog } from './PlayerDialog'
import { PlayerPool } from '@handball/rules/teams/player-entries'
import { Side } from '@handball/types/match/match'
import { SingleChoice } from '@handball/components/molecules/SingleChoice'
import { deleteFromLineUp } from '@handball/store/teams/delete-from-line-up'
import { editLineUpPlayer } from '@handball/store/teams/edit-line-up-player'
import { teamIdOf } from '@handball/rules/match/sides'
import { useMatchLog } from '@handball/hooks/match/use-match'
import { useStoreDispatch } from '@handball/hooks/use-store'
import { ReactElement, useState } from 'react'

interface Props {
    side: Side
    pool: PlayerPool
    player: LineUpPlayer
    onClose: () => void
}

export function LineUpPlayerDialog({ side, ...props }: Props): ReactElement {
    const dispatch = useStoreDispatch()
    const { match } = useMatchLog()
    // Mending an old match says nothing about today's roster.
    const [matchOnly, setMatchOnly] = useState(
        match.status === 'finished' || match.finishedAt !== undefined,
    )
    const place = { matchId: match.id, side }
    return (
        <PlayerDialog
            {...props}
            teamId={teamIdOf(match, side)}
            matchId={match.id}
            onSave={edited =>
                dispatch(
                    editLineUpPlayer(place, props.player, edited, matchOnly),
                )
            }
            onDelete={() => dispatch(deleteFromLineUp(place, props.player))}>
            <SingleChoice
                title="A new number or position holds"
                testID="player-form-holds"
                choices={[
                    { value: true, id: 'match', text: 'In this match' },
                    { value: false, id: 'roster', text: 'From now on' },
                ]}
                value={matchOnly}
                onChange={setMatchOnly}
            />
        </PlayerDialog>
    )
}
