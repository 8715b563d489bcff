import type { EnteredType, Stamp } from '@campana/rules';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { stampLabel } from '../../i18n/matchWords';
import { useWords } from '../../state/settings';
import { Sheet } from '../common';
import { KindGrid } from '../plays/form/KindGrid';
import { PlaySheet } from '../plays/form/PlaySheet';
import type { MatchProps } from '../shell/withMatch';

const RARE_KINDS = ['accident', 'sentOff', 'note'] as const;
const OCCASIONAL_KINDS = ['corner', 'substitution'] as const;
const FREQUENT_KINDS = ['foul', 'throwIn'] as const;

interface EventSheetProps extends MatchProps {
    /** The time of the tap that opened the sheet, which becomes the play's time. */
    stamp: Stamp;
    onClose: () => void;
}

/** Asks for the kind of play, then shows its form. The frequent kinds are nearest the thumb. */
export function EventSheet(props: EventSheetProps): ReactNode {
    const { t } = useWords();
    const [kind, setKind] = useState<EnteredType | null>(null);
    if (kind) return <PlaySheet {...props} purpose="live" kind={kind} onBack={() => setKind(null)} />;
    return (
        <Sheet title={t('plays.event')} subtitle={t('plays.at', { time: stampLabel(props.stamp) })} onClose={props.onClose}>
            <View style={styles.rows}>
                <KindGrid kinds={RARE_KINDS} onChange={setKind} />
                <KindGrid kinds={OCCASIONAL_KINDS} onChange={setKind} />
                <KindGrid kinds={FREQUENT_KINDS} isLarge onChange={setKind} />
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    rows: { gap: 6 },
});
