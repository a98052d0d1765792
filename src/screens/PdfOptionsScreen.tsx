import { ReactElement } from 'react'
import { ScreenFrame } from '@handball/components/molecules/ScreenFrame'

export const PdfOptionsScreen = (): ReactElement => (
    <ScreenFrame title="PdfOptions" />
)
