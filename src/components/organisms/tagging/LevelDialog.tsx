import { DialogPanel } from '@handball/components/atoms/DialogPanel'
import { MenuRows } from './MenuRows'
import { PillButton } from '@handball/components/atoms/PillButton'
import { SingleChoice } from '@handball/components/molecules/SingleChoice'
import { USUAL_EXTRA_HALF_SEC } from '@handball/rules/match/periods'
import { countdownText } from '@handball/utils/clock-text'
import { scoreOf } from '@handball/rules/match/actions'
import { scoreText } from '@handball/wording/match/match-wording'
import { useEndings } from './use-endings'
import { useMatchLog } from '@handball/hooks/match/use-match'
import { ReactElement, useState } from 'react'
import { extraHalfSecOf, tieBreaksOf } from '@handball/rules/match/stages'

const HALF_LENGTHS = [180, 210, USUAL_EXTRA_HALF_SEC, 600].map(value => ({
    value,
    text: countdownText(value),
}))

/** How a match that ends level goes on. */
export function LevelDialog({
    onClose,
}: {
    onClose: () => void
}): ReactElement {
    const { match, actions } = useMatchLog()
    const [halfSec, setHalfSec] = useState(extraHalfSecOf(match))
    const endings = useEndings(halfSec)
    return (
        <DialogPanel
            low
            title={`Level at ${scoreText(scoreOf(match, actions))}`}
            onDismiss={onClose}
            buttons={
                <PillButton
                    label="Cancel"
                    testID="level-cancel"
                    onPress={onClose}
                />
            }>
            <MenuRows items={endings} onClose={onClose} />
            {tieBreaksOf(match).extraTime && (
                <SingleChoice
                    title="Each half of extra time"
                    testID="extra-half"
                    choices={HALF_LENGTHS}
                    value={halfSec}
                    onChange={setHalfSec}
                />
            )}
        </DialogPanel>
    )
}
