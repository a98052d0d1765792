import { readFileSync } from 'node:fs'
import {
    MOST_ROSTER_CHARACTERS,
    parseRoster,
} from '@handball/forms/teams/parse-roster'

const sample = (name: string) =>
    readFileSync(`${__dirname}/../../../fixtures/rosters/${name}`, 'utf8')

function read(text: string) {
    const { value, problem } = parseRoster(text)
    return (
        problem ?? [
            ...value.entries.map(({ number, name, position }) =>
                [String(number), name, position].filter(Boolean).join('|'),
            ),
            ...value.unused.map(line => `unused: ${line}`),
        ]
    )
}

const SAMPLES = {
    'spreadsheet.txt': [
        '1|Åkerlund, Tove Lis|GK',
        '4|Frey, Johanna Chr.|LB',
        '7|Kovačič, Ema|LW',
        '23|van der Meer, Sanne|PV',
    ],
    'message.txt': [
        '1|Tove Åkerlund|GK',
        '4|Johanna Frey|LB',
        '7|Ema Kovačič',
        '23|Sanne van der Meer',
        '31|Ida O’Neill|GK',
        'unused: Squad for Saturday 🤾',
    ],
    'league.csv': ['1|Åkerlund, Tove', '4|Frey, Johanna', '7|Kovačič, Ema'],
    'match-sheet.txt': [
        '2|Johanna Frey',
        '12|Tove Åkerlund',
        '13|N.N. N.N.',
        '14|N.N. N.N.',
        'unused: Heim: HC Eichtal 4',
        'unused: A Berta Lindqvist',
        'unused: B',
    ],
    'clash.txt':
        'Яна Рачкова and Рада Колчева both have 5. “100” is not a shirt number from 0 to 99.',
}

describe.each(Object.entries(SAMPLES))('%s', (name, result) => {
    test.each<[string, (text: string) => string]>([
        ['as it is', text => text],
        ['saved by Windows', text => `\ufeff${text.replace(/\r?\n/g, '\r\n')}`],
        [
            'with empty lines and spaces',
            text => `\n${text.replace(/\r?\n/g, ' \n\n')}`,
        ],
        [
            'with accents apart and hard spaces',
            text => text.normalize('NFD').replace(/ /g, '\u00a0'),
        ],
    ])('%s', (_, saved) => {
        expect(read(saved(sample(name)))).toEqual(result)
    })
})

test.each([',', '\t', '|'])('a league’s file reads the same with %j', mark => {
    expect(read(sample('league.csv').replace(/;/g, mark))).toEqual(
        SAMPLES['league.csv'],
    )
})

test.each([
    ['', []],
    [
        'Tor: 1, 22\nFeld: 4 7\n9 Jo RL/RM',
        ['1|GK', '22|GK', '4', '7', '9|Jo|LB'],
    ],
    ['4 Jo Frey - left back, comes late', ['4|Jo Frey|LB']],
    [
        '1. #12 Anna Berg\n2) Lea Kurz #7\n3. Mia (#23)',
        ['12|Anna Berg', '7|Lea Kurz', '23|Mia'],
    ],
    [
        'Spieltag 5\nGoalkeepers:\n31 Ida\nWings:\n5 Bo\nBus leaves at 12',
        [
            '31|Ida|GK',
            '5|Bo',
            'unused: Spieltag 5',
            'unused: Wings:',
            'unused: Bus leaves at 12',
        ],
    ],
    ['Keepers:\n1 Tove\n\n4 Jo', ['1|Tove', '4|Jo', 'unused: Keepers:']],
    ['Tor:\n1 Tove\nFeld: 4 7', ['1|Tove', '4', '7', 'unused: Tor:']],
    ['goals;shirt\n5;4', ['4']],
    ['1, 4, 7 and 9', ['1', '4', '7', '9']],
    ['Tove 1, Jo 4', ['1|Tove', '4|Jo']],
    ['1 4 7 12, 23', ['1', '4', '7', '12', '23']],
    [' #7;#9.\t08\n0 99, ', ['7', '9', '8', '0', '99']],
    ['１２，３', ['12', '3']],
    ['1 Tove, 4 Johanna, 7, 22 GK', ['1|Tove', '4|Johanna', '7', '22|GK']],
    [
        '- Nr. 7 Ema (C)\n• Bo (9)\n4-Jo\nTW: 31 Ida',
        ['7|Ema', '9|Bo', '4|Jo', '31|Ida|GK'],
    ],
    [
        '7 Kim La\n8 LA ROSA Maria\n9 Tor Berg\n5 Anna K.M.',
        ['7|Kim La', '8|LA ROSA Maria', '9|Tor Berg', '5|Anna K.M.'],
    ],
    [
        '7 Frey, Johanna RL 2004\n9 Bo Lind 12.03.2004',
        ['7|Frey, Johanna|LB', '9|Bo Lind'],
    ],
    ['Ema\tKovačič\t7\tLA\t3', ['7|Ema Kovačič|LW']],
    ['7;Ema Kovačič;HC Eichtal;2', ['7|Ema Kovačič']],
    ['Nr;Nachname;Vorname;Trikot\n1;Frey;Jo;44', ['44|Jo Frey']],
    ['\u200f7 ليلى حداد\n9 林', ['7|ليلى حداد', '9|林']],
    [
        '9 Jan 2027\nSeason 2027\nMeet 14:30\nHome: HC Eichtal 4\n7 Ema',
        [
            '7|Ema',
            'unused: 9 Jan 2027',
            'unused: Season 2027',
            'unused: Meet 14:30',
            'unused: Home: HC Eichtal 4',
        ],
    ],
])('reads %j', (text, result) => {
    expect(read(text)).toEqual(result)
})

test.each([
    ['1 5 11 5', 'Number 5 is there twice'],
    ...['100', '-1', '4-7', 'x', '1e1'].map(word => [
        `3 ${word} 5`,
        `“${word}”`,
    ]),
    ['x\n'.repeat(201), '200 lines'],
    ['1 4 7a', '“7a”'],
    ['1, 4, 7a', '“7a”'],
    ['1, 4, x', '“1 4 x”'],
    ['-1 Ema', '“-1”'],
    ['Ema 100', '“100”'],
    ['No;Name\n7a;Ema', '“7a”'],
    ['Ema\nBo', '“Ema” has no shirt number'],
    ['1 Tove 4 Johanna', 'Give each player a line'],
    ['1. Anna Berg (12)', 'number 1 or 12'],
    ['Anna Berg\t22\t7', 'number 22 or 7'],
    ['1\t7\tEma', 'number 1 or 7'],
    ['1;Tove\n4;"Jo\n7;Ema', 'Line 2'],
    ['7'.repeat(MOST_ROSTER_CHARACTERS + 1), 'characters'],
])('refuses list %#, and says why', (text, cause) => {
    expect(read(text)).toEqual(expect.stringContaining(cause))
})
