import { shortMatch } from '../packages/rules/test/matchDriver';
import { expect, test } from './support/test';

/** Runs in the page. Counts the requests that SQLite's worker has yet to answer. */
function trackSqliteRequests() {
    window.pendingRequestCount = 0;
    window.Worker = class extends Worker {
        constructor(url, options) {
            super(url, options);
            this.addEventListener('message', () => window.pendingRequestCount--);
        }

        postMessage(message) {
            window.pendingRequestCount++;
            super.postMessage(message);
        }
    };
}

test('typed observations survive a kill with no blur and no time passed', async ({ app }) => {
    const { match } = shortMatch().playChukker('A').playChukker().do({ type: 'finishMatch' });
    await app.page.addInitScript(trackSqliteRequests);
    await app.open(`/match/${match.id}/summary`, [match]);
    const field = app.page.getByRole('textbox', { name: 'Observations' });
    await field.pressSequentially('Soft ground.');
    // The page's timers are paused, so this waits only for writes that the keystrokes started.
    await expect.poll(() => app.page.evaluate(() => window.pendingRequestCount)).toBe(0);
    await app.killFor(0);
    await expect(field).toHaveValue('Soft ground.');
});
