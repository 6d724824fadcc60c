import Svg, {Circle} from 'react-native-svg';

import {useAppTheme} from '../../styles/theme';

export const USER_POSITION_LABEL = 'You are here';

export function UserPositionDot() {
    const {colors} = useAppTheme();
    return (
        <Svg width={32} height={32}>
            <Circle cx={16} cy={16} r={16} fill={colors.userLocation} opacity={0.18} />
            <Circle cx={16} cy={16} r={8} fill={colors.userLocation} stroke={colors.mapPin} strokeWidth={3} />
        </Svg>
    );
}
