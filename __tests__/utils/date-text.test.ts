import { dateText, isFarFrom, parseDateText } from '@handball/utils/date-text'

test.each([
    '24 Mar 2027',
    ' 24  MARCH 2027 ',
    'march 24, 2027',
    '24th March 2027',
    '24. Mar. 2027',
    '2027-03-24',
    '2027/3/24',
    '20270324',
    '24.03.2027',
    '24.3.27',
    '24/3/2027',
    '03/24/2027',
])('reads %j', typed => {
    expect(parseDateText(typed)).toEqual({ value: '2027-03-24' })
})

test.each([
    ['3.4.2027', '2027-04-03'],
    ['4/4/2027', '2027-04-04'],
    ['29 Feb 2028', '2028-02-29'],
    ['5 Sept 2027', '2027-09-05'],
    ['1st August 2027', '2027-08-01'],
    [dateText('2027-01-06'), '2027-01-06'],
])('%s has one reading', (typed, value) => {
    expect(parseDateText(typed)).toEqual({ value })
})

test('a date with two readings names both', () => {
    expect(parseDateText('3/4/2027').problem).toMatch(
        '3 Apr 2027 or 4 Mar 2027',
    )
})

test.each(['', 'soon', '29 Feb 2027', '31.04.2027', '24 Mar'])(
    '%j is not a date',
    typed => {
        expect(parseDateText(typed).problem).toMatch('not a date')
    },
)

test.each([
    ['2026-08-20', false],
    ['2027-05-30', false],
    ['2026-01-12', true],
    ['2072-01-06', true],
])('whether %s is far from January 2027: %s', (date, isFar) => {
    expect(isFarFrom(date, Date.parse('2027-01-07'))).toBe(isFar)
})
