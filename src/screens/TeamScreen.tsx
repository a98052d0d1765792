import { ReactElement } from 'react'
import { ScreenFrame } from '@handball/components/molecules/ScreenFrame'

export const TeamScreen = (): ReactElement => <ScreenFrame title="Team" />
