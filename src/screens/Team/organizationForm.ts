import {z} from 'zod';
import {formatNumberForInput} from '../../domain/formatQuantity';
import {parseDecimal} from '../../domain/parseDecimal';
import {fromCelsius, toCelsius} from '../../domain/units';
import {LIMITS} from '../../entities/limits';
import {organizationInputSchema} from '../../entities/operations/accountOperations';
import {organizationSettingsSchema} from '../../entities/operations/teamOperations';
import type {Organization} from '../../entities/Organization';
import type {UnitSystem} from '../../entities/User';
import {getDeviceLocale} from '../../utils/deviceLocale';
import {profileFormSchema} from '../Profile/profileForm';
import {formatPhoneText, phoneTextSchema} from '../shared/phoneText';

/** Text that is no number becomes NaN, so the entity's number schema reports it with its own message. */
const numberTextSchema = z.string().transform(text => parseDecimal(text, getDeviceLocale()) ?? NaN);

export const radiusTextSchema = numberTextSchema.pipe(organizationInputSchema.shape.serviceRadiusKm);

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

export function buildSettingsFormSchema(unitSystem: UnitSystem) {
    const {timeZone, taxId, temperatureLimits} = organizationSettingsSchema.shape;
    const celsiusSchema = numberTextSchema.transform(temperature => toCelsius(temperature, unitSystem));
    return organizationFormSchema.extend({
        timeZone,
        taxId,
        chilledLimit: celsiusSchema.pipe(temperatureLimits.shape.chilled),
        frozenLimit: celsiusSchema.pipe(temperatureLimits.shape.frozen),
    });
}

export function buildSettingsFormValues(organization: Organization, unitSystem: UnitSystem) {
    const {timeZone, taxId, temperatureLimits} = organization;
    return {
        ...buildOrganizationFormValues(organization),
        timeZone,
        taxId,
        chilledLimit: formatNumberForInput(fromCelsius(temperatureLimits.chilled, unitSystem)),
        frozenLimit: formatNumberForInput(fromCelsius(temperatureLimits.frozen, unitSystem)),
    };
}
