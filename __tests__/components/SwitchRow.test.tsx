import {fireEvent, screen} from '@testing-library/react-native';

import {SwitchRow} from '../../src/components/SwitchRow';
import {renderWithUi} from './renderWithUi';

test('toggles when its text is pressed', () => {
    const onChange = jest.fn();
    renderWithUi(<SwitchRow title="Delivered" value onChange={onChange} />);

    fireEvent.press(screen.getByText('Delivered'));

    expect(onChange.mock.calls).toEqual([[false]]);
});

test('names the switch by its title', () => {
    renderWithUi(<SwitchRow title="Delivered" value onChange={jest.fn()} />);

    expect(screen.getByRole('switch', {name: 'Delivered'})).toBeChecked();
});
