import { ReactElement } from 'react'
import { ScreenFrame } from '@handball/components/molecules/ScreenFrame'

export const TaggingScreen = (): ReactElement => <ScreenFrame title="Tagging" />
