import { expect, test } from './support/test';

test('settings survive a reload, and a new match starts from them', async ({ app, page }) => {
    await app.open('/settings');
    await app.id('setting-chukker-count').fill('4');
    await page.getByRole('switch', { name: 'Sound' }).click();
    await app.tap('Increase: Chukker length', 'Dark', 'PRO', 'Español');
    await expect(app.button('Probar campana')).toBeVisible();

    await app.killFor(1);
    await expect(page.getByRole('switch', { name: 'Sonido' })).not.toBeChecked();
    await expect(app.button('Oscuro')).toHaveAttribute('aria-pressed', 'true');
    await app.tap('Partidos', 'Nuevo partido');
    await expect(app.id('mode-pro')).toHaveAttribute('aria-pressed', 'true');
    await expect(app.id('chukker-count')).toHaveValue('4');
    await expect(app.id('chukker-length')).toHaveValue('7:30');
});

test.describe('on a device set to Spanish', () => {
    test.use({ locale: 'es-AR' });

    test('the first launch is in Spanish, down to the names of unnamed teams', async ({ app }) => {
        await app.open('/settings');
        await expect(app.button('Español')).toHaveAttribute('aria-pressed', 'true');
        await app.tap('Partidos', 'Nuevo partido', 'Formaciones');
        await expect(app.page).toHaveURL(/lineups$/);
        await expect(app.text('Equipo A').first()).toBeVisible();
    });
});

test('Settings shows the version of the app', async ({ app }) => {
    await app.open('/settings');
    await expect(app.text(/^Campana, version \d+\.\d+\.\d+$/)).toBeVisible();
});

test('the guide plays the bell that it describes', async ({ app }) => {
    await app.open('/settings');
    await app.tap('Bells and penalties', 'Listen: Final bell');
    await app.expectSounds(['final_bell']);
});
