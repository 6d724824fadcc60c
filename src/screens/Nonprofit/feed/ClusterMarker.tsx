import {Circle} from '../../../components/Circle';
import {Text} from '../../../components/Text';
import {useAppTheme} from '../../../styles/theme';

interface ClusterMarkerProps {
    donationCount: number;
    isSelected: boolean;
}

export function ClusterMarker({donationCount, isSelected}: ClusterMarkerProps) {
    const {colors} = useAppTheme();

    return (
        <Circle
            size={isSelected ? 46 : 34}
            color={isSelected ? colors.accent : colors.mapPin}
            style={{borderColor: colors.brand, borderWidth: isSelected ? 3 : 2}}>
            <Text variant="captionStrong" color={colors.onAccent} allowFontScaling={false}>
                {donationCount}
            </Text>
        </Circle>
    );
}
