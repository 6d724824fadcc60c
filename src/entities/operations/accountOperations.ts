import {z} from 'zod';
import {addressInputSchema, type Address, type GeocodeCandidate} from '../Address';
import {buildOptionalSchema, buildTextSchema, idSchema} from '../fields';
import {LIMITS} from '../limits';
import {e164Schema, phoneNumberSchema} from '../PhoneNumber';
import {DONOR_TYPES, UNIT_SYSTEMS} from '../User';

export const profileInputSchema = z.object({
    displayName: buildTextSchema(LIMITS.nameLength).min(1, 'Enter your name.'),
    phone: phoneNumberSchema,
    address: addressInputSchema,
});

export const organizationInputSchema = z.object({
    name: buildTextSchema(LIMITS.nameLength).min(1, 'Enter the organization’s name.'),
    phone: phoneNumberSchema,
    address: addressInputSchema,
    serviceRadiusKm: z
        .number('Enter a radius in km.')
        .int('Enter a whole number of km.')
        .min(LIMITS.minServiceRadiusKm, `The radius is at least ${LIMITS.minServiceRadiusKm} km.`)
        .max(LIMITS.maxServiceRadiusKm, `The radius is at most ${LIMITS.maxServiceRadiusKm} km.`),
});

export const inviteCodeSchema = z
    .string()
    .transform(code => code.replace(/[^\p{L}\p{N}]/gu, '').toUpperCase())
    .pipe(
        z
            .string()
            .regex(
                new RegExp(`^[A-Z0-9]{${LIMITS.inviteCodeLength}}$`),
                `An invite code has ${LIMITS.inviteCodeLength} letters and digits.`,
            ),
    );

export const signInCodeSchema = z
    .string()
    .transform(code => code.replace(/\D/g, ''))
    .pipe(z.string().length(LIMITS.signInCodeLength, `Enter the ${LIMITS.signInCodeLength}-digit code.`));

const roleSetupShape = {profile: profileInputSchema, unitSystem: z.enum(UNIT_SYSTEMS)};

export const accountOperationSchemas = {
    sendSignInCode: z.object({phone: e164Schema}),
    verifySignInCode: z.object({phone: e164Schema, code: signInCodeSchema}),
    registerDonor: z.object({...roleSetupShape, donorType: z.enum(DONOR_TYPES)}),
    registerOrganization: z.object({...roleSetupShape, organization: organizationInputSchema}),
    joinOrganization: z.object({...roleSetupShape, inviteCode: inviteCodeSchema}),
    updateProfile: z.object({profile: profileInputSchema, donorType: z.enum(DONOR_TYPES).nullable()}),
    registerPushToken: z.object({pushToken: idSchema}),
    checkAccountDeletion: z.object({}),
    geocodeAddress: z.object({
        text: addressInputSchema.shape.text,
        countryCode: buildOptionalSchema(z.string().length(2)),
    }),
    resolveAddress: z.object({address: addressInputSchema}),
};

export interface AccountOperationResults {
    sendSignInCode: null;
    /** The token is issued either way, so that "Create account" after a failed "Sign in" needs no second code. */
    verifySignInCode: {customToken: string; hasAccount: boolean};
    registerDonor: null;
    registerOrganization: {orgId: string};
    joinOrganization: {orgId: string};
    updateProfile: null;
    registerPushToken: null;
    checkAccountDeletion: {closesOrganization: boolean};
    geocodeAddress: {candidates: GeocodeCandidate[]};
    resolveAddress: {address: Address};
}
