import LogoArt from '../../assets/svg/logo.svg';
import {Row} from './Row';
import {Text, type TextTone} from './Text';

interface LogoProps {
    size?: number;
    hasWordmark?: boolean;
    tone?: TextTone;
}

export function Logo({size = 52, hasWordmark, tone}: LogoProps) {
    return (
        <Row accessible role="img" aria-label="Gleanway" gap="sm">
            <LogoArt width={size} height={size} viewBox="0 0 96 96" />
            {hasWordmark && (
                <Text variant="headline" tone={tone}>
                    Gleanway
                </Text>
            )}
        </Row>
    );
}
