import {Text} from 'react-native-paper';

export function AssignDriverScreen() {
    return <Text>Nonprofit/AssignDriver</Text>;
}
