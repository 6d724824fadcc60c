import {Text} from 'react-native-paper';

export function HandBackScreen() {
    return <Text>Driver/HandBack</Text>;
}
