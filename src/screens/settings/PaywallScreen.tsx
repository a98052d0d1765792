import { AppText } from '@handball/components/atoms/AppText'
import { FREE_MATCH_COUNT } from '@handball/rules/match/match-list'
import { ListRow } from '@handball/components/molecules/ListRow'
import { PillButton } from '@handball/components/atoms/PillButton'
import { RouteProps } from '@handball/types/routes'
import { SIDES } from '@handball/types/match/match'
import { ScreenFrame } from '@handball/components/molecules/ScreenFrame'
import { StyleSheet } from 'react-native'
import { TEST_PURCHASES } from '@handball/services/billing/test-purchases'
import { TestOutcomeChoice } from '@handball/components/molecules/settings/TestOutcomeChoice'
import { teamIdOf } from '@handball/rules/match/sides'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useBilling } from '@handball/hooks/settings/use-billing'
import { useDeleteMatch } from '@handball/hooks/match/use-delete-match'
import { useStoreValue } from '@handball/hooks/use-store'
import { AppIcon, IconName } from '@handball/components/atoms/AppIcon'
import { Column, WrapRow } from '@handball/components/atoms/Stacks'
import { ReactElement, ReactNode } from 'react'
import { selectIsPro, selectRoster } from '@handball/store/selectors'

const FEATURES: { icon: IconName; title: string; detail: string }[] = [
    {
        icon: 'video-outline',
        title: 'Synced video',
        detail: 'Link your matches to a file, a stream or YouTube, and jump to any action.',
    },
    {
        icon: 'playlist-play',
        title: 'Highlights',
        detail: 'Filter actions and play them in a row, in slow motion too.',
    },
    {
        icon: 'link-variant',
        title: 'Links',
        detail: 'Share one YouTube link for each action.',
    },
    {
        icon: 'history',
        title: 'Full history',
        detail: `Open every match, not only the last ${FREE_MATCH_COUNT}.`,
    },
]

const styles = StyleSheet.create({ grow: { flexGrow: 1 } })

function LockedMatch({ matchId }: { matchId: string }): ReactNode {
    const deleteMatch = useDeleteMatch(matchId)
    const name = useStoreValue(state => {
        const listing = state.data.listings[matchId]
        return (
            listing &&
            SIDES.map(
                side => selectRoster(state, teamIdOf(listing, side)).team.name,
            ).join(' – ')
        )
    })
    return (
        name && (
            <Column>
                <AppText testID="paywall-match">
                    {name} is stored, but older than your {FREE_MATCH_COUNT}{' '}
                    most recent matches.
                </AppText>
                <WrapRow>
                    <PillButton
                        danger
                        label="Delete match"
                        testID="match-delete"
                        onPress={deleteMatch}
                    />
                </WrapRow>
            </Column>
        )
    )
}

export function PaywallScreen({
    navigation,
    route,
}: RouteProps<'Paywall'>): ReactElement {
    const { colors } = useAppTheme()
    const isPro = useStoreValue(selectIsPro)
    const billing = useBilling()
    const footer = isPro ? (
        <PillButton
            filled
            label="Continue"
            testID="paywall-done"
            onPress={() =>
                route.params
                    ? navigation.replace(route.params.screen ?? 'Summary', {
                          matchId: route.params.lockedId,
                      })
                    : navigation.goBack()
            }
        />
    ) : (
        <WrapRow>
            <PillButton
                label="Restore"
                testID="paywall-restore"
                busy={billing.pending === 'restore'}
                disabled={billing.pending !== undefined}
                onPress={() => billing.send('restore')}
            />
            <PillButton
                filled
                label={TEST_PURCHASES ? 'Buy Pro (test)' : 'Buy Pro'}
                testID="paywall-buy"
                busy={billing.pending === 'buy'}
                disabled={billing.pending !== undefined}
                onPress={() => billing.send('buy')}
                style={styles.grow}
            />
        </WrapRow>
    )
    return (
        <ScreenFrame title="Pro" testID="paywall" footer={footer}>
            {!isPro && route.params && !route.params.screen && (
                <LockedMatch matchId={route.params.lockedId} />
            )}
            <AppText testID="paywall-status">
                {isPro
                    ? 'You have Pro. It works offline too.'
                    : 'Live logging is always free. Pro adds:'}
            </AppText>
            <Column>
                {FEATURES.map(({ icon, ...texts }) => (
                    <ListRow
                        key={icon}
                        {...texts}
                        lead={
                            <AppIcon name={icon} color={colors.secondAccent} />
                        }
                        testID="paywall-feature"
                    />
                ))}
            </Column>
            {!isPro && (
                <TestOutcomeChoice billing={billing} testID="paywall-outcome" />
            )}
        </ScreenFrame>
    )
}
