import { DialogPanel } from '@handball/components/atoms/DialogPanel'
import { PillButton } from '@handball/components/atoms/PillButton'
import { RosterEditor } from '@handball/components/organisms/teams/RosterEditor'
import { Side } from '@handball/types/match/match'
import { selectRoster } from '@handball/store/selectors'
import { useCloseOrAsk } from '@handball/hooks/use-ask'
import { useLineUps } from '@handball/hooks/match/use-match'
import { useStoreValue } from '@handball/hooks/use-store'
import { ReactElement, useState } from 'react'

export function RosterDialog({
    side,
    onClose,
}: {
    side: Side
    onClose: () => void
}): ReactElement {
    const lineUp = useLineUps()[side]
    const roster = useStoreValue(state => selectRoster(state, lineUp.team.id))
    const [typed, setTyped] = useState(false)
    const close = useCloseOrAsk(typed, onClose)
    return (
        <DialogPanel
            title={lineUp.team.name}
            onDismiss={close}
            buttons={
                <PillButton
                    label="Close"
                    testID="roster-close"
                    onPress={close}
                />
            }>
            <RosterEditor
                autoFocus
                roster={roster}
                onTyping={setTyped}
                onNumbersAdded={onClose}
            />
        </DialogPanel>
    )
}
