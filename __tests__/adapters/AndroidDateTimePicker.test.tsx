import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render} from '@testing-library/react-native';

import {AndroidDateTimePicker} from '../../src/adapters/native/AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
    DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const value = Date.parse('2027-01-11T15:00Z');
const pickedDay = new Date('2027-01-31T15:00Z');
const pickedInstant = new Date('2027-02-01T05:30Z');

function renderPicker(overrides = {}) {
    const props = {
        title: 'Pickup starts',
        mode: 'datetime',
        value,
        timeZone: 'America/Los_Angeles',
        onConfirm: jest.fn(),
        onDismiss: jest.fn(),
        ...overrides,
    };
    return {props, ...render(<AndroidDateTimePicker {...props} />)};
}

function getOpenDialog() {
    return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('opens the time dialog on the picked day, in the given zone', () => {
    renderPicker();

    getOpenDialog().onValueChange({}, pickedDay);

    expect(getOpenDialog()).toMatchObject({mode: 'time', value: pickedDay, timeZoneName: 'America/Los_Angeles'});
});

test('confirms a date and time once, after the time dialog', () => {
    const {props} = renderPicker();

    getOpenDialog().onValueChange({}, pickedDay);
    getOpenDialog().onValueChange({}, pickedInstant);

    expect(props.onConfirm.mock.calls).toEqual([[pickedInstant.getTime()]]);
});

test('discards the picked day when the time dialog is dismissed', () => {
    const {props} = renderPicker();

    getOpenDialog().onValueChange({}, pickedDay);
    getOpenDialog().onDismiss();

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
});

test.each(['date', 'time'])('confirms after one dialog in %s mode', mode => {
    const {props} = renderPicker({mode});

    getOpenDialog().onValueChange({}, pickedInstant);

    expect(getOpenDialog().mode).toBe(mode);
    expect(props.onConfirm).toHaveBeenCalledWith(pickedInstant.getTime());
});

test('does not reopen the dialog when the parent renders again', () => {
    const {props, rerender} = renderPicker();

    rerender(<AndroidDateTimePicker {...props} minimum={value} onConfirm={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('closes the open dialog on unmount', () => {
    renderPicker().unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});

test('never passes a maximum that precedes the minimum', () => {
    renderPicker({minimum: value, maximum: value - 60_000});

    expect(getOpenDialog()).toMatchObject({minimumDate: new Date(value), maximumDate: new Date(value)});
});
