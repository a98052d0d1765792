import { BACKUP_LIMITS } from '@handball/types/backup'
import { MatchCard } from '@handball/types/match'
import { ReportProgress } from '@handball/types/library'
import { causeText } from '@handball/utils/text'
import { readMatches } from './read-matches'
import { shareTextFile } from '@handball/services/device/share'
import { Operation, StoreState } from '@handball/store/types'
import { backupText, packable } from '@handball/rules/backup/pack'
import {
    countsText,
    holdingsText,
    sentences,
} from '@handball/rules/backup/wording'
import { dateText, isoDateOf } from '@handball/utils/date-text'
import { errorShown, infoShown } from '@handball/store/notice-state'
import { selectOwnSquads, selectSquadOf } from '@handball/store/selectors'

const MATCHES_NAMED = 3

function namesText(state: StoreState, cards: MatchCard[]): string {
    const nameOf = (teamId: string): string =>
        selectSquadOf(state, teamId).team.name
    const names = cards
        .slice(0, MATCHES_NAMED)
        .map(
            card =>
                `${nameOf(card.homeTeamId)} – ${nameOf(card.awayTeamId)}, ${dateText(card.date)}`,
        )
    return names.length === 0
        ? ''
        : ` (${names.join('; ')}${cards.length > names.length ? '; …' : ''})`
}

/** Shares every team and match but the sample, locked matches included. */
export const exportBackup =
    (onProgress?: ReportProgress): Operation<Promise<void>> =>
    async (dispatch, getState, { repository, writes, now }) => {
        await writes.settled()
        const state = getState()
        const cards = Object.values(state.data.cards).filter(
            card => !card.isSample,
        )
        const records = await dispatch(
            readMatches(
                cards.map(card => card.id),
                onProgress,
            ),
        )
        const packed = packable({
            squads: selectOwnSquads(state),
            records: Object.values(records),
        })
        const text = backupText(packed, now())
        try {
            await shareTextFile({
                name: `Handball backup ${isoDateOf(now())}.json`,
                mimeType: 'application/json',
                text,
            })
        } catch (error) {
            dispatch(errorShown(`No backup was made: ${causeText(error)}`))
            return
        }

        const inFile = new Set(packed.records.map(({ match }) => match.id))
        const leftOut = cards.filter(card => !inFile.has(card.id))
        const unreadable = repository.unreadableIds()
        const unlisted = unreadable.matches.filter(id => !state.data.cards[id])
        const lostTeams = new Set(
            [
                ...unreadable.teams,
                ...packed.squads.map(one => one.team.id),
            ].filter(id => !state.data.squads[id]),
        )
        const lost = {
            teams: lostTeams.size,
            matches: leftOut.length + unlisted.length,
        }
        const warnings = sentences(
            lost.teams + lost.matches > 0 &&
                `Left out, as it cannot be read: ${countsText(lost)}${namesText(state, leftOut)}.`,
            lost.teams > 0 &&
                'Matches of such a team are in the file, without its names.',
            text.length > BACKUP_LIMITS.fileBytes &&
                'The file is too large to import again: delete some matches and make another.',
        )
        const held = `The backup holds ${holdingsText(packed)}.`
        dispatch(warnings ? errorShown(`${held} ${warnings}`) : infoShown(held))
    }
