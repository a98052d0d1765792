import { AppText } from '@handball/components/atoms/AppText'
import { FREE_MATCH_COUNT } from '@handball/rules/match/match-list'
import { PillButton } from '@handball/components/atoms/PillButton'
import { ReactElement } from 'react'
import { TestOutcomeChoice } from '@handball/components/molecules/settings/TestOutcomeChoice'
import { selectIsPro } from '@handball/store/selectors'
import { useBilling } from '@handball/hooks/settings/use-billing'
import { useNavigator } from '@handball/hooks/use-navigator'
import { useStoreValue } from '@handball/hooks/use-store'
import { Column, WrapRow } from '@handball/components/atoms/Stacks'

/** The Pro status in Settings, with its own heading. */
export function ProSection(): ReactElement {
    const navigator = useNavigator()
    const isPro = useStoreValue(selectIsPro)
    const billing = useBilling()
    return (
        <Column>
            <AppText variant="heading">Pro</AppText>
            <AppText testID="pro-status">
                {isPro
                    ? 'Pro is unlocked: video analysis and all your matches.'
                    : `Free: live logging, and your ${FREE_MATCH_COUNT} most recent finished matches.`}
            </AppText>
            <WrapRow>
                <PillButton
                    label="See Pro"
                    testID="pro-open"
                    onPress={() => navigator.navigate('Paywall')}
                />
                <PillButton
                    label="Restore purchase"
                    testID="pro-restore"
                    busy={billing.pending === 'restore'}
                    onPress={() => billing.send('restore')}
                />
            </WrapRow>
            <TestOutcomeChoice billing={billing} testID="pro-outcome" />
        </Column>
    )
}
