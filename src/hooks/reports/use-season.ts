import { MatchListing } from '@handball/types/match/match'
import { ReportProgress } from '@handball/types/stored-data'
import { Season } from '@handball/rules/reports/season'
import { sumSeason } from '@handball/store/reports/sum-season'
import { useStoreDispatch } from '@handball/hooks/use-store'
import { useEffect, useState } from 'react'

const MATCHES_PER_STEP = 10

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
        const showProgress: ReportProgress = (done, total) => {
            if (done % MATCHES_PER_STEP === 0) {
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
