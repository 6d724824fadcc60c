import {useState} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {ControlledTextField} from '../../components/ControlledTextField';
import {Field} from '../../components/Field';
import {FormScreen} from '../../components/FormScreen';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import type {Address} from '../../entities/Address';
import {LIMITS} from '../../entities/limits';
import {useAdapters} from '../../hooks/useAdapters';
import {useOperation} from '../../hooks/useOperation';
import {useSession} from '../../hooks/useSession';
import {radius} from '../../styles/tokens';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {toDevicePin, type AddressForm, type Pin} from './addressForm';
import {AddressTextField} from './AddressTextField';
import {CurrentLocationButton} from './CurrentLocationButton';
import {PinNotice} from './PinNotice';

const MAP_HEIGHT_RATIO = 0.32;

interface PinStepProps {
    form: AddressForm;
    pin: Pin | null;
    onPinChange: (pin: Pin) => void;
    onSearchAgain: () => void;
    onResolved: (address: Address) => void;
}

export function PinStep({form, pin, onPinChange, onSearchAgain, onResolved}: PinStepProps) {
    const {MapView} = useAdapters().map;
    const {user} = useSession();
    const resolveAddress = useOperation('resolveAddress');
    const mapHeight = useWindowDimensions().height * MAP_HEIGHT_RATIO;
    const [isPinRequested, setIsPinRequested] = useState(false);
    // A device position has no street address, so the user types one. Any other text changes only through a search.
    const [isTextEditable] = useState(pin?.source === 'device');

    const submit = form.handleSubmit(async texts => {
        if (!pin) {
            setIsPinRequested(true);
            return;
        }
        const outcome = await resolveAddress.run({
            address: {...texts, lat: pin.lat, lng: pin.lng, isExact: pin.isExact},
        });
        if (outcome.status === 'succeeded') {
            onResolved(outcome.result.address);
        }
    });

    return (
        <FormScreen
            banner={<ConnectionBanner />}
            submitLabel="Use this address"
            onSubmit={submit}
            isSubmitting={resolveAddress.isPending}
            submitError={resolveAddress.error?.details.userMessage}>
            {isTextEditable ? (
                <AddressTextField form={form} hint="Add the street and number, so a driver finds the door." />
            ) : (
                <RowGroup>
                    <ListRow
                        icon="map-marker"
                        title={form.getValues('text')}
                        actionLabel="Change"
                        onPress={onSearchAgain}
                    />
                </RowGroup>
            )}
            <Field error={isPinRequested && !pin ? 'Tap the map to place the pin.' : undefined}>
                <MapView
                    accessibilityLabel="Map with the address pin"
                    style={[styles.map, {height: mapHeight}]}
                    pin={{
                        coordinate: pin,
                        fallbackCenter: user?.address,
                        onChange: ({lat, lng}) => onPinChange({lat, lng, isExact: true, source: 'user'}),
                    }}
                />
            </Field>
            <PinNotice pin={pin} />
            {!pin?.isExact && <CurrentLocationButton onPosition={position => onPinChange(toDevicePin(position))} />}
            <ControlledTextField
                control={form.control}
                name="instructions"
                label="Access instructions (optional)"
                placeholder="Which door or dock, and who to ask for"
                hint="Private, like your phone number."
                characterLimit={LIMITS.instructionsLength}
                multiline
            />
        </FormScreen>
    );
}

const styles = StyleSheet.create({
    map: {borderRadius: radius.card},
});
