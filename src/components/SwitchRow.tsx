import {Pressable, StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';

import {screenStyles} from '../styles/screenStyles';
import {CARD_PADDING} from './Card';
import {ListRow, type ListRowProps} from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
    value: boolean;
    onChange: (value: boolean) => void;
}

/** The text extends the switch's touch target. Assistive technology gets only the switch as a control. */
export function SwitchRow({value, onChange, isDisabled, ...rowProps}: SwitchRowProps) {
    return (
        <View style={styles.row}>
            <Pressable
                accessible={false}
                tabIndex={-1}
                disabled={isDisabled}
                onPress={() => onChange(!value)}
                style={screenStyles.fill}>
                <ListRow {...rowProps} />
            </Pressable>
            <Switch aria-label={rowProps.title} value={value} disabled={isDisabled} onValueChange={onChange} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', paddingRight: CARD_PADDING},
});
