import {fireEvent, render, screen} from '@testing-library/react-native';

import {IosDateTimePicker} from '../../src/adapters/native/IosDateTimePicker';
import {createToastStore} from '../../src/components/createToastStore';
import {UiProvider} from '../../src/components/UiProvider';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const value = Date.parse('2027-01-11T15:00Z');
const pickedInstant = new Date('2027-02-01T05:30Z');

function renderPicker(overrides = {}) {
    const callbacks = {onConfirm: jest.fn(), onDismiss: jest.fn()};
    render(
        <UiProvider toastStore={createToastStore()}>
            <IosDateTimePicker
                title="Starts"
                mode="datetime"
                value={value}
                timeZone="Asia/Tokyo"
                {...callbacks}
                {...overrides}
            />
        </UiProvider>,
    );
    return {...callbacks, picker: screen.UNSAFE_getByType('DateTimePicker')};
}

beforeEach(() => jest.useFakeTimers());

test('shows the wheels in the given zone', () => {
    expect(renderPicker().picker.props.timeZoneName).toBe('Asia/Tokyo');
});

test('confirms the selection on Done', () => {
    const {picker, onConfirm} = renderPicker();

    fireEvent(picker, 'valueChange', {}, pickedInstant);
    fireEvent.press(screen.getByRole('button', {name: 'Done'}));

    expect(onConfirm.mock.calls).toEqual([[pickedInstant.getTime()]]);
});

test('discards the selection on Close', () => {
    const {picker, onConfirm, onDismiss} = renderPicker();

    fireEvent(picker, 'valueChange', {}, pickedInstant);
    fireEvent.press(screen.getByRole('button', {name: 'Close'}));

    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
});

test('confirms the minimum when the untouched value precedes it', () => {
    const {onConfirm} = renderPicker({minimum: value + 60_000});

    fireEvent.press(screen.getByRole('button', {name: 'Done'}));

    expect(onConfirm).toHaveBeenCalledWith(value + 60_000);
});
