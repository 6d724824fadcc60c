import {randomUUID} from 'node:crypto';
import {setUpDeviceTests} from '../../test/client/setUpDeviceTests';
import {buildDonationInput} from '../../test/server/inputs';

const {server, startDevice} = setUpDeviceTests();

async function startDonorDevice() {
    const donor = await server.createDonor();
    const device = await startDevice(donor.id);
    const input = {donationId: randomUUID(), donation: buildDonationInput(Date.now())};
    const createDonation = (options = {}) =>
        device.client.callOperation('createDonation', input, {requestId: 'request', ...options});
    return {device, donationId: input.donationId, createDonation};
}

test('rejects at once without a network connection', async () => {
    const {device, createDonation} = await startDonorDevice();
    device.setOnline(false);

    await expect(createDonation()).rejects.toMatchObject({details: {code: 'offline'}});
    expect(device.getRequests()).toEqual([]);
});

test('times out when the response hangs, and a retry repeats nothing', async () => {
    const {device, donationId, createDonation} = await startDonorDevice();
    device.faults.push('hungResponse');

    await expect(createDonation({timeoutMs: 1_000})).rejects.toMatchObject({details: {code: 'timeout'}});
    await device.waitForRequests(1);
    await createDonation();

    expect(await server.listEvents(donationId)).toHaveLength(1);
});

test('times out when Auth hangs before the request is sent', async () => {
    const {device, createDonation} = await startDonorDevice();
    device.authProxy.pause();
    await device.restart();

    await expect(createDonation({timeoutMs: 100})).rejects.toMatchObject({details: {code: 'timeout'}});
});

test('passes on the refusal of the server', async () => {
    const {device} = await startDonorDevice();

    const result = device.client.callOperation('claimDonation', {donationId: 'donation'}, {requestId: 'request'});

    await expect(result).rejects.toMatchObject({details: {code: 'forbidden', userMessage: expect.any(String)}});
});

test('sends no request for one account with the ID token of another', async () => {
    const {device, createDonation} = await startDonorDevice();

    await expect(createDonation({userId: 'otherUser'})).rejects.toMatchObject({details: {code: 'unauthenticated'}});
    expect(device.getRequests()).toEqual([]);
});
