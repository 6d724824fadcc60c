import {z} from 'zod';
import {addressInputSchema} from '../../entities/Address';
import {profileInputSchema} from '../../entities/operations/accountOperations';
import type {User} from '../../entities/User';
import {formatPhoneText, phoneTextSchema} from '../shared/phoneText';

export const profileFormSchema = z.object({
    displayName: profileInputSchema.shape.displayName,
    phone: phoneTextSchema,
    address: addressInputSchema.nullable().pipe(addressInputSchema),
});

export type ProfileFormValues = z.input<typeof profileFormSchema>;

/** Without a profile, the contact number starts as `signInPhone`. */
export function buildProfileFormValues(user: User | null, signInPhone: string | null = null): ProfileFormValues {
    const phone = user?.phone ?? (signInPhone ? {e164: signInPhone} : null);
    return {
        displayName: user?.displayName ?? '',
        phone: phone ? formatPhoneText(phone) : '',
        address: user?.address ?? null,
    };
}
