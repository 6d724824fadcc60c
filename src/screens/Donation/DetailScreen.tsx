import {Text} from 'react-native-paper';

export function DetailScreen() {
    return <Text>Donation/Detail</Text>;
}
