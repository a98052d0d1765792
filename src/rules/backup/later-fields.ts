import { ChangeTimes } from '@handball/types/fields'
import { compareText } from '@handball/utils/text'
import { Parts, Stamped, differences } from './change-times'

function laterTimes(one: ChangeTimes, other: ChangeTimes): ChangeTimes {
    const later = Object.entries(other ?? {}).filter(
        ([part, time]) => compareText(time, one?.[part]) > 0,
    )
    return later.length > 0 ? { ...one, ...Object.fromEntries(later) } : one
}

/**
 * Takes each field from the version that changed it later. Where neither says
 * when, `preferred` decides, unless it leaves the field out.
 */
export function laterFields<Value extends Stamped>(
    preferred: Value,
    other: Value,
    parts?: Parts<Value>,
): Value {
    const merged = {
        ...preferred,
        changeTimes: laterTimes(preferred.changeTimes, other.changeTimes),
    }
    for (const { field, part } of differences(preferred, other, parts)) {
        const time = preferred.changeTimes?.[part]
        const isGap = !time && part === field && preferred[field] === undefined
        if (isGap || compareText(other.changeTimes?.[part], time) > 0) {
            Object.assign(merged, { [field]: other[field] })
        }
    }
    return merged
}

/** Both lists as one, `preferred` first. Two entries with one key become what `join` makes of them. */
export function joinedLists<Entry>(
    preferred: Entry[],
    other: Entry[],
    keyOf: (entry: Entry) => string,
    join: (one: Entry, twin: Entry) => Entry,
): Entry[] {
    const unmatched = new Map(other.map(entry => [keyOf(entry), entry]))
    const joined = preferred.map(entry => {
        const twin = unmatched.get(keyOf(entry))
        unmatched.delete(keyOf(entry))
        return twin ? join(entry, twin) : entry
    })
    return [...joined, ...unmatched.values()]
}
