import {Circle} from '../../components/Circle';
import {IconCircle} from '../../components/IconCircle';
import {Text} from '../../components/Text';
import type {StopStatus} from '../../entities/Route';
import {useAppTheme} from '../../styles/theme';

const SIZE = 36;

export function StopBadge({stopNumber, status}: {stopNumber: number; status: StopStatus}) {
    const {colors} = useAppTheme();

    if (status !== 'pending') {
        const isDone = status === 'done';
        return <IconCircle size={SIZE} icon={isDone ? 'check' : 'close'} tone={isDone ? undefined : 'error'} />;
    }
    return (
        <Circle size={SIZE} color={colors.primaryContainer}>
            <Text variant="bodyStrong" tone="primary" maxFontSizeMultiplier={1.3}>
                {stopNumber}
            </Text>
        </Circle>
    );
}
