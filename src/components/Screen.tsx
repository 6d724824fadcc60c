import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {screenStyles} from '../styles/screenStyles';
import {useAppTheme} from '../styles/theme';
import {spacing} from '../styles/tokens';

export interface ScreenProps {
    children: ReactNode;
    /** Full width, above the content. */
    banner?: ReactNode;
    /** Stays at the bottom while the content scrolls. */
    footer?: ReactNode;
    floatingButton?: ReactNode;
    /** Wraps the children in a padded ScrollView. Leave it off around a virtualized list. */
    isScrollable?: boolean;
    /** Skips the top inset, for a picture that extends behind the status bar. */
    isBehindStatusBar?: boolean;
    background?: 'background' | 'brand' | 'media';
    testID?: string;
}

/** Each screen is its own root view, so an inset is already zero where a native top bar or tab bar covers it. */
export function Screen({
    children,
    banner,
    footer,
    floatingButton,
    isScrollable,
    isBehindStatusBar,
    background = 'background',
    testID,
}: ScreenProps) {
    const {colors} = useAppTheme();
    const insets = useSafeAreaInsets();

    return (
        <View
            testID={testID}
            style={[
                screenStyles.fill,
                {
                    backgroundColor: colors[background],
                    paddingTop: isBehindStatusBar ? 0 : insets.top,
                    paddingBottom: footer ? 0 : insets.bottom,
                    paddingLeft: insets.left,
                    paddingRight: insets.right,
                },
            ]}>
            {banner}
            <View style={screenStyles.fill}>
                {isScrollable ? (
                    <ScrollView
                        // A keyboard can scroll content that has no control only if the view takes the focus.
                        tabIndex={0}
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={[
                            screenStyles.content,
                            floatingButton ? screenStyles.floatingButtonClearance : null,
                        ]}>
                        {children}
                    </ScrollView>
                ) : (
                    children
                )}
                {floatingButton}
            </View>
            {footer ? (
                <View
                    style={[
                        styles.footer,
                        {paddingBottom: Math.max(insets.bottom, spacing.md)},
                        background === 'background' && [
                            styles.raisedFooter,
                            {backgroundColor: colors.surface, borderTopColor: colors.divider},
                        ],
                    ]}>
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        alwaysBounceVertical={false}
                        contentContainerStyle={styles.footerContent}>
                        {footer}
                    </ScrollView>
                </View>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    // At a large font scale, an error and two buttons would otherwise leave no room for the content.
    footer: {maxHeight: '60%'},
    footerContent: {paddingHorizontal: spacing.gutter, paddingTop: spacing.md, gap: spacing.sm},
    raisedFooter: {borderTopWidth: 1},
});
