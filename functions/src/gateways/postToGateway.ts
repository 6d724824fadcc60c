export interface GatewayConfig {
    /** Empty when the operator has configured no gateway. */
    url: string;
    secret: string;
}

interface GatewayRequest extends GatewayConfig {
    body: object;
    timeoutMs: number;
}

/** Rejects unless the gateway replies with a 2xx status within `timeoutMs`. */
export async function postToGateway({url, secret, body, timeoutMs}: GatewayRequest): Promise<void> {
    const response = await fetch(url, {
        method: 'POST',
        headers: {'Content-Type': 'application/json', Authorization: `Bearer ${secret}`},
        body: JSON.stringify(body),
        // Following a redirect would send the message to a host that the operator did not configure.
        redirect: 'manual',
        signal: AbortSignal.timeout(timeoutMs),
    }).catch((error: Error & {cause?: {code?: string}}) => {
        throw new Error(`Gateway unreachable: reason=${error.cause?.code ?? error.name} timeoutMs=${timeoutMs}`);
    });
    // The reply can echo the recipient or the text, so it is never read into an error.
    await response.body?.cancel();
    if (!response.ok) {
        throw new Error(`Gateway refused the message: status=${response.status}`);
    }
}
