import { splitIntoEditions, type MatchDigest } from '@campana/rules';
import { useMemo, useState, type ReactNode } from 'react';
import { useWords } from '../../state/settings';
import { buildTournamentContent } from '../../stats/tournamentContent';
import { Columns, IconButton, Screen } from '../common';
import { ResultsCard } from '../season/ResultsCard';
import { SeasonHero } from '../season/SeasonHero';
import { UnreadableNotice } from '../season/UnreadableNotice';
import { YearPicker } from '../season/YearPicker';
import { ScorersCard } from './ScorersCard';
import { ShareTournamentButton } from './ShareTournamentButton';
import { StandingsCard } from './StandingsCard';
import { TournamentFigures } from './TournamentFigures';
import { TournamentMenu } from './TournamentMenu';

interface TournamentPageProps {
    name: string;
    digests: readonly MatchDigest[];
    unreadableCount: number;
}

/** Opens on the latest edition. */
export function TournamentPage({ name, digests, unreadableCount }: TournamentPageProps): ReactNode {
    const words = useWords();
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const editions = useMemo(() => splitIntoEditions(digests), [digests]);
    const [selectedLabel, setSelectedLabel] = useState(editions[0]?.label ?? null);
    // Editing a match's date can remove the selected edition.
    const edition = selectedLabel === null ? undefined : (editions.find(({ label }) => label === selectedLabel) ?? editions[0]);
    const content = useMemo(
        () => buildTournamentContent(name, edition?.label ?? words.t('season.period.allTime'), edition?.matches ?? digests, words),
        [name, edition, digests, words]
    );
    return (
        <Screen
            wide
            title={words.t('common.screens.tournament')}
            parent="/tournaments"
            actions={<IconButton icon="dots-vertical" label={words.t('common.more')} onPress={() => setIsMenuOpen(true)} />}
            footer={<ShareTournamentButton content={content} />}
        >
            <SeasonHero kind="tournament" name={name} caption={content.dateRange}>
                <TournamentFigures content={content} />
            </SeasonHero>
            <YearPicker periods={editions} selectedLabel={edition?.label ?? null} onChange={setSelectedLabel} />
            <UnreadableNotice count={unreadableCount} />
            <Columns
                first={
                    <>
                        <StandingsCard content={content} />
                        <ScorersCard scorers={content.scorers} />
                    </>
                }
                second={<ResultsCard matches={content.matches} />}
            />
            {isMenuOpen && <TournamentMenu content={content} onClose={() => setIsMenuOpen(false)} />}
        </Screen>
    );
}
