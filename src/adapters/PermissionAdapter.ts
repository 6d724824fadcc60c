import type {PermissionStatus} from './PermissionStatus';

export interface PermissionAdapter {
    /** Never shows a prompt. Android may report a refused permission as `undetermined`; a request reveals it. */
    getPermission(): Promise<PermissionStatus>;
    /** Shows the system prompt if the system still allows one, and resolves to `granted` or `denied`. */
    requestPermission(): Promise<PermissionStatus>;
}
