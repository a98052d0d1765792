import { draftOf } from '@handball/rules/drafts'
import { matchRecordSchema } from '@handball/types/record'
import { objectionToCorrection } from '@handball/rules/corrections'
import { randomUUID } from 'node:crypto'
import { sampleMatch } from '@handball/rules/sample-match'
import { squadSchema } from '@handball/types/team'
import { ACTION_KINDS, ZONES } from '@handball/types/action'
import { actionProblem, teamsOfPlayers } from '@handball/rules/backup/checks'
import { isShot, kindOf, originOf, scoreOf } from '@handball/rules/actions'

const { squads, record } = sampleMatch(randomUUID)
const { match, actions } = record

it('is the same finished match every time', () => {
    expect(match).toMatchObject({
        status: 'finished',
        clockSec: 3600,
        isSample: true,
    })
    expect(scoreOf(match, actions)).toEqual({ home: 28, away: 26 })
    const story = list =>
        list.map(one => [one.clockSec, one.type, one.originZone])
    expect(story(sampleMatch(randomUUID).record.actions)).toEqual(
        story(actions),
    )
})

it('shows every kind of action, every origin and a change of keeper', () => {
    const shots = actions.filter(action => isShot(kindOf(action)))
    expect(new Set(actions.map(kindOf))).toEqual(new Set(ACTION_KINDS))
    expect(new Set(shots.map(originOf))).toEqual(new Set(ZONES))
    expect(new Set(shots.map(shot => shot.goalkeeperId)).size).toBe(3)
})

it('can be stored, and has no action by a suspended player', () => {
    expect(matchRecordSchema.parse(record)).toEqual(record)
    const teams = Object.values(squads).map(squad => squadSchema.parse(squad))
    expect(teams.map(({ team }) => team.isSample)).toEqual([true, true])
    const teamOf = teamsOfPlayers(teams)
    expect(
        actions.filter(
            action =>
                actionProblem(match, action, teamOf) ||
                objectionToCorrection(record, draftOf(match, action), action),
        ),
    ).toEqual([])
})
