import { dequal } from 'dequal';
import fc from 'fast-check';
import {
    isBell,
    isExtraTimeVoid,
    PHASES,
    END_REASONS,
    MODES,
    OUTCOMES,
    PLAY_TYPES,
    STATUSES,
    applyCommands,
    restorationOf,
    resultOf,
    type Match,
} from '..';
import { brokenInvariants } from '../../test/invariants';
import { RandomDriver, randomMatch, randomScript } from '../../test/randomMatch';

const seed = 2027;

test.each([
    ['whole matches', 'wholeMatch', {}, 1500],
    ['any order of entry, edit, delete, undo and restore', 'mostlyPlays', { mode: 'pro' }, 500],
] as const)('every step of %s leaves a sound match', (_, mix, setup, numRuns) => {
    fc.assert(
        fc.property(randomScript, (script) => {
            const driver = new RandomDriver(script, setup);
            const faults = script.rolls.flatMap((roll) => {
                const before = driver.match;
                const step = driver.choose(roll, mix);
                const isOffered = before.status !== 'setup' && step.type in driver.offers;
                if (!driver.take(step) && isOffered) return [`${step.type} is offered but refused`];
                return driver.match === before ? [] : brokenInvariants(driver.match).map((name) => `after ${step.type}: ${name}`);
            });
            expect(faults).toEqual([]);
        }),
        { seed, numRuns }
    );
});

test('restoring straight after an Undo or a delete brings back the same plays', () => {
    const entered = (match: Match) => match.plays.filter((play) => !isBell(play));
    fc.assert(
        fc.property(randomScript, (script) => {
            const driver = new RandomDriver(script, { mode: 'pro' });
            for (const roll of script.rolls) {
                const before = driver.match;
                const step = driver.choose(roll, 'mostlyPlays');
                if (!driver.take(step) || (step.type !== 'undo' && step.type !== 'deletePlay')) continue;
                const verdict = applyCommands(
                    driver.match,
                    [{ type: 'restorePlays', ...restorationOf(before, driver.match) }],
                    driver.context
                );
                expect(verdict.ok ? dequal(entered(verdict.match), entered(before)) : verdict.refusal).toBe(true);
            }
        }),
        { seed, numRuns: 300 }
    );
});

test('random matches reach every kind of state', () => {
    const rarities: Record<string, (match: Match) => boolean> = {
        voidExtraTime: isExtraTimeVoid,
        secondExtraChukker: (match) => match.chukkers.length > match.chukkerCount + 1,
        halfGoal: (match) => !Number.isInteger(match.handicapStart.A + match.handicapStart.B),
        penaltyTime: (match) => match.chukkers.some((chukker) => chukker.extendedToMs !== null),
        shotInLaterChukker: (match) => match.plays.some((play) => (play.settled?.chukkerNumber ?? 0) > play.chukkerNumber),
        manualPlay: (match) => match.plays.some((play) => play.manual),
    };
    const reached = new Set(
        fc
            .sample(randomMatch, { seed, numRuns: 400 })
            .flatMap((match) => [
                match.mode,
                match.status,
                resultOf(match).kind,
                ...match.chukkers.flatMap((chukker) => [chukker.phase, chukker.endReason]),
                ...match.plays.flatMap((play) => [play.type, play.outcome]),
                ...Object.keys(rarities).filter((name) => rarities[name]!(match)),
            ])
    );
    const wanted = [
        MODES,
        STATUSES,
        PHASES,
        END_REASONS,
        PLAY_TYPES,
        OUTCOMES,
        ['win', 'draw', 'abandoned'],
        Object.keys(rarities),
    ];
    expect(wanted.flat().filter((state) => !reached.has(state))).toEqual([]);
});
