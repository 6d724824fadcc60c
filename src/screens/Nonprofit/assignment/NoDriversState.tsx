import {EmptyState} from '../../../components/EmptyState';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useNavigation} from '../../../navigation/useNavigation';
import {AssignLaterButton} from './AssignLaterButton';

export function NoDriversState() {
    const isAdmin = useCurrentUser().role === 'npo_admin';
    const {open} = useNavigation();
    const nextStep = isAdmin ? 'Invite a driver' : 'Ask your admin to invite a driver';

    return (
        <EmptyState
            icon="account-plus-outline"
            title="No drivers yet"
            message={`The food is held for you. ${nextStep}, then assign it from Pickups.`}
            action={
                isAdmin ? {label: 'Invite a driver', icon: 'plus', onPress: () => open('Team/Members')} : undefined
            }>
            <AssignLaterButton variant={isAdmin ? 'text' : 'primary'} />
        </EmptyState>
    );
}
