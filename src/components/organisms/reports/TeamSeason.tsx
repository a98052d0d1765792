import { AppText } from '@handball/components/atoms/AppText'
import { Explanation } from '@handball/components/molecules/Explanation'
import { Overlay } from '@handball/components/atoms/DialogPanel'
import { PillButton } from '@handball/components/atoms/PillButton'
import { ProgressLine } from '@handball/components/atoms/ProgressLine'
import { Roster } from '@handball/types/teams/team'
import { SPACE } from '@handball/theme/tokens'
import { SeasonFigures } from './SeasonFigures'
import { SeasonFilterDialog } from './SeasonFilterDialog'
import { StyleSheet } from 'react-native'
import { selectSeasonListings } from '@handball/store/reports/sum-season'
import { shareSeasonCsv } from '@handball/store/reports/share-csv'
import { underRoster } from '@handball/rules/reports/season'
import { useNavigator } from '@handball/hooks/use-navigator'
import { useOneAtATime } from '@handball/hooks/use-one-at-a-time'
import { useSeason } from '@handball/hooks/reports/use-season'
import { Column, WrapRow } from '@handball/components/atoms/Stacks'
import { ReactNode, useMemo, useState } from 'react'
import {
    WHOLE_SEASON,
    filteredListings,
} from '@handball/rules/reports/season-filter'
import {
    leftOutText,
    seasonScopeText,
} from '@handball/wording/reports/season-wording'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

const styles = StyleSheet.create({
    scope: { flexGrow: 1, flexShrink: 1 },
    buttons: { flexShrink: 1 },
    note: { flex: 1 },
    sections: { gap: SPACE.lg },
})

interface Props {
    roster: Roster
    /** It keeps its filter and its sums meanwhile. */
    hidden: boolean
}

export function TeamSeason({ roster, hidden }: Props): ReactNode {
    const { team } = roster
    const dispatch = useStoreDispatch()
    const navigator = useNavigator()
    const [filter, setFilter] = useState(WHOLE_SEASON)
    const [filtering, setFiltering] = useState(false)
    const { open, locked, unfinished } = useStoreValue(state =>
        selectSeasonListings(state, team.id),
    )
    const chosen = useMemo(() => filteredListings(open, filter), [open, filter])
    const { season: summed, share } = useSeason(team.id, chosen)
    const season = useMemo(
        () => summed && underRoster(summed, roster),
        [summed, roster],
    )
    const exportCsv = useOneAtATime(
        () => season && dispatch(shareSeasonCsv(team, season)),
    )
    if (hidden) {
        return null
    }
    const leftOut = {
        older: filteredListings(locked, filter).length,
        unfinished: filteredListings(unfinished, filter).length,
        unreadable: season ? chosen.length - season.results.played : 0,
    }
    return (
        <Column style={styles.sections}>
            <Column>
                {open.length > 0 && (
                    <WrapRow>
                        <AppText
                            variant="strong"
                            testID="season-scope"
                            style={styles.scope}>
                            {seasonScopeText(
                                chosen.length,
                                open.length,
                                filter,
                            )}
                        </AppText>
                        <WrapRow style={styles.buttons}>
                            {chosen.length < open.length && (
                                <PillButton
                                    label="All"
                                    testID="season-all"
                                    onPress={() => setFilter(WHOLE_SEASON)}
                                />
                            )}
                            <PillButton
                                icon="filter-variant"
                                label="Filter"
                                testID="season-filter"
                                onPress={() => setFiltering(true)}
                            />
                            <PillButton
                                icon="export-variant"
                                label="CSV"
                                testID="season-csv"
                                disabled={!season?.results.played}
                                onPress={exportCsv}
                            />
                        </WrapRow>
                    </WrapRow>
                )}
                {Object.entries(leftOut).map(
                    ([quality, count]) =>
                        count > 0 && (
                            <WrapRow key={quality}>
                                <AppText
                                    testID={`season-${quality}`}
                                    style={styles.note}>
                                    {leftOutText(count, quality)}
                                </AppText>
                                {quality === 'older' && (
                                    <PillButton
                                        icon="lock"
                                        label="Get Pro"
                                        testID="season-unlock"
                                        onPress={() =>
                                            navigator.navigate('Paywall')
                                        }
                                    />
                                )}
                            </WrapRow>
                        ),
                )}
            </Column>
            {!season ? (
                <Column testID="season-progress">
                    <AppText variant="caption">Adding up the matches</AppText>
                    <ProgressLine label="Adding up the matches" share={share} />
                </Column>
            ) : season.results.played > 0 ? (
                <SeasonFigures season={season} />
            ) : (
                <Explanation
                    icon="handball"
                    title="No matches to add up"
                    message={
                        open.length > 0
                            ? 'Change the filter to take in more matches.'
                            : 'The season sums the finished matches of this team.'
                    }
                    testID="season-empty"
                />
            )}
            {filtering && (
                <Overlay>
                    <SeasonFilterDialog
                        teamId={team.id}
                        listings={open}
                        filter={filter}
                        onChange={setFilter}
                        onClose={() => setFiltering(false)}
                    />
                </Overlay>
            )}
        </Column>
    )
}
