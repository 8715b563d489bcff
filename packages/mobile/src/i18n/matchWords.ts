import { formatClock, minuteOf, type Match, type Play, type Stamp } from '@campana/rules';
import type { Words } from './words';

export const matchTitle = ({ teams }: Match, { t }: Words): string => t('polo.versus', { a: teams.A.name, b: teams.B.name });

/** "Chukker 3", "Extra chukker", "Extra chukker 2". */
export function chukkerName({ chukkerCount }: Match, number: number, { t }: Words): string {
    return number > chukkerCount ? t('polo.extraChukker', { count: number - chukkerCount }) : t('polo.chukker', { number });
}

/** "C3 4'" */
export const minuteLabel = (play: Play): string => `C${play.chukkerNumber} ${minuteOf(play)}'`;

/** "C3 3:10" */
export const stampLabel = ({ chukkerNumber, clockMs }: Stamp): string => `C${chukkerNumber} ${formatClock(clockMs)}`;
