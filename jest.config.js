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

// Tests that need React Native run once under each phone's preset. Plain TypeScript runs under Vitest.
module.exports = {
    testTimeout: 120_000,
    projects: ['ios', 'android'].map((platform) => ({
        ...shared,
        displayName: platform,
        preset: `jest-expo/${platform}`,
    })),
};
