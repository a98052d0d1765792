import { answerSaveMeaning } from '@handball/store/tagging/log-tag'
import { inPlay } from '../../../fixtures/sideline'
import { keeperOf } from '@handball/rules/match/actions'
import { removeAction } from '@handball/store/match/correct-action'
import { selectSaveCaption } from '@handball/store/tagging/live-selectors'
import { sideOf } from '@handball/rules/match/sides'
import { tagAction } from '@handball/store/tagging/tag-action'

describe('a shot', () => {
    test('stores the defending keeper, at first the first GK', async () => {
        const { log, numberOf, putInGoal } = await inPlay()
        expect(numberOf(log('home', 7, 'goal').goalkeeperId)).toBe(1)
        putInGoal('away', 9)
        expect(numberOf(log('home', 7, 'miss').goalkeeperId)).toBe(9)
        expect(log('home', 7, 'turnover').goalkeeperId).toBeUndefined()
    })

    test('ends an empty goal, and undo empties it again', async () => {
        const { log, inGoal, putInGoal, undo } = await inPlay()
        putInGoal('away', 12)
        putInGoal('away')
        log('home', 7, 'turnover')
        log('away', 9, 'goal')
        expect(log('home', 7, 'goal').goalkeeperId).toBeUndefined()
        expect(inGoal('away')).toBe(12)
        undo()
        expect(inGoal('away')).toBeUndefined()
    })

    test('at an empty goal stays so when its time is corrected, and deleting it empties no other', async () => {
        const app = await inPlay()
        app.putInGoal('away')
        const intoEmpty = app.log('home', 7, 'goal')
        app.wait(60_000)
        app.log('home', 4, 'goal')
        expect(
            app.correct(intoEmpty, { clockSec: 595 }).goalkeeperId,
        ).toBeUndefined()
        app.dispatch(removeAction(app.matchId, intoEmpty.id))
        expect(
            app.counting().map(one => app.numberOf(one.goalkeeperId)),
        ).toEqual([1])
    })
})

describe('after 12 has taken over from 1 at 11:00', () => {
    async function changed() {
        const app = await inPlay()
        const goal = app.log('away', 9, 'goal')
        app.wait(60_000)
        app.putInGoal('home', 12)
        app.wait(60_000)
        const keeperOfGoal = (original, change) =>
            app.numberOf(app.correct(original, change).goalkeeperId)
        return { ...app, goal, keeperOfGoal }
    }

    test.each([
        [659, 1],
        [700, 12],
    ])('a missed goal at second %i is against %i', async (clockSec, keeper) => {
        const { keeperOfGoal } = await changed()
        expect(
            keeperOfGoal(undefined, { side: 'away', type: 'goal', clockSec }),
        ).toBe(keeper)
    })

    test('a goal that is moved into that time is against 12', async () => {
        const { keeperOfGoal, goal } = await changed()
        expect(keeperOfGoal(goal, { clockSec: 700 })).toBe(12)
    })

    test('an action that is corrected into a goal, or given to the other team, is against 12', async () => {
        const { keeperOfGoal, log } = await changed()
        expect(keeperOfGoal(log('away', 9, 'turnover'), { type: 'goal' })).toBe(
            12,
        )
        expect(
            keeperOfGoal(log('home', 7, 'goal'), {
                side: 'away',
                playerId: undefined,
            }),
        ).toBe(12)
    })
})

describe('Save on the second keeper', () => {
    const takeBacks = {
        undone: app => app.undo(),
        deleted: (app, save) =>
            app.dispatch(removeAction(app.matchId, save.id)),
        'given to 1': (app, save) =>
            app.correct(save, {}, { home: { playerId: app.id('home', 1) } }),
        'made a turnover': (app, save) =>
            app.correct(save, { type: 'turnover' }),
    }

    test.each(Object.entries(takeBacks))(
        'puts them in goal, until it is %s',
        async (_, takeBack) => {
            const app = await inPlay()
            const save = app.log('home', 12, 'save')
            expect([app.numberOf(save.playerId), app.inGoal('home')]).toEqual([
                12, 12,
            ])
            takeBack(app, save)
            expect(app.numberOf(app.log('away', 9, 'goal').goalkeeperId)).toBe(
                1,
            )
        },
    )

    test('that is deleted later gives back the shots since, in one undo entry', async () => {
        const app = await inPlay()
        const keepers = () =>
            app.counting().map(one => app.numberOf(keeperOf(one)))
        const save = app.log('home', 12, 'save')
        app.log('away', 9, 'goal')
        app.log('away', 5, 'save')
        takeBacks.deleted(app, save)
        expect(keepers()).toEqual([1, 1])
        app.undo()
        expect(keepers()).toEqual([12, 12, 12])
    })
})

