import {fireEvent, screen} from '@testing-library/react-native';

import {ChipGroup} from '../../src/components/ChipGroup';
import {FilterChip} from '../../src/components/FilterChip';
import {MultiChipGroup} from '../../src/components/MultiChipGroup';
import {createOptions} from '../../src/components/Option';
import {Tabs} from '../../src/components/Tabs';
import {renderWithUi} from './renderWithUi';

const options = createOptions({ambient: 'Ambient', chilled: 'Chilled', frozen: 'Frozen'});

test('ChipGroup marks the selected option as checked', () => {
    renderWithUi(<ChipGroup accessibilityLabel="Storage" options={options} value="chilled" onChange={jest.fn()} />);

    expect(screen.getByRole('radio', {checked: true})).toHaveAccessibleName('Chilled');
});

test.each([
    ['adds an option in the order of the options', 'Ambient', ['ambient', 'frozen']],
    ['removes a selected option', 'Frozen', []],
])('MultiChipGroup %s', (_behavior, pressedLabel, expectedValues) => {
    const onChange = jest.fn();
    renderWithUi(
        <MultiChipGroup accessibilityLabel="Storage" options={options} values={['frozen']} onChange={onChange} />,
    );

    fireEvent.press(screen.getByRole('checkbox', {name: pressedLabel}));

    expect(onChange).toHaveBeenCalledWith(expectedValues);
});

test('FilterChip clears its selection from the sheet', () => {
    const onChange = jest.fn();
    renderWithUi(<FilterChip label="Storage" options={options} values={['chilled', 'frozen']} onChange={onChange} />);

    fireEvent.press(screen.getByRole('button', {name: 'Storage: Chilled, Frozen'}));
    fireEvent.press(screen.getByRole('button', {name: 'Clear'}));

    expect(onChange).toHaveBeenCalledWith([]);
});

test('Tabs includes a count of zero in the name of a tab', () => {
    const tabs = [{value: 'matched', label: 'Matched', count: 0}];
    renderWithUi(<Tabs accessibilityLabel="Status" options={tabs} value="matched" onChange={jest.fn()} />);

    expect(screen.getByRole('tab', {selected: true})).toHaveAccessibleName('Matched, 0');
});
