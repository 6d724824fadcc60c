import {StyleSheet} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/Row';
import {Stack} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useIsNarrowLayout} from '../../../components/useIsNarrowLayout';
import type {EpochMs} from '../../../entities/fields';
import {useNavigation} from '../../../navigation/useNavigation';
import {useAppTheme} from '../../../styles/theme';
import {radius, sizes, spacing} from '../../../styles/tokens';
import {AttentionRow} from './AttentionRow';
import {useAttentionItems} from './useAttentionItems';

const PANEL_PADDING = spacing.xs;

/** Shows only the most urgent items, so that the tabs below stay on screen. */
export function AttentionSection({now}: {now: EpochMs}) {
    const {items} = useAttentionItems(now);
    const {open} = useNavigation();
    const {background, text} = useAppTheme().tones.error;
    const visibleItems = items.slice(0, useIsNarrowLayout() ? 1 : 2);

    if (items.length === 0) {
        return null;
    }
    return (
        <Stack role="group" aria-label="Needs attention" gap="xs" style={[styles.panel, {backgroundColor: background}]}>
            <Touchable
                aria-label={`Needs attention, ${items.length}. See all`}
                onPress={() => open('Nonprofit/Attention')}
                style={styles.header}>
                <Text variant="cardTitle" color={text} style={styles.title}>
                    Needs attention · {items.length}
                </Text>
                <Row gap="xs">
                    {items.length > visibleItems.length && (
                        <Text variant="label" color={text}>
                            See all
                        </Text>
                    )}
                    <Icon name="chevron-right" size={20} color={text} />
                </Row>
            </Touchable>
            {visibleItems.map(item => (
                <AttentionRow key={item.id} item={item} now={now} />
            ))}
        </Stack>
    );
}

const styles = StyleSheet.create({
    panel: {padding: PANEL_PADDING, paddingTop: 0, borderRadius: radius.card + PANEL_PADDING},
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        minHeight: sizes.touchTarget,
        marginBottom: -spacing.xs,
        paddingVertical: spacing.sm,
        paddingLeft: spacing.md,
        paddingRight: spacing.xs,
        borderRadius: radius.card,
    },
    title: {flex: 1},
});
