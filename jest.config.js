module.exports = {
    preset: '@react-native/jest-preset',
    testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
    setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/fixtures/jest-setup.ts',
    ],
    moduleNameMapper: { '\\.ttf$': '<rootDir>/__mocks__/font-file.js' },
    modulePathIgnorePatterns: ['<rootDir>/dist/'],
    transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@react-navigation|@reduxjs|immer|react-redux|react-error-boundary|uuid|standard-navigation))',
    ],
    // The store notifies the screens in a microtask.
    fakeTimers: { doNotFake: ['queueMicrotask'] },
    testTimeout: 90_000,
}
