import { ReactElement } from 'react'
import { Settings } from '@handball/types/settings'
import { changeSettings } from '@handball/store/operations/change-settings'
import { selectSettings } from '@handball/store/selectors'
import { ChipChoice, Choice } from '@handball/components/molecules/ChipChoice'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

const SEPARATORS: Choice<Settings['csvSeparator']>[] = [
    { value: ',', text: 'Comma', id: 'comma' },
    { value: ';', text: 'Semicolon', id: 'semicolon' },
]

export function CsvSeparatorChoice(): ReactElement {
    const dispatch = useStoreDispatch()
    const chosen = useStoreValue(selectSettings).csvSeparator
    return (
        <ChipChoice
            title="CSV separator"
            testID="csv"
            choices={SEPARATORS}
            value={chosen}
            onChange={csvSeparator =>
                dispatch(changeSettings({ csvSeparator }, 'the CSV separator'))
            }
        />
    )
}
