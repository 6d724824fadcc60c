import type {ReactNode} from 'react';
import {Platform, ScrollView, StyleSheet, View} from 'react-native';

import {screenStyles} from '../styles/screenStyles';
import {spacing} from '../styles/tokens';
import {Button, type ButtonVariant} from './Button';
import type {IconName} from './Icon';
import {KeyboardAvoider} from './KeyboardAvoider';
import {Notice} from './Notice';
import {Screen, type ScreenProps} from './Screen';
import {InvalidFieldsContext, useScrollToFirstError} from './useScrollToFirstError';

interface FormScreenProps extends Pick<ScreenProps, 'children' | 'banner' | 'testID'> {
    submitLabel: string;
    /** Once the returned promise settles, the form scrolls to the first field that shows an error. */
    onSubmit: () => unknown;
    submitIcon?: IconName;
    submitVariant?: ButtonVariant;
    isSubmitting?: boolean;
    isSubmitDisabled?: boolean;
    /** A failure that belongs to no field. It is shown above the button. */
    submitError?: string | null;
    secondaryAction?: ReactNode;
}

export function FormScreen({
    children,
    submitLabel,
    onSubmit,
    submitIcon,
    submitVariant,
    isSubmitting,
    isSubmitDisabled,
    submitError,
    secondaryAction,
    ...screenProps
}: FormScreenProps) {
    const {scrollViewRef, contentRef, invalidFields, scrollToFirstError} = useScrollToFirstError();

    async function submitForm() {
        await onSubmit();
        scrollToFirstError();
    }

    const footer = (
        <>
            {submitError ? <Notice tone="error" message={submitError} /> : null}
            <Button
                label={submitLabel}
                icon={submitIcon}
                variant={submitVariant}
                isLoading={isSubmitting}
                isDisabled={isSubmitDisabled}
                onPress={() => void submitForm()}
            />
            {secondaryAction}
        </>
    );

    return (
        <KeyboardAvoider>
            <Screen {...screenProps} footer={footer}>
                <ScrollView
                    ref={scrollViewRef}
                    keyboardShouldPersistTaps="handled"
                    keyboardDismissMode={Platform.OS === 'ios' ? 'on-drag' : 'none'}>
                    <View ref={contentRef} collapsable={false} style={[screenStyles.content, styles.content]}>
                        <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
                    </View>
                </ScrollView>
            </Screen>
        </KeyboardAvoider>
    );
}

const styles = StyleSheet.create({
    content: {gap: spacing.lg},
});
