import { CorrectionFields } from './CorrectionFields'
import { FormDialog } from '@handball/components/molecules/FormDialog'
import { FormTextField } from '@handball/components/atoms/FormTextField'
import { MatchAction } from '@handball/types/match/action'
import { clockText } from '@handball/utils/clock-text'
import { defendingSide } from '@handball/rules/match/actions'
import { overrideQuestion } from '@handball/wording/match/match-wording'
import { parseMoment } from '@handball/forms/match/parse-moment'
import { useAsk } from '@handball/hooks/use-ask'
import { useStoreDispatch } from '@handball/hooks/use-store'
import { Draft, draftOf } from '@handball/rules/match/drafts'
import {
    KeeperChoices,
    sanctionedPlayerInCorrection,
    withKeeper,
} from '@handball/rules/match/corrections'
import { ReactElement, useState } from 'react'
import {
    checkTypedTime,
    removeAction,
    saveCorrection,
} from '@handball/store/match/correct-action'
import { useForm, useWatch } from 'react-hook-form'
import { useLineUps, useMatchLog } from '@handball/hooks/match/use-match'

const BLANK: Draft = { side: 'home', type: 'goal', period: 1, clockSec: 0 }

interface Props {
    /** With none, a missed action is inserted. */
    action?: MatchAction
    onClose: () => void
}

/** Corrects an action, during play and in the Action Editor alike. */
export function CorrectionForm({ action, onClose }: Props): ReactElement {
    const ask = useAsk()
    const dispatch = useStoreDispatch()
    const matchLog = useMatchLog()
    const lineUps = useLineUps()
    const matchId = matchLog.match.id
    const [edited, setEdited] = useState<Draft>()
    const [keepers, setKeepers] = useState<KeeperChoices>({})
    const correcting = { ...matchLog, original: action }
    const { control, handleSubmit, setError, formState } = useForm({
        defaultValues: { time: action ? clockText(action.clockSec) : '' },
    })
    const typedMoment = parseMoment(
        useWatch({ control, name: 'time' }),
        matchLog.match,
        { original: action, now: Infinity },
    ).value

    const entered = edited ?? (action ? draftOf(matchLog.match, action) : BLANK)
    const draft = withKeeper(
        { ...entered, ...typedMoment },
        keepers,
        correcting,
    )

    const save = handleSubmit(async ({ time }) => {
        const { value: moment, problem } = dispatch(
            checkTypedTime(matchId, time, action),
        )
        if (problem !== undefined) {
            setError('time', { message: problem }, { shouldFocus: true })
            return
        }
        const corrected = { ...draft, ...moment }
        const sanctioned = sanctionedPlayerInCorrection(corrected, correcting)
        if (
            sanctioned &&
            !(await ask(overrideQuestion(lineUps, corrected.type, sanctioned)))
        ) {
            return
        }
        if (await dispatch(saveCorrection(matchId, corrected, action?.id))) {
            onClose()
        }
    })
    const change = (next: Draft, keeper?: { playerId?: string }): void => {
        setEdited(next)
        if (keeper) {
            setKeepers({
                ...keepers,
                [defendingSide(next.type, next.side)]: keeper,
            })
        }
    }
    const remove = (actionId: string): void => {
        dispatch(removeAction(matchId, actionId))
        onClose()
    }
    return (
        <FormDialog
            title={action ? 'Correct the action' : 'Add a missed action'}
            testID="correction"
            changed={formState.isDirty || edited !== undefined}
            onSave={save}
            onDelete={action && (() => remove(action.id))}
            onClose={onClose}>
            <FormTextField
                control={control}
                name="time"
                label="Match time"
                testID="correction-time"
                placeholder="12:05"
                keyboardType="decimal-pad"
                selectTextOnFocus
                onSubmitEditing={() => save()}
            />
            <CorrectionFields
                correcting={correcting}
                draft={draft}
                onChange={change}
            />
        </FormDialog>
    )
}
