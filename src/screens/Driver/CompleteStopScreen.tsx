import {Text} from 'react-native-paper';

export function CompleteStopScreen() {
    return <Text>Driver/CompleteStop</Text>;
}
