import {Picker} from '@react-native-picker/picker';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {HOUR_MS, MINUTE_MS} from '../../src/domain/durations';
import {createInvalidInputError} from '../../src/entities/OperationError';
import {DonationFormScreen} from '../../src/screens/Donor/DonationFormScreen';
import {createTimeoutError} from '../../src/services/createOperationCaller';
import {buildDonationContactQuery, buildDonationQuery} from '../../src/services/queries/documentQueries';
import {buildAddress, buildDonation, buildUser} from '../../test/buildEntities';
import {pressButton} from '../../test/interactions';
import {renderScreen} from '../../test/renderScreen';

jest.mock('../../src/services/compressPhoto', () => ({
    compressPhoto: async uri => ({imageBase64: uri, thumbnailBase64: uri}),
}));

const PICKUP_ADDRESS = buildAddress({text: '9 Dock Road'});

afterEach(() => jest.restoreAllMocks());

function renderForm(props, overrides = {}, options = {}) {
    const donation = buildDonation(overrides);
    return renderScreen(<DonationFormScreen {...props} />, {
        user: buildUser('donor'),
        queries: [
            [buildDonationQuery(donation.id), [donation]],
            [buildDonationContactQuery(donation.id), [{id: donation.id, address: PICKUP_ADDRESS}]],
        ],
        ...options,
    });
}

const renderCopy = (overrides?, options?) => renderForm({copyFromDonationId: 'donation'}, overrides, options);
const renderEdit = (overrides?) => renderForm({donationId: 'donation'}, overrides);
const getTitleField = () => screen.getByLabelText('What are you giving?');

function listInputs(callOperation, operation) {
    return callOperation.mock.calls.filter(([name]) => name === operation).map(([, input]) => input);
}

async function selectOption(label, value) {
    await pressButton(new RegExp(`^${label}`));
    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', value);
    await pressButton('Done');
}

async function addPhoto(navigation) {
    await pressButton('Add photo');
    await act(async () => navigation.open.mock.lastCall[1].onPhoto('file:///photo.jpg'));
}

test('shows each missing field and sends nothing', async () => {
    const {callOperation} = renderForm({});

    await pressButton('Post donation');

    expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
    expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();
    expect(callOperation).not.toHaveBeenCalled();
});

test('a category preselects its storage', async () => {
    const {callOperation} = renderCopy();

    await selectOption('Category', 'dairy');
    await pressButton('Post donation');

    expect(listInputs(callOperation, 'createDonation')[0].donation.storage).toBe('chilled');
});

test('a category does not replace a storage that the user chose', async () => {
    const {callOperation} = renderCopy();

    await selectOption('Storage', 'frozen');
    await selectOption('Category', 'dairy');
    await pressButton('Post donation');

    expect(listInputs(callOperation, 'createDonation')[0].donation.storage).toBe('frozen');
});

test('a category does not replace a storage that was chosen for the saved donation', async () => {
    const {callOperation} = renderEdit({category: 'prepared', storage: 'frozen'});

    await selectOption('Category', 'bakery');
    await pressButton('Save changes');

    expect(listInputs(callOperation, 'updateDonation')[0].donation.storage).toBe('frozen');
});

test('a copy has a new id, the original address and no photos', async () => {
    const {callOperation} = renderCopy({photoUrls: ['old']});

    await pressButton('Post donation');

    const [{donationId, donation}] = listInputs(callOperation, 'createDonation');
    expect(donationId).not.toBe('donation');
    expect(donation).toMatchObject({photoUrls: [], address: {text: PICKUP_ADDRESS.text}});
});

test('the default window starts at the time of posting after the form was open for 20 minutes', async () => {
    const {callOperation} = renderCopy();
    const postTime = Date.now() + 20 * MINUTE_MS;
    jest.spyOn(Date, 'now').mockReturnValue(postTime);

    await pressButton('Post donation');

    expect(listInputs(callOperation, 'createDonation')[0].donation.windowStart).toBeGreaterThan(postTime - MINUTE_MS);
});

test('a double tap posts once', async () => {
    const {callOperation} = renderCopy();
    const button = screen.getByRole('button', {name: 'Post donation'});

    await act(async () => {
        fireEvent.press(button);
        fireEvent.press(button);
    });

    expect(callOperation).toHaveBeenCalledTimes(1);
});

test('a tap while the saved form closes sends nothing', async () => {
    const {callOperation} = renderCopy();
    await pressButton('Post donation');

    await pressButton('Post donation');

    expect(callOperation).toHaveBeenCalledTimes(1);
});

