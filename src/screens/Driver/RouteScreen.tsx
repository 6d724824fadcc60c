import {Text} from 'react-native-paper';

export function RouteScreen() {
    return <Text>Driver/Route</Text>;
}
