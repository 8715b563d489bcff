import { bySide, setupOf, tidyName, type MatchSetup, type Side } from '@campana/rules';
import type { AppSettings } from '../../db/settings';
import type { Words } from '../../i18n/words';
import { SHIRT_COLORS } from '../../styles/shirtColors';
import { CLOCK_NUMBERS, readNumber, writeNumber, type ClockNumber } from './numberText';

/** A set-up as it is being typed. */
export type SetupValues = Omit<MatchSetup, ClockNumber | 'officials'> & Record<ClockNumber, string> & { officials: string[] };

export type NamePath = `teams.${Side}.name` | 'tournament' | 'venue' | `officials.${number}`;

const byClockNumber = <T>(valueOf: (name: ClockNumber) => T): Record<ClockNumber, T> =>
    Object.fromEntries(CLOCK_NUMBERS.map((name) => [name, valueOf(name)])) as Record<ClockNumber, T>;

export const blankSetup = (settings: AppSettings, date: string): MatchSetup =>
    setupOf({
        ...settings,
        date,
        format: 'open',
        tournament: '',
        venue: '',
        officials: [],
        teams: { A: { name: '', colorHex: SHIRT_COLORS.red }, B: { name: '', colorHex: SHIRT_COLORS.sky } },
    });

export const teamName = (typed: string, side: Side, { t }: Words): string => tidyName(typed) || t('setup.teams.name', { side });

export const toValues = (setup: MatchSetup): SetupValues => ({
    ...setup,
    ...byClockNumber((name) => writeNumber(name, setup[name])),
    officials: [...setup.officials],
});

export const fromValues = (values: SetupValues, words: Words): MatchSetup => ({
    ...values,
    ...byClockNumber((name) => readNumber(name, values[name]) ?? NaN),
    teams: bySide((side) => ({ ...values.teams[side], name: teamName(values.teams[side].name, side, words) })),
});
