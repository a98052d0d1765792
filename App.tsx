import { HandballApp } from '@handball/navigation/HandballApp'
import { ReactElement } from 'react'
import { createDeviceRepository } from '@handball/services/storage/device-repository'
import { createHandballStore } from '@handball/store/create-store'

const store = createHandballStore(createDeviceRepository())

export default function App(): ReactElement {
    return <HandballApp store={store} />
}
