import {Button} from '../../components/Button';
import {FormScreen} from '../../components/FormScreen';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {ScreenHeader} from '../../components/ScreenHeader';
import type {Role} from '../../entities/User';
import {useSession} from '../../hooks/useSession';
import {useNavigation} from '../../navigation/useNavigation';
import {CodeStep} from '../Onboarding/CodeStep';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {useAccountDeletion} from './useAccountDeletion';

interface Consequence {
    icon: IconName;
    title: string;
    subtitle: string;
    /** Absent when it applies to every account. */
    role?: Role;
}

const CONSEQUENCES: Consequence[] = [
    {
        icon: 'account-remove-outline',
        title: 'Your details are erased',
        subtitle: 'Your name, phone, address, photos and alerts.',
    },
    {
        role: 'donor',
        icon: 'basket-off-outline',
        title: 'Your donations are cancelled',
        subtitle: 'Food that’s already picked up is still delivered.',
    },
    {
        role: 'driver',
        icon: 'truck-outline',
        title: 'Your pickups go back to staff',
        subtitle: 'Any queued stops are sent first.',
    },
    {
        role: 'npo_admin',
        icon: 'shield-account-outline',
        title: 'Your organization needs an admin',
        subtitle: 'Hand over to a staff member first. With no other staff, it closes.',
    },
    {
        icon: 'file-document-outline',
        title: 'Delivery records stay',
        subtitle: 'Nonprofits keep them without your name, phone or address.',
    },
];

export function DeleteAccountScreen() {
    const {user} = useSession();
    const {open} = useNavigation();
    const {isPending, error, codePhone, startDeletion, finishDeletion} = useAccountDeletion();
    const isHandoverRequired = user?.role === 'npo_admin' && error?.details.code === 'conflict';

    if (codePhone) {
        return (
            <CodeStep
                phone={codePhone}
                title="Enter your code to delete your account"
                submitLabel="Delete my account"
                submitVariant="destructive"
                onVerified={finishDeletion}
            />
        );
    }
    return (
        <FormScreen
            banner={<ConnectionBanner />}
            submitLabel="Delete my account"
            submitVariant="destructive"
            onSubmit={startDeletion}
            isSubmitting={isPending}
            submitError={error?.details.userMessage}
            secondaryAction={
                isHandoverRequired && (
                    <Button label="Choose a new admin" variant="text" onPress={() => open('Team/Members')} />
                )
            }>
            <ScreenHeader title="Before you go" subtitle="Deleting your account is permanent." />
            <RowGroup>
                {CONSEQUENCES.filter(({role}) => !role || role === user?.role).map(({icon, title, subtitle}) => (
                    <ListRow key={title} icon={icon} title={title} subtitle={subtitle} />
                ))}
            </RowGroup>
        </FormScreen>
    );
}
