import { BEFORE_THROW_OFF } from '@handball/rules/match/keepers'
import { Buffer } from 'node:buffer'
import { LIMITS } from '@handball/types/limits'
import { bySide } from '@handball/rules/match/sides'
import { randomUUID } from 'node:crypto'
import { readBackup } from '@handball/services/backup/read-backup'
import { wholeLineUp } from '@handball/rules/match/line-ups'
import {
    FINISHED,
    addAction,
    idOf,
    stagedMatch,
} from '../../../fixtures/factories'
import { OLDER_FILES, backupOf } from '../../../fixtures/backups'

const staged = stagedMatch(FINISHED)
addAction(staged, 'home', 7, {
    type: 'goal',
    goalkeeperId: idOf(staged, 'away', 1),
    clockSec: 10,
})
addAction(staged, 'home', 1, {
    type: 'save',
    shooterId: idOf(staged, 'away', 4),
    clockSec: 20,
})
staged.rosters.home.players[0].name = 'Łukasz Győr 김'
const link = {
    matchId: staged.matchLog.match.id,
    kind: 'stream',
    uri: 'https://example.org/a.m3u8',
    offsetSec: 0,
}
const clean = JSON.stringify(backupOf([staged]))

function edited(edit) {
    const file = JSON.parse(clean)
    edit(file)
    return JSON.stringify(file)
}
const withFields = (list, position, fields) =>
    edited(file => Object.assign(file[list][position], fields))
const withLineUp = edit => edited(file => edit(file.matches[0].lineUps.home))
const withKeeperChange = fields =>
    withFields('matches', 0, {
        keeperChanges: [
            {
                ...BEFORE_THROW_OFF,
                teamId: staged.rosters.home.team.id,
                ...fields,
            },
        ],
    })
const inVersion1 = OLDER_FILES['version 1']
const copies = (entry, length) =>
    Array.from({ length }, () => ({ ...entry, id: randomUUID() }))
const stranger = randomUUID()
const homePlayer = idOf(staged, 'home', 2)
const awayPlayer = idOf(staged, 'away', 2)

