import { AppText } from '@handball/components/atoms/AppText'
import { DateField } from '@handball/components/molecules/DateField'
import { FormDialog } from '@handball/components/molecules/FormDialog'
import { MatchListing } from '@handball/types/match/match'
import { OptionChip } from '@handball/components/atoms/OptionChip'
import { PillButton } from '@handball/components/atoms/PillButton'
import { SeasonMatchRow } from '@handball/components/molecules/reports/SeasonMatchRow'
import { SingleChoice } from '@handball/components/molecules/SingleChoice'
import { competitionText } from '@handball/wording/reports/season-wording'
import { parseDateText } from '@handball/utils/date-text'
import { useAppForm } from '@handball/hooks/use-app-form'
import { zodResolver } from '@hookform/resolvers/zod'
import { Column, WrapRow } from '@handball/components/atoms/Stacks'
import { ReactElement, useMemo, useState } from 'react'
import {
    SeasonFilter,
    competitionsOf,
    filteredListings,
} from '@handball/rules/reports/season-filter'
import {
    seasonFilterForm,
    typedSeasonFilter,
} from '@handball/forms/reports/season-filter-form'

// A club's ten seasons would take seconds to draw at once.
const MATCHES_PER_PAGE = 40

interface Props {
    teamId: string
    /** All that can be chosen. */
    listings: MatchListing[]
    filter: SeasonFilter
    onChange: (filter: SeasonFilter) => void
    onClose: () => void
}

export function SeasonFilterDialog({
    teamId,
    listings,
    filter,
    onChange,
    onClose,
}: Props): ReactElement {
    const { control, formState, handleSubmit, setValue, watch } = useAppForm({
        resolver: zodResolver(seasonFilterForm),
        defaultValues: typedSeasonFilter(filter),
    })
    const [shownCount, setShownCount] = useState(MATCHES_PER_PAGE)
    const competitions = useMemo(() => competitionsOf(listings), [listings])
    const { competition, excludedIds, from, to } = watch()
    const offered = filteredListings(listings, {
        competition,
        from: parseDateText(from).value,
        to: parseDateText(to).value,
        excludedIds: [],
    })
    const exclude = (ids: string[]): void =>
        setValue('excludedIds', ids, { shouldDirty: true })
    const hasAll = offered.every(({ id }) => !excludedIds.includes(id))
    const apply = handleSubmit(chosen => {
        onChange(chosen)
        onClose()
    })
    return (
        <FormDialog
            title="Choose matches"
            testID="filter"
            saveLabel="Show"
            changed={formState.isDirty}
            onSave={apply}
            onClose={onClose}>
            {competitions.length > 1 && (
                <SingleChoice
                    title="Competition"
                    testID="filter-competition"
                    choices={[
                        { value: null, text: 'All', id: 'all' },
                        ...competitions.map(value => ({
                            value,
                            text: competitionText(value),
                        })),
                    ]}
                    value={competition}
                    onChange={value =>
                        setValue('competition', value, { shouldDirty: true })
                    }
                />
            )}
            <DateField
                control={control}
                name="from"
                label="First day"
                testID="filter-from"
            />
            <DateField
                control={control}
                name="to"
                label="Last day"
                testID="filter-to"
            />
            {offered.length === 0 ? (
                <AppText>No match fits this choice.</AppText>
            ) : (
                <Column role="group" aria-label="Matches">
                    <WrapRow>
                        <OptionChip
                            role="checkbox"
                            text="All these matches"
                            chosen={hasAll}
                            testID="filter-all"
                            onPress={() =>
                                exclude(
                                    hasAll ? offered.map(({ id }) => id) : [],
                                )
                            }
                        />
                    </WrapRow>
                    {offered.slice(0, shownCount).map(listing => {
                        const checked = !excludedIds.includes(listing.id)
                        return (
                            <SeasonMatchRow
                                key={listing.id}
                                teamId={teamId}
                                listing={listing}
                                checked={checked}
                                onPress={() =>
                                    exclude(
                                        checked
                                            ? [...excludedIds, listing.id]
                                            : excludedIds.filter(
                                                  id => id !== listing.id,
                                              ),
                                    )
                                }
                            />
                        )
                    })}
                    {offered.length > shownCount && (
                        <PillButton
                            label="Older matches"
                            testID="filter-older"
                            onPress={() =>
                                setShownCount(shownCount + MATCHES_PER_PAGE)
                            }
                        />
                    )}
                </Column>
            )}
        </FormDialog>
    )
}
