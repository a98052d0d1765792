import { AppText } from '@handball/components/atoms/AppText'
import { DialogPanel } from '@handball/components/atoms/DialogPanel'
import { OptionChip } from '@handball/components/atoms/OptionChip'
import { PillButton } from '@handball/components/atoms/PillButton'
import { SIDES } from '@handball/types/match/match'
import { SingleChoice } from '@handball/components/molecules/SingleChoice'
import { byNumber } from '@handball/rules/teams/roster'
import { toggled } from '@handball/utils/toggled'
import { ACTION_TRAITS, BASE_TYPES } from '@handball/types/match/action-types'
import { Column, WrapRow } from '@handball/components/atoms/Stacks'
import {
    FilterOrigin,
    NO_FILTER,
    VideoFilter,
    filterOriginOf,
} from '@handball/rules/video/video-filter'
import { MatchAction, ZONES } from '@handball/types/match/action'
import { ReactElement, ReactNode, useMemo, useState } from 'react'
import { baseTypeOf, playersNamedIn } from '@handball/rules/match/actions'
import {
    numberText,
    playerText,
    zoneText,
} from '@handball/wording/match/match-wording'
import { useLineUps, useMatchLog } from '@handball/hooks/match/use-match'

export const filterOriginText = (origin: FilterOrigin): string =>
    origin === 'shootOut' ? 'Shoot-out' : zoneText(origin)

interface ChecklistProps<Value> {
    title: string
    values: Value[]
    textOf: (value: Value) => string
    chosen: Value[]
    onChange: (chosen: Value[]) => void
    testID: string
}

const Checklist = <Value extends string>({
    title,
    values,
    textOf,
    chosen,
    onChange,
    testID,
}: ChecklistProps<Value>): ReactNode =>
    values.length > 0 && (
        <Column>
            <AppText variant="caption">{title}</AppText>
            <WrapRow role="group" aria-label={title}>
                {values.map(value => (
                    <OptionChip
                        key={value}
                        role="checkbox"
                        text={textOf(value)}
                        testID={`${testID}-${value}`}
                        chosen={chosen.includes(value)}
                        onPress={() => onChange(toggled(chosen, value))}
                    />
                ))}
            </WrapRow>
        </Column>
    )

/** Only what occurs in the match is offered. */
function choicesIn(logged: MatchAction[]) {
    const actions = logged.filter(({ deleted }) => !deleted)
    const types = new Set(actions.map(baseTypeOf))
    const origins = new Set(actions.map(filterOriginOf))
    return {
        playerIds: playersNamedIn(actions),
        types: BASE_TYPES.filter(type => types.has(type)),
        origins: [...ZONES, 'shootOut' as const].filter(one =>
            origins.has(one),
        ),
    }
}

interface Props {
    initial: VideoFilter
    onClose: (filter: VideoFilter) => void
}

export function FilterDialog({ initial, onClose }: Props): ReactElement {
    const lineUps = useLineUps()
    const { actions } = useMatchLog()
    const choices = useMemo(() => choicesIn(actions), [actions])
    const [filter, setFilter] = useState(initial)
    const change = (part: Partial<VideoFilter>): void =>
        setFilter({ ...filter, ...part })
    const players = Object.values(lineUps)
        .find(({ team }) => team.id === filter.teamId)
        ?.players.filter(player => choices.playerIds.has(player.id))
        .sort(byNumber)
    return (
        <DialogPanel
            title="Filter"
            onDismiss={() => onClose(filter)}
            buttons={
                <>
                    <PillButton
                        label="Show all"
                        testID="filter-clear"
                        onPress={() => onClose(NO_FILTER)}
                    />
                    <PillButton
                        filled
                        label="Done"
                        testID="filter-done"
                        onPress={() => onClose(filter)}
                    />
                </>
            }>
            <SingleChoice
                title="Team"
                testID="filter-team"
                value={filter.teamId}
                choices={[
                    { value: undefined, text: 'Both', id: 'both' },
                    ...SIDES.map(side => ({
                        value: lineUps[side].team.id,
                        text: lineUps[side].team.name,
                        id: side,
                    })),
                ]}
                onChange={teamId => change({ teamId, playerId: undefined })}
            />
            {players ? (
                <SingleChoice
                    title="Player"
                    testID="filter-player"
                    value={filter.playerId}
                    choices={[
                        { value: undefined, text: 'All', id: 'all' },
                        ...players.map(player => ({
                            value: player.id,
                            text: numberText(player),
                            label: playerText(player),
                            id: player.number,
                        })),
                    ]}
                    onChange={playerId => change({ playerId })}
                />
            ) : (
                <AppText variant="caption">
                    Choose a team to filter by player.
                </AppText>
            )}
            <Checklist
                title="Types"
                testID="filter-type"
                values={choices.types}
                textOf={type => ACTION_TRAITS[type].name}
                chosen={filter.types}
                onChange={types => change({ types })}
            />
            <Checklist
                title="Origins"
                testID="filter-origin"
                values={choices.origins}
                textOf={filterOriginText}
                chosen={filter.origins}
                onChange={origins => change({ origins })}
            />
        </DialogPanel>
    )
}
