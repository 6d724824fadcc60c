import {Text} from 'react-native-paper';

export function ViewerScreen() {
    return <Text>Photo/Viewer</Text>;
}
