import {fireEvent, screen} from '@testing-library/react-native';

import {Button} from '../../src/components/Button';
import {useConfirm} from '../../src/components/useConfirm';
import {renderWithUi} from './renderWithUi';

function RemoveButton({onRequest}) {
    const confirm = useConfirm();
    return (
        <Button label="Remove Sam" onPress={() => onRequest(confirm({title: 'Remove Sam?', confirmLabel: 'Remove'}))} />
    );
}

function openDialog() {
    const onRequest = jest.fn();
    renderWithUi(<RemoveButton onRequest={onRequest} />);
    fireEvent.press(screen.getByRole('button', {name: 'Remove Sam'}));
    return onRequest.mock.calls[0][0];
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
    ['Remove', true],
    ['Cancel', false],
])('pressing %s resolves to %s', async (buttonLabel, expectedAnswer) => {
    const answer = openDialog();

    fireEvent.press(screen.getByRole('button', {name: buttonLabel}));

    await expect(answer).resolves.toBe(expectedAnswer);
});

test('resolves to false when the screen unmounts', async () => {
    const answer = openDialog();

    screen.unmount();

    await expect(answer).resolves.toBe(false);
});

test('hides the screen from assistive technology while the dialog is open', () => {
    void openDialog();

    expect(screen.queryByRole('button', {name: 'Remove Sam'})).toBeNull();
});
