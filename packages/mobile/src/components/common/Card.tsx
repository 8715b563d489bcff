import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space, useAppTheme } from '../../styles/theme';
import { SectionTitle } from './SectionTitle';

interface CardProps extends ViewProps {
    title?: string;
}

export function Card({ title, style, children, ...rest }: CardProps): ReactNode {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.hairline }, style]} {...rest}>
            {title !== undefined && <SectionTitle>{title}</SectionTitle>}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { gap: space.md, padding: space.lg, borderRadius: radius.lg, borderWidth: 1 },
});
