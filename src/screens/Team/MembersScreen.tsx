import {Text} from 'react-native-paper';

export function MembersScreen() {
    return <Text>Team/Members</Text>;
}
