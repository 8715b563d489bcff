import type { Chukker, Match } from '@campana/rules';
import type { ReactNode } from 'react';
import { chukkerName } from '../../i18n/matchWords';
import type { Words } from '../../i18n/words';
import { useWords } from '../../state/settings';
import { Header, IconButton } from '../common';
import { MatchLinks } from '../shell/MatchLinks';
import type { LiveProps } from './liveProps';

function titleOf(match: Match, { number, isExtra, phase }: Chukker, words: Words): string {
    if (isExtra) return chukkerName(match, number, words);
    return phase === 'ended' ? words.t('live.endTitle', { number }) : words.t('live.title', { number, count: match.chukkerCount });
}

export function LiveHeader({ match, clock, controls }: LiveProps): ReactNode {
    const words = useWords();
    return (
        <Header title={titleOf(match, clock.chukker, words)} parent="/">
            <MatchLinks matchId={match.id} />
            <IconButton icon="dots-vertical" label={words.t('common.more')} onPress={() => controls.showSheet({ kind: 'menu' })} />
        </Header>
    );
}
