import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {Button} from '../../src/components/Button';
import {createToastStore} from '../../src/components/createToastStore';
import {useToast} from '../../src/components/useToast';
import {renderWithUi} from './renderWithUi';

function PostButton() {
    const showToast = useToast();
    return <Button label="Post" onPress={() => showToast('Donation posted')} />;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('shows a toast on another screen after the screen that raised it unmounts', () => {
    const toastStore = createToastStore();
    const modal = renderWithUi(<PostButton />, {toastStore});
    fireEvent.press(screen.getByRole('button', {name: 'Post'}));
    modal.unmount();

    renderWithUi(<></>, {toastStore});

    expect(screen.getByText('Donation posted')).toBeOnTheScreen();
});

test('announces a toast once, however many screens are mounted', () => {
    const toastStore = createToastStore();
    renderWithUi(<></>, {toastStore});
    renderWithUi(<PostButton />, {toastStore});
    AccessibilityInfo.announceForAccessibility.mockClear();

    fireEvent.press(screen.getByRole('button', {name: 'Post'}));

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Donation posted']]);
});

test('hides a toast after its duration', () => {
    renderWithUi(<PostButton />);
    fireEvent.press(screen.getByRole('button', {name: 'Post'}));

    act(() => jest.advanceTimersByTime(4000));

    expect(screen.queryByText('Donation posted')).toBeNull();
});

test('gives a replacing toast its full duration', () => {
    const toastStore = createToastStore();
    toastStore.getState().showToast('First');
    jest.advanceTimersByTime(3000);

    toastStore.getState().showToast('Second');
    jest.advanceTimersByTime(3000);

    expect(toastStore.getState().toast).toEqual({message: 'Second'});
});

test('runs the action of a toast and hides the toast', () => {
    const toastStore = createToastStore();
    const onPress = jest.fn();
    toastStore.getState().showToast('Not saved', {action: {label: 'Retry', onPress}});
    renderWithUi(<></>, {toastStore});

    fireEvent.press(screen.getByRole('button', {name: 'Retry'}));

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Not saved')).toBeNull();
});
