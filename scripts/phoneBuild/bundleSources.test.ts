import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { bundleSources, straySources } from './bundleSources';

const SHIPPED = [
    '/packages/mobile/index.tsx',
    '/packages/rules/src/clock/latest.ts',
    '/node_modules/a-library/dev/index.js',
    '/packages/mobile/node_modules/a-library/test/index.js',
];
const STRAY = ['/dev/samples.ts', '/packages/rules/test/driver.ts', '/packages/rules/src/score.test.ts', '/e2e/match.ts'];

const exportFolder = mkdtempSync(path.join(tmpdir(), 'campana-export-'));
afterAll(() => rmSync(exportFolder, { recursive: true }));

it("finds our own development and test code in a bundle, and not a library's folders of the same name", () => {
    const folder = path.join(exportFolder, '_expo/static/js/ios');
    mkdirSync(folder, { recursive: true });
    writeFileSync(path.join(folder, 'index.hbc.map'), JSON.stringify({ sources: [...SHIPPED, ...STRAY] }));
    expect(straySources(bundleSources(exportFolder, 'ios'))).toEqual(STRAY);
});

it('refuses an export without source maps', () => {
    expect(() => bundleSources(exportFolder, 'android')).toThrow('--source-maps');
});
