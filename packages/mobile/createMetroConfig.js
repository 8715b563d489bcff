const { getDefaultConfig } = require('expo/metro-config');

/** The Metro settings that the phone entry and the browser entry share. */
module.exports = function createMetroConfig(projectRoot) {
    const config = getDefaultConfig(projectRoot);
    // Evaluates each module on first use, so start-up skips the record, the forms and the backup code.
    config.transformer.getTransformOptions = async () => ({ transform: { experimentalImportSupport: true, inlineRequires: true } });
    return config;
};
