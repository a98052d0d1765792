/** The list without the value if it has it, and else with it. */
export const toggled = <Value>(list: Value[], value: Value): Value[] =>
    list.includes(value) ? list.filter(one => one !== value) : [...list, value]
