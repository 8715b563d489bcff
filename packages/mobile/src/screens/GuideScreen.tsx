import type { ReactNode } from 'react';
import { Card, Columns, Screen } from '../components/common';
import { BellsCard } from '../components/guide/BellsCard';
import { GuideEntry } from '../components/guide/GuideEntry';
import { PenaltiesCard } from '../components/guide/PenaltiesCard';
import { useWords } from '../state/settings';

const ENDING_TOPICS = ['lastChukker', 'latePenalty', 'goldenGoal'] as const;

export function GuideScreen(): ReactNode {
    const { t } = useWords();
    const clockCards = (
        <>
            <BellsCard />
            <Card title={t('guide.ending.title')}>
                {ENDING_TOPICS.map((topic) => (
                    <GuideEntry key={topic} name={t(`guide.ending.${topic}.name`)} meaning={t(`guide.ending.${topic}.meaning`)} />
                ))}
            </Card>
        </>
    );
    return (
        <Screen title={t('guide.title')} parent="/settings" wide>
            <Columns first={clockCards} second={<PenaltiesCard />} />
        </Screen>
    );
}
