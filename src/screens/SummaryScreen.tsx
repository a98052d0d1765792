import { ReactElement } from 'react'
import { ScreenFrame } from '@handball/components/molecules/ScreenFrame'

export const SummaryScreen = (): ReactElement => <ScreenFrame title="Summary" />
