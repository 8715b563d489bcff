// Captures each scene into /screens as SCENE.SIZE.SCHEME.LANGUAGE.png.
// Usage: npm run screens -- [scene...], where "live" also selects "live-menu".
// Set APP_URL to a running `npm run dev` to skip the build.
import { chromium, type Browser } from '@playwright/test';
import path from 'node:path';
import { buildExport, serveWebExport } from '../bench/exports';
import { chromiumLaunchOptions } from '../chromium';
import { COLOR_SCHEMES, LOCALES, ScenePage } from './ScenePage';
import { SCENE_GROUPS, visitScenes } from './scenes';
import type { SceneGroup } from './scenes/scene';

const OUTPUT_DIRECTORY = 'screens';
/** Covers the queries that show no spinner, such as name suggestions. */
const SETTLE_DELAY_MS = 300;
const VIEWPORTS = [
    { width: 320, height: 568 },
    { width: 844, height: 390 },
    { width: 1280, height: 800 },
    { width: 390, height: 844 },
];

const matchesFilter = (sceneName: string, filter: string): boolean => `${sceneName}-`.startsWith(`${filter}-`);

function selectGroups(filters: readonly string[]): readonly SceneGroup[] {
    if (filters.length === 0) return SCENE_GROUPS;
    const sceneNames = SCENE_GROUPS.flatMap(({ scenes }) => scenes.map(({ name }) => name));
    const unknownFilter = filters.find((filter) => !sceneNames.some((name) => matchesFilter(name, filter)));
    if (unknownFilter !== undefined) throw new Error(`Unknown scene "${unknownFilter}". Scenes: ${sceneNames.join(', ')}`);
    return SCENE_GROUPS.map((group) => ({
        ...group,
        scenes: group.scenes.filter(({ name }) => filters.some((filter) => matchesFilter(name, filter))),
    })).filter(({ scenes }) => scenes.length > 0);
}

async function captureGroup(browser: Browser, baseURL: string, group: SceneGroup, language: keyof typeof LOCALES): Promise<void> {
    const page = await browser.newPage({ baseURL, locale: LOCALES[language], viewport: VIEWPORTS.at(-1), reducedMotion: 'reduce' });
    const app = new ScenePage(page, language);
    await visitScenes(app, group, async ({ name }) => {
        await page.waitForTimeout(SETTLE_DELAY_MS);
        for (const viewport of VIEWPORTS) {
            await page.setViewportSize(viewport);
            for (const colorScheme of COLOR_SCHEMES) {
                await page.emulateMedia({ colorScheme });
                await app.waitForRender();
                const fileName = `${name}.${viewport.width}x${viewport.height}.${colorScheme}.${language}.png`;
                await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
            }
        }
        console.log(`${name} (${language})`);
    });
    await page.close();
}

async function captureGroups(groups: readonly SceneGroup[], baseURL: string): Promise<void> {
    const browser = await chromium.launch(chromiumLaunchOptions());
    try {
        for (const group of groups) {
            await Promise.all([captureGroup(browser, baseURL, group, 'en'), captureGroup(browser, baseURL, group, 'es')]);
        }
    } finally {
        await browser.close();
    }
}

async function captureScreens(): Promise<void> {
    const groups = selectGroups(process.argv.slice(2));
    if (process.env.APP_URL) return captureGroups(groups, process.env.APP_URL);
    const server = await serveWebExport(buildExport('dev', 'web'));
    await captureGroups(groups, server.url).finally(server.close);
}

captureScreens().catch((error: Error) => {
    console.error(error.message, error.cause ?? '');
    process.exitCode = 1;
});
