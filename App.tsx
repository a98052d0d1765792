import { ReactElement } from 'react'
import { Text } from 'react-native'

export default function App(): ReactElement {
    return <Text>Handball Stats</Text>
}
