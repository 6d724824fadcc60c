import {act, screen} from '@testing-library/react-native';
import {createInvalidInputError} from '../../src/entities/OperationError';
import {SignInScreen} from '../../src/screens/Onboarding/SignInScreen';
import {createTimeoutError} from '../../src/services/createOperationCaller';
import {enterText, pressButton} from '../../test/interactions';
import {renderScreen} from '../../test/renderScreen';

const PHONE = '+14125550142';

function renderSignIn(props = {}) {
    return renderScreen(<SignInScreen {...props} />, {services: {account: {signIn: jest.fn().mockResolvedValue()}}});
}

async function sendCode(phoneText = '(412) 555-0142') {
    await enterText('Phone number', phoneText);
    await pressButton('Send code');
}

async function renderCodeStep({hasAccount = true, isNewAccount = false} = {}) {
    const rendered = renderSignIn({isNewAccount});
    await sendCode();
    rendered.callOperation.mockReset().mockResolvedValue({customToken: 'token', hasAccount});
    return rendered;
}

afterEach(() => jest.useRealTimers());

test('sends the code to the number in E.164 format', async () => {
    const {callOperation} = renderSignIn();

    await sendCode('Phone: 412.555.0142');

    expect(callOperation).toHaveBeenCalledWith('sendSignInCode', {phone: PHONE}, expect.anything());
});

test.each([
    ['(412) 55-0142', /too short/],
    ['(412) 555-0142 x23', /can’t reach an extension/],
])('refuses %s and names the cause', async (phoneText, expectedMessage) => {
    const {callOperation} = renderSignIn();

    await sendCode(phoneText);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(callOperation).not.toHaveBeenCalled();
});

test('offers Retry after a timeout, with the same request id', async () => {
    const {callOperation} = renderSignIn();
    callOperation.mockRejectedValueOnce(createTimeoutError('sendSignInCode'));
    await sendCode();

    await pressButton('Retry');

    expect(callOperation.mock.calls[1]).toEqual(callOperation.mock.calls[0]);
    expect(screen.getByLabelText('Code')).toBeOnTheScreen();
});

test('does not submit an incomplete code', async () => {
    const {callOperation} = await renderCodeStep();

    await enterText('Code', '12345');

    expect(callOperation).not.toHaveBeenCalled();
});

test('signs in at the sixth digit, ignoring separators', async () => {
    const {callOperation, account} = await renderCodeStep();

    await enterText('Code', '123 456');

    expect(callOperation).toHaveBeenCalledWith('verifySignInCode', {phone: PHONE, code: '123456'}, expect.anything());
    expect(account.signIn).toHaveBeenCalledWith('token');
});

test('shows a refused code beside its field', async () => {
    const {callOperation} = await renderCodeStep();
    callOperation.mockRejectedValue(createInvalidInputError({code: 'That code has expired.'}));

    await enterText('Code', '123456');

    expect(screen.getByLabelText('Code')).toHaveProp('accessibilityHint', 'That code has expired.');
});

test('a code that is pasted after a refused one replaces it', async () => {
    const {callOperation} = await renderCodeStep();
    callOperation.mockRejectedValueOnce(createInvalidInputError({code: 'That code isn’t right.'}));
    await enterText('Code', '123456');

    await enterText('Code', '123456' + '654321 is your Gleanway code. It works for 10 minutes.');

    expect(callOperation.mock.lastCall[1].code).toBe('654321');
});

test('retries a Firebase Auth timeout without verifying the single-use code again', async () => {
    const {callOperation, account} = await renderCodeStep();
    account.signIn.mockRejectedValueOnce(createTimeoutError('signIn'));
    await enterText('Code', '123456');

    await pressButton('Retry');

    expect(account.signIn).toHaveBeenCalledTimes(2);
    expect(callOperation).toHaveBeenCalledTimes(1);
});

test('"Sign in" without an account creates one on request, with the same token', async () => {
    const {account} = await renderCodeStep({hasAccount: false});
    await enterText('Code', '123456');
    expect(account.signIn).not.toHaveBeenCalled();

    await pressButton('Create account');

    expect(account.signIn).toHaveBeenCalledWith('token');
});

test('"Create account" signs a new number in without a further step', async () => {
    const {account} = await renderCodeStep({hasAccount: false, isNewAccount: true});

    await enterText('Code', '123456');

    expect(account.signIn).toHaveBeenCalledWith('token');
});

test('enables resending after the countdown', async () => {
    jest.useFakeTimers();
    const {callOperation} = await renderCodeStep();
    expect(screen.getByRole('button', {name: 'Resend in 30 s'})).toBeDisabled();

    await act(() => jest.advanceTimersByTimeAsync(30_000));
    await pressButton('Resend code');

    expect(callOperation).toHaveBeenCalledWith('sendSignInCode', {phone: PHONE}, expect.anything());
});

test('going back from the code keeps the number', async () => {
    const {pressBack} = await renderCodeStep();

    await pressBack();

    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('(412) 555-0142');
});
