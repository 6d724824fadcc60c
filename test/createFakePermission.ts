import type {PermissionStatus} from '../src/adapters/PermissionStatus';

/** A test sets `permission.status`, or `permission.promptResponse` to choose the answer to the prompt. */
export function createFakePermission() {
    const permission: Record<'status' | 'promptResponse', PermissionStatus> = {
        status: 'undetermined',
        promptResponse: 'granted',
    };
    return {
        permission,
        getPermission: async () => permission.status,
        async requestPermission() {
            if (permission.status === 'undetermined') {
                permission.status = permission.promptResponse;
            }
            return permission.status;
        },
    };
}
