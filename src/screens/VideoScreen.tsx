import { ReactElement } from 'react'
import { ScreenFrame } from '@handball/components/molecules/ScreenFrame'

export const VideoScreen = (): ReactElement => <ScreenFrame title="Video" />
