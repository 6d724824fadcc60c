import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {IconText} from '../../components/IconText';
import {Notice} from '../../components/Notice';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatStopLoad} from '../../domain/formatStop';
import type {Donation} from '../../entities/Donation';
import type {Stop} from '../../entities/Route';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useNavigation} from '../../navigation/useNavigation';
import {screenStyles} from '../../styles/screenStyles';
import {useAppTheme} from '../../styles/theme';
import {radius, sizes, spacing} from '../../styles/tokens';
import {formatPhoneText} from '../shared/phoneText';
import {useExternalLinks} from '../shared/useExternalLinks';

/** What the driver needs at a pending stop. `donation` adds what has changed since the stop was assigned. */
export function StopDetails({stop, donation}: {stop: Stop; donation: Donation | undefined}) {
    const {colors} = useAppTheme();
    const {open} = useNavigation();
    const {callPhone} = useExternalLinks();
    const {unitSystem} = useCurrentUser().preferences;
    const isPickup = stop.kind === 'pickup';
    const cancellationRequest = isPickup ? donation?.cancellationRequest : null;
    const organization = donation?.organization;
    const loadText = formatStopLoad(stop, unitSystem, donation?.collected?.quantity ?? undefined);

    return (
        <>
            {cancellationRequest && (
                <Notice
                    tone="error"
                    title="The donor asked to cancel"
                    message={`${cancellationRequest.note && `“${cancellationRequest.note}” `}Check with your team before you go.`}
                    action={
                        organization
                            ? {label: `Call ${organization.name}`, onPress: () => callPhone(organization.phone)}
                            : undefined
                    }
                />
            )}
            <Touchable
                aria-label={`${stop.donation.title}, ${loadText}, details`}
                onPress={() => open('Donation/Detail', {donationId: stop.donationId})}
                style={[styles.food, {backgroundColor: colors.background}]}>
                <View style={screenStyles.fill}>
                    <Text variant="bodyStrong">{stop.donation.title}</Text>
                    <Text>{loadText}</Text>
                </View>
                <Icon name="chevron-right" size={22} tone="secondary" />
            </Touchable>
            <Stack gap="xs">
                {stop.address.instructions !== '' && (
                    <IconText icon="door-open" variant="body" tone="default" text={stop.address.instructions} />
                )}
                {isPickup && stop.donation.notes !== '' && (
                    <IconText icon="note-text-outline" variant="body" tone="default" text={stop.donation.notes} />
                )}
                {stop.phone && (
                    <IconText icon="phone-outline" variant="body" tone="default" text={formatPhoneText(stop.phone)} />
                )}
            </Stack>
        </>
    );
}

const styles = StyleSheet.create({
    food: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        minHeight: sizes.touchTarget,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radius.field,
    },
});
