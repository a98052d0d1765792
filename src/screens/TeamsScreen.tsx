import { ReactElement } from 'react'
import { ScreenFrame } from '@handball/components/molecules/ScreenFrame'

export const TeamsScreen = (): ReactElement => <ScreenFrame title="Teams" />
