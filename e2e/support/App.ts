import { shiftDeviceTime, type Match } from '@campana/rules';
import { expect, type Page } from '@playwright/test';
import { THROW_IN_AT, type MatchDriver } from '../../packages/rules/test/matchDriver';

/** How long the app ignores a repeated tap. */
export const BOUNCE_SECONDS = 0.3;

interface Setup {
    chukkers?: number;
    minutes?: number;
    grace?: number;
}

/** The app as a user handles it. Its clock stands still until a test moves it. */
export class App {
    readonly page: Page;
    /** Each sound file that the page has really started, in order: "beep", "first_bell" or "final_bell". */
    readonly sounds: string[] = [];

    constructor(page: Page) {
        this.page = page;
    }

    /** Opens a route, first putting these matches in the database. */
    async open(path = '/', matches: Match[] = []) {
        await this.page.addInitScript(
            ([seed, key]) => {
                if (window !== window.top || location.protocol !== 'http:' || sessionStorage.getItem(key)) return;
                sessionStorage.setItem(key, 'seeded');
                window.matchesToSeed = seed;
            },
            [matches, matches.map(({ id }) => id).join()] as const
        );
        await this.page.goto(path);
        await this.ready();
    }

    /** Seeds each driver's match with its clock where the driver left it, and opens Live for the first. */
    openLive(driver: MatchDriver, ...otherDrivers: MatchDriver[]) {
        const matches = [driver, ...otherDrivers].map(({ match, now }) => shiftDeviceTime(match, THROW_IN_AT - now));
        return this.open(`/match/${driver.match.id}/live`, matches);
    }

    /** Closes the app for a while, and opens it where it was. */
    async killFor(seconds: number) {
        const url = this.page.url();
        await this.page.goto('about:blank');
        await this.page.clock.fastForward(seconds * 1000);
        await this.page.goto(url);
        await this.ready();
    }

    /** Lets time pass, firing every timer on the way. */
    run(seconds: number) {
        return this.page.clock.runFor(Math.round(seconds * 1000));
    }

    /** Lets time pass in one step, as for a phone that was busy: quicker, but cues on the way are dropped. */
    skip(seconds: number) {
        return this.page.clock.fastForward(Math.round(seconds * 1000));
    }

    /** Changes `Date.now()` as a user setting the device time would. Timers and `performance.now()` are unaffected. */
    async changeDeviceTime(offsetSeconds: number) {
        const now = await this.page.evaluate(() => Date.now());
        await this.page.clock.setSystemTime(now + offsetSeconds * 1000);
    }

    /** Screens underneath the open one stay in the page, so only what is visible counts. */
    id(testId: string) {
        return this.page.getByTestId(testId).filter({ visible: true });
    }

    text(text: string | RegExp) {
        return this.page.getByText(text).filter({ visible: true });
    }

    button(name: string | RegExp) {
        return this.page.getByRole('button', { name, exact: true });
    }

    async tap(...names: (string | RegExp)[]) {
        for (const name of names) await this.button(name).click();
    }

    /** From Matches to Ready, through the forms. */
    async setUpMatch({ chukkers, minutes, grace }: Setup = {}) {
        await this.tap('New match');
        for (const [field, value] of Object.entries({
            'chukker-count': chukkers,
            'chukker-length': minutes,
            'grace-length': grace,
        })) {
            if (value !== undefined) await this.id(field).fill(String(value));
        }
        await this.tap('Line-ups', 'Start match');
        await this.expectPhase('Ready');
    }

    /** Taps goals such as "ABA", a second apart. */
    async goals(sides: string) {
        for (const side of sides.toLowerCase()) {
            await this.id(`goal-${side}`).click();
            await this.run(1);
        }
    }

    async expectScore(a: number | string, b: number | string) {
        await expect(this.id('score-a')).toHaveText(String(a));
        await expect(this.id('score-b')).toHaveText(String(b));
    }

    expectPhase(words: string) {
        return expect(this.id('phase')).toContainText(words);
    }

    expectClock(reading: string) {
        return expect(this.id('clock')).toHaveText(reading);
    }

    expectSounds(expected: string[]) {
        return expect.poll(() => this.sounds).toEqual(expected);
    }

    private ready() {
        return expect(this.page.getByRole('heading').first()).toBeVisible({ timeout: 30_000 });
    }
}
