import type {ReactNode} from 'react';
import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';

import {useAppTheme} from '../styles/theme';
import {radius, spacing} from '../styles/tokens';
import {ConfirmProvider} from './ConfirmProvider';
import {EntryAnimation} from './EntryAnimation';
import {IconButton} from './IconButton';
import {KeyboardAvoider} from './KeyboardAvoider';
import {Text} from './Text';
import {ToastHost} from './ToastHost';

interface BottomSheetProps {
    title: string;
    isVisible: boolean;
    onClose: () => void;
    children: ReactNode;
    /** Stays below the scrolling content and above the keyboard. */
    footer?: ReactNode;
}

/** A native modal covers the tab bar too. It is a separate window, so it has its own insets, toast and dialog. */
export function BottomSheet({title, isVisible, onClose, children, footer}: BottomSheetProps) {
    const {colors} = useAppTheme();

    if (!isVisible) {
        return null;
    }
    return (
        <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
            <SafeAreaProvider style={{backgroundColor: colors.scrim}}>
                <ConfirmProvider>
                    <KeyboardAvoider isInNativeModal>
                        <SafeAreaView edges={['top']} style={styles.container}>
                            <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.backdrop} />
                            <EntryAnimation
                                offset={spacing.xxl}
                                style={[
                                    styles.sheet,
                                    {backgroundColor: colors.background, boxShadow: `0 0 0 1px ${colors.divider}`},
                                ]}>
                                <SafeAreaView
                                    edges={['bottom', 'left', 'right']}
                                    onAccessibilityEscape={onClose}
                                    style={styles.body}>
                                    <View style={styles.header}>
                                        <Text role="heading" variant="section" style={styles.title}>
                                            {title}
                                        </Text>
                                        <IconButton
                                            icon="close"
                                            accessibilityLabel="Close"
                                            variant="secondaryText"
                                            onPress={onClose}
                                        />
                                    </View>
                                    <ScrollView
                                        keyboardShouldPersistTaps="handled"
                                        alwaysBounceVertical={false}
                                        contentContainerStyle={styles.content}>
                                        {children}
                                    </ScrollView>
                                    {footer ? <View style={styles.footer}>{footer}</View> : null}
                                </SafeAreaView>
                            </EntryAnimation>
                        </SafeAreaView>
                    </KeyboardAvoider>
                </ConfirmProvider>
                <ToastHost />
            </SafeAreaProvider>
        </Modal>
    );
}

const styles = StyleSheet.create({
    container: {flex: 1},
    backdrop: {flexGrow: 1, minHeight: spacing.xl},
    sheet: {flexShrink: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet},
    body: {flexShrink: 1},
    header: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        paddingTop: spacing.sm,
        paddingLeft: spacing.gutter,
        paddingRight: spacing.sm,
    },
    title: {flex: 1, paddingVertical: spacing.md},
    content: {
        gap: spacing.md,
        paddingHorizontal: spacing.gutter,
        paddingTop: spacing.xs,
        paddingBottom: spacing.gutter,
    },
    footer: {gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md},
});