const FAULTS = [
    ['', 'The file is empty'],
    [clean.slice(0, -40), 'cut off'],
    [clean.replace(']', ',]'), 'an edit has broken its JSON'],
    [`// From Anna\n${clean}`, 'other text around the backup'],
    ['match,period,clock', 'is not a backup of this app'],
    [
        Buffer.from('ffd8ffe000104a464946', 'hex').toString(),
        'is not a backup of this app',
    ],
    [
        Buffer.from('89504e470d0a1a0a0000', 'hex').toString(),
        'is not a backup of this app',
    ],
    ['{"name":"other app"}', 'no schemaVersion'],
    ['null', 'is not a backup of this app'],
    ['[]', 'is not a backup of this app'],
    [Buffer.from(`\ufeff${clean}`, 'utf16le').swap16().toString(), 'not UTF-8'],
    [Buffer.from(clean, 'utf16le').toString(), 'not UTF-8'],
    [
        Buffer.from(clean.replace('Nord', 'Nörd'), 'latin1').toString(),
        'not UTF-8',
    ],
    ['{"schemaVersion":3}', 'newer version of this app (schemaVersion 3)'],
    [edited(file => (file.schemaVersion = 0)), 'schemaVersion is 0'],
    [edited(file => delete file.actions), 'actions is missing'],
    [edited(file => (file.teams = {})), 'teams is {}. It must be a list.'],
    [
        edited(file => (file.players[1] = null)),
        'In player 2, the entry is null',
    ],
    [
        withFields('actions', 1, { type: 'gaol' }),
        'In action 2, type is "gaol", but must be one of goal, miss, save',
    ],
    [
        withFields('actions', 0, { deleted: undefined }),
        'In action 1, deleted is missing',
    ],
    [
        withFields('players', 2, { number: 100 }),
        'In player 3, number is 100, but must be at most 99.',
    ],
    [
        withFields('players', 2, { number: '7' }),
        'number is "7", but must be a number without quotes.',
    ],
    [
        withFields('players', 2, { number: 7.5 }),
        'number is 7.5, but must be a whole number.',
    ],
    [
        withFields('players', 2, { name: '' }),
        'name is "", but must be at least 1 character long.',
    ],
    [
        withFields('players', 2, { active: 'yes' }),
        'active is "yes", but must be true or false.',
    ],
    [
        withFields('players', 2, { id: 'p3' }),
        'id is "p3", but must be an id such as',
    ],
    [
        withFields('teams', 0, { color: 'red' }),
        'color is "red", but must be a colour such as #1565c0.',
    ],
    [
        withFields('matches', 0, { periodCount: 4 }),
        'periodCount is 4, but must be one of the numbers 1, 2, 3.',
    ],
    [
        withFields('matches', 0, { extraHalfLengthsSec: [1, 1, 1] }),
        'but must be a list of at most 2.',
    ],
    [
        withFields('matches', 0, { changeTimes: { date: 'today' } }),
        'changeTimes.date is "today", but must be a time with its zone',
    ],
    [
        withLineUp(home => delete home[1].name),
        'lineUps.home.2.name is missing.',
    ],
    [
        withFields('teams', 1, { name: 'x'.repeat(999) }),
        `In team 2, name is "${'x'.repeat(39)}…`,
    ],
    [
        withFields('matches', 0, { date: '2027-02-30' }),
        'In match 1, date is "2027-02-30", but must be a real date',
    ],
    [
        withFields('teams', 1, { id: staged.rosters.home.team.id }),
        'Two teams have the id',
    ],
    [withFields('players', 0, { id: awayPlayer }), 'Two players have the id'],
    [
        edited(file => file.matches.push(file.matches[0])),
        'Two matches have the id',
    ],
    [
        edited(file => file.actions.push(file.actions[0])),
        'two of its actions have the id',
    ],
    [
        withFields('players', 0, { number: 7 }),
        'In team 1 (HC Nordstadt), two active players wear number 7',
    ],
    [
        withFields('players', 1, { teamId: stranger }),
        'In player 2 (#2), teamId is a team that is not in the file',
    ],
    [
        withFields('matches', 0, { awayTeamId: stranger }),
        'In match 1 (9 Jan 2027), awayTeamId is a team that is not',
    ],
    [
        withFields('matches', 0, { awayTeamId: staged.rosters.home.team.id }),
        'two different teams',
    ],
    [withFields('matches', 0, { isSample: true }), 'marked as the sample'],
    [withFields('teams', 0, { isSample: true }), 'marked as the sample'],
    [
        withFields('matches', 0, { clockSec: 3601 }),
        '60:01 is outside the second half',
    ],
    [
        withFields('matches', 0, {
            clockLog: [{ at: 0, period: 2, clockMs: 0, running: true }],
        }),
        '00:00 is outside the second half',
    ],
    [
        withKeeperChange({ playerId: awayPlayer }),
        'in keeper change 1, playerId is a player who is not in the home line-up',
    ],
    [
        withFields('actions', 1, { matchId: stranger }),
        'In action 2, matchId is a match that is not in the file',
    ],
    [
        withFields('actions', 0, { teamId: stranger }),
        'teamId is not one of the two teams',
    ],
    [
        withFields('actions', 0, { clockSec: 1801 }),
        '30:01 is outside the first half',
    ],
    [
        withFields('actions', 0, { period: 2 }),
        '00:10 is outside the second half',
    ],
    [
        withFields('actions', 0, { playerId: stranger }),
        'playerId is a player who is not in the home line-up',
    ],
    [
        withFields('actions', 0, { playerId: awayPlayer }),
        'playerId is a player who is not in the home line-up',
    ],
    [
        withFields('actions', 0, { goalkeeperId: homePlayer }),
        'goalkeeperId is a player who is not in the away line-up',
    ],
    [
        withFields('actions', 1, { shooterId: homePlayer }),
        'shooterId is a player who is not in the away line-up',
    ],
    [
        inVersion1(withFields('actions', 0, { playerId: stranger })),
        'playerId is a player who is not in the file',
    ],
    [
        inVersion1(withFields('actions', 0, { playerId: awayPlayer })),
        'playerId is a player who is not in the home team',
    ],
    [
        inVersion1(withFields('actions', 0, { goalkeeperId: homePlayer })),
        'goalkeeperId is a player who is not in the away team',
    ],
    [
        inVersion1(withFields('actions', 1, { shooterId: homePlayer })),
        'shooterId is a player who is not in the away team',
    ],
    [
        edited(file => file.videoLinks.push({ ...link, matchId: stranger })),
        'In video link 1, matchId',
    ],
    [
        edited(file => file.videoLinks.push(link, link)),
        'In video link 2, its match has a link already',
    ],
    [
        edited(file => file.videoLinks.push({ ...link, uri: 'ftp://a/b' })),
        'In video link 1, uri is "ftp://a/b"',
    ],
    [
        edited(
            file =>
                (file.matches = copies(file.matches[0], LIMITS.matches + 1)),
        ),
        '2001 matches, and the limit is 2000',
    ],
    [
        edited(file => (file.teams = copies(file.teams[0], 4001))),
        '4001 teams, and the limit is 4000',
    ],
    [
        edited(
            file =>
                (file.actions = copies(
                    file.actions[0],
                    LIMITS.actionsPerMatch + 1,
                )),
        ),
        '3001 actions, and the limit is 3000',
    ],
    [
        withLineUp(home => (home[1].id = stranger)),
        '#2 of the home line-up is a player who is not in the file',
    ],
    [
        withLineUp(home => (home[1].id = awayPlayer)),
        '#2 of the home line-up is a player who is not in the home team',
    ],
    [withLineUp(home => home.push(home[1])), 'its line-ups hold the player'],
    [
        withLineUp(home => (home[1].number = 7)),
        'in the home line-up, two active players wear number 7',
    ],
    [
        withLineUp(home => home.splice(5, 1)),
        'playerId is a player who is not in the home line-up',
    ],
    [
        withKeeperChange({ teamId: stranger }),
        'in keeper change 1, teamId is not one of the two teams',
    ],
    [
        withKeeperChange({ period: 3 }),
        'in keeper change 1, period is 3, and the match has no such period',
    ],
    [
        withKeeperChange({ clockSec: 1801 }),
        'in keeper change 1, the clock time 30:01 is outside',
    ],
    [
        withKeeperChange({ playerId: homePlayer, emptyGoal: true }),
        'an empty goal has a playerId',
    ],
    [
        withFields('actions', 0, { type: 'shootOutGoal' }),
        'type is "shootOutGoal", but period 1 is not a shoot-out',
    ],
    [
        edited(file => {
            file.matches[0].hasShootOut = true
            Object.assign(file.actions[0], { period: 3, clockSec: 3600 })
        }),
        'type is "goal", but period 3 is the shoot-out',
    ],
    [
        withFields('actions', 0, { type: 'timeout' }),
        'type is "timeout", which has no playerId',
    ],
    [withFields('actions', 0, { entersGoal: true }), 'entersGoal needs a save'],
].map(([text, cause]) => ({ text, cause }))

