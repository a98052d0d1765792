// One switch for the whole app, as on the phones: calls are not counted.
export const fakeScreen = { staysOn: false }

export function activateKeepAwake() {
    fakeScreen.staysOn = true
}

export function deactivateKeepAwake() {
    fakeScreen.staysOn = false
}
