const transform = { '\\.[jt]sx?$': ['babel-jest', { configFile: require.resolve('./packages/mobile/babel.config.js') }] };

const phone = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: 'packages/mobile',
    testMatch: ['<rootDir>/test/{screens,services}/**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transformIgnorePatterns: ['/node_modules/(?!(@?react-native|@?expo|standard-navigation|@shopify/flash-list|uuid))'],
});

module.exports = {
    // The first screen test of each preset also transforms React Native's sources.
    testTimeout: 150_000,
    // The default leaves one of two cores idle.
    maxWorkers: 2,
    projects: [
        {
            displayName: 'node',
            testMatch: [
                '<rootDir>/packages/rules/**/*.test.ts',
                '<rootDir>/packages/mobile/test/!(screens|services)/**/*.test.ts',
                '<rootDir>/scripts/**/*.test.ts',
            ],
            transform,
            transformIgnorePatterns: ['/node_modules/(?!uuid)'],
        },
        phone('ios'),
        phone('android'),
    ],
};
