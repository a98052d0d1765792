/** Awaited between the slices of long work, so that its progress shows. */
export const letScreenDraw = (): Promise<void> =>
    new Promise(resolve => setTimeout(resolve, 0))
