import {useEffect, useState} from 'react';
import {useIsOffline} from '../../../hooks/useIsOffline';

export interface ServerRead<Value> {
    /** The latest successful result. It stays while `read` runs again. */
    value: Value | undefined;
    hasFailed: boolean;
    retry(): void;
}

/** Runs the memoized `read`, again whenever it changes or the connection returns. A null `read` waits. */
export function useServerRead<Value>(read: ((signal: AbortSignal) => Promise<Value>) | null): ServerRead<Value> {
    const isOffline = useIsOffline();
    const [value, setValue] = useState<Value>();
    const [hasFailed, setHasFailed] = useState(false);
    const [retryCount, setRetryCount] = useState(0);

    useEffect(() => {
        const controller = new AbortController();
        const {signal} = controller;
        setHasFailed(false);
        read?.(signal).then(
            result => signal.aborted || setValue(result),
            () => signal.aborted || setHasFailed(true),
        );
        return () => controller.abort();
    }, [read, isOffline, retryCount]);

    return {value, hasFailed, retry: () => setRetryCount(count => count + 1)};
}
