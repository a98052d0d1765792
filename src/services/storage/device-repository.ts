import { DATABASE_NAME } from './stored-format'
import { Repository } from './repository'
import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { createRepository } from './create-repository'
import { withAnyNumberOfKeys } from './any-number-of-keys'

// Unlike the default export, a named storage writes `setMany` as one transaction.
export const createDeviceRepository = (): Repository =>
    createRepository(withAnyNumberOfKeys(createAsyncStorage(DATABASE_NAME)))