it.each(FAULTS)('refuses a file with: $cause', async ({ text, cause }) => {
    expect((await readBackup(text)).problem).toContain(cause)
})

it('reads a file the same after another tool has saved it', async () => {
    const reversed = (_, value) =>
        value?.constructor === Object
            ? Object.fromEntries([
                  ...Object.entries(value).reverse(),
                  ['note', 1],
              ])
            : value
    const file = JSON.parse(clean)
    file.matches[0].competition = null
    Object.assign(file.actions[0], { originZone: null, shooterId: null })
    file.actions.reverse()
    const resaved = JSON.stringify(file, reversed, 2).replaceAll('\n', '\r\n')

    const { value } = await readBackup(resaved)
    expect(value.matchLogs).toEqual([staged.matchLog])
    expect(value.rosters).toEqual([staged.rosters.home, staged.rosters.away])
})

it('orders actions by the instant of logging, then as in the file', async () => {
    const times = ['18:00:00Z', '19:00:00+02:00', '18:00:00.000Z']
    const text = edited(file => {
        file.actions = copies(file.actions[0], 3).map((action, clockSec) => ({
            ...action,
            clockSec,
            createdAt: `2027-01-09T${times[clockSec]}`,
        }))
    })
    const { actions } = (await readBackup(text)).value.matchLogs[0]
    expect(actions.map(action => action.clockSec)).toEqual([1, 0, 2])
})

it.each([
    '2027-01-09T23:30:00+05:30',
    '2027-01-09T19:00:00.000+0100',
    '2027-01-09 18:00:00.000Z',
    '2027-01-09T18:00:00Z',
])('reads the time %s as the app spells it', async time => {
    const text = edited(({ matches: [match] }) => {
        match.finishedAt = time
        match.lineUps.away[0].changeTimes = { name: time }
    })
    const [{ match }] = (await readBackup(text)).value.matchLogs
    expect(match.finishedAt).toBe('2027-01-09T18:00:00.000Z')
    expect(match.lineUps.away[0].changeTimes.name).toBe(match.finishedAt)
})

it('refuses a time that names no zone', async () => {
    const text = withFields('matches', 0, { finishedAt: '2027-01-09 18:00:00' })
    expect((await readBackup(text)).problem).toContain('In match 1, finishedAt')
})

it.each([1, 2])(
    'reads a version %i file that has only the required fields',
    async schemaVersion => {
        const file = JSON.parse(OLDER_FILES['the required fields'](clean))
        const { value } = await readBackup(
            JSON.stringify({ ...file, schemaVersion }),
        )
        expect(value.matchLogs[0].match.lineUps).toEqual(
            bySide(side => wholeLineUp(staged.rosters[side])),
        )
        expect(value.matchLogs[0].actions).toHaveLength(2)
    },
)
