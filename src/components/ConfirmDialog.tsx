import {ScrollView, StyleSheet, View} from 'react-native';
import {Modal} from 'react-native-paper';

import {useAppTheme} from '../styles/theme';
import {radius, spacing} from '../styles/tokens';
import {Button} from './Button';
import {Stack} from './Stack';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';
import type {ConfirmOptions} from './useConfirm';

interface ConfirmDialogProps extends ConfirmOptions {
    onAnswer: (isConfirmed: boolean) => void;
}

/** Paper's Modal is a plain view. A native one could not close while iOS dismisses the screen that it confirms. */
export function ConfirmDialog({
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
    onAnswer,
}: ConfirmDialogProps) {
    const {colors} = useAppTheme();
    useAnnouncement(title);

    return (
        <Modal
            visible
            onDismiss={() => onAnswer(false)}
            overlayAccessibilityLabel="Dismiss"
            contentContainerStyle={[styles.surface, {backgroundColor: colors.surface, borderColor: colors.divider}]}>
            <View role="alertdialog" aria-modal aria-label={title} style={styles.dialog}>
                <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
                    <Stack gap="sm">
                        <Text role="heading" variant="headline">
                            {title}
                        </Text>
                        {message ? <Text tone="secondary">{message}</Text> : null}
                    </Stack>
                    <Stack gap="xs">
                        <Button
                            label={confirmLabel}
                            variant={isDestructive ? 'destructive' : 'primary'}
                            onPress={() => onAnswer(true)}
                        />
                        <Button label={cancelLabel} variant="text" onPress={() => onAnswer(false)} />
                    </Stack>
                </ScrollView>
            </View>
        </Modal>
    );
}

const styles = StyleSheet.create({
    surface: {
        alignSelf: 'center',
        width: '88%',
        maxWidth: 400,
        maxHeight: '90%',
        borderWidth: 1,
        borderRadius: radius.sheet,
    },
    dialog: {flexShrink: 1},
    content: {gap: spacing.gutter, padding: spacing.xl, paddingBottom: spacing.md},
});
