import type { Locator } from '@playwright/test';
import { proMatchUnderWay, shortMatch } from '../packages/rules/test/matchDriver';
import type { App } from './support/App';
import { expect, test } from './support/test';

/** Taps the same point twice, 150 ms apart. `waitForEffect` lets the first tap change the screen in between. */
async function doubleTap(app: App, control: Locator, waitForEffect: () => Promise<void>) {
    // Off centre, because the centre of a goal button lies between two tiles of the scorer sheet.
    const { width, height } = (await control.boundingBox())!;
    await control.hover({ position: { x: width * 0.3, y: height * 0.7 } });
    await app.page.mouse.down();
    await app.page.mouse.up();
    await app.page.removeLocatorHandler(app.page.getByTestId('bounce-blocker'));
    await waitForEffect();
    await app.run(0.15);
    await app.page.mouse.down();
    await app.page.mouse.up();
    await app.run(1);
}

test('a double tap on a scorer does not reach the goal button under the sheet', async ({ app }) => {
    await app.openLive(proMatchUnderWay());
    await app.goals('A');
    await doubleTap(app, app.button('3 Player A3'), () => expect(app.page.getByRole('dialog')).toBeHidden());
    await app.goals('A');
    await app.expectScore(2, 0);
});

test('a double tap on a goal button does not choose a scorer', async ({ app }) => {
    await app.openLive(proMatchUnderWay());
    await doubleTap(app, app.id('goal-a'), () => expect(app.page.getByRole('dialog')).toBeVisible());
    await app.tap('Close');
    await expect(app.button('Add scorer')).toBeVisible();
});

test('a double tap on "Start chukker" leaves the clock running', async ({ app }) => {
    await app.openLive(shortMatch().playChukker().wait(5));
    await doubleTap(app, app.id('clock-toggle'), () => app.expectPhase('Running'));
    await app.expectPhase('Running');
});

test('a double tap on Undo removes one goal', async ({ app }) => {
    await app.openLive(shortMatch().startChukker().goal('A').goal('A'));
    await doubleTap(app, app.id('undo'), () => app.expectScore(1, 0));
    await app.goals('B');
    await app.expectScore(1, 1);
});
