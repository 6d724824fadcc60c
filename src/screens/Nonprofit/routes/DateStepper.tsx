import {IconButton} from '../../../components/IconButton';
import {Row} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {formatDate} from '../../../domain/formatTime';
import type {IsoDate} from '../../../entities/fields';
import {screenStyles} from '../../../styles/screenStyles';

interface DateStepperProps {
    date: IsoDate;
    today: IsoDate;
    onStep: (dayCount: 1 | -1) => void;
}

export function DateStepper({date, today, onStep}: DateStepperProps) {
    return (
        <Row>
            <IconButton icon="chevron-left" accessibilityLabel="Previous day" onPress={() => onStep(-1)} />
            <Text role="heading" aria-live="polite" variant="section" isCentered style={screenStyles.fill}>
                {formatDate(date, today)}
            </Text>
            <IconButton icon="chevron-right" accessibilityLabel="Next day" onPress={() => onStep(1)} />
        </Row>
    );
}
