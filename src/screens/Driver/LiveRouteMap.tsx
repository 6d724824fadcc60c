import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import type {Stop} from '../../entities/Route';
import {spacing} from '../../styles/tokens';
import {RouteMap} from './RouteMap';
import {useUserPosition} from './useUserPosition';

/** The route map with "you are here". */
export function LiveRouteMap({stops}: {stops: readonly Stop[]}) {
    const {position, isPermissionMissing, requestPermission} = useUserPosition();

    return (
        <View>
            <RouteMap stops={stops} userPosition={position} />
            {isPermissionMissing && (
                <IconButton
                    icon="crosshairs-gps"
                    variant="surface"
                    accessibilityLabel="Show where I am"
                    onPress={() => void requestPermission()}
                    style={styles.button}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    button: {position: 'absolute', right: spacing.sm, bottom: spacing.sm},
});
