import {useCallback, useEffect, useRef} from 'react';

/** Returns a function with which an asynchronous handler checks that its component has not been unmounted. */
export function useIsMounted(): () => boolean {
    const isMountedRef = useRef(false);

    useEffect(() => {
        isMountedRef.current = true;
        return () => {
            isMountedRef.current = false;
        };
    }, []);

    return useCallback(() => isMountedRef.current, []);
}
