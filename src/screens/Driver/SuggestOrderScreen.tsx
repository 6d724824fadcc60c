import {Text} from 'react-native-paper';

export function SuggestOrderScreen() {
    return <Text>Driver/SuggestOrder</Text>;
}
