import { Explanation } from '@handball/components/molecules/Explanation'
import { FREE_MATCH_COUNT } from '@handball/rules/match/match-list'
import { MatchIdContext } from '@handball/hooks/match/use-match'
import { PillButton } from '@handball/components/atoms/PillButton'
import { Portal } from 'react-native-paper'
import { ScreenFrame } from '@handball/components/molecules/ScreenFrame'
import { openMatch } from '@handball/store/match/open-match'
import { useDeleteMatch } from '@handball/hooks/match/use-delete-match'
import { useHistoryLock } from '@handball/hooks/match/use-history-lock'
import { useNavigator } from '@handball/hooks/use-navigator'
import { ReactElement, ReactNode, useEffect } from 'react'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

interface Props {
    matchId: string
    children: ReactNode
}

function Unreadable({
    matchId,
    cause,
}: {
    matchId: string
    cause: string
}): ReactElement {
    const dispatch = useStoreDispatch()
    const deleteMatch = useDeleteMatch(matchId)
    return (
        <Explanation
            icon="alert-circle-outline"
            testID="match-unreadable"
            title="This match cannot be read"
            message={`The cause: ${cause}. It is left as it is, and your other matches are not affected. To restore it from a backup, delete it and merge the backup.`}>
            <PillButton
                label="Try again"
                testID="match-retry"
                onPress={() => dispatch(openMatch(matchId))}
            />
            <PillButton
                danger
                label="Delete match"
                testID="match-delete"
                onPress={deleteMatch}
            />
        </Explanation>
    )
}

/** Every route to a match passes here: it is loaded, or locked, or unreadable. */
export function MatchGate({ matchId, children }: Props): ReactElement {
    const dispatch = useStoreDispatch()
    const navigator = useNavigator()
    const listed = useStoreValue(state => matchId in state.data.listings)
    const loaded = useStoreValue(state => matchId in state.data.matchLogs)
    const cause = useStoreValue(state => state.data.unreadable[matchId])
    const locked = useHistoryLock(matchId)

    useEffect(() => {
        if (listed && !loaded && !locked) {
            void dispatch(openMatch(matchId))
        }
    }, [dispatch, matchId, listed, loaded, locked])

    if (listed && loaded && !locked) {
        // Its own portal host, so that dialogs know the match too.
        return (
            <MatchIdContext value={matchId}>
                <Portal.Host>{children}</Portal.Host>
            </MatchIdContext>
        )
    }
    return (
        <ScreenFrame title="Match">
            {locked && (
                <Explanation
                    icon="lock"
                    testID="match-locked"
                    title="This match needs Pro"
                    message={`It is stored, but older than your ${FREE_MATCH_COUNT} most recent finished matches.`}>
                    <PillButton
                        filled
                        label="See Pro"
                        testID="match-unlock"
                        onPress={() => navigator.navigate('Paywall')}
                    />
                </Explanation>
            )}
            {listed && !locked && cause !== undefined && (
                <Unreadable matchId={matchId} cause={cause} />
            )}
        </ScreenFrame>
    )
}
