import {type ReactNode, useContext, useEffect, useRef} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {spacing} from '../styles/tokens';
import {IconText} from './IconText';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';
import {InvalidFieldsContext} from './useScrollToFirstError';

export interface FieldProps {
    label?: string;
    hint?: string;
    error?: string;
    counter?: string;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}

/** Puts a label above any control and its hint or error below, and lets FormScreen scroll to that error. */
export function Field({label, hint, error, counter, style, children}: FieldProps) {
    const fieldRef = useRef<View>(null);
    const invalidFields = useContext(InvalidFieldsContext);
    useAnnouncement(error);

    useEffect(() => {
        const field = fieldRef.current;
        if (!error || !field) {
            return;
        }
        invalidFields?.add(field);
        return () => void invalidFields?.delete(field);
    }, [error, invalidFields]);

    return (
        <View ref={fieldRef} collapsable={false} style={[styles.field, style]}>
            {label ? <Text variant="label">{label}</Text> : null}
            {children}
            {error || hint || counter ? (
                <View style={styles.messages}>
                    <View role={error ? 'alert' : undefined} style={styles.message}>
                        {error ? (
                            <IconText icon="alert-circle" text={error} variant="captionStrong" tone="error" />
                        ) : null}
                        {hint && !error ? <IconText text={hint} /> : null}
                    </View>
                    {counter ? <IconText text={counter} /> : null}
                </View>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    field: {gap: 6},
    messages: {flexDirection: 'row', gap: spacing.md},
    message: {flex: 1},
});
