import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { COLOR_SCHEMES, ScenePage } from '../scripts/screens/ScenePage';
import { SCENE_GROUPS, visitScenes } from '../scripts/screens/scenes';

// The `app` fixture is not used, because axe needs the timers that it pauses.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Runs every rule, or only `ruleIds`. */
async function findSeriousViolations(page: Page, ruleIds?: string[]) {
    // By default, each audit evaluates axe's 1.3 MB source again and, outside legacy mode, opens a second page.
    const axeSource = (await page.evaluate(() => 'axe' in window)) ? '/* already injected */' : undefined;
    const { violations } = await new AxeBuilder({ page, axeSource })
        .setLegacyMode()
        .options({ runOnly: ruleIds, resultTypes: ['violations'], reporter: 'no-passes' })
        .analyze();
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

for (const group of SCENE_GROUPS) {
    test(`the ${group.name} scenes have no serious or critical axe violation`, async ({ page }) => {
        const app = new ScenePage(page, 'en');
        let [currentScheme, otherScheme]: readonly ('light' | 'dark')[] = COLOR_SCHEMES;
        await visitScenes(app, group, async ({ name }) => {
            expect.soft(await findSeriousViolations(page), `${name}, ${currentScheme}`).toEqual([]);

            // Only contrast depends on the scheme. The next scene starts in this one, which saves a render.
            [currentScheme, otherScheme] = [otherScheme, currentScheme];
            await page.emulateMedia({ colorScheme: currentScheme });
            await app.waitForRender();
            expect.soft(await findSeriousViolations(page, ['color-contrast']), `${name}, ${currentScheme}`).toEqual([]);
        });
    });
}
