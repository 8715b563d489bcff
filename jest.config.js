const transform = { '\\.[jt]sx?$': ['babel-jest', { configFile: require.resolve('./packages/mobile/babel.config.js') }] };

const phone = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: 'packages/mobile',
    testMatch: ['**/*.test.ts?(x)'],
    testPathIgnorePatterns: ['/node_modules/', '/test/db/', '/test/layout/', '/test/state/'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transformIgnorePatterns: ['/node_modules/(?!(@?react-native|@?expo|standard-navigation|@shopify/flash-list|uuid))'],
});

module.exports = {
    testTimeout: 90_000,
    projects: [
        {
            displayName: 'node',
            testMatch: [
                '<rootDir>/packages/rules/**/*.test.ts',
                '<rootDir>/packages/mobile/test/db/**/*.test.ts',
                '<rootDir>/packages/mobile/test/layout/**/*.test.ts',
                '<rootDir>/packages/mobile/test/state/**/*.test.ts',
                '<rootDir>/scripts/**/*.test.ts',
            ],
            transform,
            transformIgnorePatterns: ['/node_modules/(?!uuid)'],
        },
        phone('ios'),
        phone('android'),
    ],
};
