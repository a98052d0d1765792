import { QuestionDialog } from '@handball/components/molecules/QuestionDialog'
import { ReactElement } from 'react'
import { answerOverride } from '@handball/store/tagging/tag-action'
import { overrideQuestion } from '@handball/wording/match/match-wording'
import { useLineUps, useMatchId } from '@handball/hooks/match/use-match'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

/** Asks before an action is logged for a suspended or disqualified player. */
export function OverrideQuestion(): ReactElement | null {
    const dispatch = useStoreDispatch()
    const matchId = useMatchId()
    const lineUps = useLineUps()
    const held = useStoreValue(({ live: { tag } }) =>
        tag.step === 'override' ? tag : undefined,
    )
    return held ? (
        <QuestionDialog
            {...overrideQuestion(lineUps, held.draft.type, held.sanctioned)}
            onAnswer={yes => dispatch(answerOverride(matchId, yes))}
        />
    ) : null
}
