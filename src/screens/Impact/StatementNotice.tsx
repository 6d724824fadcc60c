import {Notice} from '../../components/Notice';
import {RECEIPT_STATEMENT} from '../../domain/records/buildReceipt';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useConfirmedOperation} from '../shared/useConfirmedOperation';

/** Shown while the receipt statement is unconfirmed. The admin confirms it here. */
export function StatementNotice() {
    const {role} = useCurrentUser();
    const {onPress} = useConfirmedOperation('confirmReceiptStatement', {
        input: {},
        confirmation: {
            title: 'Is this true for your organization?',
            message: `“${RECEIPT_STATEMENT}”\n\nIt will appear on every receipt, including those for earlier deliveries. You can’t undo this.`,
            confirmLabel: 'Yes, confirm',
            cancelLabel: 'Not now',
        },
        successMessage: 'The statement is now on your receipts',
    });

    if (role === 'npo_admin') {
        return (
            <Notice
                tone="warning"
                icon="file-sign"
                title="Complete your receipts"
                message="Confirm once that donors get nothing in return, and every receipt will say so."
                action={{label: 'Review statement', onPress}}
            />
        );
    }
    const confirmer = role === 'donor' ? 'the nonprofit' : 'your admin';
    return <Notice message={`Once ${confirmer} confirms it, this will also state that nothing was given in return.`} />;
}
