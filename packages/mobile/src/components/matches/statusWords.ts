import { currentChukker, resultOf, type Match } from '@campana/rules';
import type { Words } from '../../i18n/words';

/** "Setting up", "Live · C4", "Finished · golden goal". */
export function statusWords(match: Match, { t }: Words): string {
    const { kind } = resultOf(match);
    if (kind !== 'unfinished') return t(`matches.status.${kind}`);
    const chukker = currentChukker(match);
    if (!chukker) return t('matches.status.setup');
    const { phase, number } = chukker;
    if (phase === 'ended')
        return number < match.chukkerCount ? t('matches.status.interval', { number }) : t('matches.status.fullTime');
    return `${t(`matches.status.${phase === 'grace' ? 'running' : phase}`)} · C${number}`;
}
