import { DialogPanel } from '@handball/components/atoms/DialogPanel'
import { IconName } from '@handball/components/atoms/AppIcon'
import { ListRow } from '@handball/components/molecules/ListRow'
import { OpensDialog } from '@handball/types/tagging/tagging-dialog'
import { PillButton } from '@handball/components/atoms/PillButton'
import { ReactElement } from 'react'
import { View } from 'react-native'
import { useDeleteMatch } from '@handball/hooks/match/use-delete-match'
import { useFinishMatch } from '@handball/hooks/match/use-finish-match'
import { useMatchLog } from '@handball/hooks/match/use-match'
import { useNavigator } from '@handball/hooks/use-navigator'
import { useStoreDispatch } from '@handball/hooks/use-store'
import {
    beginSecondHalf,
    returnToFirstHalf,
} from '@handball/store/tagging/run-clock'

type Item = [testID: string, title: string, icon: IconName, act: () => unknown]

export function MatchMenu({
    onOpen,
    onClose,
}: OpensDialog & { onClose: () => void }): ReactElement {
    const dispatch = useStoreDispatch()
    const navigator = useNavigator()
    const { id: matchId, period } = useMatchLog().match
    const finish = useFinishMatch()
    const deleteMatch = useDeleteMatch(matchId)
    const items: Item[] = [
        [
            'match-summary',
            'Summary',
            'chart-line',
            () => navigator.navigate('Summary', { matchId }),
        ],
        [
            'match-editor',
            'Edit actions',
            'pencil',
            () => navigator.navigate('ActionEditor', { matchId }),
        ],
        [
            'match-clock',
            'Set the clock',
            'timer-cog-outline',
            () => onOpen({ name: 'clock' }),
        ],
        period === 1
            ? [
                  'match-second-half',
                  'Start the second half now',
                  'skip-next',
                  () => dispatch(beginSecondHalf(matchId)),
              ]
            : [
                  'match-first-half',
                  'Back to the first half',
                  'skip-previous',
                  () => dispatch(returnToFirstHalf(matchId)),
              ],
        ['match-finish', 'Finish the match', 'flag-checkered', finish],
        ['match-delete', 'Delete the match', 'delete', deleteMatch],
    ]
    return (
        <DialogPanel
            title="Match"
            onDismiss={onClose}
            buttons={
                <PillButton
                    label="Close"
                    testID="match-menu-close"
                    onPress={onClose}
                />
            }>
            <View>
                {items.map(([testID, title, icon, act]) => (
                    <ListRow
                        key={testID}
                        testID={testID}
                        title={title}
                        icon={icon}
                        onPress={() => {
                            onClose()
                            act()
                        }}
                    />
                ))}
            </View>
        </DialogPanel>
    )
}
