import { Explanation } from '@handball/components/molecules/Explanation'
import { PillButton } from '@handball/components/atoms/PillButton'
import { ReactElement } from 'react'
import { useNavigator } from '@handball/hooks/use-navigator'

export function NoMatchesYet(): ReactElement {
    const navigator = useNavigator()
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
        </Explanation>
    )
}
