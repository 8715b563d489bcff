import { SIDES } from '../match/sides';
import type { Match } from '../match/types';

/** Two names of four-byte letters then stay within the 255 bytes that a file's name may have. */
const LONGEST_PART = 28;

function fileNamePart(name: string): string {
    const unaccented = name.normalize('NFD').replace(/[\u0300-\u036f'’]/g, '');
    const words = unaccented.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
    return [...words.join('-')].slice(0, LONGEST_PART).join('').replace(/-$/, '').normalize('NFC');
}

/** "2027-01-07_Los-Aromos_Tres-Lagunas", with no extension. */
export const recordFileName = ({ date, teams }: Match): string =>
    [date, ...SIDES.map((side) => fileNamePart(teams[side].name) || side)].join('_');

/** "Spring-Cup_2026-27", with no extension. A `name` without letters or digits becomes "Campana". */
export const getTournamentFileName = (name: string, periodLabel: string): string =>
    `${fileNamePart(name) || 'Campana'}_${fileNamePart(periodLabel)}`;
