import { commit } from '@handball/store/commit'
import { sampleMatch } from '@handball/rules/sample-match'
import { selectCards } from '@handball/store/selectors'
import { v4 as uuid } from 'uuid'
import { Operation, StoreState } from '@handball/store/types'

export const selectSampleId = (state: StoreState): string | undefined =>
    selectCards(state).find(card => card.isSample)?.id

/** Makes the sample match unless it is there. Resolves to its id, once stored. */
export const provideSample =
    (): Operation<Promise<string | undefined>> =>
    async (dispatch, getState) => {
        const known = selectSampleId(getState())
        if (known) {
            return known
        }
        const { squads, record } = sampleMatch(uuid)
        const { home, away } = squads
        const stored = await dispatch(
            commit(
                {
                    squads: { [home.team.id]: home, [away.team.id]: away },
                    records: { [record.match.id]: record },
                },
                'the sample match',
            ),
        )
        return stored ? record.match.id : undefined
    }
