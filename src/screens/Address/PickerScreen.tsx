import {Text} from 'react-native-paper';

export function PickerScreen() {
    return <Text>Address/Picker</Text>;
}
