import { progressionOf, progressionText } from '..';
import { shortMatch } from '../../test/matchDriver';
import { playPublished, PUBLISHED_MATCHES } from '../../test/publishedMatches';

test.each(PUBLISHED_MATCHES)('the $tournament reads as it was published', (published) => {
    expect(progressionText(playPublished(published).match)).toBe(published.progression);
});

test('each chukker has its own goals and the running score, and an extra one is marked', () => {
    expect(progressionOf(shortMatch().playChukker('AAB').playChukker('B').playChukker('B').match)).toMatchObject([
        { goals: { A: 2, B: 1 }, running: { A: 2, B: 1 }, leader: 'A', isExtra: false, hasGoldenGoal: false },
        { goals: { A: 0, B: 1 }, running: { A: 2, B: 2 }, leader: null },
        { goals: { A: 0, B: 1 }, running: { A: 2, B: 3 }, leader: 'B', isExtra: true, hasGoldenGoal: true },
    ]);
});

test('the chukker being played is not yet finished', () => {
    expect(progressionOf(shortMatch().playChukker().startChukker().match).map((step) => step.isFinished)).toEqual([true, false]);
});
