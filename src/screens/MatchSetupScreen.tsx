import { ReactElement } from 'react'
import { ScreenFrame } from '@handball/components/molecules/ScreenFrame'

export const MatchSetupScreen = (): ReactElement => (
    <ScreenFrame title="MatchSetup" />
)
