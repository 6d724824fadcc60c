import {Button} from '../../../components/Button';
import {Row} from '../../../components/Row';
import {Stack} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {formatNumber} from '../../../domain/formatQuantity';
import {formatDeliveryCount} from '../../../domain/records/formatImpact';
import type {ReadProgress} from '../../../services/createRecordService';
import {screenStyles} from '../../../styles/screenStyles';
import {FractionBar} from '../FractionBar';

export function ExportProgress({progress, onCancel}: {progress: ReadProgress | null; onCancel(): void}) {
    const {readCount = 0, totalCount = 0} = progress ?? {};
    const fraction = totalCount === 0 ? 0 : readCount / totalCount;
    const text =
        totalCount === 0 ? 'Preparing your file' : `${formatNumber(readCount)} of ${formatDeliveryCount(totalCount)}`;

    return (
        <Row>
            <Stack
                accessible
                role="progressbar"
                aria-label={text}
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={Math.round(100 * fraction)}
                gap="xs"
                style={screenStyles.fill}>
                <Text variant="caption" tone="secondary">
                    {text}
                </Text>
                <FractionBar fraction={fraction} />
            </Stack>
            <Button label="Cancel" variant="text" isCompact onPress={onCancel} />
        </Row>
    );
}
