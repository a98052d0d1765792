import { Explanation } from '@handball/components/molecules/Explanation'
import { PillButton } from '@handball/components/atoms/PillButton'
import { ReactElement } from 'react'
import { useNavigator } from '@handball/hooks/use-navigator'
import { useOpenSample } from '@handball/hooks/match/use-open-sample'

export function NoMatchesYet(): ReactElement {
    const navigator = useNavigator()
    const openSample = useOpenSample()
    return (
        <Explanation
            icon="handball"
            testID="home-empty"
            title="No matches yet"
            message="Two team names are enough to start one. Everything stays on this device.">
            <PillButton
                label="Create team"
                testID="home-create-team"
                onPress={() => navigator.navigate('Teams', { create: true })}
            />
            <PillButton
                label="Open sample match"
                testID="home-open-sample"
                onPress={openSample}
            />
        </Explanation>
    )
}
