import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const USUAL_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** Replaces Playwright's own list, so it repeats the entries that stop background traffic or affect page loads. */
const DISABLED_FEATURES = [
    'AimEnabled',
    'AvoidUnnecessaryBeforeUnloadCheckSync',
    'DestroyProfileOnBrowserClose',
    'HttpsUpgrades',
    'MediaRouter',
    'NetworkTimeServiceQuerying',
    'OptimizationHints',
    'PaintHolding',
    'PreconnectToSearch',
    // The address bar's popups cost about a second of CPU time per browser context.
    'WebUIOmniboxAimPopup',
    'WebUIOmniboxPopup',
];

/** Launches the machine's own Chromium, with its background traffic turned off. */
export function chromiumLaunchOptions(): LaunchOptions {
    const chosen = process.env.CHROMIUM_PATH;
    const executablePath = (chosen ? [chosen] : USUAL_NAMES).map((name) => which.sync(name, { nothrow: true })).find(Boolean);
    if (!executablePath) {
        throw new Error(
            chosen
                ? `CHROMIUM_PATH is "${chosen}", which is not a program. Point it at Chromium's executable.`
                : 'Chromium was not found on PATH. Install it, or set CHROMIUM_PATH to its executable.'
        );
    }
    return {
        executablePath,
        args: [
            '--disable-background-networking',
            '--disable-component-update',
            '--disable-sync',
            '--disable-quic',
            `--disable-features=${DISABLED_FEATURES.join()}`,
        ],
    };
}
