import { ReactElement } from 'react'
import { ScreenFrame } from '@handball/components/molecules/ScreenFrame'

export const PaywallScreen = (): ReactElement => <ScreenFrame title="Paywall" />
