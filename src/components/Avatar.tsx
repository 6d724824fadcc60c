import {useAppTheme} from '../styles/theme';
import {Circle} from './Circle';
import {getInitials} from './getInitials';
import {IconCircle} from './IconCircle';
import {Text} from './Text';

interface AvatarProps {
    name: string;
    size?: number;
}

export function Avatar({name, size = 44}: AvatarProps) {
    const {colors} = useAppTheme();
    const initials = getInitials(name);

    if (!initials) {
        return <IconCircle icon="account" size={size} />;
    }
    return (
        <Circle size={size} color={colors.primaryContainer}>
            <Text
                variant="bodyStrong"
                tone="primary"
                allowFontScaling={false}
                style={{fontSize: size * 0.35, lineHeight: size * 0.5}}>
                {initials}
            </Text>
        </Circle>
    );
}
