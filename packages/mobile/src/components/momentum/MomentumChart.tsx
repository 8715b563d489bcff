import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radius, space, useAppTheme } from '../../styles/theme';
import { figureWidthEm } from '../../styles/typography';
import { AppText, Tap, TeamLabel } from '../common';
import type { Momentum } from './momentumBars';
import { VALUE_HEIGHT, type MomentumGeometry } from './momentumGeometry';

const FOOT_HEIGHT = 40;
const VALUE_FONT_SIZE = 17;
const COMPACT_VALUE_FONT_SIZE = 12;
/** In narrower columns the scores use the condensed font, so that adjacent ones stay apart. */
const MIN_REGULAR_FONT_WIDTH = 30;

interface MomentumChartProps {
    teams: Momentum['teams'];
    geometry: MomentumGeometry;
    chosen?: number | null;
    /** Makes each chukker a button. */
    onChoose?: (chukkerNumber: number) => void;
}

/** A's bars above the line and B's below. Labels are ordinary text, since a capture would draw SVG text in the wrong font. */
export function MomentumChart({ teams, geometry, chosen, onChoose }: MomentumChartProps): ReactNode {
    const { colors } = useAppTheme();
    const { width, height, columnWidth, lines, columns } = geometry;
    const highlighted = columns.find(({ bar }) => bar.chukkerNumber === chosen);
    const valuesFit = columns.every(({ value }) => figureWidthEm(value) * VALUE_FONT_SIZE <= columnWidth);
    const valueFontSize = valuesFit ? VALUE_FONT_SIZE : COMPACT_VALUE_FONT_SIZE;
    return (
        <View style={styles.chart}>
            <TeamLabel team={teams.A} variant="smallStrong" />
            <View style={{ height: height + FOOT_HEIGHT }}>
                {highlighted && (
                    <View
                        style={[styles.column, { left: highlighted.left, width: columnWidth, backgroundColor: colors.goldTint }]}
                    />
                )}
                <View aria-hidden>
                    <Svg width={width} height={height}>
                        {lines.map((line) => (
                            <Path key={line.stroke} {...line} />
                        ))}
                    </Svg>
                </View>
                {columns.map(({ bar, left, shape, stripes, value, valueTop }) => {
                    const { chukkerNumber, spoken } = bar;
                    const style = [styles.column, { left, width: columnWidth }];
                    const content = (
                        <>
                            <View aria-hidden>
                                <Svg width={columnWidth} height={height} viewBox={`${left} 0 ${columnWidth} ${height}`}>
                                    <Path {...shape} />
                                    {stripes && <Path {...stripes} />}
                                </Svg>
                            </View>
                            <AppText variant="figure" fittedSize={valueFontSize} centered style={[styles.value, { top: valueTop }]}>
                                {value}
                            </AppText>
                            <AppText variant="smallStrong" fittedSize={13} centered style={styles.heading}>
                                {bar.heading}
                            </AppText>
                            <AppText
                                variant={columnWidth < MIN_REGULAR_FONT_WIDTH ? 'figure' : 'small'}
                                tone="muted"
                                fittedSize={13}
                                centered
                            >
                                {bar.score}
                            </AppText>
                        </>
                    );
                    return (
                        <Fragment key={chukkerNumber}>
                            {onChoose ? (
                                <Tap
                                    label={spoken}
                                    testID={`momentum-bar-${chukkerNumber}`}
                                    selected={chukkerNumber === chosen}
                                    onPress={() => onChoose(chukkerNumber)}
                                    style={style}
                                >
                                    {content}
                                </Tap>
                            ) : (
                                <View accessible role="img" aria-label={spoken} style={style}>
                                    {content}
                                </View>
                            )}
                        </Fragment>
                    );
                })}
            </View>
            <TeamLabel team={teams.B} variant="smallStrong" />
        </View>
    );
}

const styles = StyleSheet.create({
    chart: { gap: space.xs },
    column: { position: 'absolute', top: 0, bottom: 0, borderRadius: radius.sm },
    value: { position: 'absolute', left: 0, right: 0, height: VALUE_HEIGHT },
    heading: { marginTop: space.xs },
});
