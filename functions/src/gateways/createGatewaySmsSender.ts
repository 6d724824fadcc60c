import type {SmsSender} from '../core/Dependencies';
import {postToGateway, type GatewayConfig} from './postToGateway';

// Below the app's 15 s timeout, so that the user reads the cause.
const SMS_TIMEOUT_MS = 8_000;

export function createGatewaySmsSender(getConfig: () => GatewayConfig, timeoutMs = SMS_TIMEOUT_MS): SmsSender {
    return {
        async send(phone, text) {
            const config = getConfig();
            if (config.url === '') {
                throw new Error('No SMS gateway is configured: set SMS_GATEWAY_URL');
            }
            await postToGateway({...config, body: {phone, text}, timeoutMs});
        },
    };
}
