export interface PushTokenAdapter {
    /** The address of this installation for the push gateway. It is stable across restarts. */
    getToken(): Promise<string>;
    /** After this, the old token no longer addresses the device, and `getToken` returns a new one. */
    deleteToken(): Promise<void>;
}
