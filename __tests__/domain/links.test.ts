import {buildMapsUrl, buildPhoneUrl} from '../../src/domain/links';

const address = {text: 'Café A&B #2 (rear)\n5 Penn Ave', lat: 40.46, lng: -79.94, isExact: false};
const encodedText = 'Caf%C3%A9%20A%26B%20%232%20%28rear%29%2C%205%20Penn%20Ave';

test('builds a phone URL', () => {
    expect(buildPhoneUrl({e164: '+14125550142'})).toBe('tel:+14125550142');
});

test('separates an extension with a dialing pause', () => {
    expect(buildPhoneUrl({e164: '+14125550142', extension: '23'})).toBe('tel:+14125550142,23');
});

test('encodes reserved characters in a phone URL', () => {
    expect(buildPhoneUrl({e164: '+14125550142', extension: '1#'})).toBe('tel:+14125550142,1%23');
});

test.each([
    ['ios', `https://maps.apple.com/?daddr=${encodedText}`],
    ['android', `geo:40.460000,-79.940000?q=${encodedText}`],
])('uses the encoded address text for an inexact pin on %s', (platform, expectedUrl) => {
    expect(buildMapsUrl(address, platform)).toBe(expectedUrl);
});

test.each([
    ['ios', 'https://maps.apple.com/?daddr=40.460000,-79.940000'],
    ['android', 'geo:40.460000,-79.940000?q=40.460000,-79.940000'],
])('uses the coordinates for an exact pin on %s', (platform, expectedUrl) => {
    expect(buildMapsUrl({...address, isExact: true}, platform)).toBe(expectedUrl);
});

test('keeps an emoji and removes a lone surrogate', () => {
    expect(buildMapsUrl({...address, text: '🍎\ud83c'}, 'ios')).toBe('https://maps.apple.com/?daddr=%F0%9F%8D%8E');
});
