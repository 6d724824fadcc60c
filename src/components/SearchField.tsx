import {StyleSheet} from 'react-native';

import {FIELD_PADDING} from './FieldFrame';
import {IconButton} from './IconButton';
import {TextField} from './TextField';

interface SearchFieldProps {
    label: string;
    value: string;
    onChangeText: (text: string) => void;
    placeholder?: string;
}

export function SearchField({label, value, onChangeText, placeholder = label}: SearchFieldProps) {
    return (
        <TextField
            label={label}
            isLabelHidden
            role="searchbox"
            icon="magnify"
            placeholder={placeholder}
            value={value}
            onChangeText={onChangeText}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            trailing={
                value !== '' && (
                    <IconButton
                        icon="close-circle"
                        accessibilityLabel="Clear search"
                        variant="secondaryText"
                        onPress={() => onChangeText('')}
                        style={styles.clearButton}
                    />
                )
            }
        />
    );
}

const styles = StyleSheet.create({
    clearButton: {marginRight: -FIELD_PADDING},
});
