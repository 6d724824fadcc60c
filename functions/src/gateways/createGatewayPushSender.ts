import * as logger from 'firebase-functions/logger';
import type {PushSender} from '../core/Dependencies';
import {postToGateway, type GatewayConfig} from './postToGateway';

// An operation's reply waits for its pushes, because an instance has no guaranteed CPU after it replies.
const PUSH_TIMEOUT_MS = 1_500;

export function createGatewayPushSender(getConfig: () => GatewayConfig, timeoutMs = PUSH_TIMEOUT_MS): PushSender {
    return {
        async send(token, title, body, data) {
            const config = getConfig();
            if (config.url === '') {
                logger.info(`Push skipped because PUSH_GATEWAY_URL is not set: notificationId=${data.notificationId}`);
                return;
            }
            await postToGateway({...config, body: {token, title, body, data}, timeoutMs});
        },
    };
}
