const { name, slug, version } = require('../packages/mobile/app.json').expo;

module.exports = {
    name,
    slug,
    version,
    platforms: ['web'],
    userInterfaceStyle: 'automatic',
    web: {
        bundler: 'metro',
        output: 'single',
        // Absolute, because the export resolves this path against the working directory.
        favicon: require.resolve('../packages/mobile/assets/images/favicon.png'),
        themeColor: '#0A1628',
    },
};
