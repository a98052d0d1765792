import { MenuItem } from './MenuRows'
import { Operation } from '@handball/store/types'
import { countdownText } from '@handball/utils/clock-text'
import { scoreOf } from '@handball/rules/match/actions'
import { scoreText } from '@handball/wording/match/match-wording'
import { useAsk } from '@handball/hooks/use-ask'
import { useFinishMatch } from '@handball/hooks/match/use-finish-match'
import { useMatchLog } from '@handball/hooks/match/use-match'
import { useStoreDispatch } from '@handball/hooks/use-store'
import {
    beginExtraTime,
    beginShootOut,
} from '@handball/store/tagging/run-clock'
import { isLevel, tieBreaksOf } from '@handball/rules/match/stages'

/** Finish, and the extra time and shoot-out that can follow the present period. */
export function useEndings(extraHalfSec: number): (MenuItem | false)[] {
    const ask = useAsk()
    const dispatch = useStoreDispatch()
    const finish = useFinishMatch()
    const { match, actions } = useMatchLog()
    const score = scoreOf(match, actions)
    const { extraTime, shootOut } = tieBreaksOf(match)
    // A goal may have been missed, and play will not wait for its correction.
    const goOn = (operation: Operation<Promise<boolean>>) => async () =>
        (isLevel(score) ||
            (await ask({
                title: `The score is ${scoreText(score)}`,
                message:
                    'Only a level match goes on. If a goal is missing, you can add it later under Edit actions.',
                yes: 'Go on',
            }))) &&
        dispatch(operation)
    return [
        {
            testID: 'match-finish',
            title: 'Finish the match',
            icon: 'flag-checkered',
            act: finish,
        },
        extraTime && {
            testID: 'match-extra-time',
            title: `Extra time, 2 × ${countdownText(extraHalfSec)}`,
            icon: 'timer-plus-outline',
            act: goOn(beginExtraTime(match.id, extraHalfSec)),
        },
        shootOut && {
            testID: 'match-shoot-out',
            title: '7-metre shoot-out',
            icon: 'handball',
            act: goOn(beginShootOut(match.id)),
        },
    ]
}
