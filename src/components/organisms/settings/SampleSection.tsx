import { AppText } from '@handball/components/atoms/AppText'
import { PillButton } from '@handball/components/atoms/PillButton'
import { ReactElement } from 'react'
import { infoShown } from '@handball/store/notice-state'
import { removeMatch } from '@handball/store/match/remove-match'
import { selectSampleId } from '@handball/store/match/provide-sample'
import { useOpenSample } from '@handball/hooks/match/use-open-sample'
import { Column, WrapRow } from '@handball/components/atoms/Stacks'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

export function SampleSection(): ReactElement {
    const dispatch = useStoreDispatch()
    const sampleId = useStoreValue(selectSampleId)
    const openSample = useOpenSample()
    // It asks no question: opening the sample makes the same match again.
    const remove = async (matchId: string): Promise<void> => {
        if (await dispatch(removeMatch(matchId))) {
            dispatch(infoShown('The sample match is removed.'))
        }
    }
    return (
        <Column>
            <AppText variant="heading">Sample match</AppText>
            <AppText>
                A finished match between invented teams. It cannot be changed,
                and is in no backup.
            </AppText>
            <WrapRow>
                <PillButton
                    label="Open sample"
                    testID="sample-open"
                    onPress={openSample}
                />
                {sampleId && (
                    <PillButton
                        danger
                        label="Remove"
                        testID="sample-remove"
                        onPress={() => remove(sampleId)}
                    />
                )}
            </WrapRow>
        </Column>
    )
}
