const shared = {
    testMatch: ['<rootDir>/{sources,test}/**/*.test.tsx'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/sources/$1' },
    setupFiles: [
        'react-native-gesture-handler/jestSetup',
        'react-native-unistyles/mocks',
        '<rootDir>/test/native/setup.js',
    ],
    transformIgnorePatterns: [
        '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify|@decimalturn|uuid|fast-bmp|iobuffer|path-to-regexp|react-error-boundary))',
        '/node_modules/@react-native/babel-preset/',
    ],
};

const SAME_ON_BOTH_PHONES = ['renderCounts', 'PageList', 'garbled', 'instruments'];

// Tests that need React Native run here, under each phone's preset. Plain TypeScript runs under Vitest.
module.exports = {
    testTimeout: 120_000,
    // Most of a first run is Babel, and several workers would each transform the same files.
    maxWorkers: 1,
    projects: [
        { ...shared, displayName: 'ios', preset: 'jest-expo/ios' },
        {
            ...shared,
            displayName: 'android',
            preset: 'jest-expo/android',
            testPathIgnorePatterns: SAME_ON_BOTH_PHONES.map((name) => `/${name}.test`),
        },
    ],
};
