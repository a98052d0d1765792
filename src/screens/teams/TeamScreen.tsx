import { AppIconButton } from '@handball/components/atoms/AppIconButton'
import { AppText } from '@handball/components/atoms/AppText'
import { Column } from '@handball/components/atoms/Stacks'
import { Overlay } from '@handball/components/atoms/DialogPanel'
import { PillButton } from '@handball/components/atoms/PillButton'
import { RosterEditor } from '@handball/components/organisms/teams/RosterEditor'
import { RouteProps } from '@handball/types/routes'
import { ScreenFrame } from '@handball/components/molecules/ScreenFrame'
import { TabStrip } from '@handball/components/molecules/TabStrip'
import { TeamDialog } from '@handball/components/organisms/teams/TeamDialog'
import { TeamSeason } from '@handball/components/organisms/reports/TeamSeason'
import { editTeam } from '@handball/store/teams/edit-team'
import { removeTeam } from '@handball/store/teams/remove-team'
import { selectHasMatches } from '@handball/store/teams/team-selectors'
import { selectSeasonListings } from '@handball/store/reports/sum-season'
import { useAsk } from '@handball/hooks/use-ask'
import { ReactElement, useState } from 'react'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

const TABS = { season: 'Season', roster: 'Roster' }

export function TeamScreen({
    navigation,
    route,
}: RouteProps<'Team'>): ReactElement {
    const { teamId } = route.params
    const ask = useAsk()
    const dispatch = useStoreDispatch()
    const roster = useStoreValue(state => state.data.rosters[teamId])
    const hasMatches = useStoreValue(state => selectHasMatches(state, teamId))
    const [editing, setEditing] = useState(false)
    const firstTab = useStoreValue(state =>
        selectSeasonListings(state, teamId).open.length > 0
            ? 'season'
            : 'roster',
    )
    const [chosenTab, setTab] = useState<keyof typeof TABS>()
    const tab = chosenTab ?? firstTab
    if (!roster) {
        return <ScreenFrame title="Team" />
    }
    const { team } = roster
    const remove = async (): Promise<void> => {
        const sure = await ask({
            title: `Delete ${team.name}?`,
            message: 'Its players go with it. This cannot be undone.',
            yes: 'Delete',
            danger: true,
        })
        if (sure && (await dispatch(removeTeam(teamId)))) {
            navigation.goBack()
        }
    }
    return (
        <ScreenFrame
            title={team.name}
            tools={
                <AppIconButton
                    icon="pencil"
                    label="Edit name and colour"
                    testID="team-edit"
                    onPress={() => setEditing(true)}
                />
            }>
            {hasMatches && (
                <>
                    <TabStrip titles={TABS} value={tab} onChange={setTab} />
                    <TeamSeason roster={roster} hidden={tab !== 'season'} />
                </>
            )}
            {(tab === 'roster' || chosenTab) && (
                <RosterEditor roster={roster} hidden={tab !== 'roster'} />
            )}
            {tab === 'roster' && (
                <Column>
                    <PillButton
                        icon="archive"
                        label={
                            team.isArchived ? 'Restore team' : 'Archive team'
                        }
                        testID="team-archive"
                        onPress={() =>
                            dispatch(
                                editTeam(teamId, {
                                    isArchived: !team.isArchived,
                                }),
                            )
                        }
                    />
                    {hasMatches ? (
                        <AppText variant="caption">
                            This team has matches, so it cannot be deleted. An
                            archived team is not offered for new matches.
                        </AppText>
                    ) : (
                        <PillButton
                            danger
                            icon="delete"
                            label="Delete team"
                            testID="team-delete"
                            onPress={remove}
                        />
                    )}
                </Column>
            )}
            {editing && (
                <Overlay>
                    <TeamDialog team={team} onClose={() => setEditing(false)} />
                </Overlay>
            )}
        </ScreenFrame>
    )
}
