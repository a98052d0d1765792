import { Match } from '@handball/types/match/match'
import { FINISHED, stagedMatch } from '../../../fixtures/factories'
import {
    beyondFreeHistory,
    listingOf,
    newestFirst,
} from '@handball/rules/match/match-list'

const listing = (id: string, date: string, match: Partial<Match> = FINISHED) =>
    listingOf(stagedMatch({ ...match, id, date }).matchLog)
const endedAt = (time: string) => ({
    ...FINISHED,
    finishedAt: `2027-01-20T${time}:00.000Z`,
})

test('matches go by date, then unfinished ones, then by when they were finished', () => {
    const ordered = [
        listing('next day', '2027-01-10', endedAt('08:00')),
        listing('in play', '2027-01-09', { status: 'paused' }),
        listing('evening', '2027-01-09', endedAt('20:00')),
        listing('noon', '2027-01-09', endedAt('12:00')),
        listing('old, in play', '2026-12-30', { status: 'paused' }),
    ]
    expect(newestFirst(ordered)).toEqual(ordered)
    expect(newestFirst([...ordered].reverse())).toEqual(ordered)
})

test('the eleventh finished match is beyond the free history; the sample and unfinished ones do not count', () => {
    const listings = [
        ...Array.from({ length: 11 }, (_, at) =>
            listing(`day ${at + 10}`, `2027-01-${at + 10}`),
        ),
        listing('sample', '2027-02-01', { ...FINISHED, isSample: true }),
        listing('new', '2027-02-02', { status: 'setup' }),
        listing('old', '2026-02-02', { status: 'paused' }),
    ]
    expect([...beyondFreeHistory(newestFirst(listings))]).toEqual(['day 10'])
})

test('reopening a match of a tournament day changes no other lock', () => {
    const day = Array.from({ length: 12 }, (_, at) =>
        listing(`at ${at + 10}`, '2027-01-20', endedAt(`${at + 10}:00`)),
    )
    const lockedWith = (reopened: string) => [
        ...beyondFreeHistory(
            newestFirst(
                day.map(one => ({ ...one, isFinished: one.id !== reopened })),
            ),
        ),
    ]
    expect(lockedWith('at 15')).toEqual(['at 11', 'at 10'])
    expect(lockedWith('at 10')).toEqual(['at 11'])
})
