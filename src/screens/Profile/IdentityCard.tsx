import {View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconText} from '../../components/IconText';
import {Row} from '../../components/Row';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {ROLE_LABELS} from '../../domain/labels';
import type {DonorType} from '../../entities/User';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useOrganization} from '../../hooks/useOrganization';
import {useNavigation} from '../../navigation/useNavigation';
import {screenStyles} from '../../styles/screenStyles';
import {formatPhoneText} from '../shared/phoneText';

const DONOR_TYPE_LABELS: Record<DonorType, string> = {home: 'Home', business: 'Business'};

export function IdentityCard() {
    const {displayName, role, donorType, phone, address} = useCurrentUser();
    const {item: organization} = useOrganization();
    const {open} = useNavigation();
    const affiliation = donorType ? DONOR_TYPE_LABELS[donorType] : organization?.name;

    return (
        <Card
            footer={
                <Button
                    label="Edit profile"
                    icon="pencil-outline"
                    variant="tonal"
                    isCompact
                    onPress={() => open('Profile/Edit')}
                />
            }>
            <Row>
                <Avatar name={displayName} size={56} />
                <View style={screenStyles.fill}>
                    <Text variant="section">{displayName}</Text>
                    <Text tone="secondary">{[ROLE_LABELS[role], affiliation].filter(Boolean).join(' · ')}</Text>
                </View>
            </Row>
            <Stack gap="xs">
                <IconText icon="phone-outline" text={formatPhoneText(phone)} />
                <IconText icon="map-marker-outline" text={address.text} />
            </Stack>
        </Card>
    );
}
