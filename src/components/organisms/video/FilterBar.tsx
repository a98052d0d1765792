import { ACTION_KINDS } from '@handball/types/action'
import { AppText } from '@handball/components/atoms/AppText'
import { ChipChoice } from '@handball/components/molecules/ChipChoice'
import { ChoiceChip } from '@handball/components/atoms/ChoiceChip'
import { CueFilter } from '@handball/rules/highlights'
import { PillButton } from '@handball/components/atoms/PillButton'
import { SIDES } from '@handball/types/match'
import { WrapRow } from '@handball/components/atoms/Stacks'
import { DialogCard, Overlay } from '@handball/components/atoms/DialogCard'
import { KIND_NAMES, numberText, playerText } from '@handball/rules/wording'
import { ReactElement, useState } from 'react'
import { byNumber, playerOf } from '@handball/rules/roster'
import { useMatchRecord, useMatchSquads } from '@handball/hooks/use-match'

export const NO_FILTER: CueFilter = { kinds: [] }

interface Props {
    filter: CueFilter
    onChange: (filter: CueFilter) => void
}

function FilterDialog({
    filter,
    onChange,
    onClose,
}: Props & { onClose: () => void }): ReactElement {
    const squads = useMatchSquads()
    const { actions } = useMatchRecord()
    const { teamId, playerId, kinds } = filter
    const squad = Object.values(squads).find(({ team }) => team.id === teamId)
    // Whoever has left the team since is still in this match.
    const involved = new Set(
        actions.flatMap(one => [one.playerId, one.shooterId, one.goalkeeperId]),
    )
    const players = (squad?.players ?? [])
        .filter(player => involved.has(player.id))
        .sort(byNumber)
    return (
        <DialogCard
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
            <ChipChoice
                title="Team"
                testID="filter-team"
                value={teamId}
                choices={[
                    { value: undefined, text: 'Both', id: 'both' },
                    ...SIDES.map(side => ({
                        value: squads[side].team.id,
                        text: squads[side].team.name,
                        id: side,
                    })),
                ]}
                onChange={id => onChange({ kinds, teamId: id })}
            />
            {squad ? (
                <ChipChoice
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
                {ACTION_KINDS.map(kind => (
                    <ChoiceChip
                        key={kind}
                        role="checkbox"
                        text={KIND_NAMES[kind]}
                        testID={`filter-type-${kind}`}
                        chosen={kinds.includes(kind)}
                        onPress={() =>
                            onChange({
                                ...filter,
                                kinds: kinds.includes(kind)
                                    ? kinds.filter(one => one !== kind)
                                    : [...kinds, kind],
                            })
                        }
                    />
                ))}
            </WrapRow>
        </DialogCard>
    )
}

export function FilterBar({ filter, onChange }: Props): ReactElement {
    const squads = useMatchSquads()
    const [open, setOpen] = useState(false)
    const squad = Object.values(squads).find(
        ({ team }) => team.id === filter.teamId,
    )
    const player = squad && playerOf(squad, filter.playerId)
    const chosen = [
        squad?.team.shortName,
        player && numberText(player),
        ...filter.kinds.map(kind => KIND_NAMES[kind]),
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
