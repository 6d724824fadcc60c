import type {ReactNode} from 'react';
import {Modal, Pressable, StyleSheet, View} from 'react-native';
import {Button, Text} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAppTheme} from '../../styles/theme';
import {radius, sizes, spacing} from '../../styles/tokens';
import {textStyles} from '../../styles/typography';

interface DateTimePickerSheetProps {
    title: string;
    onConfirm: () => void;
    onDismiss: () => void;
    children: ReactNode;
}

/** The frame around a picker that has no dialog of its own. */
export function DateTimePickerSheet({title, onConfirm, onDismiss, children}: DateTimePickerSheetProps) {
    const {colors} = useAppTheme();
    const insets = useSafeAreaInsets();
    return (
        <Modal transparent animationType="fade" aria-label={title} onRequestClose={onDismiss}>
            <View style={[styles.container, {backgroundColor: colors.scrim}]}>
                <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onDismiss} />
                <View
                    style={[
                        styles.sheet,
                        {backgroundColor: colors.surface, paddingBottom: insets.bottom + spacing.gutter},
                    ]}>
                    <Text role="heading" style={textStyles.section}>
                        {title}
                    </Text>
                    {children}
                    <Button mode="contained" contentStyle={styles.button} onPress={onConfirm}>
                        Done
                    </Button>
                    <Button contentStyle={styles.button} onPress={onDismiss}>
                        Cancel
                    </Button>
                </View>
            </View>
        </Modal>
    );
}

const styles = StyleSheet.create({
    container: {flex: 1, justifyContent: 'flex-end'},
    sheet: {
        gap: spacing.md,
        padding: spacing.gutter,
        borderTopLeftRadius: radius.sheet,
        borderTopRightRadius: radius.sheet,
    },
    button: {minHeight: sizes.control},
});
