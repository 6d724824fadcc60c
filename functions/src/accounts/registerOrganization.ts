import {DEFAULT_TEMPERATURE_LIMITS} from '../../../src/entities/Organization';
import type {OperationHandler} from '../core/defineOperation';
import {resolveAddress} from '../geocoding/resolveAddress';
import {runRoleSetup, saveMemberProfile} from './roleSetup';

export const registerOrganization: OperationHandler<'registerOrganization'> = (request, input) =>
    runRoleSetup(request, async context => {
        const {dependencies, collections, documents, now, userId} = context;
        const reference = collections.organizations.doc();
        const address = resolveAddress(dependencies, input.organization.address);

        documents.set(reference, {
            ...input.organization,
            id: reference.id,
            address,
            timeZone: address.timeZone,
            temperatureLimits: DEFAULT_TEMPERATURE_LIMITS,
            taxId: '',
            receiptStatementConfirmedAt: null,
            staffIds: [userId],
            createdBy: userId,
            createdAt: now,
            closedAt: null,
        });
        saveMemberProfile(context, input, reference.id, 'npo_admin');
        return {orgId: reference.id};
    });
