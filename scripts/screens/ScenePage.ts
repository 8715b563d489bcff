import type { Match } from '@campana/rules';
import type { Locator, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { en } from '../../packages/mobile/src/i18n/en';
import { es } from '../../packages/mobile/src/i18n/es';

export const LOCALES = { en: 'en-GB', es: 'es-AR' } as const;
export const COLOR_SCHEMES = ['light', 'dark'] as const;

/** Drives the app in either language, within one page load. */
export class ScenePage {
    readonly page: Page;
    readonly text: typeof en;

    constructor(page: Page, language: keyof typeof LOCALES) {
        this.page = page;
        this.text = { en, es }[language];
    }

    async load(matches: Match[]): Promise<void> {
        await this.page.addInitScript(`window.matchesToSeed = ${JSON.stringify(matches)};`);
        await this.page.goto('/');
        await this.page.getByRole('heading').first().waitFor({ timeout: 60_000 });
        await this.page.evaluate(() => delete window.matchesToSeed);
    }

    /** Restarts the app at `path` without a page load: the router remounts its root for a URL that it has not seen. */
    async navigate(path: string): Promise<void> {
        const url = new URL(path, this.page.url());
        url.searchParams.set('visit', randomUUID());
        const previousHeading = await this.page.getByRole('heading').first().elementHandle();
        await this.page.evaluate((href) => {
            history.replaceState(null, '', href);
            dispatchEvent(new PopStateEvent('popstate'));
        }, url.href);
        await this.page.waitForFunction(
            (heading) => !heading?.isConnected && document.querySelector('[role=heading]'),
            previousHeading
        );
        await this.waitForRender();
    }

    async waitForRender(): Promise<void> {
        await this.page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
        await this.page.getByLabel(this.text.common.loading, { exact: true }).first().waitFor({ state: 'hidden' });
    }

    getByTestId(testId: string): Locator {
        return this.page.getByTestId(testId).filter({ visible: true });
    }

    /** Taps a button for each label in turn. A `%{placeholder}` in a label matches any text. */
    async tapButtons(...labels: string[]): Promise<void> {
        for (const label of labels) {
            const pattern = label.replace(/[.()?+]/g, '\\$&').replace(/%\{\w+\}/g, '.+');
            await this.page
                .getByRole('button', { name: new RegExp(`^${pattern}$`) })
                .first()
                .click();
        }
    }
}
