import {fireEvent, screen} from '@testing-library/react-native';

import {Text} from '../../src/components/Text';
import {renderWithUi} from './renderWithUi';

function Content({loadText}) {
    return <Text>{loadText()}</Text>;
}

function throwRenderError() {
    throw new Error('Render failed');
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

test('replaces a screen that throws with the recovery screen', () => {
    renderWithUi(<Content loadText={throwRenderError} />);

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('renders the screen again on Try again', () => {
    const loadText = jest.fn(throwRenderError);
    renderWithUi(<Content loadText={loadText} />);
    loadText.mockReturnValue('Your donations');

    fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

    expect(screen.getByText('Your donations')).toBeOnTheScreen();
});

test('closes the failed screen on Go back', () => {
    const onCloseScreen = jest.fn();
    renderWithUi(<Content loadText={throwRenderError} />, {onCloseScreen});

    fireEvent.press(screen.getByRole('button', {name: 'Go back'}));

    expect(onCloseScreen).toHaveBeenCalledTimes(1);
});
