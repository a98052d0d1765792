import fc from 'fast-check'
import { tableLayout } from '@handball/layout/reports/table-layout'

it('shows every column, or cuts through one so that the table is seen to go on', () =>
    fc.assert(
        fc.property(
            fc.integer({ min: 288, max: 1334 }),
            fc.integer({ min: 1, max: 12 }),
            fc.constantFrom(1, 1.3, 1.6),
            (width, columns, scale) => {
                const { nameWidth, columnWidth, beyond } = tableLayout(
                    width,
                    columns,
                    scale,
                )
                expect((width - nameWidth) / columnWidth).toBeCloseTo(
                    beyond > 0 ? columns - beyond + 0.55 : columns,
                )
                expect(beyond).toBeLessThan(columns)
                expect(nameWidth).toBeGreaterThan(99)
                expect(columnWidth).toBeGreaterThan(44 * scale)
            },
        ),
        { seed: 3 },
    ))
