import { MatchAction } from '@handball/types/match/action'
import { Side } from '@handball/types/match/match'

export type TaggingDialog =
    | { name: 'menu' | 'clock' | 'card' | 'level' }
    | { name: 'keeper' | 'roster'; side: Side }
    | {
          name: 'correction'
          action: MatchAction
          /** The window's y above which the score must stay in view. */
          clearAbove: number
      }

export interface OpensDialog {
    onOpen: (dialog: TaggingDialog) => void
}
