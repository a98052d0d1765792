import { fittedSize } from '@handball/layout/tagging/fitted-size'

const halfAnEmEach = word => word.length / 2
const sizeOf = (text, box) =>
    fittedSize(
        text,
        20,
        { width: 100, height: 100, lines: 1, ...box },
        halfAnEmEach,
    )

test.each([
    ['a text that fits keeps its size', 'Goal', {}, 20],
    ['a long one shrinks to its width', 'Interception NOR #44', {}, 10],
    [
        'it takes a second line if it may',
        'Suspension NOR #44',
        { lines: 2 },
        20,
    ],
    ['but not for one stray word', 'Turnover #44', { lines: 2 }, 16.5],
    ['a word is never broken', 'Interception', { lines: 2, width: 60 }, 10],
    ['all lines fit the height', 'Goal\nWho?', { lines: 2, height: 24 }, 10],
    ['it stays large enough to read', 'Interception', { width: 10 }, 8],
])('%s', (_, text, box, size) => expect(sizeOf(text, box)).toBe(size))
