import { isStartMissing, type Match } from '@campana/rules';
import { memo, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboard } from '../../hooks/useKeyboard';
import { resultContent } from '../../record/resultContent';
import { useWords } from '../../state/settings';
import { size } from '../../styles/theme';
import { Button, Card, Columns, IconButton, Screen } from '../common';
import { HandicapStartRow } from '../handicap/HandicapStartRow';
import { ResultBoard } from '../record/ResultBoard';
import { ProgressionCard } from '../score/ProgressionCard';
import { HeroBand } from '../season/HeroBand';
import { MatchLinks } from '../shell/MatchLinks';
import type { MatchProps } from '../shell/withMatch';
import { AwardCard } from './AwardCard';
import { ObservationsCard } from './ObservationsCard';
import { RecordCard } from './RecordCard';
import { ShareButtons } from './ShareButtons';
import { SummaryMenu } from './SummaryMenu';
import { UndoGoldenGoal } from './UndoGoldenGoal';

/** Typing observations saves a new match at each key, and must not redraw the rest. */
const isSameButForObservations = ({ match: before }: MatchProps, { match: after }: MatchProps): boolean =>
    (Object.keys(after) as (keyof Match)[]).every((key) => key === 'observations' || before[key] === after[key]);

export const SummaryPage = memo(function SummaryPage({ session, match }: MatchProps): ReactNode {
    const words = useWords();
    const { height } = useWindowDimensions();
    const keyboard = useKeyboard();
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const score = (
        <View style={styles.score}>
            <ResultBoard
                teams={match.teams}
                result={resultContent(match, words)}
                figureSize={height < 760 ? 52 : 72}
                testID="score"
            />
        </View>
    );
    const links = (
        <>
            <MatchLinks matchId={match.id} />
            <IconButton icon="dots-vertical" label={words.t('common.more')} onPress={() => setIsMenuOpen(true)} />
        </>
    );
    return (
        <Screen
            wide
            title={words.t('common.screens.summary')}
            parent="/"
            actions={
                keyboard.isOpen ? <Button kind="text" label={words.t('common.done')} onPress={() => Keyboard.dismiss()} /> : links
            }
            footer={<ShareButtons session={session} />}
        >
            <HeroBand>{score}</HeroBand>
            <Columns
                first={
                    <>
                        <UndoGoldenGoal session={session} match={match} />
                        {isStartMissing(match) && (
                            <Card>
                                <HandicapStartRow session={session} match={match} />
                            </Card>
                        )}
                        <ProgressionCard match={match} testID="progression" />
                    </>
                }
                second={
                    <>
                        <AwardCard session={session} match={match} />
                        <ObservationsCard session={session} />
                        <RecordCard session={session} />
                    </>
                }
            />
            {isMenuOpen && <SummaryMenu session={session} match={match} onClose={() => setIsMenuOpen(false)} />}
        </Screen>
    );
}, isSameButForObservations);

const styles = StyleSheet.create({
    score: { alignSelf: 'center', width: '100%', maxWidth: size.column },
});
