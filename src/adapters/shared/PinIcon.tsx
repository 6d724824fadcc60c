import Svg, {Circle, Path} from 'react-native-svg';

import {useAppTheme} from '../../styles/theme';

export const PIN_LABEL = 'Chosen location';

/** The tip is at the bottom center. */
export function PinIcon() {
    const {colors} = useAppTheme();
    return (
        <Svg width={48} height={48}>
            <Path
                d="M24 2C15 2 8 8.9 8 17.6 8 28 19 39.5 24 46c5-6.5 16-18 16-28.4C40 8.9 33 2 24 2z"
                fill={colors.primary}
                stroke={colors.surface}
                strokeWidth={2.5}
                strokeLinejoin="round"
            />
            <Circle cx={24} cy={18} r={6} fill={colors.onPrimary} />
        </Svg>
    );
}
