import NetInfo from '@react-native-community/netinfo'

// By default the library tests the connection with a request to Google.
NetInfo.configure({ reachabilityShouldRun: () => false })

export const isOffline = async (): Promise<boolean> =>
    (await NetInfo.fetch()).isConnected === false
