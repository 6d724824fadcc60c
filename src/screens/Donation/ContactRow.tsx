import {View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import type {PhoneNumber} from '../../entities/PhoneNumber';
import {screenStyles} from '../../styles/screenStyles';
import {useExternalLinks} from '../shared/useExternalLinks';

interface ContactRowProps {
    name: string;
    caption: string;
    /** Whom the call button dials. A donor's button beside the driver dials the organization. */
    callee?: {name: string; phone: PhoneNumber | null} | null;
}

export function ContactRow({name, caption, callee}: ContactRowProps) {
    const {callPhone} = useExternalLinks();
    const phone = callee?.phone;

    return (
        <Row>
            <Avatar name={name} />
            <View accessible style={screenStyles.fill}>
                <Text variant="bodyStrong">{name}</Text>
                <Text variant="caption" tone="secondary">
                    {caption}
                </Text>
            </View>
            {phone && (
                <IconButton icon="phone" accessibilityLabel={`Call ${callee.name}`} onPress={() => callPhone(phone)} />
            )}
        </Row>
    );
}
