import { ReactElement } from 'react'
import { Settings } from '@handball/types/settings/settings'
import { changeSettings } from '@handball/store/settings/change-settings'
import { selectSettings } from '@handball/store/selectors'
import {
    Choice,
    SingleChoice,
} from '@handball/components/molecules/SingleChoice'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

const SEPARATORS: Choice<Settings['csvSeparator']>[] = [
    { value: ',', text: 'Comma', id: 'comma' },
    { value: ';', text: 'Semicolon', id: 'semicolon' },
]

export function CsvSeparatorChoice(): ReactElement {
    const dispatch = useStoreDispatch()
    const chosen = useStoreValue(selectSettings).csvSeparator
    return (
        <SingleChoice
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
