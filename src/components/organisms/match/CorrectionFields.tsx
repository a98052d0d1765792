import { listedPlayers } from '@handball/rules/match/line-ups'
import { otherSide } from '@handball/rules/match/sides'
import { periodsAt } from '@handball/rules/match/periods'
import { useLineUps } from '@handball/hooks/match/use-match'
import {
    ACTION_TRAITS,
    BASE_TYPES,
    BaseType,
} from '@handball/types/match/action-types'
import {
    Choice,
    SingleChoice,
} from '@handball/components/molecules/SingleChoice'
import { Correcting, withType } from '@handball/rules/match/corrections'
import { Draft, isInShootOut } from '@handball/rules/match/drafts'
import { ReactElement, ReactNode } from 'react'
import { SIDES, Side } from '@handball/types/match/match'
import { ZONES, Zone } from '@handball/types/match/action'
import {
    ZONE_NAMES,
    playerText,
    zoneText,
} from '@handball/wording/match/match-wording'
import { isShot, traitsOf } from '@handball/rules/match/actions'

const TYPE_CHOICES = BASE_TYPES.map(value => ({
    value,
    text: ACTION_TRAITS[value].name,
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
    correcting: Correcting
    timeField: ReactNode
    /** `keeper` is given where the change settles who was in goal. */
    onChange: (draft: Draft, keeper?: { playerId?: string }) => void
}

export function CorrectionFields({
    draft,
    correcting,
    timeField,
    onChange,
}: Props): ReactElement {
    const lineUps = useLineUps()
    const isSave = draft.type === 'save'
    const rivals = otherSide(draft.side)
    const players = (
        side: Side,
        nobody: string,
    ): Choice<string | undefined>[] => [
        ...listedPlayers(lineUps[side], correcting.actions).map(player => ({
            value: player.id,
            id: player.number,
            text: String(player.number),
            label: playerText(player),
        })),
        { value: undefined, id: 'none', text: nobody },
    ]
    const chooseKeeper = (playerId?: string): void =>
        onChange(draft, { playerId })
    const changeType = (type: BaseType): void => {
        const next = withType(draft, type, correcting)
        const ownSave =
            !isSave && type === 'save' && next.playerId !== undefined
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
    const periods = periodsAt(correcting.match, draft.clockSec)
    const time = (
        <>
            {timeField}
            {periods.length > 1 && (
                <SingleChoice
                    title="Period"
                    testID="correction-period"
                    choices={periods.map(({ number, name }) => ({
                        value: number,
                        text: name,
                    }))}
                    value={draft.period}
                    onChange={period => onChange({ ...draft, period })}
                />
            )}
        </>
    )
    const typeAndTeam = (
        <>
            <SingleChoice
                title="Action"
                testID="correction-kind"
                choices={TYPE_CHOICES}
                value={draft.type}
                onChange={changeType}
            />
            <SingleChoice
                title={isSave ? 'Keeper’s team' : 'Team'}
                testID="correction-team"
                choices={SIDES.map(value => ({
                    value,
                    text: lineUps[value].team.name,
                }))}
                value={draft.side}
                onChange={changeSide}
            />
        </>
    )
    const shooter = isSave && (
        <SingleChoice
            title={`Shot by (${lineUps[rivals].team.name})`}
            testID="correction-shooter"
            choices={players(rivals, 'Unknown')}
            value={draft.shooterId}
            onChange={shooterId => onChange({ ...draft, shooterId })}
        />
    )
    // A correction starts with the usual slip: the player who was tapped.
    const { original } = correcting
    return (
        <>
            {!original && time}
            {!original && typeAndTeam}
            {original?.shooterId !== undefined && shooter}
            {!traitsOf(draft).ofTeam && (
                <SingleChoice
                    title={`${isSave ? 'Saved by' : 'Player'} (${lineUps[draft.side].team.name})`}
                    testID="correction-player"
                    choices={players(draft.side, isSave ? 'Unknown' : 'Team')}
                    value={draft.playerId}
                    onChange={playerId =>
                        isSave
                            ? chooseKeeper(playerId)
                            : onChange({ ...draft, playerId })
                    }
                />
            )}
            {isShot(draft.type) && !isInShootOut(correcting.match, draft) && (
                <SingleChoice
                    title="Origin"
                    testID="correction-origin"
                    choices={ORIGIN_CHOICES}
                    value={draft.origin}
                    onChange={origin => onChange({ ...draft, origin })}
                />
            )}
            {original && time}
            {original && typeAndTeam}
            {original?.shooterId === undefined && shooter}
            {isShot(draft.type) && !isSave && (
                <SingleChoice
                    title={`In goal (${lineUps[rivals].team.name})`}
                    testID="correction-keeper"
                    choices={players(rivals, 'Empty goal')}
                    value={draft.goalkeeperId}
                    onChange={chooseKeeper}
                />
            )}
        </>
    )
}
