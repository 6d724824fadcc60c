import {Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {formatCount} from '../../../domain/formatQuantity';
import {LIMITS} from '../../../entities/limits';

interface SelectionFooterProps {
    selectedCount: number;
    onAssign: () => void;
}

export function SelectionFooter({selectedCount, onAssign}: SelectionFooterProps) {
    const isOverLimit = selectedCount > LIMITS.donationsPerAssignment;

    return (
        <>
            {isOverLimit && (
                <Text role="alert" variant="captionStrong" tone="error" isCentered>
                    Assign at most {LIMITS.donationsPerAssignment} at a time.
                </Text>
            )}
            <Button
                label={
                    selectedCount === 0 ? 'Select pickups to assign' : `Assign ${formatCount(selectedCount, 'pickup')}`
                }
                isDisabled={selectedCount === 0 || isOverLimit}
                onPress={onAssign}
            />
        </>
    );
}
