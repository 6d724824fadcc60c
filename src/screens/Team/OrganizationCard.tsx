import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconText} from '../../components/IconText';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {formatDistance} from '../../domain/formatQuantity';
import type {Organization} from '../../entities/Organization';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useNavigation} from '../../navigation/useNavigation';
import {formatPhoneText} from '../shared/phoneText';

export function OrganizationCard({organization}: {organization: Organization}) {
    const {role, preferences} = useCurrentUser();
    const {open} = useNavigation();
    const {name, address, phone, serviceRadiusKm} = organization;

    return (
        <Card
            footer={
                role === 'npo_admin' && (
                    <Button
                        label="Edit organization"
                        icon="pencil-outline"
                        variant="tonal"
                        isCompact
                        onPress={() => open('Team/Organization')}
                    />
                )
            }>
            <Stack gap="xs">
                <Text role="heading" variant="headline">
                    {name}
                </Text>
                <IconText icon="map-marker-outline" text={address.text} />
                <IconText icon="phone-outline" text={formatPhoneText(phone)} />
                <IconText
                    icon="radar"
                    text={`Collects within ${formatDistance(serviceRadiusKm, preferences.unitSystem)}`}
                />
            </Stack>
        </Card>
    );
}
