import {act, fireEvent, screen} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import {AccessibilityInfo, ScrollView, View} from 'react-native';

import {ControlledTextField} from '../../src/components/ControlledTextField';
import {FormScreen} from '../../src/components/FormScreen';
import {spacing} from '../../src/styles/tokens';
import {renderWithUi} from './renderWithUi';

function validateValues(values) {
    const invalidNames = Object.keys(values).filter(name => values[name].length < 3);
    return {
        values,
        errors: Object.fromEntries(invalidNames.map(name => [name, {message: `The ${name} is too short`}])),
    };
}

function Form({onSave = jest.fn()}) {
    const {control, handleSubmit} = useForm({defaultValues: {title: '', note: ''}, resolver: validateValues});

    return (
        <FormScreen submitLabel="Post" onSubmit={handleSubmit(values => onSave(values))}>
            <ControlledTextField control={control} name="title" label="Title" />
            <ControlledTextField control={control} name="note" label="Note" characterLimit={5} />
        </FormScreen>
    );
}

function submitForm() {
    return act(async () => fireEvent.press(screen.getByRole('button', {name: 'Post'})));
}

test('submits the typed values', async () => {
    const onSave = jest.fn();
    renderWithUi(<Form onSave={onSave} />);
    fireEvent.changeText(screen.getByLabelText('Title'), 'Bread');
    fireEvent.changeText(screen.getByLabelText('Note'), 'Fresh');

    await submitForm();

    expect(onSave).toHaveBeenCalledWith({title: 'Bread', note: 'Fresh'});
});

test('shows the error of a field and keeps its text', async () => {
    renderWithUi(<Form />);
    fireEvent.changeText(screen.getByLabelText('Title'), 'Br');

    await submitForm();

    expect(screen.getByText('The title is too short')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Br');
});

test('announces the error of a field', async () => {
    renderWithUi(<Form />);
    AccessibilityInfo.announceForAccessibility.mockClear();

    await submitForm();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('The title is too short');
});

test('scrolls to the topmost field with an error', async () => {
    renderWithUi(<Form />);
    View.prototype.measureLayout
        .mockImplementationOnce((_content, onSuccess) => onSuccess(0, 700))
        .mockImplementationOnce((_content, onSuccess) => onSuccess(0, 300));

    await submitForm();

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({y: 300 - spacing.lg, animated: true});
});

test('counts text beyond the character limit', async () => {
    renderWithUi(<Form />);

    await act(async () => fireEvent.changeText(screen.getByLabelText('Note'), 'Too long'));

    expect(screen.getByText('8/5')).toBeOnTheScreen();
});
