import { MatchAction } from './action'
import { Side } from './match'

export type TaggingDialog =
    | { name: 'menu' | 'clock' }
    | { name: 'keeper' | 'roster'; side: Side }
    | { name: 'correction'; action: MatchAction }

export interface OpensDialog {
    onOpen: (dialog: TaggingDialog) => void
}
