import {BottomSheet} from '../../components/BottomSheet';
import {ROLE_LABELS} from '../../domain/labels';
import type {Invite} from '../../entities/Organization';
import {InviteDetails} from './InviteDetails';
import {NewInviteForm} from './NewInviteForm';

interface InviteSheetProps {
    /** Null asks for a role and generates an invite. */
    invite: Invite | null;
    organizationName: string;
    onCreated: (invite: Invite) => void;
    onClose: () => void;
}

/** One sheet holds both steps, because iOS drops a modal that is presented while another is being dismissed. */
export function InviteSheet({invite, organizationName, onCreated, onClose}: InviteSheetProps) {
    return (
        <BottomSheet
            title={invite ? `${ROLE_LABELS[invite.role]} invite` : 'Who are you inviting?'}
            isVisible
            onClose={onClose}>
            {invite ? (
                <InviteDetails invite={invite} organizationName={organizationName} onRevoked={onClose} />
            ) : (
                <NewInviteForm onCreated={onCreated} />
            )}
        </BottomSheet>
    );
}
