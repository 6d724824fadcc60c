import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Divider} from '../../components/Divider';
import {Row} from '../../components/Row';
import {spacing} from '../../styles/tokens';

interface MoveButtonsProps {
    index: number;
    stopCount: number;
    onMove: (toIndex: number) => void;
}

/** The alternative to dragging, for one hand and for assistive technology. */
export function MoveButtons({index, stopCount, onMove}: MoveButtonsProps) {
    const buttonProps = {variant: 'text', isCompact: true, style: styles.button} as const;

    return (
        <>
            <Divider />
            <Row gap="xs" shouldWrap>
                <Button
                    {...buttonProps}
                    label="Move up"
                    icon="arrow-up"
                    isDisabled={index === 0}
                    onPress={() => onMove(index - 1)}
                />
                <Button
                    {...buttonProps}
                    label="Move down"
                    icon="arrow-down"
                    isDisabled={index === stopCount - 1}
                    onPress={() => onMove(index + 1)}
                />
            </Row>
        </>
    );
}

const styles = StyleSheet.create({
    button: {flexGrow: 1, paddingHorizontal: spacing.sm},
});
