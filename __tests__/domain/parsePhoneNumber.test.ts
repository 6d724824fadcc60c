import {describePhoneNumberError, formatPhoneNumber, parsePhoneNumber} from '../../src/domain/parsePhoneNumber';

const e164 = '+14125550142';

test.each([
    '(412) 555-0142',
    '(412)555-0142',
    '412.555.0142',
    '412 555 0142',
    '4125550142',
    '14125550142',
    '+1 412 555 0142',
    '(+1) 412 555 0142',
    'Phone: 412-555-0142',
    'Tel. 412-555-0142',
    'tel:+14125550142',
    '412-555-0142 (cell)',
    '412‑555–0142',
    '412-555-0142\u200e',
    '\u202a(412) 555-0142\u202c',
    '４１２５５５０１４２',
])('parses %j', text => {
    expect(parsePhoneNumber(text, 'US')).toStrictEqual({e164});
});

test.each([
    ['(412) 555-0142 x23', '23'],
    ['4125550142X23', '23'],
    ['412-555-0142, ext. 1234', '1234'],
    ['412-555-0142 (Extension 7)', '7'],
    ['412-555-0142 #05', '05'],
    ['+14125550142;ext=23', '23'],
    ['412-555-0142 доб. 23', '23'],
])('separates the extension of %j', (text, extension) => {
    expect(parsePhoneNumber(text, 'US')).toEqual({e164, extension});
});

test('applies countryCode to a national number', () => {
    expect(parsePhoneNumber('020 7946 0958', 'gb')).toEqual({e164: '+442079460958'});
});

test('prefers an international prefix to countryCode', () => {
    expect(parsePhoneNumber('+44 (0)20 7946 0958', 'US')).toEqual({e164: '+442079460958'});
});

test.each([
    [' ', /Enter a phone number/],
    ['(412) 55-0142', /too short/],
    ['555-0142', /too short/],
    ['412-555-0142 23', /too long/],
    ['412-555-0142 / 412-555-0143', /one phone number/],
    ['412-555-0142, 412-555-0143', /one phone number/],
    ['412-555-0142, 4125550143', /one phone number/],
    ['412-555-FOOD', /digits only/],
    ['+999 555 0142', /country code/],
    ['(012) 555-0142', /area code/],
])('rejects %j with a message that names the cause', (text, expectedMessage) => {
    expect(parsePhoneNumber(text, 'US')).toBeNull();
    expect(describePhoneNumberError(text, 'US')).toMatch(expectedMessage);
});

test('describes no error for a valid number', () => {
    expect(describePhoneNumberError('412-555-0142', 'US')).toBeNull();
});

test('formats a domestic number in national form', () => {
    expect(formatPhoneNumber({e164, extension: '23'}, 'US')).toBe('(412) 555-0142 ext. 23');
});

test('formats a foreign number in international form', () => {
    expect(formatPhoneNumber({e164}, 'GB')).toBe('+1 412 555 0142');
});

test('parses its own formatted output', () => {
    const phone = {e164, extension: '23'};

    expect(parsePhoneNumber(formatPhoneNumber(phone), 'GB')).toEqual(phone);
});
