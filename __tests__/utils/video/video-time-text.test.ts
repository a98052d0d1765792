import fc from 'fast-check'
import { parseVideoTime } from '@handball/forms/video/parse-video-time'
import { videoTimeText } from '@handball/utils/video/video-time-text'

test.each(['125', ' 2:05 ', '0:02:05', '2 : 05', '125 s', '2m5s', '２:０５'])(
    '%j is 125 seconds',
    typed => expect(parseVideoTime(typed)).toEqual({ value: 125 }),
)

test.each([
    ['2.05', /seconds or minutes/],
    ['2 05', /such as 2:05/],
    ['2:5', /such as 2:05/],
    ['2:75', /such as 2:05/],
    ['1:75:00', /such as 2:05/],
    ['-', /such as 2:05/],
    ['101:00:00', /at most 100 hours/],
])('%j is refused', (typed, cause) =>
    expect(parseVideoTime(typed).problem).toMatch(cause),
)

test('a shown time reads back', () => {
    expect([59.9, 3725, -30].map(videoTimeText)).toEqual([
        '0:59',
        '1:02:05',
        '-0:30',
    ])
    fc.assert(
        fc.property(
            fc.integer({ min: -360_000, max: 360_000 }),
            sec => parseVideoTime(videoTimeText(sec)).value === sec,
        ),
        { seed: 1 },
    )
})
