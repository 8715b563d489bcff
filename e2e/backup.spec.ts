import { readFile } from 'node:fs/promises';
import { playProMatch } from '../packages/mobile/test/support/proMatch';
import type { App } from './support/App';
import { expect, test } from './support/test';

const MATCH = playProMatch();
const SUMMARY_PATH = `/match/${MATCH.id}/summary`;

const closeShareSheet = (app: App) =>
    app.page
        .locator('dialog')
        .getByRole('button', { name: /^(Close|Cerrar)$/ })
        .click();

async function downloadSharedFile(app: App) {
    const download = app.page.waitForEvent('download');
    await app.tap(/^(Download|Descargar)$/);
    const filePath = await (await download).path();
    await closeShareSheet(app);
    return filePath;
}

async function getRecordHtml(app: App) {
    await app.tap('Share PDF');
    return app.page.getByTitle('record', { exact: true }).getAttribute('srcdoc');
}

async function pickBackupFile(app: App, filePath: string) {
    const fileChooser = app.page.waitForEvent('filechooser');
    await app.tap('Restore from a file');
    await (await fileChooser).setFiles(filePath);
}

test('backing up, deleting and restoring gives an identical match and record', async ({ app }) => {
    await app.open(SUMMARY_PATH, [MATCH]);
    const expectedRecord = await getRecordHtml(app);
    expect(expectedRecord).toContain('Player A3');
    await app.open('/settings');
    await app.tap('Back up all matches');
    const backupPath = await downloadSharedFile(app);

    await app.open('/');
    await app.tap('Options for Los Aromos v Tres Lagunas');
    await app.page.getByRole('dialog').getByRole('button', { name: 'Delete match' }).click();
    await app.tap('Delete');
    await expect(app.text('No matches yet')).toBeVisible();

    await app.open('/settings');
    await pickBackupFile(app, backupPath);
    await app.tap('Restore 1 match');
    await expect(app.text('1 match restored')).toBeVisible();
    await pickBackupFile(app, backupPath);
    await expect(app.text('1 match is already on this phone')).toBeVisible();

    await app.open(SUMMARY_PATH);
    expect(await getRecordHtml(app)).toBe(expectedRecord);
});

test.describe('on a device set to Argentina', () => {
    test.use({ locale: 'es-AR' });

    test('a CSV file has a byte-order mark, Spanish headings and semicolons', async ({ app }) => {
        await app.open(SUMMARY_PATH, [MATCH]);
        await app.tap('Más opciones', 'Exportar estadísticas (CSV)');
        const text = await readFile(await downloadSharedFile(app), 'utf8');
        expect(text).toMatch(/^\uFEFFFecha;Torneo;Sede;Equipo A;Equipo B;Estado;Equipo;Jugador;Puesto;Hándicap;/);
    });
});
