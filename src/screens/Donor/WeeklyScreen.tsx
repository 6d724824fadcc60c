import {Text} from 'react-native-paper';

export function WeeklyScreen() {
    return <Text>Donor/Weekly</Text>;
}
