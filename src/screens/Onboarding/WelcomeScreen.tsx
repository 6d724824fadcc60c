import {Text} from 'react-native-paper';

export function WelcomeScreen() {
    return <Text>Onboarding/Welcome</Text>;
}
