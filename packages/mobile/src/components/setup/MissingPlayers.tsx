import { POSITIONS, SIDES, type Match } from '@campana/rules';
import type { ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useWords } from '../../state/settings';
import { useAppTheme } from '../../styles/theme';
import { AppText, Button, Card } from '../common';

interface MissingPlayersProps {
    match: Match;
    onComplete: () => void;
}

/** What keeps a match from becoming PRO, and the way to mend it. */
export function MissingPlayers({ match, onComplete }: MissingPlayersProps): ReactNode {
    const { t } = useWords();
    const { colors } = useAppTheme();
    useAnnouncement(t('refusals.lineupIncomplete'));
    const gaps = SIDES.flatMap((side) => {
        const { name, players } = match.teams[side];
        const positions = POSITIONS.filter((position) => !players.some((player) => player.position === position))
            .map((position) => t('polo.position', { position }))
            .join(', ');
        return positions ? t('setup.mode.missing', { team: name, positions }) : [];
    });
    return (
        <Card style={{ backgroundColor: colors.goldTint }}>
            <AppText role="alert" variant="bodyStrong">
                {t('refusals.lineupIncomplete')}
            </AppText>
            <AppText variant="small">{gaps.join('\n')}</AppText>
            <Button label={t('setup.mode.complete')} icon="account-group" onPress={onComplete} />
        </Card>
    );
}
