import {zodResolver} from '@hookform/resolvers/zod';
import {useMemo, useState} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {Platform} from 'react-native';
import {ControlledSelectField} from '../../components/ControlledSelectField';
import {ControlledTextField} from '../../components/ControlledTextField';
import {FormScreen} from '../../components/FormScreen';
import {SectionHeader} from '../../components/SectionHeader';
import {Text} from '../../components/Text';
import {useToast} from '../../components/useToast';
import {TEMPERATURE_UNIT_LABELS} from '../../domain/units';
import type {Address} from '../../entities/Address';
import type {Organization} from '../../entities/Organization';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useNavigation} from '../../navigation/useNavigation';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {useOperationForm} from '../shared/useOperationForm';
import {listTimeZoneOptions} from './listTimeZoneOptions';
import {OrganizationFields} from './OrganizationFields';
import {buildSettingsFormSchema, buildSettingsFormValues, toOrganizationInput} from './organizationForm';

const LIMIT_FIELDS = [
    {name: 'chilledLimit', label: 'Chilled limit'},
    {name: 'frozenLimit', label: 'Frozen limit'},
] as const;

export function SettingsForm({organization}: {organization: Organization}) {
    const {unitSystem} = useCurrentUser().preferences;
    const {close} = useNavigation();
    const showToast = useToast();
    const form = useForm({
        resolver: zodResolver(buildSettingsFormSchema(organization, unitSystem)),
        defaultValues: buildSettingsFormValues(organization, unitSystem),
    });
    const submission = useOperationForm(form, {
        operation: 'updateOrganization',
        buildInput: ({timeZone, taxId, chilledLimit, frozenLimit, ...values}) => ({
            organization: {
                ...toOrganizationInput(values),
                timeZone,
                taxId,
                temperatureLimits: {chilled: chilledLimit, frozen: frozenLimit},
            },
        }),
        errorPrefix: 'organization',
        onSuccess() {
            close();
            showToast('Organization saved');
        },
    });
    const [addressTimeZone, setAddressTimeZone] = useState(organization.address.timeZone);
    const timeZoneOptions = useMemo(
        () => listTimeZoneOptions([addressTimeZone, organization.timeZone]),
        [addressTimeZone, organization.timeZone],
    );

    function followAddressTimeZone({timeZone}: Address) {
        // An address within the same zone keeps a zone that the admin chose.
        if (timeZone !== addressTimeZone) {
            setAddressTimeZone(timeZone);
            form.setValue('timeZone', timeZone, {shouldDirty: true});
        }
    }

    return (
        <FormScreen banner={<ConnectionBanner />} submitLabel="Save" {...submission}>
            <FormProvider {...form}>
                <OrganizationFields onAddressChange={followAddressTimeZone} />
            </FormProvider>
            <ControlledSelectField
                control={form.control}
                name="timeZone"
                label="Time zone"
                hint="Decides when “today” starts for routes and reports."
                options={timeZoneOptions}
            />
            <ControlledTextField
                control={form.control}
                name="taxId"
                label="Tax ID (optional)"
                hint="Printed on donors’ receipts."
                autoCapitalize="characters"
                autoCorrect={false}
            />
            <SectionHeader title="Temperature limits" />
            <Text tone="secondary">Food that measures warmer than this is flagged under Needs attention.</Text>
            {LIMIT_FIELDS.map(field => (
                <ControlledTextField
                    key={field.name}
                    {...field}
                    control={form.control}
                    trailing={TEMPERATURE_UNIT_LABELS[unitSystem]}
                    keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
                />
            ))}
        </FormScreen>
    );
}
