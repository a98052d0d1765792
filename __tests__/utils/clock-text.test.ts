import {
    clockText,
    countdownText,
    parseClockText,
} from '@handball/utils/clock-text'

test('a match clock has no hours', () => {
    expect([0, 330, 3600, 7200].map(clockText)).toEqual([
        '00:00',
        '05:30',
        '60:00',
        '120:00',
    ])
    expect(countdownText(120)).toBe('2:00')
})

test.each([
    '12:05',
    ' 12.05 ',
    '12,05',
    '1205',
    '12 05',
    "12'05",
    '00:12:05',
    '１２：０５',
])('reads %j', typed => {
    expect(parseClockText(typed)).toEqual({ value: 725 })
})

test('reads zero, an hour of the CSV, and every time that the clock shows', () => {
    const seconds = Array.from({ length: 7201 }, (_, sec) => sec)
    expect(seconds.map(sec => parseClockText(clockText(sec)).value)).toEqual(
        seconds,
    )
    expect(['0', '01:00:00'].map(typed => parseClockText(typed).value)).toEqual(
        [0, 3600],
    )
})

test.each(['', '12', '12:5', '-1:00', 'soon'])(
    'refuses %j and shows how to type a time',
    typed => {
        expect(parseClockText(typed)).toEqual({
            problem: expect.stringContaining('12:05'),
        })
    },
)

test('refuses a sixtieth second', () => {
    expect(parseClockText('12:60').problem).toMatch('no second 60')
})
