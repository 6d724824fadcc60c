import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {useToast} from '../../components/useToast';
import {buildInviteMessage, formatInviteCode, formatInviteExpiry} from '../../domain/inviteText';
import type {Invite} from '../../entities/Organization';
import {useAdapters} from '../../hooks/useAdapters';
import {useNow} from '../../hooks/useNow';
import {spacing} from '../../styles/tokens';
import {useConfirmedOperation} from '../shared/useConfirmedOperation';

interface InviteDetailsProps {
    invite: Invite;
    organizationName: string;
    onRevoked: () => void;
}

export function InviteDetails({invite, organizationName, onRevoked}: InviteDetailsProps) {
    const {sharing} = useAdapters();
    const showToast = useToast();
    const now = useNow();
    const revocation = useConfirmedOperation('revokeInvite', {
        input: {inviteCode: invite.id},
        confirmation: {
            title: 'Revoke this invite?',
            message: 'The code will stop working.',
            confirmLabel: 'Revoke',
            isDestructive: true,
        },
        successMessage: 'Invite revoked',
        onSuccess: onRevoked,
    });

    function shareInvite() {
        sharing
            .shareText(buildInviteMessage(invite, organizationName))
            .catch(() => showToast('We couldn’t open sharing. Pass the code on yourself.', {tone: 'error'}));
    }

    return (
        <>
            <Card variant="brand" contentStyle={styles.card}>
                <Text variant="title" tone="onBrand" isCentered selectable style={styles.code}>
                    {formatInviteCode(invite)}
                </Text>
                <Text variant="caption" tone="onBrandSecondary" isCentered>
                    {formatInviteExpiry(invite, now)}
                </Text>
            </Card>
            <Text tone="secondary">
                It works for one person. They create an account, choose “Join a team” and enter this code.
            </Text>
            <Button label="Share invite" icon="share-variant" onPress={shareInvite} />
            <Button label="Revoke invite" variant="destructiveText" {...revocation} />
        </>
    );
}

const styles = StyleSheet.create({
    card: {paddingVertical: spacing.xl, gap: spacing.xs},
    code: {letterSpacing: 3},
});
