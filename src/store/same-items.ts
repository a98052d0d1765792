import { shallowEqual } from 'react-redux'

/** For a selector that builds its list's items anew each time. */
export const sameItems = <Item>(one: Item[], other: Item[]): boolean =>
    one.length === other.length &&
    one.every((each, at) => shallowEqual(each, other[at]))
