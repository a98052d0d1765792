import { ReactElement } from 'react'
import { ScreenFrame } from '@handball/components/molecules/ScreenFrame'

export const ActionEditorScreen = (): ReactElement => (
    <ScreenFrame title="ActionEditor" />
)
