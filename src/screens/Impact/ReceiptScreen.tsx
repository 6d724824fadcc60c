import {Text} from 'react-native-paper';

export function ReceiptScreen() {
    return <Text>Impact/Receipt</Text>;
}
