/** Whether the browser has refused to keep the app's data when its disk fills. */
export const mayEvictData = async (): Promise<boolean> =>
    !(await navigator.storage?.persisted())
