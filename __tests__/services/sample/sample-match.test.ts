import { BUTTON_TYPES } from '@handball/layout/tagging/pad-layout'
import { ZONES } from '@handball/types/match/action'
import { draftOf } from '@handball/rules/match/drafts'
import { matchLogProblem } from '@handball/rules/backup/checks'
import { matchLogSchema } from '@handball/types/match/match-log'
import { nearDisqualification } from '@handball/rules/reports/box-score'
import { randomUUID } from 'node:crypto'
import { reportOf } from '@handball/rules/reports/report'
import { rosterSchema } from '@handball/types/teams/team'
import { sampleMatch } from '@handball/services/sample/sample-match'
import { sanctionedPlayerInCorrection } from '@handball/rules/match/corrections'
import {
    baseTypeOf,
    isShot,
    originOf,
    scoreOf,
} from '@handball/rules/match/actions'

const { rosters, matchLog } = sampleMatch(randomUUID)
const { match, actions } = matchLog

it('is the same finished match every time', () => {
    expect(match).toMatchObject({
        status: 'finished',
        clockSec: 3600,
        isSample: true,
    })
    expect(scoreOf(match, actions)).toEqual({ home: 28, away: 26 })
    const story = list =>
        list.map(one => [one.clockSec, one.type, one.originZone])
    expect(story(sampleMatch(randomUUID).matchLog.actions)).toEqual(
        story(actions),
    )
})

it('shows every button’s action, cards, time-outs, every origin and a change of keeper', () => {
    const shots = actions.filter(action => isShot(baseTypeOf(action)))
    expect(new Set(actions.map(baseTypeOf))).toEqual(
        new Set([...BUTTON_TYPES, 'yellowCard', 'redCard', 'timeout']),
    )
    expect(new Set(shots.map(originOf))).toEqual(new Set(ZONES))
    expect(new Set(shots.map(shot => shot.goalkeeperId)).size).toBe(3)
})

it('has somebody on two suspensions for the glance to name', () => {
    const { box } = reportOf(match, rosters, actions)
    expect(Object.values(box).flatMap(nearDisqualification)).not.toEqual([])
})

it('can be stored, and has no action by a suspended player', () => {
    expect(matchLogSchema.parse(matchLog)).toEqual(matchLog)
    const teams = Object.values(rosters).map(roster =>
        rosterSchema.parse(roster),
    )
    expect(teams.map(({ team }) => team.isSample)).toEqual([true, true])
    expect(matchLogProblem(matchLog)).toBeUndefined()
    expect(
        actions.filter(action =>
            sanctionedPlayerInCorrection(draftOf(match, action), {
                ...matchLog,
                original: action,
            }),
        ),
    ).toEqual([])
})
