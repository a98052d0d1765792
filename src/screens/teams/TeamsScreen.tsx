import { ColorDot } from '@handball/components/atoms/ColorDot'
import { Explanation } from '@handball/components/molecules/Explanation'
import { FlatList } from 'react-native'
import { ListRow } from '@handball/components/molecules/ListRow'
import { Overlay } from '@handball/components/atoms/DialogPanel'
import { PillButton } from '@handball/components/atoms/PillButton'
import { RouteProps } from '@handball/types/routes'
import { TeamDialog } from '@handball/components/organisms/teams/TeamDialog'
import { rosterText } from '@handball/wording/teams/roster-wording'
import { selectOwnRosters } from '@handball/store/selectors'
import { useStoreValue } from '@handball/hooks/use-store'
import { ReactElement, useState } from 'react'
import {
    ScreenFrame,
    listContentStyle,
} from '@handball/components/molecules/ScreenFrame'

export function TeamsScreen({
    navigation,
    route,
}: RouteProps<'Teams'>): ReactElement {
    const rosters = useStoreValue(selectOwnRosters)
    const [adding, setAdding] = useState(route.params?.create ?? false)
    const open = (teamId: string): void =>
        navigation.navigate('Team', { teamId })
    return (
        <ScreenFrame
            ownScroll
            title="Teams"
            footer={
                <PillButton
                    filled
                    icon="plus"
                    label="New team"
                    testID="teams-add"
                    onPress={() => setAdding(true)}
                />
            }>
            <FlatList
                data={[
                    ...rosters.filter(roster => !roster.team.isArchived),
                    ...rosters.filter(roster => roster.team.isArchived),
                ]}
                keyExtractor={roster => roster.team.id}
                initialNumToRender={10}
                windowSize={3}
                contentContainerStyle={listContentStyle}
                renderItem={({ item }) => (
                    <ListRow
                        testID="team-row"
                        lead={<ColorDot color={item.team.color} />}
                        title={item.team.name}
                        detail={rosterText(item)}
                        onPress={() => open(item.team.id)}
                    />
                )}
                ListEmptyComponent={
                    <Explanation
                        icon="account-group"
                        title="No teams yet"
                        message="Add your own team and its players. Opponents can wait until you set up a match."
                    />
                }
            />
            {adding && (
                <Overlay>
                    <TeamDialog
                        onAdded={open}
                        onClose={() => setAdding(false)}
                    />
                </Overlay>
            )}
        </ScreenFrame>
    )
}
