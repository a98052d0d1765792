import { DialogCard } from '@handball/components/atoms/DialogCard'
import { PillButton } from '@handball/components/atoms/PillButton'
import { RosterEditor } from '@handball/components/organisms/RosterEditor'
import { Side } from '@handball/types/match'
import { useCloseOrAsk } from '@handball/hooks/use-ask'
import { useMatchSquads } from '@handball/hooks/use-match'
import { ReactElement, useState } from 'react'

export function RosterDialog({
    side,
    onClose,
}: {
    side: Side
    onClose: () => void
}): ReactElement {
    const squad = useMatchSquads()[side]
    const [typed, setTyped] = useState(false)
    const close = useCloseOrAsk(typed, onClose)
    return (
        <DialogCard
            title={squad.team.name}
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
                squad={squad}
                onTyping={setTyped}
                onNumbersAdded={onClose}
            />
        </DialogCard>
    )
}
