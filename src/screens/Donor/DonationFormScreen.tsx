import {Text} from 'react-native-paper';

export function DonationFormScreen() {
    return <Text>Donor/DonationForm</Text>;
}
