import {Button, type ButtonVariant} from '../../../components/Button';
import {useToast} from '../../../components/useToast';
import {useNavigation} from '../../../navigation/useNavigation';

export function AssignLaterButton({variant = 'text'}: {variant?: ButtonVariant}) {
    const {close} = useNavigation();
    const showToast = useToast();

    function deferAssignment() {
        showToast('Held for you in Pickups, under Matched');
        close();
    }

    return <Button label="Assign later" variant={variant} isCompact onPress={deferAssignment} />;
}
