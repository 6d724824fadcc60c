import {Text} from 'react-native-paper';

export function OverviewScreen() {
    return <Text>Profile/Overview</Text>;
}
