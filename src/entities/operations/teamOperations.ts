import {z} from 'zod';
import {buildTextSchema, idSchema, isoDateSchema, timeZoneSchema} from '../fields';
import {LIMITS} from '../limits';
import {measurementSchema} from '../Measurement';
import {INVITE_ROLES, type Invite} from '../Organization';
import {inviteCodeSchema, organizationInputSchema} from './accountOperations';

const temperatureLimitSchema = measurementSchema.shape.temperatureC.unwrap();

export const organizationSettingsSchema = z.object({
    ...organizationInputSchema.shape,
    timeZone: timeZoneSchema,
    taxId: buildTextSchema(LIMITS.taxIdLength),
    temperatureLimits: z.object({chilled: temperatureLimitSchema, frozen: temperatureLimitSchema}),
});

export const teamOperationSchemas = {
    createInvite: z.object({role: z.enum(INVITE_ROLES)}),
    revokeInvite: z.object({inviteCode: inviteCodeSchema}),
    removeMember: z.object({memberId: idSchema}),
    transferAdminRole: z.object({memberId: idSchema}),
    updateOrganization: z.object({organization: organizationSettingsSchema}),
    setDayOff: z.object({date: isoDateSchema, isDayOff: z.boolean()}),
};

export interface TeamOperationResults {
    createInvite: {invite: Invite};
    revokeInvite: null;
    removeMember: null;
    transferAdminRole: null;
    updateOrganization: null;
    setDayOff: null;
}
