import type { ReactNode } from 'react';
import { BackupCard } from '../components/backup/BackupCard';
import { Columns, Screen } from '../components/common';
import { AboutCard } from '../components/settings/AboutCard';
import { DisplayCard } from '../components/settings/DisplayCard';
import { LanguageCard } from '../components/settings/LanguageCard';
import { MatchDefaultsCard } from '../components/settings/MatchDefaultsCard';
import { SoundCard } from '../components/settings/SoundCard';
import { useWords } from '../state/settings';

export function SettingsScreen(): ReactNode {
    const { t } = useWords();
    return (
        <Screen title={t('common.screens.settings')} wide>
            <Columns
                first={
                    <>
                        <LanguageCard />
                        <SoundCard />
                        <DisplayCard />
                        <BackupCard />
                    </>
                }
                second={
                    <>
                        <MatchDefaultsCard />
                        <AboutCard />
                    </>
                }
            />
        </Screen>
    );
}
