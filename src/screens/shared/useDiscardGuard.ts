import {useConfirm} from '../../components/useConfirm';
import {useCloseGuard} from '../../navigation/useCloseGuard';
import {useNavigation} from '../../navigation/useNavigation';

/** While `isDirty`, asks before the user leaves the screen. `close()` leaves without asking. */
export function useDiscardGuard(isDirty: boolean): void {
    const confirm = useConfirm();
    const {close} = useNavigation();

    async function confirmDiscard() {
        const isConfirmed = await confirm({
            title: 'Discard your changes?',
            message: 'What you entered here won’t be saved.',
            confirmLabel: 'Discard',
            cancelLabel: 'Keep editing',
            isDestructive: true,
        });
        if (isConfirmed) {
            close();
        }
    }

    useCloseGuard(isDirty, () => void confirmDiscard());
}
