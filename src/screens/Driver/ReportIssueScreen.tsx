import {Text} from 'react-native-paper';

export function ReportIssueScreen() {
    return <Text>Driver/ReportIssue</Text>;
}
