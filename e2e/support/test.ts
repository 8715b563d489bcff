import { test as base, expect } from '@playwright/test';
import { THROW_IN_AT } from '../../packages/rules/test/matchDriver';
import { App, BOUNCE_SECONDS } from './App';

/** Every test fails on a console error, or on a request for anything but the app's own files. */
export const test = base.extend<{ app: App }>({
    app: async ({ page, baseURL }, provide) => {
        const app = new App(page);
        const faults: string[] = [];
        page.on('pageerror', (error) => faults.push(String(error)));
        page.on('console', (message) => message.type() === 'error' && faults.push(`${message.text()} (${message.location().url})`));
        page.on('request', (request) => {
            const url = request.url();
            if (!url.startsWith(baseURL!) && !/^(data|blob):/.test(url)) faults.push(`Requested ${url}`);
        });

        await page.exposeFunction('noteSound', (name: string) => app.sounds.push(name));
        await page.addInitScript(() => {
            const { play } = HTMLMediaElement.prototype;
            HTMLMediaElement.prototype.play = function () {
                window.noteSound(/beep|first_bell|final_bell/.exec(this.src)?.[0]);
                return play.call(this);
            };
        });
        await page.clock.install({ time: THROW_IN_AT - 60_000 });
        await page.clock.pauseAt(THROW_IN_AT);

        await page.addLocatorHandler(page.getByTestId('bounce-blocker'), () => app.run(BOUNCE_SECONDS));

        await provide(app);
        expect(faults).toEqual([]);
    },
});

export { expect };
