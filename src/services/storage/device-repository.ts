import { Repository } from './repository'
import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { createRepository } from './create-repository'

// Unlike the default export, a named storage writes `setMany` as one
// transaction, and uses IndexedDB in the browser.
export const createDeviceRepository = (): Repository =>
    createRepository(createAsyncStorage('handball-stats'))
