import {Text} from 'react-native-paper';

export function ListScreen() {
    return <Text>Notifications/List</Text>;
}
