import {useState} from 'react';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {RadioCardGroup, type RadioCardOption} from '../../components/RadioCardGroup';
import {ROLE_LABELS} from '../../domain/labels';
import type {Invite, InviteRole} from '../../entities/Organization';
import {useOperation} from '../../hooks/useOperation';

const ROLE_OPTIONS: RadioCardOption<InviteRole>[] = [
    {
        value: 'driver',
        label: ROLE_LABELS.driver,
        description: 'Picks up and delivers the stops you assign',
        icon: 'truck-outline',
    },
    {
        value: 'npo_member',
        label: ROLE_LABELS.npo_member,
        description: 'Claims donations and assigns drivers',
        icon: 'clipboard-check-outline',
    },
];

export function NewInviteForm({onCreated}: {onCreated: (invite: Invite) => void}) {
    const [role, setRole] = useState<InviteRole>('driver');
    const {run, isPending, error} = useOperation('createInvite');

    async function createInvite() {
        const outcome = await run({role});
        if (outcome.status === 'succeeded') {
            onCreated(outcome.result.invite);
        }
    }

    return (
        <>
            <RadioCardGroup accessibilityLabel="Role" options={ROLE_OPTIONS} value={role} onChange={setRole} />
            {error && <Notice tone="error" message={error.details.userMessage} />}
            <Button label="Generate code" isLoading={isPending} onPress={() => void createInvite()} />
        </>
    );
}
