/**
 * Android cannot read a stored value of more than about 2 MB. The counts keep
 * the index and each match well below that.
 */
export const LIMITS = {
    matches: 2000,
    actionsPerMatch: 3000,
    undoEntries: 200,
    shirtNumber: 99,
    nameLength: 40,
    shortNameLength: 5,
    competitionLength: 60,
    halfMinutes: 60,
    extraTimes: 2,
    /** Three, two extra times and a shoot-out. */
    periods: 8,
} as const
