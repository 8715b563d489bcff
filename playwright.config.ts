import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './scripts/chromium';

// APP_URL points the tests at a running `npm run dev` instead of the export.
const APP_URL = process.env.APP_URL;
const EXPORT_URL = 'http://127.0.0.1:4173';

export default defineConfig({
    testDir: 'e2e',
    fullyParallel: true,
    workers: 2,
    timeout: 90_000,
    expect: { timeout: 10_000 },
    reporter: 'list',
    use: {
        baseURL: APP_URL ?? EXPORT_URL,
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        timezoneId: 'America/Argentina/Buenos_Aires',
        actionTimeout: 15_000,
        launchOptions: chromiumLaunchOptions(),
    },
    webServer: APP_URL ? undefined : { command: 'sirv dev/dist --single --quiet --host 127.0.0.1 --port 4173', url: EXPORT_URL },
});
