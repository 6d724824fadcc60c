import type {OperationHandler} from '../core/defineOperation';
import {runRoleSetup, saveProfile} from './roleSetup';

export const registerDonor: OperationHandler<'registerDonor'> = (request, input) =>
    runRoleSetup(request, async context => {
        saveProfile(context, input, {role: 'donor', orgId: null, donorType: input.donorType});
        return null;
    });
