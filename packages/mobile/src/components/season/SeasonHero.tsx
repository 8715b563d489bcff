import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SeasonKind } from '../../state/navigation';
import { board, space } from '../../styles/theme';
import { AppText } from '../common';
import { Crest } from './Crest';
import { HeroBand } from './HeroBand';

interface SeasonHeroProps extends PropsWithChildren {
    kind: SeasonKind;
    name: string;
    caption: string;
    colorHex?: string;
}

export function SeasonHero({ kind, name, caption, colorHex, children }: SeasonHeroProps): ReactNode {
    return (
        <HeroBand stripeColor={colorHex ?? board.amber}>
            <View style={styles.identity}>
                <Crest kind={kind} colorHex={colorHex} size={60} />
                <View style={styles.text}>
                    <AppText role="heading" aria-level={2} variant="figure" fittedSize={name.length > 20 ? 26 : 34}>
                        {name}
                    </AppText>
                    <AppText variant="small" tone="muted">
                        {caption}
                    </AppText>
                </View>
            </View>
            {children}
        </HeroBand>
    );
}

const styles = StyleSheet.create({
    identity: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    text: { flex: 1 },
});
