import {createServer, type IncomingMessage, type ServerResponse} from 'node:http';
import {json} from 'node:stream/consumers';
import {HttpsError} from 'firebase-functions/https';
import {createStore} from 'zustand/vanilla';
import type {Dependencies} from '../../functions/src/core/Dependencies';
import {toHttpsError} from '../../functions/src/core/toHttpsError';
import {handleRequest} from '../../functions/src/handleRequest';
import {listenLocally} from './listenLocally';

/**
 * `lostRequest` and `hungRequest` never reach the operation; `lostResponse` and `hungResponse` commit it. A lost one
 * ends the connection, and a hung one leaves it open.
 */
export type Fault = 'lostRequest' | 'hungRequest' | 'lostResponse' | 'hungResponse' | 'expiredToken';

export interface ReceivedRequest {
    userId: string | null;
    operation: string;
    requestId: string;
    fault: Fault | undefined;
}

function readUserId({headers}: IncomingMessage): string | null {
    const claims = headers.authorization?.split('.')[1];
    return claims ? JSON.parse(Buffer.from(claims, 'base64url').toString()).sub : null;
}

function toErrorReply(error: HttpsError) {
    return {status: error.httpErrorCode.status, body: {error: error.toJSON()}};
}

/** Serves the real operations over the callable protocol. Each request consumes the first of `faults`. */
export async function startCallableServer(dependencies: Dependencies) {
    const faults: Fault[] = [];
    const log = createStore<{requests: ReceivedRequest[]}>(() => ({requests: []}));
    const runningOperations = new Set<Promise<unknown>>();

    function runOperation(userId: string | null, payload: unknown) {
        const reply = handleRequest(dependencies, {userId, ipAddress: '192.0.2.1'}, payload).then(
            result => ({status: 200, body: {result}}),
            error => toErrorReply(toHttpsError(error)),
        );
        runningOperations.add(reply);
        return reply.finally(() => runningOperations.delete(reply));
    }

    async function serveRequest(request: IncomingMessage, response: ServerResponse) {
        const {data} = (await json(request)) as {data: ReceivedRequest};
        const fault = faults.shift();
        const userId = readUserId(request);
        const isDelivered = fault === undefined || fault.endsWith('Response');
        const reply = isDelivered
            ? await runOperation(userId, data)
            : toErrorReply(new HttpsError('unauthenticated', 'Unauthenticated'));
        const {operation, requestId} = data;
        log.setState(({requests}) => ({requests: [...requests, {userId, operation, requestId, fault}]}));

        if (fault?.startsWith('lost')) {
            response.destroy();
        } else if (!fault?.startsWith('hung')) {
            response.writeHead(reply.status, {'Content-Type': 'application/json'}).end(JSON.stringify(reply.body));
        }
    }

    // Reading the body fails when a client is closed while it sends.
    const server = createServer((request, response) => serveRequest(request, response).catch(() => response.destroy()));
    const {port, close} = await listenLocally(server);

    return {
        port,
        faults,
        /** A request is logged once its operation has finished. */
        log,
        async close() {
            await close();
            await Promise.all(runningOperations);
        },
    };
}
