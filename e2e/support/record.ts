import { expect } from '@playwright/test';
import { PNG } from 'pngjs';
import { extractText } from 'unpdf';
import type { App } from './App';

/** The picture that the share sheet is about to show. A browser lays out and captures on timers, so time must pass. */
export async function sharedPicture(app: App) {
    const image = app.page.getByAltText('record', { exact: true });
    const appeared = async () => {
        await app.run(0.1);
        return image.count();
    };
    await expect.poll(appeared, { intervals: [50], timeout: 30_000 }).toBe(1);
    const [, base64] = (await image.getAttribute('src'))!.split(',');
    return PNG.sync.read(Buffer.from(base64!, 'base64'));
}

/** Taps Share image, and returns the text of the view that is staged for the capture. */
export async function getStagedPictureText(app: App) {
    const observation = await app.page.evaluateHandle(() => ({
        text: new Promise<string>((resolve) => {
            new MutationObserver((_, observer) => {
                const picture = document.querySelector<HTMLElement>('[data-testid="picture-page"]');
                if (!picture) return;
                observer.disconnect();
                resolve(picture.innerText);
            }).observe(document.body, { subtree: true, childList: true });
        }),
    }));
    await app.tap('Share image');
    return (await observation.evaluate(({ text }) => text)).replace(/\s+/g, ' ');
}

/** Every colour in a band of a picture's rows, such as "#0A1628". */
export function coloursIn({ data, width }: PNG, fromRow: number, toRow: number) {
    const pixels = data
        .subarray(fromRow * width * 4, toRow * width * 4)
        .toString('hex')
        .toUpperCase()
        .match(/.{8}/g)!;
    return [...new Set<string>(pixels)].map((pixel) => `#${pixel.slice(0, 6)}`);
}

/** Prints the page in the share sheet to a real PDF, and reads each of its pages back. */
export async function sharedPdf(app: App) {
    const html = (await app.page.getByTitle('record', { exact: true }).getAttribute('srcdoc'))!;
    const printer = await app.page.context().newPage();
    await printer.setContent(html);
    const file = await printer.pdf({ preferCSSPageSize: true });
    await printer.close();
    const { text } = await extractText(new Uint8Array(file));
    const pages = text.map((page) => page.replace(/\s+/g, ' '));
    return { file, pages, text: pages.join(' ') };
}
