import { isStartMissing, type Match } from '@campana/rules';
import { memo, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { resultContent } from '../../record/resultContent';
import { useWords } from '../../state/settings';
import { board, radius, size, space } from '../../styles/theme';
import { Button, Card, Columns, OnBoard, Screen } from '../common';
import { HandicapStartRow } from '../handicap/HandicapStartRow';
import { ResultBoard } from '../record/ResultBoard';
import { ProgressionCard } from '../score/ProgressionCard';
import { MatchLinks } from '../shell/MatchLinks';
import type { MatchProps } from '../shell/withMatch';
import { AwardCard } from './AwardCard';
import { ObservationsCard } from './ObservationsCard';
import { RecordCard } from './RecordCard';
import { ShareButtons } from './ShareButtons';
import { SummaryMenu } from './SummaryMenu';
import { UndoGoldenGoal } from './UndoGoldenGoal';
import { useIsKeyboardOpen } from './useIsKeyboardOpen';

/** In a shorter window the score scrolls with the cards, which would otherwise have no room. */
const FIXED_SCORE_FROM = 620;

/** Typing observations saves a new match at each key, and must not redraw the rest. */
const isSameButForObservations = ({ match: before }: MatchProps, { match: after }: MatchProps): boolean =>
    (Object.keys(after) as (keyof Match)[]).every((key) => key === 'observations' || before[key] === after[key]);

export const SummaryPage = memo(function SummaryPage({ session, match }: MatchProps): ReactNode {
    const words = useWords();
    const { height } = useWindowDimensions();
    // The keyboard leaves room for the observations alone.
    const isTyping = useIsKeyboardOpen();
    const isScoreFixed = height >= FIXED_SCORE_FROM;
    const score = (
        <View style={isScoreFixed ? styles.fixedScore : styles.scoreCard}>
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
            <SummaryMenu session={session} match={match} />
        </>
    );
    return (
        <Screen
            wide
            title={words.t('common.screens.summary')}
            parent="/"
            actions={isTyping ? <Button kind="text" label={words.t('common.done')} onPress={() => Keyboard.dismiss()} /> : links}
            hero={isScoreFixed && !isTyping && score}
            footer={<ShareButtons session={session} />}
        >
            <Columns
                first={
                    !isTyping && (
                        <>
                            {!isScoreFixed && <OnBoard>{score}</OnBoard>}
                            <UndoGoldenGoal session={session} match={match} />
                            {isStartMissing(match) && (
                                <Card>
                                    <HandicapStartRow session={session} match={match} />
                                </Card>
                            )}
                            <ProgressionCard match={match} testID="progression" />
                        </>
                    )
                }
                second={
                    <>
                        {!isTyping && <AwardCard session={session} match={match} />}
                        <ObservationsCard session={session} />
                        {!isTyping && <RecordCard session={session} />}
                    </>
                }
            />
        </Screen>
    );
}, isSameButForObservations);

const styles = StyleSheet.create({
    fixedScore: { alignSelf: 'center', width: '100%', maxWidth: size.column, padding: space.md, paddingTop: 0 },
    scoreCard: { padding: space.md, borderRadius: radius.lg, backgroundColor: board.navy },
});
