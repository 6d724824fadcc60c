import {act, fireEvent, screen} from '@testing-library/react-native';
import {PickerScreen} from '../../src/screens/Address/PickerScreen';
import {buildAddress} from '../../test/buildEntities';
import {enterText, pressButton} from '../../test/interactions';
import {renderScreen} from '../../test/renderScreen';

const PITTSBURGH = {label: 'Pittsburgh, PA', town: 'Pittsburgh, PA', lat: 40.44, lng: -79.99};
const SPRINGFIELD = {label: 'Springfield, IL', town: 'Springfield, IL', lat: 39.8, lng: -89.64};
const ENTRANCE = {lat: 40.4512, lng: -79.9701};

function renderPicker({candidates = [PITTSBURGH], address = null} = {}) {
    const onSelect = jest.fn();
    const rendered = renderScreen(<PickerScreen title="Pickup address" address={address} onSelect={onSelect} />);
    rendered.callOperation.mockImplementation(async (operation, input) =>
        operation === 'geocodeAddress' ? {candidates} : {address: {...input.address, town: 'Resolved town'}},
    );
    return {...rendered, onSelect};
}

async function searchAddress() {
    await enterText('Address', ' 12 Orchard Lane ');
    await pressButton('Find on map');
}

function movePin() {
    return act(async () => fireEvent(screen.getByTestId('map'), 'pinChange', ENTRANCE));
}

test('returns the resolved address as inexact when the geocoded pin is not moved', async () => {
    const {onSelect} = renderPicker();
    await searchAddress();
    await enterText('Access instructions (optional)', 'Side door');

    await pressButton('Use this address');

    const {lat, lng} = PITTSBURGH;
    expect(onSelect).toHaveBeenCalledWith({
        text: '12 Orchard Lane',
        instructions: 'Side door',
        lat,
        lng,
        isExact: false,
        town: 'Resolved town',
    });
});

test('records a moved pin as exact', async () => {
    const {onSelect} = renderPicker();
    await searchAddress();

    await movePin();
    await pressButton('Use this address');

    expect(onSelect).toHaveBeenCalledWith(expect.objectContaining({...ENTRANCE, isExact: true}));
});

test('asks which town an ambiguous address means', async () => {
    renderPicker({candidates: [PITTSBURGH, SPRINGFIELD]});
    await searchAddress();

    await pressButton('Springfield, IL');

    expect(screen.getByTestId('map').props.pin.coordinate).toMatchObject({lat: SPRINGFIELD.lat, lng: SPRINGFIELD.lng});
});

test('accepts an unknown address only once it has a pin', async () => {
    const {onSelect} = renderPicker({candidates: []});
    await searchAddress();
    await pressButton('Use this address');
    expect(screen.getByText('Tap the map to place the pin.')).toBeOnTheScreen();
    expect(onSelect).not.toHaveBeenCalled();

    await movePin();
    await pressButton('Use this address');

    expect(onSelect).toHaveBeenCalledWith(expect.objectContaining({text: '12 Orchard Lane', ...ENTRANCE}));
});

test.each([
    [12, true],
    [3000, false],
])('a device position accurate to %d m gives isExact=%s', async (accuracyMeters, isExact) => {
    const {adapters, onSelect} = renderPicker();
    jest.spyOn(adapters.location, 'getCurrentPosition').mockResolvedValue({...ENTRANCE, accuracyMeters});

    await pressButton('Use my current location');
    await enterText('Address', '12 Orchard Lane');
    await pressButton('Use this address');

    expect(onSelect).toHaveBeenCalledWith(expect.objectContaining({...ENTRANCE, isExact}));
});

test('a late search result does not replace the device’s position', async () => {
    const {adapters, callOperation} = renderPicker();
    let finishSearch;
    callOperation.mockReturnValueOnce(new Promise(resolve => (finishSearch = resolve)));
    await searchAddress();
    await pressButton('Use my current location');

    await act(async () => finishSearch({candidates: [SPRINGFIELD]}));

    expect(screen.getByTestId('map').props.pin.coordinate.lat).toBe(adapters.location.position.lat);
});

test('manual entry works after the location permission is denied', async () => {
    const {adapters} = renderPicker();
    jest.spyOn(adapters.location, 'requestPermission').mockResolvedValue('denied');
    await pressButton('Use my current location');
    expect(screen.getByText(/Location is off/)).toBeOnTheScreen();

    await searchAddress();

    expect(screen.getByText('The pin is approximate')).toBeOnTheScreen();
});

test('keeps an exact pin when its address is searched unchanged', async () => {
    const {onSelect} = renderPicker({address: buildAddress(ENTRANCE)});

    await pressButton(/Change/);
    await pressButton('Find on map');
    await pressButton('Use this address');

    expect(onSelect).toHaveBeenCalledWith(expect.objectContaining({...ENTRANCE, isExact: true}));
});

test('replaces an exact pin when the address text changes', async () => {
    const {onSelect} = renderPicker({address: buildAddress(ENTRANCE), candidates: [SPRINGFIELD]});

    await pressButton(/Change/);
    await searchAddress();
    await pressButton('Use this address');

    expect(onSelect).toHaveBeenCalledWith(expect.objectContaining({lat: SPRINGFIELD.lat, isExact: false}));
});

test('asks before a moved pin is discarded', async () => {
    const {pressBack, navigation} = renderPicker({address: buildAddress()});
    await movePin();

    await pressBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    expect(navigation.close).not.toHaveBeenCalled();
});
