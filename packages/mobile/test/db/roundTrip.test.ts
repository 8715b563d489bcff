import {
    ENTERED_TYPES,
    FORMATS,
    GOAL_CREDITS,
    MODES,
    opponentOf,
    OUTCOMES,
    PENALTIES,
    PLAY_TYPES,
    POSITIONS,
    setupOf,
    SIDES,
    stampAt,
    STATUSES,
    type Command,
} from '@campana/rules';
import fc from 'fast-check';
import { MatchDriver } from '../../../rules/test/matchDriver';
import { openWatchedStore, TABLES } from './harness';

type Step = (driver: MatchDriver) => unknown;

const maybe = <T>(values: readonly T[]) => fc.constantFrom(null, ...values);

const enterPlay = fc
    .record({
        type: fc.constantFrom(...ENTERED_TYPES),
        side: fc.constantFrom(...SIDES),
        position: fc.constantFrom(...POSITIONS),
        penalty: maybe(PENALTIES),
        outcome: maybe(OUTCOMES),
        credit: maybe(GOAL_CREDITS),
        text: fc.string({ unit: 'grapheme' }),
        manual: fc.boolean(),
    })
    .map(({ manual, ...details }): Step => (driver) => {
        const { type, side, position } = details;
        const starter = driver.playerId(`${side}${position}`);
        const playerId = driver.playerId(
            `${type === 'foul' || type === 'corner' ? opponentOf(side) : side}${type === 'substitution' ? 5 : position}`
        );
        const draft = { ...stampAt(driver.match, driver.now), ...details, playerId, executorId: starter, playerOutId: starter };
        return driver.attempt({ type: 'addPlay', draft, manual });
    });

const changePlay = fc.tuple(fc.nat(), fc.boolean()).map(([index, isDeleted]): Step => (driver) => {
    const play = driver.match.plays[index % driver.match.plays.length];
    if (!play) return;
    if (isDeleted) return driver.attempt({ type: 'deletePlay', playId: play.id });
    return driver.attempt({ type: 'editPlay', playId: play.id, draft: { type: 'goal', side: 'B', chukkerNumber: 1, clockMs: 0 } });
});

const command = fc
    .constantFrom<Command>(
        { type: 'start' },
        { type: 'pause' },
        { type: 'closeNow' },
        { type: 'startNextChukker' },
        { type: 'addExtraChukker' },
        { type: 'correctClock', byMs: -5000 },
        { type: 'undo' },
        { type: 'setObservations', text: 'Cancha pesada' },
        { type: 'setPlayerOfMatch', playerId: 'm-B2' },
        { type: 'setHandicapStart', start: { A: 1.5, B: 0 } }
    )
    .map(
        (chosen): Step =>
            (driver) =>
                driver.attempt(chosen)
    );

const other = fc.constantFrom<Step>(
    (driver) => driver.withLineups({ A: [-2, 0, null, 10], B: [1, 1, 1, 1] }),
    (driver) => driver.attempt({ type: 'editSetup', setup: { ...setupOf(driver.match), venue: 'Pilar', officials: ['Inés'] } }),
    (driver) => {
        const open = driver.match.plays.findLast((play) => play.outcome === 'open');
        return open && driver.attempt({ type: 'settlePenalty', playId: open.id, outcome: 'scored' });
    }
);

const wait = fc.integer({ min: 1, max: 70_000 }).map(
    (ms): Step =>
        (driver) =>
            driver.wait(ms / 1000)
);

const steps = fc.array(fc.oneof(enterPlay, enterPlay, command, command, changePlay, other, wait), { minLength: 40, maxLength: 80 });
const setups = fc.record({
    mode: fc.constantFrom(...MODES),
    format: fc.constantFrom(...FORMATS),
    chukkerCount: fc.integer({ min: 1, max: 3 }),
});

it('reads back any match as it was after each step, and ends with the rows that one save would write', async () => {
    const seen = new Set<string>();
    const property = fc.asyncProperty(setups, steps, fc.boolean(), async (setup, middle, isAbandoned) => {
        const [stepwise, atOnce] = [await openWatchedStore(), await openWatchedStore()];
        const driver = new MatchDriver({ ...setup, chukkerSeconds: 60 });
        const begin: Step = () => driver.withLineups().startChukker();
        const end: Step = () => driver.attempt({ type: 'endMatchEarly', isAbandoned });
        await stepwise.store.save(driver.match, null);
        for (const step of [begin, ...middle, end]) {
            const previous = driver.match;
            step(driver);
            await stepwise.store.save(driver.match, previous);
            expect(await stepwise.store.load(previous.id)).toEqual(driver.match);
            seen.add(previous.status).add(driver.match.status);
            for (const play of driver.match.plays) seen.add(play.settled ? 'settled' : play.type);
        }
        await atOnce.store.save(driver.match, null);
        for (const sql of TABLES.map((table) => `SELECT * FROM ${table} ORDER BY id`)) {
            expect(stepwise.database.all(sql)).toEqual(atOnce.database.all(sql));
        }
    });
    await fc.assert(property, { seed: 2027, numRuns: 30 });
    expect([...seen].sort()).toEqual([...PLAY_TYPES, ...STATUSES, 'settled'].sort());
});

it('reads back a match won by a golden goal', async () => {
    const { store } = await openWatchedStore();
    const { match } = new MatchDriver({ chukkerCount: 1 }).playChukker('AB').playChukker('B');
    await store.save(match, null);
    expect(match.chukkers[1]).toMatchObject({ isExtra: true, endReason: 'goldenGoal' });
    expect(await store.load(match.id)).toEqual(match);
});
