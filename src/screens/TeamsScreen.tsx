import { ColorDot } from '@handball/components/atoms/ColorDot'
import { Explanation } from '@handball/components/molecules/Explanation'
import { FlatList } from 'react-native'
import { ListRow } from '@handball/components/molecules/ListRow'
import { Overlay } from '@handball/components/atoms/DialogCard'
import { PillButton } from '@handball/components/atoms/PillButton'
import { RouteProps } from '@handball/types/routes'
import { Squad } from '@handball/types/team'
import { TeamDialog } from '@handball/components/organisms/TeamDialog'
import { countText } from '@handball/utils/text'
import { rosterOf } from '@handball/rules/roster'
import { selectOwnSquads } from '@handball/store/selectors'
import { useStoreValue } from '@handball/hooks/use-store'
import { ReactElement, useState } from 'react'
import {
    ScreenFrame,
    listContentStyle,
} from '@handball/components/molecules/ScreenFrame'

const detailOf = (squad: Squad): string =>
    [
        squad.team.shortName,
        countText(rosterOf(squad).length, 'player'),
        squad.team.isArchived && 'archived',
    ]
        .filter(Boolean)
        .join(' · ')

export function TeamsScreen({
    navigation,
    route,
}: RouteProps<'Teams'>): ReactElement {
    const squads = useStoreValue(selectOwnSquads)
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
                    ...squads.filter(squad => !squad.team.isArchived),
                    ...squads.filter(squad => squad.team.isArchived),
                ]}
                keyExtractor={squad => squad.team.id}
                contentContainerStyle={listContentStyle}
                renderItem={({ item }) => (
                    <ListRow
                        testID="team-row"
                        lead={<ColorDot color={item.team.color} />}
                        title={item.team.name}
                        detail={detailOf(item)}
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
