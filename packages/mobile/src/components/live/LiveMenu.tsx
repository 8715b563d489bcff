import { formatScore, scoreOf } from '@campana/rules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDialogs } from '../../state/dialogs';
import { matchHref } from '../../state/navigation';
import { useChangeSettings, useSettings, useWords } from '../../state/settings';
import { ListRow, Sheet, type IconName } from '../common';
import type { LiveProps } from './liveProps';

/** The ways to mend a slip, each shown only while the match allows it. */
export function LiveMenu({ match, clock, controls }: LiveProps): ReactNode {
    const { t } = useWords();
    const { ask, confirm, toast } = useDialogs();
    const { sound } = useSettings();
    const changeSettings = useChangeSettings();
    const { offers, chukker } = clock;
    const { run, showSheet } = controls;

    const row = (icon: IconName, label: string, act: () => unknown): ReactNode => (
        <ListRow
            icon={icon}
            label={label}
            onPress={() => {
                showSheet(null);
                act();
            }}
        />
    );
    const reopen = async (): Promise<void> => {
        if (await run({ type: 'reopenChukker' })) showSheet({ kind: 'correction' });
    };
    const endChukker = async (): Promise<void> => {
        const question = {
            title: t('live.endChukker.title'),
            message: t('live.endChukker.message'),
            label: t('live.endChukker.confirm'),
        };
        if (await confirm(question)) await run({ type: 'endChukkerEarly' });
    };
    const endMatch = async (): Promise<void> => {
        const isAbandoned = await ask({
            title: t('live.endMatch.title'),
            message: t('live.endMatch.message', { score: formatScore(scoreOf(match)) }),
            answers: [
                { value: false, label: t('live.endMatch.stands') },
                { value: true, label: t('live.endMatch.abandon'), isDestructive: true },
            ],
        });
        if (isAbandoned !== null) await run({ type: 'endMatchEarly', isAbandoned });
    };
    const toggleSound = async (): Promise<void> => {
        if (!(await changeSettings({ sound: !sound }))) toast({ message: t('common.saveFailed') });
    };

    return (
        <Sheet title={t('live.menu.title')} onClose={() => showSheet(null)}>
            <View>
                {offers.correctClock && row('timer-edit-outline', t('live.correct.title'), () => showSheet({ kind: 'correction' }))}
                {offers.reopenChukker && row('restore', t('live.menu.reopen', { number: chukker.number }), reopen)}
                {offers.takeBackStart && row('undo', t('live.menu.takeBack'), () => run({ type: 'takeBackStart' }))}
                {offers.endChukkerEarly && row('stop', t('live.menu.endChukker'), endChukker)}
                {offers.endMatchEarly && !offers.finishMatch && row('flag-checkered', t('live.menu.endMatch'), endMatch)}
                {row('account-group', t('common.screens.lineups'), () => router.navigate(matchHref(match.id, 'lineups')))}
                {row('pencil-outline', t('common.screens.details'), () => router.navigate(matchHref(match.id, 'details')))}
                {row(sound ? 'volume-off' : 'volume-high', t(sound ? 'live.sound.turnOff' : 'live.sound.turnOn'), toggleSound)}
            </View>
        </Sheet>
    );
}
