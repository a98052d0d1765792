import { fakeScreen } from '@sayem314/react-native-keep-awake'
import { keepScreenAwake } from '@handball/services/device/keep-awake'

it('keeps the screen on until its last holder lets go', () => {
    const releaseFirst = keepScreenAwake()
    const releaseSecond = keepScreenAwake()
    releaseFirst()
    releaseFirst()
    expect(fakeScreen.staysOn).toBe(true)
    releaseSecond()
    expect(fakeScreen.staysOn).toBe(false)
})
