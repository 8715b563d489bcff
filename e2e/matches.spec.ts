import { MatchDriver, SETUP } from '../packages/rules/test/matchDriver';
import type { App } from './support/App';
import { expect, test } from './support/test';

const hostedBy = (name: string, date = SETUP.date) =>
    new MatchDriver({ date, teams: { ...SETUP.teams, A: { ...SETUP.teams.A, name } } }, name).do({ type: 'beginMatch' }).match;

const buildPastMatches = (length: number) =>
    Array.from({ length }, (_, index) => hostedBy(`Club${index}`, `${2026 - index}-06-01`));

const card = (app: App, team: string) => app.id('match-row').filter({ hasText: team });

async function swipe(app: App, team: string) {
    const { x, y, width, height } = (await card(app, team).boundingBox())!;
    await app.page.mouse.move(x + width - 70, y + height / 2);
    await app.page.mouse.down();
    await app.page.mouse.move(x + 70, y + height / 2, { steps: 8 });
    await app.page.mouse.up();
}

const WAYS_TO_DELETE = {
    swipe: (app: App) => swipe(app, 'Oakmere'),
    menu: (app: App) => app.tap(/^Options for Oakmere/, 'Delete match'),
};

for (const [way, askToDelete] of Object.entries(WAYS_TO_DELETE)) {
    test(`deleting a match removes it from the list, and it stays gone after a reload: by ${way}`, async ({ app }) => {
        await app.open('/', [hostedBy('Oakmere'), hostedBy('Ombú', '2027-01-03')]);
        await askToDelete(app);
        await expect(app.page.getByRole('alertdialog')).toContainText('Oakmere v Tres Lagunas');
        await app.tap('Delete');
        await expect(app.id('match-row')).toHaveText([/Ombú/]);
        await expect(card(app, 'Ombú')).toBeInViewport({ ratio: 1 });
        await app.killFor(1);
        await expect(app.id('match-row')).toHaveText([/Ombú/]);
    });
}

test('a cancelled swipe puts the card back, and a tap then opens it', async ({ app }) => {
    await app.open('/', [hostedBy('Oakmere')]);
    await swipe(app, 'Oakmere');
    await app.tap('Cancel');
    await app.run(1);
    await expect(card(app, 'Oakmere')).toBeInViewport({ ratio: 1 });
    await card(app, 'Oakmere').click();
    await app.expectPhase('Ready');
});

test('matches stand newest first under their headings', async ({ app }) => {
    await app.open('/', [hostedBy('Ombú', '2026-12-27'), hostedBy('Ceibo', '2027-01-09'), hostedBy('Oakmere')]);
    await expect(app.id('match-list')).toHaveText(/Upcoming.*9 Jan.*Ceibo.*Today.*Oakmere.*Earlier.*27 Dec 2026.*Ombú/);
});

test('a long list keeps its place, and shows the new score, after a visit to Live', async ({ app }) => {
    await app.open('/', buildPastMatches(45));
    const oldest = card(app, 'Club44');
    await app.id('match-list').hover();
    await expect(async () => {
        await app.page.mouse.wheel(0, 3000);
        await app.run(0.2);
        await expect(oldest).toBeInViewport({ ratio: 1, timeout: 300 });
    }).toPass({ intervals: [50], timeout: 30_000 });
    const place = await oldest.boundingBox();

    await oldest.click();
    await app.goals('A');
    await app.tap('Back');
    await expect(oldest).toHaveAccessibleName(/^Club44 1, Tres Lagunas 0/);
    await app.run(1);
    expect(await oldest.boundingBox()).toEqual(place);

    await swipe(app, 'Club44');
    await app.tap('Delete');
    await expect(oldest).toHaveCount(0);
});

test('a new match is in sight at the top of a full list', async ({ app }) => {
    await app.open('/', buildPastMatches(10));
    await app.setUpMatch();
    await app.tap('Back');
    await expect(card(app, '7 Jan')).toBeInViewport({ ratio: 1 });
});
