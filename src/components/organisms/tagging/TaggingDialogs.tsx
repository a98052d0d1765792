import { CardDialog } from './CardDialog'
import { ClockDialog } from './ClockDialog'
import { CorrectionForm } from '@handball/components/organisms/match/CorrectionForm'
import { KeeperDialog } from './KeeperDialog'
import { LevelDialog } from './LevelDialog'
import { MatchMenu } from './MatchMenu'
import { ReactElement } from 'react'
import { RosterDialog } from './RosterDialog'
import {
    OpensDialog,
    TaggingDialog,
} from '@handball/types/tagging/tagging-dialog'

interface Props extends OpensDialog {
    dialog: TaggingDialog
    onClose: () => void
}

export function TaggingDialogs({
    dialog,
    onOpen,
    onClose,
}: Props): ReactElement {
    switch (dialog.name) {
        case 'menu':
            return <MatchMenu onOpen={onOpen} onClose={onClose} />
        case 'clock':
            return <ClockDialog onClose={onClose} />
        case 'card':
            return <CardDialog onClose={onClose} />
        case 'level':
            return <LevelDialog onClose={onClose} />
        case 'keeper':
            return <KeeperDialog side={dialog.side} onClose={onClose} />
        case 'correction':
            return <CorrectionForm action={dialog.action} onClose={onClose} />
        case 'roster':
            return <RosterDialog side={dialog.side} onClose={onClose} />
    }
}
