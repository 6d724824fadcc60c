import {createLinkAdapter} from '../../src/adapters/shared/createLinkAdapter';

const address = {text: '940 Mill Avenue', lat: 40.44, lng: -79.96, isExact: true};

test.each([
    ['ios', /^https:\/\/maps\.apple\.com\//],
    ['android', /^geo:/],
])('opens the map app of %s', async (platform, expectedUrl) => {
    const openUrl = jest.fn();

    await createLinkAdapter({platform, openUrl}).openMaps(address);

    expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(expectedUrl));
});

test('rejects when the device has no dialer', async () => {
    const openUrl = jest.fn().mockRejectedValue(new Error('No activity found'));

    await expect(createLinkAdapter({platform: 'android', openUrl}).openDialer({e164: '+14125550142'})).rejects.toThrow(
        'No activity found',
    );
});
