import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useNavigation} from '../../../navigation/useNavigation';

export function NoDriversState() {
    const isAdmin = useCurrentUser().role === 'npo_admin';
    const {open, close} = useNavigation();
    const nextStep = isAdmin ? 'Invite a driver' : 'Ask your admin to invite a driver';

    return (
        <EmptyState
            icon="account-plus-outline"
            title="No drivers yet"
            message={`The food is held for you. ${nextStep}, then assign it from Pickups.`}
            action={
                isAdmin ? {label: 'Invite a driver', icon: 'plus', onPress: () => open('Team/Members')} : undefined
            }>
            <Button label="Assign later" variant={isAdmin ? 'text' : 'primary'} onPress={close} />
        </EmptyState>
    );
}
