import { AppIconButton } from '@handball/components/atoms/AppIconButton'
import { AppText } from '@handball/components/atoms/AppText'
import { FlatList } from 'react-native'
import { MatchRow } from '@handball/components/molecules/match/MatchRow'
import { NoMatchesYet } from '@handball/components/organisms/match/NoMatchesYet'
import { PillButton } from '@handball/components/atoms/PillButton'
import { ReactElement } from 'react'
import { RouteProps } from '@handball/types/routes'
import { selectListings } from '@handball/store/selectors'
import { useStoreValue } from '@handball/hooks/use-store'
import {
    ScreenFrame,
    listContentStyle,
} from '@handball/components/molecules/ScreenFrame'

export function HomeScreen({ navigation }: RouteProps<'Home'>): ReactElement {
    const listings = useStoreValue(selectListings)
    const damage = useStoreValue(state => state.data.damage)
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
                    onPress={() => navigation.navigate('MatchSetup')}
                />
            }>
            <FlatList
                data={listings}
                renderItem={({ item }) => <MatchRow listing={item} />}
                initialNumToRender={8}
                windowSize={5}
                contentContainerStyle={listContentStyle}
                ListEmptyComponent={NoMatchesYet}
                ListHeaderComponent={
                    damage.length > 0 ? (
                        <AppText variant="error" testID="home-damage">
                            {[...new Set(damage)].join('\n')}
                        </AppText>
                    ) : null
                }
            />
        </ScreenFrame>
    )
}
