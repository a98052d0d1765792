// Tests switch the connection through `fakeNetwork`.
export const fakeNetwork = { isConnected: true, configuration: {} }

export default {
    configure: configuration => (fakeNetwork.configuration = configuration),
    fetch: async () => ({ isConnected: fakeNetwork.isConnected }),
}
