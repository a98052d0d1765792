// The library's own JavaScript runs on top of this stand-in for its native half.
export const fakeMotor = { trigger: jest.fn() }

jest.doMock(
    '../node_modules/react-native-haptic-feedback/src/codegenSpec/NativeHapticFeedback',
    () => ({ __esModule: true, default: fakeMotor }),
)

export const { trigger } = jest.requireActual(
    '../node_modules/react-native-haptic-feedback/src/hapticFeedback',
).default
