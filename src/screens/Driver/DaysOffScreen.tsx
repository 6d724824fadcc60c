import {Text} from 'react-native-paper';

export function DaysOffScreen() {
    return <Text>Driver/DaysOff</Text>;
}
