import {Text} from 'react-native-paper';

export function SummaryScreen() {
    return <Text>Impact/Summary</Text>;
}
