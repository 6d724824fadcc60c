import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {TitleRow} from '../../../components/TitleRow';
import {useNavigation} from '../../../navigation/useNavigation';
import {spacing} from '../../../styles/tokens';

export function ActiveSectionHeader({isEmpty}: {isEmpty: boolean}) {
    const {open} = useNavigation();

    const weeklyButton = (
        <Button
            label="Weekly"
            accessibilityLabel="Weekly donations"
            icon="calendar-sync-outline"
            variant="text"
            isCompact
            onPress={() => open('Donor/Weekly', {})}
            style={styles.weeklyButton}
        />
    );

    return (
        <View>
            <TitleRow title="Active" variant="section" trailing={weeklyButton} />
            {isEmpty && <Text tone="secondary">Nothing is waiting for pickup.</Text>}
        </View>
    );
}

const styles = StyleSheet.create({
    // Aligns the label with the cards' edge, and keeps the row as compact as the other section header.
    weeklyButton: {marginRight: -spacing.md, marginVertical: -spacing.xs},
});
