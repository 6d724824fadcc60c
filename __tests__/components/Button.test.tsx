import {fireEvent, screen} from '@testing-library/react-native';

import {Button} from '../../src/components/Button';
import {renderWithUi} from './renderWithUi';

test('calls onPress without the press event', () => {
    const onPress = jest.fn();
    renderWithUi(<Button label="Claim" onPress={onPress} />);

    fireEvent.press(screen.getByRole('button', {name: 'Claim'}));

    expect(onPress.mock.calls).toEqual([[]]);
});

test('reports itself busy and disabled while loading', () => {
    renderWithUi(<Button label="Claim" isLoading onPress={jest.fn()} />);

    expect(screen.getByRole('button', {name: 'Claim', busy: true})).toBeDisabled();
});
