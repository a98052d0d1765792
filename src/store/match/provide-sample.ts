import { commit } from '@handball/store/commit'
import { sampleMatch } from '@handball/services/sample/sample-match'
import { selectListings } from '@handball/store/selectors'
import { v4 as uuid } from 'uuid'
import { Operation, StoreState } from '@handball/store/types'

export const selectSampleId = (state: StoreState): string | undefined =>
    selectListings(state).find(listing => listing.isSample)?.id

/** Makes the sample match unless it is there. Resolves to its id, once stored. */
export const provideSample =
    (): Operation<Promise<string | undefined>> =>
    async (dispatch, getState) => {
        const known = selectSampleId(getState())
        if (known) {
            return known
        }
        const { rosters, matchLog } = sampleMatch(uuid)
        const { home, away } = rosters
        const stored = await dispatch(
            commit(
                {
                    rosters: { [home.team.id]: home, [away.team.id]: away },
                    matchLogs: { [matchLog.match.id]: matchLog },
                },
                'the sample match',
            ),
        )
        return stored ? matchLog.match.id : undefined
    }
