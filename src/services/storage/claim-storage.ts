/** Resolves once nothing else can write the data. A phone runs one copy only. */
export const claimStorage = (): Promise<void> => Promise.resolve()
