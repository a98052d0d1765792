import 'react-native-get-random-values'

import App from './App'
import { name } from './app.json'
import { AppRegistry, LogBox } from 'react-native'

// The notifier's own card, which ours replaces before it is drawn.
LogBox.ignoreLogs(['SafeAreaView has been deprecated'])

AppRegistry.registerComponent(name, () => App)