test('a save after a timeout keeps the input and the donation id', async () => {
    const {callOperation} = renderCopy();
    callOperation.mockRejectedValueOnce(createTimeoutError('createDonation'));
    fireEvent.changeText(getTitleField(), 'Rye loaves');

    await pressButton('Post donation');
    expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
    await pressButton('Post donation');

    const [firstInput, secondInput] = listInputs(callOperation, 'createDonation');
    expect(secondInput).toMatchObject({donationId: firstInput.donationId, donation: {title: 'Rye loaves'}});
});

test('shows a time that the server refused', async () => {
    const {callOperation} = renderCopy();
    callOperation.mockRejectedValue(createInvalidInputError({'donation.windowStart': 'Too early.'}));

    await pressButton('Post donation');

    expect(screen.getByText('Too early.')).toBeOnTheScreen();
});

test('posting offline is blocked with a message', async () => {
    const {callOperation} = renderCopy({}, {isOffline: true});

    await pressButton('Post donation');

    expect(screen.getByText(/Everything you entered is still here/)).toBeOnTheScreen();
    expect(callOperation).not.toHaveBeenCalled();
});

describe('leaving', () => {
    test('an unchanged form closes at once', async () => {
        const {pressBack, navigation} = renderEdit();

        await pressBack();

        expect(navigation.close).toHaveBeenCalled();
    });

    test.each([
        ['title', () => fireEvent.changeText(getTitleField(), 'Rye loaves')],
        ['window', () => act(async () => fireEvent.press(screen.getByRole('radio', {name: 'Tomorrow'})))],
        ['photo', () => pressButton('Remove photo 1')],
    ])('a form with a changed %s asks first', async (_, changeForm) => {
        const {pressBack} = renderEdit({photoUrls: ['saved']});
        await changeForm();

        await pressBack();

        expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });
});

describe('photos', () => {
    test('saving waits for an upload and includes the edits made meanwhile', async () => {
        const {callOperation, navigation} = renderEdit({photoUrls: ['saved']});
        let finishUpload;
        callOperation.mockReturnValueOnce(new Promise(resolve => (finishUpload = resolve)));
        await addPhoto(navigation);
        await pressButton('Save changes');
        fireEvent.changeText(getTitleField(), 'Rye loaves');

        await act(async () => finishUpload({photoId: 'new'}));

        expect(listInputs(callOperation, 'updateDonation')).toMatchObject([
            {donation: {title: 'Rye loaves', photoUrls: ['saved', 'new']}},
        ]);
    });

    test('a form that is discarded while saving waits for an upload posts nothing', async () => {
        const {callOperation, navigation} = renderCopy();
        let finishUpload;
        callOperation.mockReturnValueOnce(new Promise(resolve => (finishUpload = resolve)));
        await addPhoto(navigation);
        await pressButton('Post donation');
        screen.unmount();

        await act(async () => finishUpload({photoId: 'new'}));

        expect(listInputs(callOperation, 'createDonation')).toEqual([]);
    });

    test('a photo that keeps failing blocks the save until it is removed', async () => {
        const {callOperation, navigation} = renderCopy();
        callOperation.mockImplementation(async name =>
            name === 'uploadPhoto' ? Promise.reject(createTimeoutError(name)) : null,
        );
        await addPhoto(navigation);

        await pressButton('Post donation');
        expect(screen.getByText(/Not saved yet, because a photo didn’t upload/)).toBeOnTheScreen();
        await pressButton('Remove photo 1');
        await pressButton('Post donation');

        expect(listInputs(callOperation, 'createDonation')).toMatchObject([{donation: {photoUrls: []}}]);
    });

    test('a retry repeats the request id of the failed upload', async () => {
        const {callOperation, navigation} = renderCopy();
        callOperation.mockRejectedValueOnce(createTimeoutError('uploadPhoto')).mockResolvedValue({photoId: 'new'});
        await addPhoto(navigation);

        await pressButton('Retry photo 1');

        const [firstCall, secondCall] = callOperation.mock.calls;
        expect(secondCall).toEqual(firstCall);
    });
});

test('an edit is locked, with its input kept, when a driver is assigned meanwhile', async () => {
    const {emitItems} = renderEdit({status: 'matched'});
    fireEvent.changeText(getTitleField(), 'Rye loaves');

    emitItems(buildDonationQuery('donation'), [buildDonation({status: 'assigned', updatedAt: Date.now() + HOUR_MS})]);

    expect(screen.getByRole('button', {name: 'Save changes'})).toBeDisabled();
    expect(screen.getByRole('button', {name: 'Call Riverside Pantry'})).toBeOnTheScreen();
    expect(getTitleField()).toHaveDisplayValue('Rye loaves');
});
