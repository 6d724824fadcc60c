import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {ROLE_LABELS} from '../../domain/labels';
import type {Member} from '../../entities/Organization';
import {formatPhoneText} from '../shared/phoneText';
import {useConfirmedOperation} from '../shared/useConfirmedOperation';

export function MemberActions({member, onDone}: {member: Member; onDone: () => void}) {
    const {id: memberId, displayName, role, phone} = member;
    const transfer = useConfirmedOperation('transferAdminRole', {
        input: {memberId},
        confirmation: {
            title: `Make ${displayName} the admin?`,
            message: 'You’ll become a staff member. Only they will be able to manage the team and the organization.',
            confirmLabel: 'Hand over',
        },
        successMessage: `${displayName} is now the admin`,
        onSuccess: onDone,
    });
    const removal = useConfirmedOperation('removeMember', {
        input: {memberId},
        confirmation: {
            title: `Remove ${displayName}?`,
            message:
                role === 'driver'
                    ? 'They lose access at once. Their pickups go back to Matched and will need another driver.'
                    : 'They lose access at once, and need a new invite to come back.',
            confirmLabel: 'Remove',
            isDestructive: true,
        },
        successMessage: `${displayName} was removed`,
        onSuccess: onDone,
    });

    return (
        <>
            <Text tone="secondary">{`${ROLE_LABELS[role]} · ${formatPhoneText(phone)}`}</Text>
            {role === 'npo_member' && (
                <Button label="Make admin" icon="shield-account-outline" variant="tonal" {...transfer} />
            )}
            <Button label="Remove from team" icon="account-remove-outline" variant="destructiveText" {...removal} />
        </>
    );
}
