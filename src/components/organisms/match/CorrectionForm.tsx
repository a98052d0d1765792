import { CorrectionFields } from './CorrectionFields'
import { FormDialog } from '@handball/components/molecules/FormDialog'
import { FormTextField } from '@handball/components/atoms/FormTextField'
import { Match } from '@handball/types/match/match'
import { MatchAction } from '@handball/types/match/action'
import { defendingSide } from '@handball/rules/match/actions'
import { momentAtSec } from '@handball/rules/match/periods'
import { momentOf } from '@handball/rules/match/moments'
import { useAppForm } from '@handball/hooks/use-app-form'
import { useAsk } from '@handball/hooks/use-ask'
import { useStoreDispatch } from '@handball/hooks/use-store'
import { useWatch } from 'react-hook-form'
import { Draft, draftOf } from '@handball/rules/match/drafts'
import {
    KeeperChoices,
    sanctionedPlayerInCorrection,
    withKeeper,
} from '@handball/rules/match/corrections'
import { ReactElement, useState } from 'react'
import {
    briefActionText,
    overrideQuestion,
} from '@handball/wording/match/match-wording'
import {
    checkTypedTime,
    removeAction,
    saveCorrection,
} from '@handball/store/match/correct-action'
import { clockText, parseClockText } from '@handball/utils/clock-text'
import { useLineUps, useMatchLog } from '@handball/hooks/match/use-match'

/** A time that ends one period and starts another is of the earlier, unless a shoot-out follows. */
const blankDraft = (match: Match): Draft => ({
    side: 'home',
    type: 'goal',
    ...(match.hasShootOut ? momentOf(match) : { period: 1, clockSec: 0 }),
})

interface Props {
    /** With none, a missed action is inserted. */
    action?: MatchAction
    /** During play, the score stays in view above this. */
    clearAbove?: number
    onClose: () => void
}

/** Corrects an action, during play and in the Action Editor alike. */
export function CorrectionForm({
    action,
    clearAbove,
    onClose,
}: Props): ReactElement {
    const ask = useAsk()
    const dispatch = useStoreDispatch()
    const matchLog = useMatchLog()
    const lineUps = useLineUps()
    const matchId = matchLog.match.id
    const [edited, setEdited] = useState<Draft>()
    const [keepers, setKeepers] = useState<KeeperChoices>({})
    const correcting = { ...matchLog, original: action }
    const { control, handleSubmit, setError, formState } = useAppForm({
        defaultValues: { time: action ? clockText(action.clockSec) : '' },
    })
    const typedSec = parseClockText(useWatch({ control, name: 'time' })).value

    const entered =
        edited ??
        (action ? draftOf(matchLog.match, action) : blankDraft(matchLog.match))
    const typedMoment =
        typedSec === undefined
            ? undefined
            : momentAtSec(matchLog.match, typedSec, entered.period)
    const draft = withKeeper(
        { ...entered, ...typedMoment },
        keepers,
        correcting,
    )

    const save = handleSubmit(async ({ time }) => {
        const { value: moment, problem } = dispatch(
            checkTypedTime(matchId, time, action, draft.period),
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
            title={
                action
                    ? `${clockText(action.clockSec)} ${briefActionText(matchLog.match, lineUps, action)}`
                    : 'Add a missed action'
            }
            testID="correction"
            clearAbove={clearAbove}
            changed={formState.isDirty || edited !== undefined}
            onSave={save}
            onDelete={action && (() => remove(action.id))}
            onClose={onClose}>
            <CorrectionFields
                correcting={correcting}
                draft={draft}
                onChange={change}
                timeField={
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
                }
            />
        </FormDialog>
    )
}
