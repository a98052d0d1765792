export interface Rect {
    left: number
    top: number
    width: number
    height: number
}

export interface Coordinates {
    x: number
    y: number
}

/** A length: its least size, and its weight in sharing what is left over. */
export type Share = readonly [least: number, weight: number]

export const EVEN: Share = [0, 1]

function spans<Name extends string>(
    total: number,
    shares: Record<Name, Share>,
    place: (offset: number, size: number) => Rect,
): Record<Name, Rect> {
    const parts = Object.entries<Share>(shares)
    const least = parts.reduce((sum, [, share]) => sum + share[0], 0)
    const weights = parts.reduce((sum, [, share]) => sum + share[1], 0)
    const spare = total - least
    let exactEnd = 0
    const placed = parts.map(([name, [size, weight]]) => {
        const start = Math.round(exactEnd)
        // Where even the least sizes do not fit, all shrink alike.
        exactEnd +=
            spare < 0
                ? (size * total) / least
                : size + (spare * weight) / weights
        return [name, place(start, Math.round(exactEnd) - start)]
    })
    return Object.fromEntries(placed)
}

/** Cuts a rectangle into named parts, from the top down. */
export const cutRows = <Name extends string>(
    rect: Rect,
    shares: Record<Name, Share>,
): Record<Name, Rect> =>
    spans(rect.height, shares, (offset, height) => ({
        ...rect,
        top: rect.top + offset,
        height,
    }))

/** Cuts a rectangle into named parts, from left to right. */
export const cutColumns = <Name extends string>(
    rect: Rect,
    shares: Record<Name, Share>,
): Record<Name, Rect> =>
    spans(rect.width, shares, (offset, width) => ({
        ...rect,
        left: rect.left + offset,
        width,
    }))

export const holds = (rect: Rect, { x, y }: Coordinates): boolean =>
    x >= rect.left &&
    x < rect.left + rect.width &&
    y >= rect.top &&
    y < rect.top + rect.height

/** `rect` as seen from the corner of `parent`. */
export const within = (parent: Rect, rect: Rect): Rect => ({
    ...rect,
    left: rect.left - parent.left,
    top: rect.top - parent.top,
})

/** The smallest rectangle that holds both. */
export function around(one: Rect, other: Rect): Rect {
    const left = Math.min(one.left, other.left)
    const top = Math.min(one.top, other.top)
    const right = Math.max(one.left + one.width, other.left + other.width)
    const bottom = Math.max(one.top + one.height, other.top + other.height)
    return { left, top, width: right - left, height: bottom - top }
}

export const squareAround = ({ x, y }: Coordinates, reach: number): Rect => ({
    left: x - reach,
    top: y - reach,
    width: 2 * reach,
    height: 2 * reach,
})
