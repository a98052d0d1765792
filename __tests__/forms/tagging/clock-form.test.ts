import { clockForm } from '@handball/forms/tagging/clock-form'
import { matches } from '../../../fixtures/factories'
import { problemsOf } from '../../../fixtures/form-problems'

test('the clock is set within its half, or left alone', () => {
    const form = clockForm(matches.build({ period: 2 }))
    expect(
        ['', '30:00', '6000'].map(time => form.parse({ time }).time),
    ).toEqual([undefined, 1800, 3600])
    for (const time of ['29:59', '60:01']) {
        expect(problemsOf(form, { time })).toEqual({
            time: expect.stringContaining('30:00 to 60:00'),
        })
    }
})
