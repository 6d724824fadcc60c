import type {Tone} from '../styles/colors';
import {useAppTheme} from '../styles/theme';
import {Circle} from './Circle';
import {Icon, type IconName} from './Icon';

interface IconCircleProps {
    icon: IconName;
    tone?: Tone;
    size?: number;
}

export function IconCircle({icon, tone, size = 44}: IconCircleProps) {
    const {colors, tones} = useAppTheme();
    const {background, text} = tone ? tones[tone] : {background: colors.primaryContainer, text: colors.primary};

    return (
        <Circle size={size} color={background}>
            <Icon name={icon} size={Math.round(size * 0.48)} color={text} />
        </Circle>
    );
}
