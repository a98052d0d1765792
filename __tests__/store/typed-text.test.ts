import { MatchLog } from '@handball/types/match/match-log'
import { Operation } from '@handball/store/types'
import { PERIOD_COUNTS } from '@handball/types/match/match'
import { addTeam } from '@handball/store/teams/add-team'
import { addToLineUp } from '@handball/store/teams/add-to-line-up'
import { clockForm } from '@handball/forms/tagging/clock-form'
import { editMatchDetails } from '@handball/store/match/edit-match-details'
import fc from 'fast-check'
import { parseVideoAddress } from '@handball/utils/video/video-address'
import { parseVideoTime } from '@handball/forms/video/parse-video-time'
import { putClockAt } from '@handball/store/tagging/run-clock'
import { rosterPool } from '@handball/rules/teams/player-entries'
import { saveRosterPlayers } from '@handball/store/teams/save-roster-players'
import { setUpMatch } from '@handball/store/match/set-up-match'
import { storeOn } from '../../fixtures/test-store'
import { teamForm } from '@handball/forms/teams/team-form'
import { typedPlan } from '../../fixtures/typed-setup'
import { withKickOffs } from '@handball/rules/video/kick-offs'
import {
    addedPlayersForm,
    playerForm,
} from '@handball/forms/teams/player-forms'
import {
    checkTypedTime,
    saveCorrection,
} from '@handball/store/match/correct-action'
import {
    exportedText,
    foundIn,
    importInto,
    noticeOf,
} from '../../fixtures/backups'
import { linkVideo, saveSync } from '@handball/store/video/link-video'
import { matchDetailsForm, matchForm } from '@handball/forms/match/match-form'
import {
    selectMatchLog,
    selectRecentRosters,
    selectRoster,
} from '@handball/store/selectors'

const PIECES = [
    ...[
        'SG',
        'Talheim',
        'Bergdorf',
        'II',
        '1.',
        '04',
        'Großßßß',
        'İ',
        'ﬃ',
        'ŉ',
        'e\u0301',
        '\u0344',
    ],
    ...[
        '-',
        ' - ',
        '–',
        '/',
        '.',
        ',',
        ';',
        '(',
        ')',
        '#7',
        '&',
        "'",
        '"',
        '\\',
        '=1+1',
        '<b>',
        '%',
    ],
    ...[
        ' ',
        '  ',
        '\t',
        '\n',
        '\u00a0',
        '\u200b',
        '\u200f',
        '\ufeff',
        '\ufffd',
        '\ud83e',
    ],
    ...['🤾', '🤾🏽‍♀️', '🇩🇰', '김', 'الأهلي', '__proto__', 'null', 'W'.repeat(19)],
]
const text = fc
    .array(fc.constantFrom(...PIECES), { minLength: 1, maxLength: 5 })
    .map(pieces => pieces.join(''))
const mostly = (...usual: string[]) =>
    fc.oneof({ arbitrary: fc.constantFrom(...usual), weight: 9 }, text)

const details = fc.record({
    date: mostly('16 Jan 2027', '16.1.27', '2027-01-16', '29.2.2028'),
    halfLengthSec: mostly('30', '12:30', '12,5', '６０ min', '1'),
    periodCount: fc.constantFrom(...PERIOD_COUNTS),
    competition: text,
})
const typing = fc.record({
    team: fc.record({ name: text, shortName: fc.oneof(fc.constant(''), text) }),
    home: text,
    suffix: text,
    pasted: text,
    added: text,
    player: fc.record({ number: mostly('0', '#23', ' 99 '), name: text }),
    details,
    laterDetails: details,
    clock: mostly('0:30', '0.59', '1:00'),
    address: text.chain(end =>
        fc.constantFrom(
            `https://video.example/${end}.m3u8`,
            `youtu.be/abcdefghijk?si=${end}`,
        ),
    ),
    kickOff: mostly('2:00', '-0:30', '99:59:59', '100:00:01', '360001'),
})

const backedUp = ({ match, actions, videoLink }: MatchLog) => [
    match,
    actions,
    videoLink,
]

it('whatever a form takes is stored, survives a restart and comes back from a backup', async () => {
    const formsPassed = new Set<string>()
    await fc.assert(
        fc.asyncProperty(typing, async typed => {
            const { store, storage, settled } = await storeOn(new Map())
            const { dispatch, getState } = store
            async function submit<Value, Result>(
                form: string,
                value: Value | undefined,
                save: (value: Value) => Operation<Promise<Result>>,
            ) {
                if (value === undefined) {
                    return undefined
                }
                formsPassed.add(form)
                const result = await dispatch(save(value))
                expect(noticeOf(store) ?? '').not.toMatch('Not saved')
                return result
            }
            const rosters = () => selectRecentRosters(getState())

            await submit(
                'team',
                teamForm([]).safeParse({ ...typed.team, color: '#1565c0' })
                    .data,
                addTeam,
            )
            const plan = typedPlan(
                { name: typed.home, numbers: `7 A${typed.pasted}\n1 Tove` },
                { name: typed.home + typed.suffix, numbers: '1 9' },
                typed.details,
            )
            const matchId = await submit(
                'match',
                matchForm(rosters()).safeParse(plan).data,
                setUpMatch,
            )
            if (matchId) {
                const matchLog = () => selectMatchLog(getState(), matchId)
                const { homeTeamId, awayTeamId } = matchLog().match
                const poolOf = (teamId: string) =>
                    rosterPool(selectRoster(getState(), teamId))
                await submit(
                    'player',
                    playerForm(poolOf(homeTeamId)).safeParse({
                        ...typed.player,
                        position: null,
                    }).data,
                    player => saveRosterPlayers(homeTeamId, [player]),
                )
                await submit(
                    'added players',
                    addedPlayersForm(poolOf(awayTeamId)).safeParse({
                        numbers: `44 ${typed.added}`,
                    }).data,
                    players => addToLineUp({ matchId, side: 'away' }, players),
                )
                await submit(
                    'clock',
                    clockForm(matchLog().match).safeParse({ time: typed.clock })
                        .data?.time,
                    sec => putClockAt(matchId, sec),
                )
                await submit(
                    'correction',
                    dispatch(checkTypedTime(matchId, typed.clock)).value,
                    moment =>
                        saveCorrection(matchId, {
                            ...moment,
                            side: 'home',
                            type: 'goal',
                        }),
                )
                await submit(
                    'details',
                    matchDetailsForm(matchLog()).safeParse({
                        ...typed.laterDetails,
                        homeTeamId: awayTeamId,
                    }).data,
                    changed => editMatchDetails(matchId, changed),
                )
                await submit(
                    'video',
                    parseVideoAddress(typed.address).value,
                    place => linkVideo(matchId, place),
                )
                const { videoLink } = matchLog()
                await submit(
                    'kick-off',
                    videoLink && parseVideoTime(typed.kickOff).value,
                    sec =>
                        saveSync({
                            value: withKickOffs(videoLink!, { 1: sec }),
                        }),
                )
            }
            await settled()

            const { data } = getState()
            const other = await storeOn(new Map())
            expect(
                await importInto(
                    other.store,
                    'replace',
                    await exportedText(store),
                ),
            ).toMatch('Replaced')
            for (const { values } of [storage, other.storage]) {
                const found = await foundIn(values)
                expect(found.damage).toEqual([])
                expect(found.rosters).toEqual(data.rosters)
                expect(found.matchLogs.map(backedUp)).toEqual(
                    Object.values(data.matchLogs).map(backedUp),
                )
            }
        }),
        { seed: 9, numRuns: 120 },
    )
    expect(formsPassed.size).toBe(9)
})
