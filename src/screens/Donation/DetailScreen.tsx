import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {Stack} from '../../components/Stack';
import {StatusChip} from '../../components/StatusChip';
import {Text} from '../../components/Text';
import {TitleRow} from '../../components/TitleRow';
import {formatQuantity} from '../../domain/formatQuantity';
import {ALLERGEN_LABELS, STORAGE_LABELS} from '../../domain/labels';
import type {Donation} from '../../entities/Donation';
import {useIsOffline} from '../../hooks/useIsOffline';
import {screenStyles} from '../../styles/screenStyles';
import {useAppTheme} from '../../styles/theme';
import {radius, spacing} from '../../styles/tokens';
import {ThumbnailStrip} from '../Photo/ThumbnailStrip';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {useDetailActions} from './actions/useDetailActions';
import {BackButton} from './BackButton';
import {DetailHero} from './DetailHero';
import {DetailNotices} from './DetailNotices';
import {DetailTopBar} from './DetailTopBar';
import {DonationFacts} from './DonationFacts';
import {DonationLoader} from './DonationLoader';
import {PickupLocation} from './PickupLocation';
import {StatusCard} from './StatusCard';
import {Timeline} from './Timeline';
import {useDonationDetail, type DonationDetail} from './useDonationDetail';

const MAX_SUMMARY_ALLERGEN_COUNT = 3;
const TOP_BAR_SCROLL_OFFSET = 70;

function formatSummary({donation: {quantity, unit, storage, allergens}, user}: DonationDetail): string {
    const allergenText =
        allergens.length > MAX_SUMMARY_ALLERGEN_COUNT
            ? `${allergens.length} allergens`
            : allergens.map(allergen => ALLERGEN_LABELS[allergen].toLowerCase()).join(', ');
    return [
        formatQuantity(quantity, unit, user.preferences.unitSystem),
        STORAGE_LABELS[storage],
        ...(allergenText ? [`Contains ${allergenText}`] : []),
    ].join(' · ');
}

export function DetailScreen({donationId}: {donationId: string}) {
    return (
        <DonationLoader donationId={donationId} header={<BackButton />}>
            {donation => <DetailContent donation={donation} />}
        </DonationLoader>
    );
}

function DetailContent({donation}: {donation: Donation}) {
    const {colors} = useAppTheme();
    const detail = useDonationDetail(donation);
    const {primaryAction, otherActions} = useDetailActions(detail);
    // The picture extends behind the status bar unless the offline banner is above it.
    const isBehindStatusBar = !useIsOffline();
    const insets = useSafeAreaInsets();
    const [isScrolled, setIsScrolled] = useState(false);
    const topInset = isBehindStatusBar ? insets.top : 0;

    return (
        <Screen
            isBehindStatusBar={isBehindStatusBar}
            banner={<ConnectionBanner />}
            footer={primaryAction && <Button {...primaryAction} />}>
            <ScrollView
                tabIndex={0}
                scrollEventThrottle={50}
                onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > TOP_BAR_SCROLL_OFFSET)}>
                <DetailHero donation={donation} topInset={topInset} />
                <View style={[screenStyles.content, styles.sheet, {backgroundColor: colors.background}]}>
                    <Stack gap="xs">
                        <TitleRow
                            title={donation.title}
                            variant="headline"
                            trailing={<StatusChip status={detail.status} />}
                        />
                        <Text variant="caption" tone="secondary">
                            {formatSummary(detail)}
                        </Text>
                    </Stack>
                    <StatusCard detail={detail} />
                    <DetailNotices detail={detail} />
                    <DonationFacts detail={detail} />
                    {donation.photoUrls.length > 0 && (
                        <ThumbnailStrip photos={donation.photoUrls.map(photoId => ({photoId}))} />
                    )}
                    <PickupLocation detail={detail} />
                    <Timeline detail={detail} />
                    {otherActions.map(({emphasis, ...action}) => (
                        <Button
                            key={action.label}
                            {...action}
                            variant={emphasis === 'destructive' ? 'destructiveText' : 'tonal'}
                        />
                    ))}
                </View>
            </ScrollView>
            <DetailTopBar title={donation.title} topInset={topInset} isOpaque={isScrolled} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    sheet: {
        marginTop: -radius.card,
        paddingTop: spacing.gutter,
        borderTopLeftRadius: radius.card,
        borderTopRightRadius: radius.card,
    },
});
