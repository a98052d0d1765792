import { CardDialog } from './CardDialog'
import { ClockDialog } from './ClockDialog'
import { CorrectionForm } from '@handball/components/organisms/match/CorrectionForm'
import { KeeperDialog } from './KeeperDialog'
import { LevelDialog } from './LevelDialog'
import { LineUpDialog } from '@handball/components/organisms/teams/LineUpDialog'
import { MatchMenu } from './MatchMenu'
import { ReactElement } from 'react'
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
            return (
                <CorrectionForm
                    action={dialog.action}
                    clearAbove={dialog.clearAbove}
                    onClose={onClose}
                />
            )
        case 'roster':
            return <LineUpDialog hurried side={dialog.side} onClose={onClose} />
    }
}
