type Counts<Shape> = { [Key in keyof Shape]: number | Counts<Shape[Key]> }

/** Adds two tallies of one shape, count by count. Rates are worked out afterwards. */
export const sumCounts = <Shape extends Counts<Shape>>(
    one: Shape,
    other: Shape,
): Shape =>
    Object.fromEntries(
        (Object.keys(one) as (keyof Shape)[]).map(key => {
            const [first, second] = [one[key], other[key]]
            return [
                key,
                typeof first === 'number'
                    ? first + Number(second)
                    : sumCounts<object>(first as object, second as object),
            ]
        }),
    ) as Shape
