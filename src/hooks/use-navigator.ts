import { Navigator } from '@handball/types/routes'
import { useNavigation } from '@react-navigation/native'

export const useNavigator = (): Navigator => useNavigation<Navigator>()
