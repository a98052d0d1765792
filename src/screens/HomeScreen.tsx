import { AppText } from '@handball/components/atoms/AppText'
import { FlatList } from 'react-native'
import { GlyphButton } from '@handball/components/atoms/GlyphButton'
import { MatchRow } from '@handball/components/molecules/MatchRow'
import { NoMatchesYet } from '@handball/components/organisms/NoMatchesYet'
import { PillButton } from '@handball/components/atoms/PillButton'
import { ReactElement } from 'react'
import { RouteProps } from '@handball/types/routes'
import { selectCards } from '@handball/store/selectors'
import { useStoreValue } from '@handball/hooks/use-store'
import {
    ScreenFrame,
    listContentStyle,
} from '@handball/components/molecules/ScreenFrame'

export function HomeScreen({ navigation }: RouteProps<'Home'>): ReactElement {
    const cards = useStoreValue(selectCards)
    const damage = useStoreValue(state => state.data.damage)
    return (
        <ScreenFrame
            first
            ownScroll
            title="Matches"
            tools={
                <>
                    <GlyphButton
                        icon="account-group"
                        label="Teams"
                        testID="home-teams"
                        onPress={() => navigation.navigate('Teams')}
                    />
                    <GlyphButton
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
                data={cards}
                renderItem={({ item }) => <MatchRow card={item} />}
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
