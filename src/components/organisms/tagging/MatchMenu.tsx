import { DialogPanel } from '@handball/components/atoms/DialogPanel'
import { Match } from '@handball/types/match/match'
import { MatchPlay } from '@handball/types/match/match-log'
import { MenuRows } from './MenuRows'
import { OpensDialog } from '@handball/types/tagging/tagging-dialog'
import { PillButton } from '@handball/components/atoms/PillButton'
import { ReactElement } from 'react'
import { countText } from '@handball/utils/text'
import { endVideoTagging } from '@handball/store/video/tag-from-video'
import { selectFollowsVideo } from '@handball/store/tagging/live-selectors'
import { selectIsPro } from '@handball/store/selectors'
import { useDeleteMatch } from '@handball/hooks/match/use-delete-match'
import { useEndings } from './use-endings'
import { useMatchLog } from '@handball/hooks/match/use-match'
import { useNavigator } from '@handball/hooks/use-navigator'
import { Period, periodAfter, periodOf } from '@handball/rules/match/periods'
import { Question, useAsk } from '@handball/hooks/use-ask'
import {
    actionsLostGoingBack,
    extraHalfSecOf,
    hasActionsIn,
} from '@handball/rules/match/stages'
import {
    beginNextPeriod,
    returnToPreviousPeriod,
} from '@handball/store/tagging/run-clock'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

const WITHOUT_VIDEO: Question = {
    title: 'Go on without the video?',
    message:
        'The clock runs by itself again, from the furthest time reached. Its starts and stops in the video are forgotten; the actions keep their moments.',
    yes: 'Go on',
}

const WITHOUT_KICK_OFF: Question = {
    title: 'Take back this period’s kick-off?',
    message:
        'Its stoppages are forgotten, and its actions count in the period before until you start it again.',
    yes: 'Take back',
    danger: true,
}

const inSentence = ({ name, stage }: Period, match: Match): string =>
    `${stage === 'regular' && match.periodCount === 1 ? '' : 'the '}${name.toLowerCase()}`

function goingBackQuestion(
    play: MatchPlay,
    followsVideo: boolean,
): Question | undefined {
    const { match, actions } = play
    const lost = actionsLostGoingBack(play).length
    if (lost > 0) {
        return {
            title: `Take back the ${match.hasShootOut ? 'shoot-out' : 'extra time'}?`,
            message: `That deletes its ${countText(lost, 'action')} for good.`,
            yes: 'Take back',
            danger: true,
        }
    }
    return followsVideo && hasActionsIn(actions, match.period)
        ? WITHOUT_KICK_OFF
        : undefined
}

export function MatchMenu({
    onOpen,
    onClose,
}: OpensDialog & { onClose: () => void }): ReactElement {
    const ask = useAsk()
    const dispatch = useStoreDispatch()
    const navigator = useNavigator()
    const matchLog = useMatchLog()
    const { match } = matchLog
    const matchId = match.id
    const deleteMatch = useDeleteMatch(matchId)
    const endings = useEndings(extraHalfSecOf(match))
    const isPro = useStoreValue(selectIsPro)
    const followsVideo = useStoreValue(state =>
        selectFollowsVideo(state, matchId),
    )
    const next = periodAfter(match, match.period)
    const previous = match.period > 1 && periodOf(match, match.period - 1)

    async function goBack(): Promise<void> {
        const question = goingBackQuestion(matchLog, followsVideo)
        if (!question || (await ask(question))) {
            await dispatch(returnToPreviousPeriod(matchId))
        }
    }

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
            <MenuRows
                onClose={onClose}
                items={[
                    {
                        testID: 'match-summary',
                        title: 'Summary',
                        icon: 'chart-line',
                        act: () => navigator.navigate('Summary', { matchId }),
                    },
                    {
                        testID: 'match-editor',
                        title: 'Edit actions',
                        icon: 'pencil',
                        act: () =>
                            navigator.navigate('ActionEditor', { matchId }),
                    },
                    {
                        testID: 'match-details',
                        title: 'Match details',
                        icon: 'calendar',
                        act: () =>
                            navigator.navigate('MatchDetails', { matchId }),
                    },
                    {
                        testID: 'match-clock',
                        title: 'Set the clock',
                        icon: 'timer-cog-outline',
                        act: () => onOpen({ name: 'clock' }),
                    },
                    next && {
                        testID: 'match-next-period',
                        title: `Start ${inSentence(next, match)} now`,
                        icon: 'skip-next',
                        act: () => dispatch(beginNextPeriod(matchId)),
                    },
                    previous && {
                        testID: 'match-previous-period',
                        title: `Back to ${inSentence(previous, match)}`,
                        icon: 'skip-previous',
                        act: goBack,
                    },
                    ...endings,
                    followsVideo
                        ? {
                              testID: 'match-video-end',
                              title: 'Go on without the video',
                              icon: 'video-off-outline',
                              act: async () =>
                                  (await ask(WITHOUT_VIDEO)) &&
                                  dispatch(endVideoTagging(matchId)),
                          }
                        : {
                              testID: 'match-video',
                              title: isPro
                                  ? 'Tag from a video'
                                  : 'Tag from a video (Pro)',
                              icon: 'video-outline',
                              act: () =>
                                  navigator.navigate('Video', { matchId }),
                          },
                    {
                        testID: 'match-delete',
                        title: 'Delete the match',
                        icon: 'delete',
                        act: deleteMatch,
                    },
                ]}
            />
        </DialogPanel>
    )
}
