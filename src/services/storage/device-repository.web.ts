import { DATABASE_NAME } from './stored-format'
import { Repository } from './repository'
import { createBrowserStorage } from './browser-storage.web'
import { createRepository } from './create-repository'

export const createDeviceRepository = (): Repository =>
    createRepository(createBrowserStorage(DATABASE_NAME))
