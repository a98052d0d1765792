import { LineUp } from '@handball/types/match/line-up'
import { LineUps } from '@handball/types/match/match'
import { Operation } from '@handball/store/types'
import { matchForm } from '@handball/forms/match/match-form'
import { onlyActive } from '@handball/rules/teams/roster'
import { playerText } from '@handball/wording/match/match-wording'
import { problemsOf } from '../../../fixtures/form-problems'
import { saveRosterPlayers } from '@handball/store/teams/save-roster-players'
import { storeOn } from '../../../fixtures/test-store'
import { storedMatches } from '../../../fixtures/stored-matches'
import { FINISHED, StagedMatch, stagedMatch } from '../../../fixtures/factories'
import { TEAM_COLORS, rosterNamed } from '@handball/rules/teams/teams'
import { selectLineUps, selectOwnRosters } from '@handball/store/selectors'
import { setUpTyped, typedPlan } from '../../../fixtures/typed-setup'

async function club(staged: StagedMatch[] = []) {
    let { store, storage, time } = await storeOn(await storedMatches(staged))
    return {
        state: () => store.getState(),
        roster: (name: string) =>
            rosterNamed(selectOwnRosters(store.getState()), name)!,
        later(operation: Operation<Promise<boolean>>) {
            time.now += 1000
            return store.dispatch(operation)
        },
        /** After a restart, so that no earlier match is in memory. */
        async setUp(...typed: Parameters<typeof setUpTyped>) {
            time.now += 1000
            ;({ store, storage } = await storeOn(storage.values, time))
            const matchId = await store.dispatch(setUpTyped(...typed))
            return selectLineUps(store.getState(), matchId!)
        },
    }
}

const numbersOf = ({ players }: LineUp) =>
    players.map(one => one.number).join(' ')
const NINE = '1 2 3 4 5 6 7 8 9'
const SUD = { name: 'Sud' }

test.each([
    [NINE, '', NINE],
    [NINE, NINE, NINE],
    [NINE, '44', `${NINE} 44`],
    [NINE, '12 2 3 4 5 6 44', '2 3 4 5 6 12 44'],
    ['1 4 7', '22 4 7', '4 7 22'],
])(
    'after %j, typing %j fields %j, and the match after too',
    async (first, second, fielded) => {
        const app = await club()
        await app.setUp({ name: 'Nord', numbers: first }, SUD)
        const { away } = await app.setUp(SUD, { name: 'nord', numbers: second })
        const { home } = await app.setUp({ name: 'Nord' }, SUD)
        expect([numbersOf(away), numbersOf(home)]).toEqual([fielded, fielded])
        expect(selectOwnRosters(app.state())).toHaveLength(2)
    },
)

test('who is out and who keeps goal is remembered; a borrowed shirt is not', async () => {
    const app = await club()
    const first = await app.setUp(
        { name: 'Nord', numbers: '1, 4, 7, 9 LW' },
        SUD,
    )
    const [one, four, seven, nine] = first.home.players.map(({ id }) => id)
    const changes = {
        [one!]: { position: 'CB' },
        [four!]: { active: false },
        [seven!]: { number: 21 },
        [nine!]: { position: 'GK' },
    } as const
    const shown = ({ home }: LineUps) =>
        home.players.map(({ name, position }) => `${name} ${position}`)
    expect(shown(await app.setUp({ name: 'Nord', changes }, SUD))).toEqual([
        '#1 CB',
        '#9 GK',
        '#21 CB',
    ])
    expect(shown(await app.setUp({ name: 'Nord' }, SUD))).toEqual([
        '#1 CB',
        '#7 CB',
        '#9 GK',
    ])
    const { team, players } = app.roster('Nord')
    await app.later(
        saveRosterPlayers(team.id, [{ ...players[3]!, position: 'PV' }]),
    )
    expect(shown(await app.setUp({ name: 'Nord' }, SUD))).toContain('#9 PV')
})

test('a pasted name on a worn number is refused until its wearer is taken out', async () => {
    const app = await club()
    const { home } = await app.setUp(
        { name: 'Nord', numbers: '7 Ada Berg' },
        SUD,
    )
    const pasted = { name: 'Nord', numbers: '7 Ada Berk' }
    expect(
        problemsOf(matchForm([app.roster('Nord')]), typedPlan(pasted, SUD)),
    ).toEqual({
        'home.numbers': expect.stringContaining(
            'Ada Berg and Ada Berk both have 7',
        ),
    })
    const next = await app.setUp(
        { ...pasted, changes: { [home.players[0]!.id]: { active: false } } },
        SUD,
    )
    expect(next.home.players.map(playerText)).toEqual(['#7 Ada Berk'])
    expect(onlyActive(app.roster('Nord')).map(playerText)).toEqual([
        '#7 Ada Berg',
    ])
})

test('a new team differs from its rival in colour', async () => {
    const app = await club([stagedMatch(FINISHED)])
    const red = await app.setUp({ name: 'TV Sudheim' }, { name: 'Ost' })
    const blue = await app.setUp({ name: 'West' }, { name: 'HC Nordstadt' })
    expect([red.away.team.color, blue.home.team.color]).toEqual([
        TEAM_COLORS.Blue,
        TEAM_COLORS.Red,
    ])
})

test('two teams with one short name are told apart when they meet', async () => {
    const app = await club([stagedMatch(FINISHED)])
    await app.setUp({ name: 'SV Nordheim' }, SUD)
    const { home, away } = await app.setUp(
        { name: 'HC Nordstadt' },
        { name: 'SV Nordheim' },
    )
    expect([home.team.shortName, away.team.shortName]).toEqual(['NORS', 'NORH'])
})
