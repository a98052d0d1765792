import { AppIconButton } from '@handball/components/atoms/AppIconButton'
import { AppText } from '@handball/components/atoms/AppText'
import { BackupReminder } from '@handball/components/organisms/backup/BackupReminder'
import { FlatList } from 'react-native'
import { MatchRow } from '@handball/components/molecules/match/MatchRow'
import { NoMatchesYet } from '@handball/components/organisms/match/NoMatchesYet'
import { PillButton } from '@handball/components/atoms/PillButton'
import { RouteProps } from '@handball/types/routes'
import { TeamFilter } from '@handball/components/organisms/match/TeamFilter'
import { playsIn } from '@handball/rules/teams/teams'
import { selectListings } from '@handball/store/selectors'
import { selectTeamsWithMatches } from '@handball/store/teams/team-selectors'
import { useStoreValue } from '@handball/hooks/use-store'
import { ReactElement, useState } from 'react'
import {
    ScreenFrame,
    listContentStyle,
} from '@handball/components/molecules/ScreenFrame'

export function HomeScreen({ navigation }: RouteProps<'Home'>): ReactElement {
    const listings = useStoreValue(selectListings)
    const damage = useStoreValue(state => state.data.damage)
    const teams = useStoreValue(selectTeamsWithMatches)
    const [chosenId, setChosenId] = useState<string>()
    // With two teams, every match is theirs.
    const choices = teams.length > 2 ? teams : []
    const teamId = choices.find(({ id }) => id === chosenId)?.id
    return (
        <ScreenFrame
            first
            ownScroll
            title="Matches"
            tools={
                <>
                    <AppIconButton
                        icon="account-group"
                        label="Teams"
                        testID="home-teams"
                        onPress={() => navigation.navigate('Teams')}
                    />
                    <AppIconButton
                        icon="cog"
                        label="Settings"
                        testID="home-settings"
                        onPress={() => navigation.navigate('Settings')}
                    />
                </>
            }
            footer={
                <PillButton
                    filled
                    icon="plus"
                    label="New match"
                    testID="home-new-match"
                    onPress={() => {
                        // The new match must show, whoever plays it.
                        setChosenId(undefined)
                        navigation.navigate('MatchSetup')
                    }}
                />
            }>
            {choices.length > 0 && (
                <TeamFilter
                    teams={choices}
                    teamId={teamId}
                    onChange={setChosenId}
                />
            )}
            <FlatList
                data={
                    teamId
                        ? listings.filter(listing => playsIn(teamId, listing))
                        : listings
                }
                renderItem={({ item }) => <MatchRow listing={item} />}
                initialNumToRender={8}
                windowSize={5}
                contentContainerStyle={listContentStyle}
                ListEmptyComponent={NoMatchesYet}
                ListHeaderComponent={
                    <>
                        <BackupReminder />
                        {damage.length > 0 && (
                            <AppText variant="error" testID="home-damage">
                                {[...new Set(damage)].join('\n')}
                            </AppText>
                        )}
                    </>
                }
            />
        </ScreenFrame>
    )
}
