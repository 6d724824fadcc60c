import {once} from 'node:events';
import {createServer} from 'node:http';
import {json} from 'node:stream/consumers';
import * as logger from 'firebase-functions/logger';
import {createGatewayPushSender} from '../../../functions/src/gateways/createGatewayPushSender';
import {createGatewaySmsSender} from '../../../functions/src/gateways/createGatewaySmsSender';

jest.mock('firebase-functions/logger');

let requests;
let sendReply;

const gateway = createServer(async (request, response) => {
    requests.push({method: request.method, authorization: request.headers.authorization, body: await json(request)});
    sendReply(response);
});
const getConfig = () => ({url: `http://127.0.0.1:${gateway.address().port}/send`, secret: 'secret1'});
const getEmptyConfig = () => ({url: '', secret: ''});
const sendSms = (sender = createGatewaySmsSender(getConfig)) => sender.send('+14125550142', '123456 is your code');
const sendPush = (sender = createGatewayPushSender(getConfig)) =>
    sender.send('device1', 'Delivered', 'It arrived.', {notificationId: 'n1'});

beforeAll(() => once(gateway.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => {
    gateway.closeAllConnections();
    return once(gateway.close(), 'close');
});
beforeEach(() => {
    requests = [];
    sendReply = response => response.writeHead(202).end();
});

test('posts an SMS with the secret', async () => {
    await sendSms();

    expect(requests).toEqual([
        {method: 'POST', authorization: 'Bearer secret1', body: {phone: '+14125550142', text: '123456 is your code'}},
    ]);
});

test('posts a push message with the secret', async () => {
    await sendPush();

    const body = {token: 'device1', title: 'Delivered', body: 'It arrived.', data: {notificationId: 'n1'}};
    expect(requests).toEqual([{method: 'POST', authorization: 'Bearer secret1', body}]);
});

test.each([401, 429, 500])('rejects status %i without quoting the reply', async status => {
    sendReply = response => response.writeHead(status).end('Cannot text +14125550142');

    await expect(sendSms()).rejects.toHaveProperty('message', `Gateway refused the message: status=${status}`);
});

test('does not follow a redirect', async () => {
    sendReply = response => response.writeHead(307, {Location: '/other'}).end();

    await expect(sendSms()).rejects.toThrow('status=307');
    expect(requests).toHaveLength(1);
});

test('rejects when the gateway drops the connection', async () => {
    sendReply = response => response.destroy();

    await expect(sendSms()).rejects.toThrow('Gateway unreachable');
});

test('times out when the SMS gateway does not reply', async () => {
    sendReply = () => {};

    await expect(sendSms(createGatewaySmsSender(getConfig, 50))).rejects.toThrow('reason=TimeoutError');
});

test('waits at most 1.5 seconds for the push gateway', async () => {
    sendReply = () => {};

    await expect(sendPush()).rejects.toThrow('reason=TimeoutError timeoutMs=1500');
});

test('rejects an SMS when no gateway is configured', async () => {
    await expect(sendSms(createGatewaySmsSender(getEmptyConfig))).rejects.toThrow('set SMS_GATEWAY_URL');
});

test('logs a skipped push when no gateway is configured', async () => {
    await sendPush(createGatewayPushSender(getEmptyConfig));

    expect(logger.info).toHaveBeenCalledWith(expect.stringContaining('Push skipped'));
});
