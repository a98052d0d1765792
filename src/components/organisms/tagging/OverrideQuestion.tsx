import { QuestionCard } from '@handball/components/molecules/QuestionCard'
import { ReactElement } from 'react'
import { answerOverride } from '@handball/store/operations/tag-action'
import { overrideQuestion } from '@handball/rules/wording'
import { useMatchId, useMatchSquads } from '@handball/hooks/use-match'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

/** Asks before an action is logged for a suspended or disqualified player. */
export function OverrideQuestion(): ReactElement | null {
    const dispatch = useStoreDispatch()
    const matchId = useMatchId()
    const squads = useMatchSquads()
    const held = useStoreValue(({ live: { tag } }) =>
        tag.step === 'override' ? tag : undefined,
    )
    return held ? (
        <QuestionCard
            {...overrideQuestion(squads, held.draft.kind, held.objection)}
            onAnswer={yes => dispatch(answerOverride(matchId, yes))}
        />
    ) : null
}
