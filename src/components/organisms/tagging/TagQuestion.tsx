import { AppText } from '@handball/components/atoms/AppText'
import { DialogPanel } from '@handball/components/atoms/DialogPanel'
import { PillButton } from '@handball/components/atoms/PillButton'
import { QuestionDialog } from '@handball/components/molecules/QuestionDialog'
import { ReactElement } from 'react'
import { dropTag } from '@handball/store/tagging/tag-action'
import { shooterOfSave } from '@handball/rules/match/actions'
import {
    actorText,
    overrideQuestion,
} from '@handball/wording/match/match-wording'
import {
    answerOverride,
    answerSaveMeaning,
} from '@handball/store/tagging/log-tag'
import { useLineUps, useMatchId } from '@handball/hooks/match/use-match'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

/** Asks what must be known before a tag is logged. */
export function TagQuestion(): ReactElement | null {
    const dispatch = useStoreDispatch()
    const matchId = useMatchId()
    const lineUps = useLineUps()
    const held = useStoreValue(({ live: { tag } }) =>
        'draft' in tag ? tag : undefined,
    )
    if (!held) {
        return null
    }
    if (held.awaits === 'override') {
        return (
            <QuestionDialog
                key={held.awaits}
                {...overrideQuestion(lineUps, held.draft.type, held.sanctioned)}
                onAnswer={yes => dispatch(answerOverride(matchId, yes))}
            />
        )
    }
    const actor = shooterOfSave(held.draft)
    return (
        <DialogPanel
            low
            title={`Is ${actorText(lineUps, actor)} in goal?`}
            onDismiss={() => dispatch(dropTag())}
            buttons={
                <>
                    <PillButton
                        label="No, their shot"
                        testID="confirm-no"
                        onPress={() =>
                            dispatch(answerSaveMeaning(matchId, false))
                        }
                    />
                    <PillButton
                        filled
                        label="Yes, their save"
                        testID="confirm-yes"
                        onPress={() =>
                            dispatch(answerSaveMeaning(matchId, true))
                        }
                    />
                </>
            }>
            <AppText>
                The team has no keeper yet. Did this player make the save, or
                was their shot saved?
            </AppText>
        </DialogPanel>
    )
}
