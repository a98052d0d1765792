import { Draft } from '@handball/rules/drafts'
import { ReactElement } from 'react'
import { isShot } from '@handball/rules/actions'
import { listedPlayers } from '@handball/rules/box-score'
import { otherSide } from '@handball/rules/sides'
import { withKind } from '@handball/rules/corrections'
import { ACTION_KINDS, ActionKind, ZONES, Zone } from '@handball/types/action'
import { ChipChoice, Choice } from '@handball/components/molecules/ChipChoice'
import {
    KIND_NAMES,
    ZONE_NAMES,
    playerText,
    zoneText,
} from '@handball/rules/wording'
import { SIDES, Side } from '@handball/types/match'
import { useMatchRecord, useMatchSquads } from '@handball/hooks/use-match'

const KIND_CHOICES = ACTION_KINDS.map(value => ({
    value,
    text: KIND_NAMES[value],
}))

const ORIGIN_CHOICES: Choice<Zone | undefined>[] = [
    ...ZONES.map(value => ({
        value,
        text: zoneText(value),
        label: ZONE_NAMES[value],
    })),
    { value: undefined, id: 'unknown', text: 'Unknown' },
]

interface Props {
    draft: Draft
    /** Otherwise the usual fixes, player and origin, come first. */
    inserting: boolean
    /** `keeper` is given where the change settles who was in goal. */
    onChange: (draft: Draft, keeper?: { playerId?: string }) => void
}

/** Everything of an action but its time. */
export function CorrectionFields({
    draft,
    inserting,
    onChange,
}: Props): ReactElement {
    const record = useMatchRecord()
    const squads = useMatchSquads()
    const isSave = draft.kind === 'save'
    const rivals = otherSide(draft.side)
    const players = (
        side: Side,
        nobody: string,
    ): Choice<string | undefined>[] => [
        ...listedPlayers(squads[side], record.actions).map(player => ({
            value: player.id,
            id: player.number,
            text: String(player.number),
            label: playerText(player),
        })),
        { value: undefined, id: 'none', text: nobody },
    ]
    const chooseKeeper = (playerId?: string): void =>
        onChange(draft, { playerId })
    const changeKind = (kind: ActionKind): void => {
        const next = withKind(draft, kind, { record, squads })
        const ownSave = !isSave && kind === 'save' && next.side === draft.side
        onChange(next, ownSave ? { playerId: next.playerId } : undefined)
    }
    const changeSide = (side: Side): void => {
        if (side !== draft.side) {
            onChange({
                ...draft,
                side,
                playerId: undefined,
                shooterId: undefined,
            })
        }
    }
    const kindAndTeam = (
        <>
            <ChipChoice
                title="Action"
                testID="correction-kind"
                choices={KIND_CHOICES}
                value={draft.kind}
                onChange={changeKind}
            />
            <ChipChoice
                title={isSave ? 'Keeper’s team' : 'Team'}
                testID="correction-team"
                choices={SIDES.map(value => ({
                    value,
                    text: squads[value].team.name,
                }))}
                value={draft.side}
                onChange={changeSide}
            />
        </>
    )
    return (
        <>
            {inserting && kindAndTeam}
            <ChipChoice
                title={isSave ? 'Saved by' : 'Player'}
                testID="correction-player"
                choices={players(draft.side, isSave ? 'Nobody' : 'Team')}
                value={draft.playerId}
                onChange={playerId =>
                    isSave
                        ? chooseKeeper(playerId)
                        : onChange({ ...draft, playerId })
                }
            />
            {isShot(draft.kind) && (
                <ChipChoice
                    title="Origin"
                    testID="correction-origin"
                    choices={ORIGIN_CHOICES}
                    value={draft.origin}
                    onChange={origin => onChange({ ...draft, origin })}
                />
            )}
            {!inserting && kindAndTeam}
            {isSave && (
                <ChipChoice
                    title={`Shot by (${squads[rivals].team.name})`}
                    testID="correction-shooter"
                    choices={players(rivals, 'Unknown')}
                    value={draft.shooterId}
                    onChange={shooterId => onChange({ ...draft, shooterId })}
                />
            )}
            {isShot(draft.kind) && !isSave && (
                <ChipChoice
                    title={`In goal (${squads[rivals].team.name})`}
                    testID="correction-keeper"
                    choices={players(rivals, 'Empty goal')}
                    value={draft.goalkeeperId}
                    onChange={chooseKeeper}
                />
            )}
        </>
    )
}
