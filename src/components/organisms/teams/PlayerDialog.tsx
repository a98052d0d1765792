import { FormDialog } from '@handball/components/molecules/FormDialog'
import { LineUpPlayer } from '@handball/types/match/line-up'
import { PlayerFields } from './PlayerFields'
import { PlayerPool } from '@handball/rules/teams/player-entries'
import { nameInMatches } from '@handball/store/teams/name-in-matches'
import { playerForm } from '@handball/forms/teams/player-forms'
import { playerText } from '@handball/wording/match/match-wording'
import { selectHasMatches } from '@handball/store/teams/team-selectors'
import { useAppForm } from '@handball/hooks/use-app-form'
import { useAsk } from '@handball/hooks/use-ask'
import { zodResolver } from '@hookform/resolvers/zod'
import { ReactElement, ReactNode } from 'react'
import { hasOwnName, isRenamed } from '@handball/rules/teams/roster'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

interface Props {
    teamId: string
    /** The match in whose line-up the player is edited. */
    matchId?: string
    pool: PlayerPool
    player: LineUpPlayer
    /** Shown below the fields. */
    children?: ReactNode
    /** Both resolve to whether the change was stored. */
    onSave: (player: LineUpPlayer) => Promise<boolean>
    onDelete: () => Promise<boolean>
    onClose: () => void
}

/** Edits a player, or brings back one who has left. */
export function PlayerDialog({
    teamId,
    matchId,
    pool,
    player,
    children,
    onSave,
    onDelete,
    onClose,
}: Props): ReactElement {
    const ask = useAsk()
    const dispatch = useStoreDispatch()
    const hasOtherMatches = useStoreValue(state =>
        selectHasMatches(state, teamId, matchId),
    )
    const { control, handleSubmit, formState } = useAppForm({
        resolver: zodResolver(playerForm(pool, player)),
        defaultValues: {
            number: String(player.number),
            name: hasOwnName(player) ? player.name : '',
            position: player.position,
        },
    })
    const save = handleSubmit(async edited => {
        const inAllMatches =
            hasOtherMatches &&
            hasOwnName(player) &&
            isRenamed(player, edited) &&
            (await ask({
                title: `Change the name in ${matchId ? 'other' : 'past'} matches too?`,
                message: `They can show ${edited.name} too, or keep the name that they were played with.`,
                yes: 'Change them',
                no: 'Leave them',
            }))
        if (await onSave(edited)) {
            onClose()
            if (inAllMatches) {
                void dispatch(nameInMatches([{ ...edited, teamId }]))
            }
        }
    })
    const remove = async (): Promise<void> => {
        const sure = await ask({
            title: `Delete ${playerText(player)}?`,
            message: `The player leaves ${matchId ? 'this line-up and ' : ''}the roster. Actions already logged keep this name and number.`,
            yes: 'Delete',
            danger: true,
        })
        if (sure && (await onDelete())) {
            onClose()
        }
    }
    return (
        <FormDialog
            title={player.active ? 'Edit player' : 'Former player'}
            testID="player-form"
            changed={formState.isDirty}
            saveLabel={player.active ? undefined : 'Bring back'}
            onSave={save}
            onDelete={player.active ? remove : undefined}
            onClose={onClose}>
            <PlayerFields control={control} onSubmit={save} />
            {children}
        </FormDialog>
    )
}
