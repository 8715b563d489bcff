const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

// The template asks for the first, and the player inside expo-audio for the second.
const NETWORK_PERMISSIONS = ['android.permission.INTERNET', 'android.permission.ACCESS_NETWORK_STATE'];

const RELEASE_MANIFEST = {
    manifest: {
        $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android', 'xmlns:tools': 'http://schemas.android.com/tools' },
        'uses-permission': NETWORK_PERMISSIONS.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
    },
};

/**
 * Takes network access from Android release builds. `blockedPermissions` would take it from debug builds too,
 * and those need it to reach Metro.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
    withDangerousMod(config, [
        'android',
        async (modConfig) => {
            const file = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml');
            await AndroidConfig.Manifest.writeAndroidManifestAsync(file, RELEASE_MANIFEST);
            return modConfig;
        },
    ]);
