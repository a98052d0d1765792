/** Whether the system may delete the app's data to make room. A phone never does. */
export const mayEvictData = async (): Promise<boolean> => false
