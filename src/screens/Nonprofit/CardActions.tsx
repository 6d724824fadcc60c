import {StyleSheet} from 'react-native';
import {Button, type ButtonAction} from '../../components/Button';
import {Row} from '../../components/Row';

interface CardActionsProps {
    /** Completes each button's accessibility label, unless the action has its own. */
    subject: string;
    action: ButtonAction;
    secondaryAction?: ButtonAction;
}

export function CardActions({subject, action, secondaryAction}: CardActionsProps) {
    return (
        <Row gap="xs" shouldWrap>
            <Button
                accessibilityLabel={`${action.label}: ${subject}`}
                {...action}
                variant="tonal"
                isCompact
                style={styles.button}
            />
            {secondaryAction && (
                <Button
                    accessibilityLabel={`${secondaryAction.label}: ${subject}`}
                    {...secondaryAction}
                    variant="secondaryText"
                    isCompact
                    style={styles.button}
                />
            )}
        </Row>
    );
}

const styles = StyleSheet.create({
    button: {flexGrow: 1, maxWidth: '100%'},
});
