import {memo} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {Divider} from '../../../components/Divider';
import {Logo} from '../../../components/Logo';
import {Row} from '../../../components/Row';
import {Stack} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {useIsLargeText} from '../../../components/useIsLargeText';
import type {Receipt, ReceiptParty, ReceiptRow} from '../../../domain/records/buildReceipt';
import {screenStyles} from '../../../styles/screenStyles';
import {useAppTheme} from '../../../styles/theme';
import {radius, spacing} from '../../../styles/tokens';
import {StatementNotice} from '../StatementNotice';

/** The header, the rows and the footer of the list each draw their part of one card. */
function useCardPartStyle() {
    const {colors} = useAppTheme();
    return [styles.cardPart, {backgroundColor: colors.surface, borderColor: colors.divider}];
}

function Party({role, name, details}: ReceiptParty) {
    return (
        <View accessible>
            <Text variant="captionStrong" tone="secondary">
                {role}
            </Text>
            <Text variant="cardTitle">{name}</Text>
            <Text variant="caption" tone="secondary">
                {details.join('\n')}
            </Text>
        </View>
    );
}

const FoodRow = memo(function FoodRow({date, title, detail, weight}: ReceiptRow) {
    return (
        <View style={useCardPartStyle()}>
            <Divider />
            <View accessible style={styles.entry}>
                <Row shouldWrap style={styles.amountLine}>
                    <Text variant="bodyStrong" style={styles.shrinking}>
                        {title}
                    </Text>
                    <Text style={styles.shrinking}>{weight}</Text>
                </Row>
                <Text variant="caption" tone="secondary">{`${date} · ${detail}`}</Text>
            </View>
        </View>
    );
});

export function ReceiptPreview({receipt}: {receipt: Receipt}) {
    const {title, subtitle, parties, rows, total, statement, footnote} = receipt;
    const cardPartStyle = useCardPartStyle();
    const isLargeText = useIsLargeText();

    const header = (
        <Stack>
            {statement === null && <StatementNotice />}
            <Stack gap="lg" style={[cardPartStyle, styles.top]}>
                <Row>
                    <View style={screenStyles.fill}>
                        <Text role="heading" variant="headline" tone="primary">
                            {title}
                        </Text>
                        <Text variant="caption" tone="secondary">
                            {subtitle}
                        </Text>
                    </View>
                    {!isLargeText && <Logo size={40} />}
                </Row>
                {parties.map(party => (
                    <Party key={party.role} {...party} />
                ))}
            </Stack>
        </Stack>
    );
    const footer = (
        <Stack gap="sm" style={[cardPartStyle, styles.bottom]}>
            <View>
                <Divider />
                <Row accessible shouldWrap style={[styles.entry, styles.amountLine]}>
                    <Text variant="cardTitle">Total</Text>
                    <Text variant="cardTitle" style={styles.shrinking}>
                        {total}
                    </Text>
                </Row>
            </View>
            {statement !== null && <Text>{statement}</Text>}
            <Text variant="caption" tone="secondary">
                {footnote}
            </Text>
        </Stack>
    );

    return (
        <FlatList
            data={rows}
            renderItem={({item}) => <FoodRow {...item} />}
            // A keyboard can scroll the list only if it takes the focus, since none of its rows does.
            tabIndex={0}
            contentContainerStyle={[screenStyles.content, styles.list]}
            ListHeaderComponent={header}
            ListFooterComponent={footer}
        />
    );
}

const styles = StyleSheet.create({
    list: {gap: 0},
    cardPart: {paddingHorizontal: spacing.lg, borderLeftWidth: 1, borderRightWidth: 1},
    top: {
        paddingVertical: spacing.lg,
        borderTopWidth: 1,
        borderTopLeftRadius: radius.card,
        borderTopRightRadius: radius.card,
    },
    bottom: {
        paddingBottom: spacing.lg,
        borderBottomWidth: 1,
        borderBottomLeftRadius: radius.card,
        borderBottomRightRadius: radius.card,
    },
    entry: {paddingVertical: spacing.md},
    amountLine: {justifyContent: 'space-between', rowGap: 0},
    shrinking: {flexShrink: 1},
});
