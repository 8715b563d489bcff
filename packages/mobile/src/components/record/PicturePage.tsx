import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PICTURE_MARGIN } from '../../record/pictureSize';
import { board, space } from '../../styles/theme';
import { AppText, Icon } from '../common';

interface PicturePageProps extends PropsWithChildren {
    overline: string;
    date: string;
    headline: string;
    caption: string;
    /** More of the navy masthead. */
    hero?: ReactNode;
}

/** The frame of a shared picture: a navy masthead, its sections on white, and the bell at the foot. */
export function PicturePage({ overline, date, headline, caption, hero, children }: PicturePageProps): ReactNode {
    return (
        <>
            <View style={styles.masthead}>
                <View style={styles.topLine}>
                    <AppText variant="overline" fittedSize={13} color={board.amber}>
                        {overline}
                    </AppText>
                    <AppText variant="small" color={board.chalk}>
                        {date}
                    </AppText>
                </View>
                <View>
                    <AppText variant="figure" fittedSize={headline.length > 36 ? 28 : 38} color={board.chalk}>
                        {headline}
                    </AppText>
                    <AppText color={board.dimChalk}>{caption}</AppText>
                </View>
                {hero}
            </View>
            <View style={styles.stripe} />
            <View style={styles.sections}>{children}</View>
            <View style={styles.foot}>
                <Icon name="bell" size={18} color={board.amber} />
                <AppText variant="bodyStrong" color={board.chalk}>
                    Campana
                </AppText>
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    masthead: { gap: 14, padding: PICTURE_MARGIN, paddingBottom: space.lg, backgroundColor: board.navy },
    topLine: { flexDirection: 'row', justifyContent: 'space-between', alignItems: 'center' },
    stripe: { height: 4, backgroundColor: board.amber },
    sections: { gap: 20, padding: PICTURE_MARGIN },
    foot: {
        flexDirection: 'row',
        justifyContent: 'center',
        alignItems: 'center',
        gap: 6,
        padding: space.md,
        backgroundColor: board.navy,
    },
});
