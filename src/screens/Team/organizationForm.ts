import {z} from 'zod';
import {formatNumberForInput} from '../../domain/formatQuantity';
import {parseDecimal} from '../../domain/parseDecimal';
import {fromCelsius, toCelsius} from '../../domain/units';
import {LIMITS} from '../../entities/limits';
import {organizationInputSchema} from '../../entities/operations/accountOperations';
import {organizationSettingsSchema} from '../../entities/operations/teamOperations';
import type {Organization, TemperatureLimits} from '../../entities/Organization';
import type {UnitSystem} from '../../entities/User';
import {getDeviceLocale} from '../../utils/deviceLocale';
import {profileFormSchema} from '../Profile/profileForm';
import {formatPhoneText, phoneTextSchema} from '../shared/phoneText';

/** Text that is no number becomes NaN, so the entity's number schema reports it with its own message. */
function parseNumberText(text: string): number {
    return parseDecimal(text, getDeviceLocale()) ?? NaN;
}

export const radiusTextSchema = z
    .string()
    .transform(parseNumberText)
    .pipe(organizationInputSchema.shape.serviceRadiusKm);

// The names have a prefix because Role Setup combines these fields with the profile's in one form.
export const organizationFormSchema = z.object({
    organizationName: organizationInputSchema.shape.name,
    organizationPhone: phoneTextSchema,
    organizationAddress: profileFormSchema.shape.address,
    serviceRadiusKm: radiusTextSchema,
});

export type OrganizationFormValues = z.input<typeof organizationFormSchema>;

export function buildOrganizationFormValues(organization?: Organization): OrganizationFormValues {
    return {
        organizationName: organization?.name ?? '',
        organizationPhone: organization ? formatPhoneText(organization.phone) : '',
        organizationAddress: organization?.address ?? null,
        serviceRadiusKm: formatNumberForInput(organization?.serviceRadiusKm ?? LIMITS.defaultServiceRadiusKm),
    };
}

export function toOrganizationInput(values: z.output<typeof organizationFormSchema>) {
    return {
        name: values.organizationName,
        phone: values.organizationPhone,
        address: values.organizationAddress,
        serviceRadiusKm: values.serviceRadiusKm,
    };
}

function formatLimitText(limitC: number, unitSystem: UnitSystem): string {
    return formatNumberForInput(fromCelsius(limitC, unitSystem));
}

export function buildSettingsFormSchema(organization: Organization, unitSystem: UnitSystem) {
    const {timeZone, taxId, temperatureLimits} = organizationSettingsSchema.shape;

    function buildLimitSchema(storage: keyof TemperatureLimits) {
        const savedLimitC = organization.temperatureLimits[storage];
        const savedText = formatLimitText(savedLimitC, unitSystem);
        // The prefilled text is rounded, so parsing it would change a limit that the admin did not touch.
        return z
            .string()
            .transform(text => (text === savedText ? savedLimitC : toCelsius(parseNumberText(text), unitSystem)))
            .pipe(temperatureLimits.shape[storage]);
    }

    return organizationFormSchema.extend({
        timeZone,
        taxId,
        chilledLimit: buildLimitSchema('chilled'),
        frozenLimit: buildLimitSchema('frozen'),
    });
}

export function buildSettingsFormValues(organization: Organization, unitSystem: UnitSystem) {
    const {timeZone, taxId, temperatureLimits} = organization;
    return {
        ...buildOrganizationFormValues(organization),
        timeZone,
        taxId,
        chilledLimit: formatLimitText(temperatureLimits.chilled, unitSystem),
        frozenLimit: formatLimitText(temperatureLimits.frozen, unitSystem),
    };
}
