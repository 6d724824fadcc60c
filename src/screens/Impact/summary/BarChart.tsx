import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Line, Rect} from 'react-native-svg';
import {Text} from '../../../components/Text';
import {formatNumber} from '../../../domain/formatQuantity';
import {calculateAxisMaximum} from '../../../domain/records/calculateAxisMaximum';
import {useAppTheme} from '../../../styles/theme';
import {spacing} from '../../../styles/tokens';
import {textStyles} from '../../../styles/typography';

const PLOT_HEIGHT = 132;
const MIN_BAR_HEIGHT = 3;
const BAR_RADIUS = 4;
const BAR_WIDTH_FRACTION = 0.64;
const GRID_FRACTIONS = [1, 0.5, 0];
// Half a label's height above and below the plot, so that each label is centered on its grid line.
const PLOT_INSET = textStyles.caption.lineHeight / 2;
// Twelve labels have no room to grow. The list of figures is the form of the chart that scales.
const MAX_LABEL_SCALE = 1.3;

export interface Bar {
    key: string;
    label: string;
    value: number;
    isHighlighted: boolean;
}

export function BarChart({bars, accessibilityLabel}: {bars: Bar[]; accessibilityLabel: string}) {
    const {colors} = useAppTheme();
    const axisMaximum = calculateAxisMaximum(Math.max(...bars.map(({value}) => value)));
    const slotPercent = 100 / bars.length;
    const getY = (fraction: number) => PLOT_INSET + PLOT_HEIGHT * (1 - fraction);

    function renderBar({key, value, isHighlighted}: Bar, index: number) {
        const height = Math.max(MIN_BAR_HEIGHT, (PLOT_HEIGHT * value) / axisMaximum);
        const baseHeight = Math.min(BAR_RADIUS, height / 2);
        const shape = {
            x: `${slotPercent * (index + (1 - BAR_WIDTH_FRACTION) / 2)}%`,
            width: `${slotPercent * BAR_WIDTH_FRACTION}%`,
            fill: isHighlighted ? colors.primary : colors.outline,
        };
        // The second rectangle squares the bottom corners.
        return value === 0 ? null : (
            <Fragment key={key}>
                <Rect {...shape} y={getY(0) - height} height={height} rx={BAR_RADIUS} />
                <Rect {...shape} y={getY(0) - baseHeight} height={baseHeight} />
            </Fragment>
        );
    }

    return (
        <View accessible role="img" aria-label={accessibilityLabel} style={styles.row}>
            <View style={styles.axis}>
                {GRID_FRACTIONS.map(fraction => (
                    <Text key={fraction} variant="caption" tone="secondary" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
                        {formatNumber(axisMaximum * fraction)}
                    </Text>
                ))}
            </View>
            <View style={styles.flexible}>
                <Svg width="100%" height={PLOT_HEIGHT + 2 * PLOT_INSET}>
                    {GRID_FRACTIONS.map(getY).map(y => (
                        <Line key={y} x1={0} x2="100%" y1={y} y2={y} stroke={colors.divider} />
                    ))}
                    {bars.map(renderBar)}
                </Svg>
                <View style={styles.row}>
                    {bars.map(({key, label}, index) => (
                        <Text
                            key={key}
                            variant={index === bars.length - 1 ? 'captionStrong' : 'caption'}
                            tone={index === bars.length - 1 ? 'default' : 'secondary'}
                            isCentered
                            maxFontSizeMultiplier={MAX_LABEL_SCALE}
                            style={styles.flexible}>
                            {label}
                        </Text>
                    ))}
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row'},
    flexible: {flex: 1},
    axis: {
        height: PLOT_HEIGHT + 2 * PLOT_INSET,
        alignItems: 'flex-end',
        justifyContent: 'space-between',
        paddingRight: spacing.sm,
    },
});
