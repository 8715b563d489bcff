import type { Href } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { goBack } from '../../state/navigation';
import { useWords } from '../../state/settings';
import { board, size, space } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_LARGE_TITLE_LENGTH = 18;

export interface HeaderProps {
    title: string;
    /** Shows Back, which leads here when there is no history. A tab has none, and shows the bell instead. */
    parent?: Href;
}

/** The bar at the top of a screen. The children are its actions. */
export function Header({ title, parent, children }: PropsWithChildren<HeaderProps>): ReactNode {
    const { t } = useWords();
    const { width, height } = useWindowDimensions();
    return (
        <View style={[styles.bar, height < 640 && styles.shortBar]}>
            {parent === undefined ? (
                <View style={styles.mark}>
                    <Icon name="bell" size={26} color={board.amber} />
                </View>
            ) : (
                <IconButton icon="arrow-left" label={t('common.back')} onPress={() => goBack(parent)} />
            )}
            <AppText
                role="heading"
                variant={width < 360 || title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
                numberOfLines={2}
                style={styles.title}
            >
                {title}
            </AppText>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', minHeight: 60, paddingHorizontal: space.xs },
    shortBar: { minHeight: size.target },
    mark: { width: size.target, alignItems: 'center' },
    title: { flex: 1, paddingVertical: 2 },
});
