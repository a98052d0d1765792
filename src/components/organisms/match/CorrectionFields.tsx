import { Draft } from '@handball/rules/match/drafts'
import { ReactElement } from 'react'
import { isShot } from '@handball/rules/match/actions'
import { listedPlayers } from '@handball/rules/reports/box-score'
import { otherSide } from '@handball/rules/match/sides'
import { withType } from '@handball/rules/match/corrections'
import {
    Choice,
    SingleChoice,
} from '@handball/components/molecules/SingleChoice'
import { SIDES, Side } from '@handball/types/match/match'
import {
    TAPPED_TYPES,
    TappedType,
    ZONES,
    Zone,
} from '@handball/types/match/action'
import {
    TYPE_NAMES,
    ZONE_NAMES,
    playerText,
    zoneText,
} from '@handball/wording/match/match-wording'
import { useLineUps, useMatchLog } from '@handball/hooks/match/use-match'

const TYPE_CHOICES = TAPPED_TYPES.map(value => ({
    value,
    text: TYPE_NAMES[value],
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
    const matchLog = useMatchLog()
    const lineUps = useLineUps()
    const isSave = draft.type === 'save'
    const rivals = otherSide(draft.side)
    const players = (
        side: Side,
        nobody: string,
    ): Choice<string | undefined>[] => [
        ...listedPlayers(lineUps[side], matchLog.actions).map(player => ({
            value: player.id,
            id: player.number,
            text: String(player.number),
            label: playerText(player),
        })),
        { value: undefined, id: 'none', text: nobody },
    ]
    const chooseKeeper = (playerId?: string): void =>
        onChange(draft, { playerId })
    const changeType = (type: TappedType): void => {
        const next = withType(draft, type, { matchLog, rosters: lineUps })
        const ownSave = !isSave && type === 'save' && next.side === draft.side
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
    return (
        <>
            {inserting && typeAndTeam}
            <SingleChoice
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
            {isShot(draft.type) && (
                <SingleChoice
                    title="Origin"
                    testID="correction-origin"
                    choices={ORIGIN_CHOICES}
                    value={draft.origin}
                    onChange={origin => onChange({ ...draft, origin })}
                />
            )}
            {!inserting && typeAndTeam}
            {isSave && (
                <SingleChoice
                    title={`Shot by (${lineUps[rivals].team.name})`}
                    testID="correction-shooter"
                    choices={players(rivals, 'Unknown')}
                    value={draft.shooterId}
                    onChange={shooterId => onChange({ ...draft, shooterId })}
                />
            )}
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
