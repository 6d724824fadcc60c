import {Text} from 'react-native-paper';

export function LaunchScreen() {
    return <Text>Onboarding/Launch</Text>;
}
