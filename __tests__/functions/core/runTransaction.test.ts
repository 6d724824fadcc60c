import {GrpcStatus} from 'firebase-admin/firestore';
import {runTransaction} from '../../../functions/src/core/runTransaction';
import {setUpTestServer} from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

function createInvalidArgumentError(message: string) {
    return Object.assign(new Error(message), {code: GrpcStatus.INVALID_ARGUMENT});
}

test('retries an attempt whose read finds the transaction closed', async () => {
    const applyChanges = jest
        .fn()
        .mockRejectedValueOnce(createInvalidArgumentError('Transaction is invalid or closed.'))
        .mockResolvedValueOnce('committed');

    await expect(runTransaction(server.dependencies, applyChanges)).resolves.toBe('committed');
});

test('does not retry any other INVALID_ARGUMENT error', async () => {
    const error = createInvalidArgumentError('Document name is too long.');
    const applyChanges = jest.fn().mockRejectedValueOnce(error).mockResolvedValueOnce('committed');

    await expect(runTransaction(server.dependencies, applyChanges)).rejects.toBe(error);
});
