import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';

const ROOT = path.join(__dirname, '../..');
const project = mkdtempSync(path.join(tmpdir(), 'campana-prebuild-'));
let ios;

const expo = (...args) =>
    execFileSync(process.execPath, [`--env-file=${ROOT}/expo.env`, `${ROOT}/node_modules/expo/bin/cli`, ...args], {
        cwd: project,
        encoding: 'utf8',
        stdio: 'pipe',
    });
const read = (file) => readFileSync(path.join(project, file), 'utf8');
const manifestOf = (sourceSet) =>
    AndroidConfig.Manifest.readAndroidManifestAsync(path.join(project, 'android/app/src', sourceSet, 'AndroidManifest.xml'));

/** Gradle lays a build type's manifest over the main one, and a removal also beats what any library asks for. */
async function permissionsOf(buildType) {
    const manifests = await Promise.all(['main', buildType].map(manifestOf));
    const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
    const nameOf = ({ $ }) => $['android:name'].replace('android.permission.', '');
    const removed = entries.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
    return { removed, asked: entries.map(nameOf).filter((name) => !removed.includes(name)) };
}

beforeAll(() => {
    for (const name of ['app.json', 'package.json', 'assets/images', 'locales', 'plugins']) {
        cpSync(path.join(ROOT, 'packages/mobile', name), path.join(project, name), { recursive: true });
    }
    symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'), 'junction');
    expo('prebuild', '--no-install');
    ({ ios } = JSON.parse(expo('config', '--type', 'introspect', '--json')));
});

afterAll(() => rmSync(project, { recursive: true }));

describe('the generated Android project', () => {
    it('leaves a release no network, microphone or storage permission', async () => {
        const { asked, removed } = await permissionsOf('release');
        expect(asked).toEqual(['MODIFY_AUDIO_SETTINGS']);
        expect(removed).toEqual(expect.arrayContaining(['INTERNET', 'ACCESS_NETWORK_STATE', 'RECORD_AUDIO']));
    });

    it('lets a debug build reach Metro', async () => {
        expect((await permissionsOf('debug')).asked).toContain('INTERNET');
    });

    it('has no cloud backup, background service or updates', async () => {
        const manifest = await manifestOf('main');
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
        expect(application.$['android:allowBackup']).toBe('false');
        expect(application.service).toBeUndefined();
        expect(AndroidConfig.Manifest.getMainApplicationMetaDataValue(manifest, 'expo.modules.updates.ENABLED')).toBe('false');
    });

    it('declares English and Spanish', () => {
        expect(read('android/app/src/main/res/xml/locales_config.xml').match(/(?<=android:name=")\w+/g)).toEqual(['en', 'es']);
    });

    it("has Campana's identifier", () => {
        expect(read('android/app/build.gradle')).toContain("applicationId 'app.campana.polo'");
    });

    it('has a navy splash screen', () => {
        expect(read('android/app/src/main/res/values/colors.xml')).toContain('"splashscreen_background">#0A1628<');
    });

    it('delivers the back gesture to BackHandler', async () => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await manifestOf('main'));
        expect(application.$['android:enableOnBackInvokedCallback']).toBe('false');
    });

    it('does not pan the window for the keyboard', async () => {
        const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await manifestOf('main'));
        expect(activity.$['android:windowSoftInputMode']).toBe('adjustResize');
    });

    it('has a themed icon', () => {
        expect(read('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
    });
});

describe('the generated iOS project', () => {
    it('asks only to add to the photo library', () => {
        const requests = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
        expect(requests).toEqual(['NSPhotoLibraryAddUsageDescription']);
    });

    it('has no background mode, and no entitlement such as iCloud or push', () => {
        expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
        expect(ios.entitlements ?? {}).toEqual({});
    });

    it('declares English and Spanish, and words its request in each', () => {
        const strings = (language) => read(`ios/Campana/Supporting/${language}.lproj/InfoPlist.strings`);
        expect(ios.infoPlist.CFBundleLocalizations).toEqual(['en', 'es']);
        expect(strings('en')).toContain(ios.infoPlist.NSPhotoLibraryAddUsageDescription);
        expect(strings('es')).toMatch(/NSPhotoLibraryAddUsageDescription.*planilla/);
    });

    it("has Campana's name and identifier", () => {
        expect(ios.infoPlist.CFBundleDisplayName).toBe('Campana');
        expect(read('ios/Campana.xcodeproj/project.pbxproj')).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?app\.campana\.polo/);
    });

    it('turns on its side', () => {
        expect(ios.infoPlist.UISupportedInterfaceOrientations).toContain('UIInterfaceOrientationLandscapeLeft');
    });
});
