import {Text} from 'react-native-paper';

export function FeedScreen() {
    return <Text>Nonprofit/Feed</Text>;
}
