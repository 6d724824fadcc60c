import {useAppTheme} from '../styles/theme';
import {Icon} from './Icon';
import {MarkerDisc} from './MarkerDisc';
import {Text} from './Text';

interface StopMarkerProps {
    stopNumber: number;
    status?: 'pending' | 'done' | 'failed';
    isNext?: boolean;
}

export function StopMarker({stopNumber, status = 'pending', isNext}: StopMarkerProps) {
    const {colors} = useAppTheme();

    if (status === 'pending') {
        return (
            <MarkerDisc color={isNext ? colors.accent : colors.primary} size={isNext ? 38 : undefined}>
                <Text
                    variant="captionStrong"
                    color={isNext ? colors.onAccent : colors.onPrimary}
                    allowFontScaling={false}>
                    {stopNumber}
                </Text>
            </MarkerDisc>
        );
    }
    return (
        <MarkerDisc color={status === 'done' ? colors.primary : colors.error}>
            <Icon name={status === 'done' ? 'check' : 'close'} size={16} tone="onPrimary" />
        </MarkerDisc>
    );
}
