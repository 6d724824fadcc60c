import {fireEvent, screen} from '@testing-library/react-native';
import {Picker} from '@react-native-picker/picker';

import {createOptions} from '../../src/components/Option';
import {OverlayPicker} from '../../src/components/OverlayPicker';
import {SelectField} from '../../src/components/SelectField';
import {renderWithUi} from './renderWithUi';

const options = createOptions({bakery: 'Bakery', dairy: 'Dairy'});

function renderField(value) {
    const onChange = jest.fn();
    renderWithUi(<SelectField label="Category" options={options} value={value} onChange={onChange} />);
    return onChange;
}

function pickValue(value) {
    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', value);
}

function pressButton(name) {
    fireEvent.press(screen.getByRole('button', {name}));
}

describe('on iOS', () => {
    test('applies the value of the wheel on Done', () => {
        const onChange = renderField('bakery');
        pressButton('Category');

        pickValue('dairy');
        pressButton('Done');

        expect(onChange.mock.calls).toEqual([['dairy']]);
    });

    test('applies the first option if the wheel of an empty field is not moved', () => {
        const onChange = renderField(undefined);
        pressButton('Category');

        pressButton('Done');

        expect(onChange.mock.calls).toEqual([['bakery']]);
    });

    test('discards the value of the wheel on Close', () => {
        const onChange = renderField('bakery');
        pressButton('Category');

        pickValue('dairy');
        pressButton('Close');

        expect(onChange).not.toHaveBeenCalled();
    });
});

// Jest resolves the iOS build of the picker package, so the Android variant is rendered directly.
describe('OverlayPicker', () => {
    function renderPicker() {
        const onChange = jest.fn();
        renderWithUi(<OverlayPicker label="Category" placeholder="Choose" options={options} onChange={onChange} />);
        return onChange;
    }

    test('applies a picked value at once', () => {
        const onChange = renderPicker();

        pickValue('bakery');

        expect(onChange.mock.calls).toEqual([['bakery']]);
    });

    test('does not report the placeholder as a value', () => {
        const onChange = renderPicker();

        pickValue('');

        expect(onChange).not.toHaveBeenCalled();
    });
});