describe('a keeper who is sent off', () => {
    test.each(['suspension', 'redCard'] as const)(
        'by a %s makes way for the only other GK, until it is undone',
        async type => {
            const app = await inPlay()
            app.log('home', 1, type)
            expect(app.status()).toMatch('NOR #1 was in goal. #12 goes in.')
            expect(app.numberOf(app.log('away', 9, 'goal').goalkeeperId)).toBe(
                12,
            )
            app.undo()
            app.undo()
            expect(app.inGoal('home')).toBe(1)
        },
    )

    test.each([[[1, 7]], [[1, 12, 16]]])(
        'leaves nobody in the goal of %j',
        async home => {
            const app = await inPlay(home)
            app.log('home', 1, 'suspension')
            expect(app.status()).toMatch('Choose a new keeper')
            expect(app.log('away', 9, 'goal').goalkeeperId).toBeUndefined()
        },
    )
})

describe('Save', () => {
    const creditOf = (app, save) => [
        sideOf(app.matchLog().match, save.teamId),
        app.numberOf(save.playerId),
        app.numberOf(save.shooterId),
    ]

    test('on the Team tile is the keeper’s in goal', async () => {
        const app = await inPlay()
        app.putInGoal('home', 12)
        expect(creditOf(app, app.log('home', undefined, 'save'))).toEqual([
            'home',
            12,
            undefined,
        ])
    })

    test('on a court player is their shot, unless they are in goal', async () => {
        const app = await inPlay()
        expect(creditOf(app, app.log('home', 7, 'save'))).toEqual([
            'away',
            1,
            7,
        ])
        app.putInGoal('home', 7)
        expect(creditOf(app, app.log('home', 7, 'save'))).toEqual([
            'home',
            7,
            undefined,
        ])
    })

    test('at an empty goal is a blocked shot, and a second press goes on with it', async () => {
        const app = await inPlay()
        app.putInGoal('away')
        app.touchTile('home', 7)
        expect(selectSaveCaption(app.getState(), app.matchId)).toBe('Blocked')
        app.dispatch(tagAction(app.matchId, 'save'))
        app.wait(1000)
        app.dispatch(tagAction(app.matchId, 'save'))
        expect(app.status()).toMatch(/^Miss .* from where\?$/)
        expect(app.counting()).toMatchObject([
            {
                type: 'miss',
                playerId: app.id('home', 7),
                goalkeeperId: undefined,
            },
        ])
        expect(app.inGoal('away')).toBe(1)
    })

    test('at an empty goal is the keeper’s who ran back, if they are tapped', async () => {
        const app = await inPlay()
        app.putInGoal('away')
        expect(creditOf(app, app.log('away', 1, 'save'))).toEqual([
            'away',
            1,
            undefined,
        ])
    })

    test('asks for each team that has no keeper, and gives each its own', async () => {
        const app = await inPlay([22, 4, 7], [33, 5, 8])
        for (const [side, number] of [
            ['home', 22],
            ['away', 33],
        ] as const) {
            app.log(side, number, 'save')
            expect(app.status()).toMatch('not logged yet')
            app.dispatch(answerSaveMeaning(app.matchId, true))
        }
        expect(app.counting().map(save => creditOf(app, save))).toEqual([
            ['home', 22, undefined],
            ['away', 33, undefined],
        ])
    })

    test('asks only once, if the answer is that it was their shot', async () => {
        const app = await inPlay([4, 7])
        app.log('home', 4, 'save')
        app.dispatch(answerSaveMeaning(app.matchId, false))
        app.log('home', 7, 'save')
        expect(app.counting().map(save => creditOf(app, save))).toEqual([
            ['away', 1, 4],
            ['away', 1, 7],
        ])
    })
})
