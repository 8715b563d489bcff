import { LIMITS } from '@campana/rules';
import { playResult, SEASON_MATCHES } from '../packages/rules/test/seasonMatches';
import { sharedPicture } from './support/record';
import { expect, test } from './support/test';

test("a tournament's table leads to a team, and a result to its summary", async ({ app }) => {
    await app.open('/', SEASON_MATCHES);
    await app.tap('Tournaments', 'Summer Cup, 4 matches played');
    await expect(app.id('standing-row')).toContainText(['Tres Lagunas', 'Los Aromos', 'Oakmere']);
    await app.tap(/^2\. Los Aromos/);
    await expect(app.id('team-played')).toHaveText('3');
    await app.id('result-row').first().click();
    await app.expectScore('1½', 3);
});

for (const name of ["Ñandú & <b>O'Brien</b> / 2", '100%', '..', '50%25 + #1?']) {
    test(`the page of a team named ${name} opens and reloads`, async ({ app }) => {
        await app.open('/teams', [playResult({ id: 'm', names: { A: name, B: 'Oakmere' }, chukkers: ['AA', 'B'] })]);
        await app.tap(`${name}, 1 match played`);
        await expect(app.id('team-goalsFor')).toHaveText('2');
        await app.run(1);
        await app.killFor(1);
        await expect(app.page.getByRole('heading', { name, exact: true })).toBeVisible();
    });
}

test('the picture of a large tournament with the longest names fits 8,192 px', async ({ app }) => {
    const buildName = (index: number) => `${index} `.padEnd(LIMITS.nameLength - 2, 'W');
    const matches = Array.from({ length: 70 }, (_, index) =>
        playResult({ id: `m${index}`, names: { A: buildName(index), B: buildName(index + 1) }, chukkers: ['AA', 'B'] })
    );
    await app.open('/tournament?name=summercup', matches);
    await app.tap('Share image');
    const { width, height } = await sharedPicture(app);
    expect(width).toBe(1080);
    expect(height).toBeLessThanOrEqual(8192);
});

test('a three-digit goal difference stays on one line at 320 px', async ({ app }) => {
    const chukkers = ['A'.repeat(25), ...Array<string>(7).fill('')];
    const matches = ['a', 'b', 'c', 'd'].map((id) =>
        playResult({ id, names: { A: 'Oakmere', B: 'El Ombú' }, chukkerCount: 8, chukkers })
    );
    await app.page.setViewportSize({ width: 320, height: 568 });
    await app.open('/team?name=oakmere', matches);
    const label = app.id('momentum-bar-1').getByText('+100');
    expect(await label.evaluate(({ scrollHeight, clientHeight }) => scrollHeight - clientHeight)).toBe(0);
});
