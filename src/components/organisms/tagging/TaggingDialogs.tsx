import { ClockDialog } from './ClockDialog'
import { CorrectionForm } from '@handball/components/organisms/CorrectionForm'
import { DialogCard } from '@handball/components/atoms/DialogCard'
import { KeeperDialog } from './KeeperDialog'
import { MatchMenu } from './MatchMenu'
import { PillButton } from '@handball/components/atoms/PillButton'
import { ReactElement } from 'react'
import { RosterEditor } from '@handball/components/organisms/RosterEditor'
import { useMatchSquads } from '@handball/hooks/use-match'
import { OpensDialog, TaggingDialog } from '@handball/types/tagging-dialog'

interface Props extends OpensDialog {
    dialog: TaggingDialog
    onClose: () => void
}

export function TaggingDialogs({
    dialog,
    onOpen,
    onClose,
}: Props): ReactElement {
    const squads = useMatchSquads()
    switch (dialog.name) {
        case 'menu':
            return <MatchMenu onOpen={onOpen} onClose={onClose} />
        case 'clock':
            return <ClockDialog onClose={onClose} />
        case 'keeper':
            return <KeeperDialog side={dialog.side} onClose={onClose} />
        case 'correction':
            return <CorrectionForm action={dialog.action} onClose={onClose} />
        case 'roster':
            return (
                <DialogCard
                    title={squads[dialog.side].team.name}
                    onDismiss={onClose}
                    buttons={
                        <PillButton
                            label="Close"
                            testID="roster-close"
                            onPress={onClose}
                        />
                    }>
                    <RosterEditor
                        autoFocus
                        squad={squads[dialog.side]}
                        onNumbersAdded={onClose}
                    />
                </DialogCard>
            )
    }
}
