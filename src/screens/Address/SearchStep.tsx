import {useState} from 'react';
import {Keyboard} from 'react-native';
import {Field} from '../../components/Field';
import {FormScreen} from '../../components/FormScreen';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import type {GeocodeCandidate} from '../../entities/Address';
import {useIsMounted} from '../../hooks/useIsMounted';
import {useOperation} from '../../hooks/useOperation';
import {getDeviceCountryCode} from '../../utils/deviceLocale';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {toDevicePin, type AddressForm, type Pin} from './addressForm';
import {AddressTextField} from './AddressTextField';
import {CurrentLocationButton} from './CurrentLocationButton';

interface SearchStepProps {
    form: AddressForm;
    /** The pin of the text with which the step starts. It is kept when that text is submitted unchanged. */
    currentPin: Pin | null;
    /** Null when the geocoder does not know the address. */
    onLocated: (pin: Pin | null) => void;
}

export function SearchStep({form, currentPin, onLocated}: SearchStepProps) {
    const geocode = useOperation('geocodeAddress');
    const isMounted = useIsMounted();
    const [initialText] = useState(() => form.getValues('text').trim());
    const [candidates, setCandidates] = useState<GeocodeCandidate[]>([]);

    function selectCandidate(candidate: GeocodeCandidate | undefined) {
        onLocated(candidate ? {lat: candidate.lat, lng: candidate.lng, isExact: false, source: 'geocoder'} : null);
    }

    async function findAddress() {
        if (!(await form.trigger('text'))) {
            return;
        }
        const text = form.getValues('text').trim();
        if (currentPin?.isExact && text === initialText) {
            onLocated(currentPin);
            return;
        }
        const outcome = await geocode.run({text, countryCode: getDeviceCountryCode()});
        // During the request, the user can change the text or continue with the device's position.
        if (outcome.status !== 'succeeded' || !isMounted() || text !== form.getValues('text').trim()) {
            return;
        }
        if (outcome.result.candidates.length > 1) {
            Keyboard.dismiss();
            setCandidates(outcome.result.candidates);
        } else {
            selectCandidate(outcome.result.candidates[0]);
        }
    }

    return (
        <FormScreen
            banner={<ConnectionBanner />}
            submitLabel="Find on map"
            onSubmit={findAddress}
            isSubmitting={geocode.isPending}
            submitError={geocode.error?.details.userMessage}>
            <AddressTextField
                form={form}
                hint="You’ll check the pin on a map next."
                autoFocus
                returnKeyType="search"
                onSubmitEditing={() => void findAddress()}
                onChangeText={() => {
                    setCandidates([]);
                    form.clearErrors('text');
                }}
            />
            {candidates.length > 0 && (
                <Field label="Which one do you mean?">
                    <RowGroup>
                        {candidates.map(candidate => (
                            <ListRow
                                key={`${candidate.lat},${candidate.lng}`}
                                icon="map-marker-outline"
                                title={candidate.label}
                                onPress={() => selectCandidate(candidate)}
                            />
                        ))}
                        <ListRow
                            icon="gesture-tap"
                            title="None of these"
                            subtitle="Place the pin yourself"
                            onPress={() => onLocated(null)}
                        />
                    </RowGroup>
                </Field>
            )}
            <CurrentLocationButton onPosition={position => onLocated(toDevicePin(position))} />
        </FormScreen>
    );
}
