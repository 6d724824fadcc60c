import {StyleSheet, View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {screenDefinitions} from '../../../src/navigation/screenDefinitions';
import {getVisibleScreen, type LayoutState} from './LayoutState';
import {TabBar} from './TabBar';
import {TopBar} from './TopBar';
import {useColors} from './useColors';

interface Props {
    state: LayoutState;
    onBack: () => void;
    onSelectTab: (rootId: string) => void;
}

export function LayoutView({state, onBack, onSelectTab}: Props) {
    const colors = useColors();
    const visibleScreen = getVisibleScreen(state);
    const isTabBarVisible = state.stacks.some(stack => stack.tabName && stack.rootId === visibleScreen?.id);

    return (
        <SafeAreaProvider style={[styles.fill, {backgroundColor: colors.background}]}>
            {state.stacks
                .flatMap(stack => stack.screens)
                .map(screen => {
                    const {hasTopBar, title = ''} = screenDefinitions[screen.name];
                    return (
                        <View
                            key={screen.id}
                            style={
                                screen === visibleScreen
                                    ? [styles.fill, isTabBarVisible && styles.tabScreen]
                                    : styles.hidden
                            }>
                            {hasTopBar && (
                                <TopBar
                                    title={state.titleByScreenId[screen.id] ?? title}
                                    presentation={screen.presentation}
                                    onBack={onBack}
                                />
                            )}
                            <View style={styles.fill}>{screen.element}</View>
                        </View>
                    );
                })}
            {isTabBarVisible && <TabBar state={state} onSelect={onSelectTab} />}
        </SafeAreaProvider>
    );
}

const styles = StyleSheet.create({
    fill: {flex: 1, overflow: 'hidden'},
    // A desktop browser has no status bar. Where there is a top inset, this padding counts towards it.
    tabScreen: {paddingTop: 16},
    hidden: {display: 'none'},
});
