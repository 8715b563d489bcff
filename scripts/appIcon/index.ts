import path from 'node:path';
import { chromium } from '@playwright/test';
import { chromiumLaunchOptions } from '../chromium';
import { MARK, ROUNDED_GROUND, SILHOUETTE, SQUARE_GROUND, svg } from './artwork';

const IMAGES_FOLDER = path.join(__dirname, '../../packages/mobile/assets/images');

/** Android's launchers may cut away all but a central circle, 66 parts in 108 across. */
const ADAPTIVE_SPAN = 1480;

const IMAGES = [
    { name: 'icon.png', pixels: 1024, picture: svg(SQUARE_GROUND + MARK, 1024) },
    { name: 'adaptive-icon.png', pixels: 432, picture: svg(MARK, ADAPTIVE_SPAN) },
    { name: 'adaptive-icon-monochrome.png', pixels: 432, picture: svg(SILHOUETTE, ADAPTIVE_SPAN) },
    { name: 'splash.png', pixels: 720, picture: svg(MARK, 880) },
    { name: 'favicon.png', pixels: 48, picture: svg(ROUNDED_GROUND + MARK, 880) },
];

async function drawImages(): Promise<void> {
    const browser = await chromium.launch(chromiumLaunchOptions());
    try {
        for (const { name, pixels, picture } of IMAGES) {
            const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
            await page.setContent(`<body style="margin: 0">${picture}</body>`);
            const png = await page.screenshot({ path: path.join(IMAGES_FOLDER, name), omitBackground: true });
            console.log(`${name}: ${png.length} bytes`);
        }
    } finally {
        await browser.close();
    }
}

void drawImages();
