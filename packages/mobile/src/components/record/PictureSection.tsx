import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { board, space } from '../../styles/theme';
import { AppText } from '../common';

export function PictureSection({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
    return (
        <View>
            <AppText variant="overline" fittedSize={13}>
                {title}
            </AppText>
            <View style={styles.rule} />
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    rule: { height: 2, marginTop: 6, marginBottom: space.sm, backgroundColor: board.navy },
});
