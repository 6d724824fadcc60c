import {Text} from 'react-native-paper';

export function RoleSetupScreen() {
    return <Text>Onboarding/RoleSetup</Text>;
}
