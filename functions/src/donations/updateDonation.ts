import type {OperationInput} from '../../../src/entities/operations/operations';
import {defineOperation, type OperationContext} from '../core/defineOperation';
import {getDonationReferences} from './getDonationReferences';
import {loadDonationForAction} from './requireAction';
import {resolveDonationInput} from './resolveDonationInput';
import {editDonation} from './steps/editDonation';

export async function applyDonorEdit(context: OperationContext, input: OperationInput<'updateDonation'>) {
    const donation = await loadDonationForAction(context, input.donationId, 'edit');
    const content = resolveDonationInput(context, input.donation, donation.windowStart);
    await editDonation(context, donation, context.user, content);
    return null;
}

export const updateDonation = defineOperation<'updateDonation'>({
    roles: ['donor'],
    prefetch: getDonationReferences,
    run: applyDonorEdit,
});
