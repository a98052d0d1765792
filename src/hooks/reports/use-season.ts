import { MatchListing } from '@handball/types/match/match'
import { ReportProgress } from '@handball/types/stored-data'
import { Season } from '@handball/rules/reports/season'
import { sumSeason } from '@handball/store/reports/sum-season'
import { useStoreDispatch } from '@handball/hooks/use-store'
import { useEffect, useState } from 'react'

// The progress bar takes about this long to glide to a new value.
const PROGRESS_EVERY_MS = 250

interface Summing {
    listings?: MatchListing[]
    /** Left out while the matches are read. */
    season?: Season
    /** From 0 to 1. */
    share: number
}

/** A team's season over exactly these matches. */
export function useSeason(teamId: string, listings: MatchListing[]): Summing {
    const dispatch = useStoreDispatch()
    const [summing, setSumming] = useState<Summing>({ share: 0 })

    useEffect(() => {
        const reading = new AbortController()
        let shownAt = Date.now()
        const showProgress: ReportProgress = (done, total) => {
            if (Date.now() - shownAt > PROGRESS_EVERY_MS) {
                shownAt = Date.now()
                setSumming({ listings, share: done / total })
            }
        }
        void dispatch(
            sumSeason(teamId, listings, showProgress, reading.signal),
        ).then(season => {
            if (!reading.signal.aborted) {
                setSumming({ listings, season, share: 1 })
            }
        })
        return () => reading.abort()
    }, [dispatch, teamId, listings])

    return summing.listings === listings ? summing : { share: 0 }
}
