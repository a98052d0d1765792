import { AppText } from '@handball/components/atoms/AppText'
import { DialogCard } from '@handball/components/atoms/DialogCard'
import { PillButton } from '@handball/components/atoms/PillButton'
import { Question } from '@handball/hooks/use-ask'
import { ReactElement } from 'react'

interface Props extends Question {
    onAnswer: (yes: boolean) => void
}

export const QuestionCard = ({
    title,
    message,
    yes,
    no = 'Cancel',
    danger,
    onAnswer,
}: Props): ReactElement => (
    <DialogCard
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
    </DialogCard>
)
