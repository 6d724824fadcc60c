import {act, fireEvent, screen} from '@testing-library/react-native';

// Each function also flushes the promises that the event starts, such as form validation and a fake operation.

export async function pressButton(name: string | RegExp) {
    const button = screen.getByRole('button', {name});
    await act(async () => fireEvent.press(button));
}

export async function enterText(label: string, text: string) {
    const field = screen.getByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
}
