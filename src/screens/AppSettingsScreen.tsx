import { ReactElement } from 'react'
import { ScreenFrame } from '@handball/components/molecules/ScreenFrame'

export const AppSettingsScreen = (): ReactElement => (
    <ScreenFrame title="Settings" />
)
