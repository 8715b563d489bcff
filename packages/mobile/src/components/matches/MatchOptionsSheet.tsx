import type { Match } from '@campana/rules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDay } from '../../i18n/dates';
import { matchTitle } from '../../i18n/matchWords';
import { useWords } from '../../state/settings';
import { ShareMatchRow } from '../backup/ShareMatchRow';
import { ListRow, Sheet } from '../common';

interface MatchOptionsSheetProps {
    match: Match;
    onDelete: (match: Match) => void;
    onClose: () => void;
}

const openRematch = ({ id }: Match): void => router.navigate({ pathname: '/match/new', params: { rematchOf: id } });

export function MatchOptionsSheet({ match, onDelete, onClose }: MatchOptionsSheetProps): ReactNode {
    const words = useWords();
    const runAction = (action: (match: Match) => void): void => {
        onClose();
        action(match);
    };
    return (
        <Sheet title={matchTitle(match, words)} subtitle={formatDay(match.date, words.language, 'medium')} onClose={onClose}>
            <View>
                <ListRow icon="repeat" label={words.t('matches.rematch')} onPress={() => runAction(openRematch)} />
                <ShareMatchRow match={match} />
                <ListRow
                    icon="trash-can-outline"
                    label={words.t('matches.delete.action')}
                    isDestructive
                    onPress={() => runAction(onDelete)}
                />
            </View>
        </Sheet>
    );
}
