import { Match } from '@handball/types/match'
import { FINISHED, gameOf } from '../../fixtures/factories'
import {
    beyondFreeHistory,
    cardOf,
    newestFirst,
} from '@handball/rules/match-list'

const card = (id: string, date: string, match: Partial<Match> = FINISHED) =>
    cardOf(gameOf({ ...match, id, date }).record)
const endedAt = (time: string) => ({
    ...FINISHED,
    finishedAt: `2027-01-20T${time}:00.000Z`,
})

test('matches go by date, then unfinished ones, then by when they were finished', () => {
    const ordered = [
        card('next day', '2027-01-10', endedAt('08:00')),
        card('in play', '2027-01-09', { status: 'paused' }),
        card('evening', '2027-01-09', endedAt('20:00')),
        card('noon', '2027-01-09', endedAt('12:00')),
        card('old, in play', '2026-12-30', { status: 'paused' }),
    ]
    expect(newestFirst(ordered)).toEqual(ordered)
    expect(newestFirst([...ordered].reverse())).toEqual(ordered)
})

test('the eleventh finished match is beyond the free history; the sample and unfinished ones do not count', () => {
    const cards = [
        ...Array.from({ length: 11 }, (_, at) =>
            card(`day ${at + 10}`, `2027-01-${at + 10}`),
        ),
        card('sample', '2027-02-01', { ...FINISHED, isSample: true }),
        card('new', '2027-02-02', { status: 'setup' }),
        card('old', '2026-02-02', { status: 'paused' }),
    ]
    expect([...beyondFreeHistory(newestFirst(cards))]).toEqual(['day 10'])
})
