import { TONES } from '@campana/rules';
import type { ReactNode } from 'react';
import { useCore } from '../../state/core';
import { useSettings, useWords } from '../../state/settings';
import { useAppTheme } from '../../styles/theme';
import { AppText, Card, IconButton } from '../common';
import { GuideEntry } from './GuideEntry';

export function BellsCard(): ReactNode {
    const { t } = useWords();
    const { colors } = useAppTheme();
    const { timekeeper } = useCore();
    const { sound } = useSettings();
    return (
        <Card title={t('guide.bells.title')}>
            {TONES.map((tone) => (
                <GuideEntry key={tone} name={t(`guide.bells.${tone}.name`)} meaning={t(`guide.bells.${tone}.meaning`)}>
                    <IconButton
                        icon="volume-high"
                        color={colors.gold}
                        label={t('guide.bells.listen', { sound: t(`guide.bells.${tone}.name`) })}
                        onPress={() => timekeeper.ring(tone)}
                        style={{ backgroundColor: colors.goldTint }}
                    />
                </GuideEntry>
            ))}
            <AppText variant="small" tone="muted">
                {t(sound ? 'live.sound.warning' : 'live.sound.isOff')}
            </AppText>
        </Card>
    );
}
