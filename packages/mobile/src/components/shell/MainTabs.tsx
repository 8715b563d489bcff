import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../../state/settings';
import { radius, size, space, useAppTheme } from '../../styles/theme';
import { AppText, Icon, Tap } from '../common';

const TABS = [
    { route: 'index', title: 'common.screens.matches', icon: 'scoreboard' },
    { route: 'teams', title: 'common.screens.teams', icon: 'tshirt-crew' },
    { route: 'tournaments', title: 'common.screens.tournaments', icon: 'trophy' },
    { route: 'settings', title: 'common.screens.settings', icon: 'cog' },
] as const;

interface TabBarProps {
    current: string | undefined;
    onOpen: (route: string) => void;
}

function TabBar({ current, onOpen }: TabBarProps): ReactNode {
    const { t } = useWords();
    const { colors } = useAppTheme();
    const { right, bottom, left } = useSafeAreaInsets();
    const safeAreaStyle = { paddingRight: right, paddingBottom: bottom, paddingLeft: left };
    const isShort = useWindowDimensions().height < 480;
    return (
        <View style={[styles.bar, safeAreaStyle, { backgroundColor: colors.surface, borderColor: colors.hairline }]}>
            <View role="navigation" style={styles.tabs}>
                {TABS.map(({ route, title, icon }) => {
                    const selected = route === current;
                    const ink = selected ? colors.text : colors.muted;
                    return (
                        <Tap
                            key={route}
                            label={t(title)}
                            selected={selected}
                            onPress={() => onOpen(route)}
                            style={[styles.tab, isShort && styles.shortTab]}
                        >
                            <View style={[styles.indicator, selected && { backgroundColor: colors.goldTint }]}>
                                <Icon name={icon} color={ink} />
                            </View>
                            <AppText variant="captionStrong" color={ink} maxFontSizeMultiplier={1.1} numberOfLines={1}>
                                {t(title)}
                            </AppText>
                        </Tap>
                    );
                })}
            </View>
        </View>
    );
}

export function MainTabs(): ReactNode {
    return (
        <Tabs
            screenOptions={{ headerShown: false }}
            tabBar={({ state, navigation }) => (
                <TabBar current={state.routes[state.index]?.name} onOpen={(route) => navigation.navigate(route)} />
            )}
        />
    );
}

const styles = StyleSheet.create({
    bar: { borderTopWidth: 1 },
    tabs: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: size.column },
    tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 62 },
    shortTab: { flexDirection: 'row', gap: space.sm, minHeight: size.target },
    indicator: { paddingHorizontal: space.lg, paddingVertical: 3, borderRadius: radius.lg, overflow: 'hidden' },
});
