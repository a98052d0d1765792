import { StoreState } from '@handball/store/types'
import { openMatch } from '@handball/store/match/open-match'
import { readClock } from '@handball/rules/match/clock'
import { shallowEqual } from 'react-redux'
import { useIsFocused } from '@react-navigation/native'
import { BySide, MatchListing } from '@handball/types/match/match'
import {
    PHASE_NAMES,
    phaseText,
    shootOutText,
} from '@handball/wording/match/match-wording'
import { scoreOf, shootOutScoreOf } from '@handball/rules/match/actions'
import { useEffect, useState } from 'react'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

/** What a list of matches shows of one. The score is missing while the match loads. */
interface MatchProgress extends Partial<BySide<number>> {
    status: string
    isLive?: boolean
    shootOut?: string
}

function progressOf(
    { data }: StoreState,
    listing: MatchListing,
): MatchProgress {
    const matchLog = data.matchLogs[listing.id]
    if (!matchLog && data.unreadable[listing.id]) {
        return { ...listing.finalScore, status: 'Cannot be read' }
    }
    if (listing.isFinished) {
        return {
            ...listing.finalScore,
            status: listing.isSample ? 'Sample' : PHASE_NAMES.finished,
            shootOut:
                listing.shootOutScore && shootOutText(listing.shootOutScore),
        }
    }
    if (!matchLog) {
        return { status: '' }
    }
    const { match, actions } = matchLog
    const clock = readClock(match, Date.now())
    const shootOutScore = shootOutScoreOf(match, actions)
    return {
        ...scoreOf(match, actions),
        status: phaseText(match, clock),
        isLive: clock.phase === 'running',
        shootOut: shootOutScore && shootOutText(shootOutScore),
    }
}

export function useMatchProgress(
    listing: MatchListing,
): Partial<MatchProgress> {
    const dispatch = useStoreDispatch()
    const focused = useIsFocused()
    // Home stays mounted below the tagging screen, where it must cost nothing.
    const progress = useStoreValue(
        state => (focused ? progressOf(state, listing) : undefined),
        (shown, next) => next === undefined || shallowEqual(shown, next),
    )

    // The index holds no running score, so that a goal need not rewrite it.
    const needsReading = progress?.status === ''
    useEffect(() => {
        if (needsReading) {
            void dispatch(openMatch(listing.id))
        }
    }, [dispatch, listing, needsReading])

    // Nothing is stored when a period runs out, so a running clock is looked at again.
    const [, setLookedAt] = useState(0)
    const isWatched = focused && progress?.isLive
    useEffect(() => {
        const timer = isWatched
            ? setInterval(() => setLookedAt(Date.now()), 1000)
            : undefined
        return () => clearInterval(timer)
    }, [isWatched])

    return progress ?? {}
}
