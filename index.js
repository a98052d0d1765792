import 'react-native-get-random-values'

import App from './App'
import { AppRegistry } from 'react-native'
import { name } from './app.json'

AppRegistry.registerComponent(name, () => App)
