import { Change } from '@handball/types/stored-data'

/** Carries a change that was still being written when the app closed over to its next start. */
export interface Unwritten {
    keepOnClose(pending: () => Change | undefined): void
    read(): Change | undefined
    forget(): void
}
