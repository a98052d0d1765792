export const LIMITS = {
    /** Of one value. Android reads it through a window of 2 MiB. */
    storedBytes: 2_000_000,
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
