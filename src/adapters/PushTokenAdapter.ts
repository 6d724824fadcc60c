export interface PushTokenAdapter {
    /** The address of this installation for the push gateway. It is stable across restarts. */
    getToken(): Promise<string>;
}
