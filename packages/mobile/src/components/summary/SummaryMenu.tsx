import { clockOffers, currentChukker, recordFileName } from '@campana/rules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDialogs } from '../../state/dialogs';
import { matchHref, type MatchPage } from '../../state/navigation';
import { useWords } from '../../state/settings';
import { useCommands } from '../../state/useCommands';
import { ShareMatchRow } from '../backup/ShareMatchRow';
import { InlineError, ListRow, Sheet } from '../common';
import { CsvExportRows } from '../export/CsvExportRows';
import type { MatchProps } from '../shell/withMatch';

interface SummaryMenuProps extends MatchProps {
    onClose: () => void;
}

export function SummaryMenu({ session, match, onClose }: SummaryMenuProps): ReactNode {
    const { t } = useWords();
    const { confirm } = useDialogs();
    const { run, failure } = useCommands(session);
    const chukker = currentChukker(match);

    const goTo = (page: MatchPage): void => {
        onClose();
        router.navigate(matchHref(match.id, page));
    };
    const startRematch = (): void => {
        onClose();
        router.navigate({ pathname: '/match/new', params: { rematchOf: match.id } });
    };
    const reopen = async (): Promise<void> => {
        const message = t('summary.reopen.message', { number: match.chukkers.length });
        const isSure = await confirm({ title: t('summary.reopen.title'), message, label: t('summary.reopen.confirm') });
        if (isSure) await run({ type: 'reopenChukker' });
    };

    return (
        <Sheet title={t('common.more')} onClose={onClose}>
            <View>
                <ListRow leadsOn icon="account-group" label={t('common.screens.lineups')} onPress={() => goTo('lineups')} />
                <ListRow leadsOn icon="pencil-outline" label={t('common.screens.details')} onPress={() => goTo('details')} />
                <ListRow leadsOn icon="repeat" label={t('summary.rematch')} onPress={startRematch} />
                <ShareMatchRow match={match} />
                <CsvExportRows fileName={recordFileName(match)} matchIds={[match.id]} />
                {chukker && clockOffers(match, chukker).reopenChukker && (
                    <ListRow icon="restore" label={t('summary.reopen.label')} onPress={reopen} />
                )}
            </View>
            <InlineError message={failure?.message} />
        </Sheet>
    );
}
