import {Text} from 'react-native-paper';

export function PickupsScreen() {
    return <Text>Nonprofit/Pickups</Text>;
}
