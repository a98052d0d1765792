import { AppText } from '@handball/components/atoms/AppText'
import { DialogPanel } from '@handball/components/atoms/DialogPanel'
import { PillButton } from '@handball/components/atoms/PillButton'
import { Question } from '@handball/hooks/use-ask'
import { ReactElement } from 'react'

interface Props extends Question {
    onAnswer: (yes: boolean) => void
}

export const QuestionDialog = ({
    title,
    message,
    yes,
    no = 'Cancel',
    danger,
    onAnswer,
}: Props): ReactElement => (
    <DialogPanel
        insistent
        title={title}
        onDismiss={() => onAnswer(false)}
        buttons={
            <>
                <PillButton
                    label={no}
                    testID="confirm-no"
                    onPress={() => onAnswer(false)}
                />
                <PillButton
                    filled
                    danger={danger}
                    label={yes}
                    testID="confirm-yes"
                    onPress={() => onAnswer(true)}
                />
            </>
        }>
        <AppText>{message}</AppText>
    </DialogPanel>
)
