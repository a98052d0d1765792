import { fakeMotor } from 'react-native-haptic-feedback'
import { vibrate } from '@handball/services/device/haptics'

it.each([
    ['tick', 'impactLight'],
    ['success', 'notificationSuccess'],
    ['warning', 'notificationWarning'],
])("plays %s as %s, within the phone's settings", (type, feedback) => {
    vibrate(type)
    expect(fakeMotor.trigger).toHaveBeenLastCalledWith(
        feedback,
        expect.objectContaining({ ignoreAndroidSystemSettings: false }),
    )
})

it('does not throw when the motor fails', () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {})
    fakeMotor.trigger.mockImplementationOnce(() => {
        throw new Error('No vibrator')
    })
    expect(() => vibrate('tick')).not.toThrow()
})
