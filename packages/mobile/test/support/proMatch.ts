import type { Outcome, Penalty } from '@campana/rules';
import { shortMatch } from '@campana/rules/test/matchDriver';

/** A finished two-chukker PRO match: 3–1, then 1–1. A3 converts 2 of 3 penalties, B5 comes on and B2 is sent off. */
export function playProMatch() {
    const driver = shortMatch({ mode: 'pro' }).withLineups();
    const getId = (label: string) => driver.playerId(label);
    const logPenalty = (penalty: Penalty, outcome: Outcome) =>
        driver.wait(2).log({ type: 'foul', side: 'A', playerId: getId('B2'), executorId: getId('A3'), penalty, outcome });

    driver.startChukker().log({ type: 'throwIn', side: 'A', playerId: getId('A3') });
    logPenalty('p2', 'scored');
    logPenalty('p4', 'scored');
    logPenalty('p4', 'missed');
    driver.wait(2).goal('A', 'A3').wait(2).goal('B', 'B1').wait(90);

    driver.startChukker();
    driver.wait(2).log({ type: 'substitution', side: 'B', position: 4, playerId: getId('B5'), playerOutId: getId('B4') });
    driver.wait(2).log({ type: 'foul', side: 'B', playerId: getId('A2'), penalty: 'p5a', outcome: 'noShot' });
    driver.wait(2).log({ type: 'corner', side: 'B', outcome: 'noShot' });
    driver.wait(2).log({ type: 'sentOff', side: 'B', playerId: getId('B2') });
    driver.wait(2).goal('B', 'B5').wait(2).goal('A').wait(90);
    return driver.do({ type: 'finishMatch' }).match;
}
