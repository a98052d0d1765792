import { AppText } from '@handball/components/atoms/AppText'
import { OptionChip } from '@handball/components/atoms/OptionChip'
import { PillButton } from '@handball/components/atoms/PillButton'
import { SIDES } from '@handball/types/match/match'
import { SingleChoice } from '@handball/components/molecules/SingleChoice'
import { VideoFilter } from '@handball/rules/video/highlights'
import { WrapRow } from '@handball/components/atoms/Stacks'
import { playersNamedIn } from '@handball/rules/match/actions'
import { ACTION_TRAITS, BASE_TYPES } from '@handball/types/match/action-types'
import { DialogPanel, Overlay } from '@handball/components/atoms/DialogPanel'
import { ReactElement, useState } from 'react'
import { byNumber, playerOf } from '@handball/rules/teams/roster'
import { numberText, playerText } from '@handball/wording/match/match-wording'
import { useLineUps, useMatchLog } from '@handball/hooks/match/use-match'

export const NO_FILTER: VideoFilter = { types: [] }

interface Props {
    filter: VideoFilter
    onChange: (filter: VideoFilter) => void
}

function FilterDialog({
    filter,
    onChange,
    onClose,
}: Props & { onClose: () => void }): ReactElement {
    const lineUps = useLineUps()
    const { actions } = useMatchLog()
    const { teamId, playerId, types } = filter
    const lineUp = Object.values(lineUps).find(({ team }) => team.id === teamId)
    // Whoever has left the team since is still in this match.
    const involved = playersNamedIn(actions)
    const players = (lineUp?.players ?? [])
        .filter(player => involved.has(player.id))
        .sort(byNumber)
    return (
        <DialogPanel
            title="Filter"
            onDismiss={onClose}
            buttons={
                <>
                    <PillButton
                        label="Show all"
                        testID="filter-clear"
                        onPress={() => {
                            onChange(NO_FILTER)
                            onClose()
                        }}
                    />
                    <PillButton
                        filled
                        label="Done"
                        testID="filter-done"
                        onPress={onClose}
                    />
                </>
            }>
            <SingleChoice
                title="Team"
                testID="filter-team"
                value={teamId}
                choices={[
                    { value: undefined, text: 'Both', id: 'both' },
                    ...SIDES.map(side => ({
                        value: lineUps[side].team.id,
                        text: lineUps[side].team.name,
                        id: side,
                    })),
                ]}
                onChange={id => onChange({ types, teamId: id })}
            />
            {lineUp ? (
                <SingleChoice
                    title="Player"
                    testID="filter-player"
                    value={playerId}
                    choices={[
                        { value: undefined, text: 'All', id: 'all' },
                        ...players.map(player => ({
                            value: player.id,
                            text: numberText(player),
                            label: playerText(player),
                            id: player.number,
                        })),
                    ]}
                    onChange={id => onChange({ ...filter, playerId: id })}
                />
            ) : (
                <AppText variant="caption">
                    Choose a team to filter by player.
                </AppText>
            )}
            <AppText variant="caption">Types</AppText>
            <WrapRow>
                {BASE_TYPES.map(type => (
                    <OptionChip
                        key={type}
                        role="checkbox"
                        text={ACTION_TRAITS[type].name}
                        testID={`filter-type-${type}`}
                        chosen={types.includes(type)}
                        onPress={() =>
                            onChange({
                                ...filter,
                                types: types.includes(type)
                                    ? types.filter(one => one !== type)
                                    : [...types, type],
                            })
                        }
                    />
                ))}
            </WrapRow>
        </DialogPanel>
    )
}

export function FilterBar({ filter, onChange }: Props): ReactElement {
    const lineUps = useLineUps()
    const [open, setOpen] = useState(false)
    const lineUp = Object.values(lineUps).find(
        ({ team }) => team.id === filter.teamId,
    )
    const player = lineUp && playerOf(lineUp, filter.playerId)
    const chosen = [
        lineUp?.team.shortName,
        player && numberText(player),
        ...filter.types.map(type => ACTION_TRAITS[type].name),
    ].filter(Boolean)
    return (
        <>
            <PillButton
                filled={chosen.length > 0}
                icon="filter-variant"
                label={chosen.join(' · ') || 'Team, player, type'}
                testID="filter-open"
                onPress={() => setOpen(true)}
            />
            {open && (
                <Overlay>
                    <FilterDialog
                        filter={filter}
                        onChange={onChange}
                        onClose={() => setOpen(false)}
                    />
                </Overlay>
            )}
        </>
    )
}
